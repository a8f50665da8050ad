import { dateSchema } from '@tapsheet/core/model/primitives';
import { foldText } from '@tapsheet/core/text';
import { range, uniq } from 'es-toolkit';
import { validateValue, type Cell, type CellResult } from './table';

/** Spellings without diacritics, in calendar order. */
const MONTH_NAMES = [
  ['ledna', 'jan', 'january'],
  ['unora', 'feb', 'february'],
  ['brezna', 'mar', 'march'],
  ['dubna', 'apr', 'april'],
  ['kvetna', 'may'],
  ['cervna', 'jun', 'june'],
  ['cervence', 'jul', 'july'],
  ['srpna', 'aug', 'august'],
  ['zari', 'sep', 'sept', 'september'],
  ['rijna', 'oct', 'october'],
  ['listopadu', 'nov', 'november'],
  ['prosince', 'dec', 'december'],
];
const WEEKDAY_NAMES = [
  ['1', 'po', 'pondeli', 'mo', 'mon', 'monday'],
  ['2', 'ut', 'utery', 'tu', 'tue', 'tuesday'],
  ['3', 'st', 'streda', 'we', 'wed', 'wednesday'],
  ['4', 'ct', 'ctvrtek', 'th', 'thu', 'thursday'],
  ['5', 'pa', 'patek', 'fr', 'fri', 'friday'],
  ['6', 'so', 'sobota', 'sa', 'sat', 'saturday'],
  ['7', 'ne', 'nedele', 'su', 'sun', 'sunday'],
];

const TIME_SUFFIX_PATTERN = /[ t](\d{1,2}:\d\d(:\d\d(\.\d+)?)?|00:00:00(\.0+)?z)$/;

/** Returns the number, from 1, of the entry that contains `name`, or 0. */
function findOrdinal(names: string[][], name: string): number {
  return names.findIndex(spellings => spellings.includes(name)) + 1;
}

function buildDate(year: string, month: string, day: string): CellResult<string> {
  const monthNumber = String(findOrdinal(MONTH_NAMES, month) || month);
  const date = `${year}-${monthNumber.padStart(2, '0')}-${day.padStart(2, '0')}`;
  return validateValue(dateSchema, date, 'invalidDate');
}

export function parseDate(cell: Cell): CellResult<string> {
  const text = foldText(cell.text).replace(TIME_SUFFIX_PATTERN, '');
  const [first = '', second = '', third = '', ...extraParts] = text.split(/[ ,./-]+/);
  if (extraParts.length > 0) {
    return { errorCode: 'invalidDate' };
  }
  if (/^\d{4}$/.test(first)) {
    return buildDate(first, second, third);
  }
  if (findOrdinal(MONTH_NAMES, first) > 0) {
    return buildDate(third, first, second);
  }
  const dayFirst = buildDate(third, second, first);
  if (text.includes('.')) {
    return dayFirst;
  }
  const monthFirst = buildDate(third, first, second);
  if ('value' in dayFirst && 'value' in monthFirst && dayFirst.value !== monthFirst.value) {
    return { errorCode: 'ambiguousDate' };
  }
  return 'value' in dayFirst ? dayFirst : monthFirst;
}

/** Expands `po` or `po-pa`. A range may wrap, as `ne-ct` does. Empty for unknown text. */
function expandWeekdayRange(text: string): number[] {
  const bounds = text.split('-').map(name => findOrdinal(WEEKDAY_NAMES, name));
  const [start = 0, end = start] = bounds;
  if (bounds.includes(0) || bounds.length > 2) {
    return [];
  }
  return start <= end ? range(start, end + 1) : [...range(start, 8), ...range(1, end + 1)];
}

export function parseWeekdays(cell: Cell): CellResult<number[]> {
  const text = foldText(cell.text).replace(/ ?[-–—] ?| (az|to) /g, '-');
  const items = /^\d+$/.test(text) ? [...text] : text.split(/[ ,;/+]+/);
  const ranges = items.map(expandWeekdayRange);
  // A short number, such as 5 or 21, is more often a count of days than a list of them.
  if (/^\d\d?$/.test(text) || ranges.some(weekdays => weekdays.length === 0)) {
    return { errorCode: 'invalidWeekdays' };
  }
  return { value: uniq(ranges.flat()).sort() };
}
