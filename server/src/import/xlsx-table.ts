import { DomainError } from '@tapsheet/core/errors';
import { DAY_MS, HOUR_MS } from '@tapsheet/core/timesheet/local-time';
import { noop, range } from 'es-toolkit';
import type { CellValue, Worksheet } from 'exceljs';
import { validateArchiveSize } from './archive-limits';
import { findHeaderRow } from './header';
import {
  createTextCell,
  hasContent,
  MAX_COLUMNS,
  type Cell,
  type Table,
  type TableRow,
} from './table';

const EXCEL_PRECISION = 15;
/** The day to which exceljs attaches a time that has no date. */
const EXCEL_EPOCH_MS = Date.parse('1899-12-30');
/** exceljs expands these over whole columns, and the import reads none of them. */
const IGNORED_NODES = ['cols', 'conditionalFormatting', 'dataValidations', 'drawing', 'picture'];

function toNumberCell(value: number, numberFormat: string): Cell {
  const text = String(Number(value.toPrecision(EXCEL_PRECISION)));
  // A format such as 00000 is how a workbook shows the leading zeros of a number.
  const digitCount = /^0+$/.test(numberFormat) && /^\d+$/.test(text) ? numberFormat.length : 0;
  return { text: text.padStart(digitCount, '0'), isNumber: true };
}

/** A date becomes `YYYY-MM-DD`, and a time such as 7:30 becomes a number of hours. */
function toDateCell(value: Date): Cell {
  const elapsedMs = value.getTime() - EXCEL_EPOCH_MS;
  if (Number.isNaN(elapsedMs)) {
    return createTextCell('#VALUE!');
  }
  return elapsedMs <= DAY_MS
    ? toNumberCell(elapsedMs / HOUR_MS, '')
    : createTextCell(value.toISOString().slice(0, 10));
}

function toCell(value: CellValue, numberFormat = ''): Cell {
  if (typeof value === 'number') {
    return toNumberCell(value, numberFormat);
  }
  if (typeof value !== 'object' || value === null) {
    return createTextCell(String(value ?? ''));
  }
  if (value instanceof Date) {
    return toDateCell(value);
  }
  if ('richText' in value) {
    return createTextCell(value.richText.map(run => run.text).join(''));
  }
  if ('error' in value) {
    return createTextCell(value.error);
  }
  return toCell('hyperlink' in value ? value.text : value.result, numberFormat);
}

function readRows(worksheet: Worksheet): TableRow[] {
  const rows: TableRow[] = [];
  worksheet.eachRow((row, rowNumber) => {
    const cells = range(1, Math.min(row.cellCount, MAX_COLUMNS) + 1)
      .map(columnNumber => row.findCell(columnNumber))
      .map(cell => toCell(cell?.formula ? cell.result : cell?.value, cell?.numFmt));
    rows.push({ rowNumber, cells });
  });
  return rows.filter(row => hasContent(row.cells));
}

async function loadWorksheets(file: Buffer): Promise<Worksheet[]> {
  try {
    await validateArchiveSize(file);
    // Imported here, so that a CSV file or a refused archive never loads it.
    const { default: ExcelJS } = await import('exceljs');
    const workbook = new ExcelJS.Workbook();
    // exceljs has no option to skip named ranges, and it expands each of them cell by cell. A
    // filter over whole columns is such a range, and would exhaust the memory.
    Object.defineProperty(workbook.definedNames, 'model', { set: noop });
    await workbook.xlsx.load(Uint8Array.from(file).buffer, { ignoreNodes: IGNORED_NODES });
    return workbook.worksheets;
  } catch (error) {
    throw error instanceof DomainError
      ? error
      : new DomainError('invalidFile', `file is not a readable XLSX workbook: ${error}`);
  }
}

/** Returns the first visible worksheet that has a header row. */
export async function readXlsxTable(file: Buffer): Promise<Table | undefined> {
  const worksheets = await loadWorksheets(file);
  if (worksheets.length === 0) {
    throw new DomainError('invalidFile', 'file is a ZIP archive without XLSX worksheets');
  }
  return worksheets
    .filter(worksheet => worksheet.state !== 'hidden' && worksheet.state !== 'veryHidden')
    .map(worksheet => ({ delimiter: null, rows: readRows(worksheet) }))
    .find(table => findHeaderRow(table.rows));
}
