import type {
  ImportField,
  ImportValues,
  ParsedRow,
  RowError,
} from '@tapsheet/core/api/employee-import';
import { MAX_NAME_LENGTH } from '@tapsheet/core/model/primitives';
import { isUndefined, omitBy } from 'es-toolkit';
import type { ColumnKind } from './column-names';
import { parseDate, parseWeekdays } from './date-cells';
import type { Columns } from './header';
import { parseHours, parseRate } from './number-cells';
import type { Cell, CellResult, TableRow } from './table';
import {
  parseBoolean,
  parseChipUid,
  parseCode,
  parseName,
  parseSurnameFirstName,
} from './text-cells';

const EMPTY_CELL_PATTERN = /^[-–—]?$/;
/** `#N/A`, `#REF!`, `#HODNOTA!`, or the `###` of a narrow column. */
const SPREADSHEET_ERROR_PATTERN = /^#(#+|N\/A|NENÍ_K_DISPOZICI|[\p{Lu}_/0]+[!?])$/u;
const UNDECODABLE_CHARACTER = '\uFFFD';

type CellParser<Value> = (cell: Cell) => CellResult<Value>;

/** A row being read. Each unreadable cell adds an entry to `errors`. */
interface RowReader {
  cells: Cell[];
  columns: Columns;
  errors: RowError[];
}

export function truncateValue(text: string): string {
  return text.length > MAX_NAME_LENGTH ? `${text.slice(0, MAX_NAME_LENGTH)}…` : text;
}

function findCell({ cells, columns }: RowReader, kind: ColumnKind): Cell | undefined {
  const cell = columns[kind] && cells[columns[kind].index];
  return cell && !EMPTY_CELL_PATTERN.test(cell.text) ? cell : undefined;
}

function parseCell<Value>(cell: Cell, parse: CellParser<Value>): CellResult<Value> {
  if (cell.text.length > MAX_NAME_LENGTH || cell.text.includes(UNDECODABLE_CHARACTER)) {
    return { errorCode: 'invalidText' };
  }
  return SPREADSHEET_ERROR_PATTERN.test(cell.text)
    ? { errorCode: 'spreadsheetError' }
    : parse(cell);
}

function addError(
  reader: RowReader,
  code: RowError['code'],
  field: ImportField,
  kind: ColumnKind,
): undefined {
  const column = reader.columns[kind]?.title ?? null;
  const value = truncateValue(findCell(reader, kind)?.text ?? '');
  reader.errors.push({ code, field, column, value });
}

function readValue<Value>(
  reader: RowReader,
  field: ImportField,
  parse: CellParser<Value>,
  kind: ColumnKind = field,
): Value | undefined {
  const cell = findCell(reader, kind);
  if (!cell) {
    return undefined;
  }
  const result = parseCell(cell, parse);
  return 'value' in result ? result.value : addError(reader, result.errorCode, field, kind);
}

function readSplitName(reader: RowReader): string | undefined {
  const hasGivenName = findCell(reader, 'givenName') !== undefined;
  const hasSurname = findCell(reader, 'surname') !== undefined;
  if (hasGivenName !== hasSurname) {
    return addError(reader, 'missingValue', 'name', hasSurname ? 'givenName' : 'surname');
  }
  const givenName = readValue(reader, 'name', parseName, 'givenName');
  return (
    givenName &&
    readValue(reader, 'name', ({ text }) => parseName({ text: `${givenName} ${text}` }), 'surname')
  );
}

export function parseRow({ rowNumber, cells }: TableRow, columns: Columns): ParsedRow {
  const reader: RowReader = { cells, columns, errors: [] };
  const values: ImportValues = {
    personalNo: readValue(reader, 'personalNo', parseCode),
    name:
      readValue(reader, 'name', parseName) ??
      readSplitName(reader) ??
      readValue(reader, 'name', parseSurnameFirstName, 'surnameFirstName'),
    centre: readValue(reader, 'centre', parseName),
    centreCode: readValue(reader, 'centreCode', parseCode),
    hourlyRate: readValue(reader, 'hourlyRate', parseRate),
    dailyFundHours: readValue(reader, 'dailyFundHours', parseHours),
    workWeekdays: readValue(reader, 'workWeekdays', parseWeekdays),
    hasOvernightShifts: readValue(reader, 'hasOvernightShifts', parseBoolean),
    hasAutomaticBreak: readValue(reader, 'hasAutomaticBreak', parseBoolean),
    employedFrom: readValue(reader, 'employedFrom', parseDate),
    employedUntil: readValue(reader, 'employedUntil', parseDate),
    validFrom: readValue(reader, 'validFrom', parseDate),
    chipUid: readValue(reader, 'chipUid', parseChipUid),
  };
  return { rowNumber, values: omitBy(values, isUndefined), errors: reader.errors };
}
