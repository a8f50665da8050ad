import { employmentTermSchema } from '@tapsheet/core/model/employee';
import { foldText } from '@tapsheet/core/text';
import { HOUR_MINUTES } from '@tapsheet/core/timesheet/local-time';
import { validateValue, type Cell, type CellResult } from './table';

const RATE_UNIT_PATTERN = /^(kc|czk) ?|(,-+)? ?(kc|czk)?( ?\/ ?(h|hod)\.?)?$/g;
const HOURS_UNIT_PATTERN = / ?(h|hod|hodin|hodiny|hours)\.?$/;
const DECIMAL_PATTERN = /^\d+([.,]\d+)?(e[+-]?\d+)?$/;
/** 1.050 is about one in English and over a thousand in Czech, and 1,050 is the reverse. */
const AMBIGUOUS_NUMBER_PATTERN = /^[1-9]\d{0,2}[.,]\d{3}$/;
/** People write 7.30 both for 7.3 hours and for 7:30. */
const AMBIGUOUS_HOURS_PATTERN = /^\d{1,2}[.,](15|30|45)$/;
const GROUPED_NUMBER_PATTERN = /^\d{1,3}(?<separator>[ .,])\d{3}(?!\k<separator>)([.,]\d+)?$/;
const DURATION_PATTERN = /^(?<hours>\d{1,2}):(?<minutes>[0-5]\d)(:00)?$/;

function parseDecimal(text: string): number {
  return DECIMAL_PATTERN.test(text) ? Number(text.replace(',', '.')) : NaN;
}

export function parseRate(cell: Cell): CellResult<number> {
  const text = foldText(cell.text).replace(RATE_UNIT_PATTERN, '');
  if (!cell.isNumber && AMBIGUOUS_NUMBER_PATTERN.test(text)) {
    return { errorCode: 'ambiguousNumber' };
  }
  const groupSeparator = GROUPED_NUMBER_PATTERN.exec(text)?.groups?.separator;
  const rate = parseDecimal(
    groupSeparator && !cell.isNumber ? text.replace(groupSeparator, '') : text,
  );
  return validateValue(employmentTermSchema.shape.hourlyRate, rate, 'invalidRate');
}

export function parseHours(cell: Cell): CellResult<number> {
  const text = foldText(cell.text).replace(HOURS_UNIT_PATTERN, '');
  if (!cell.isNumber && AMBIGUOUS_HOURS_PATTERN.test(text)) {
    return { errorCode: 'ambiguousHours' };
  }
  const duration = DURATION_PATTERN.exec(text)?.groups;
  const hours = duration
    ? Number(duration.hours) + Number(duration.minutes) / HOUR_MINUTES
    : parseDecimal(text);
  return validateValue(employmentTermSchema.shape.dailyFundHours, hours, 'invalidHours');
}
