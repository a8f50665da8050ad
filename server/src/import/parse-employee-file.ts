import {
  MAX_IMPORT_ROWS,
  type ParsedEmployeeFile,
  type ParsedRow,
} from '@tapsheet/core/api/employee-import';
import { DomainError } from '@tapsheet/core/errors';
import { foldText } from '@tapsheet/core/text';
import { mapValues } from 'es-toolkit';
import { readCsvTable } from './csv-table';
import { findHeaderRow, mapColumns, type Columns } from './header';
import { parseRow, truncateValue } from './parse-row';
import { createRowLimitError, hasContent, type Table, type TableRow } from './table';
import { readXlsxTable } from './xlsx-table';

const ZIP_SIGNATURE = '504b0304';
/** The container of a legacy XLS workbook and of an encrypted XLSX one. */
const COMPOUND_FILE_SIGNATURE = 'd0cf11e0';
const TOTAL_LABEL_PATTERN = /^(celkem|soucet|totals?)(:| |$)/;

async function readTable(file: Buffer): Promise<Table | undefined> {
  const signature = file.toString('hex', 0, 4);
  if (signature === COMPOUND_FILE_SIGNATURE) {
    throw new DomainError('invalidFile', 'file must be CSV or unencrypted XLSX, received XLS');
  }
  return signature === ZIP_SIGNATURE ? readXlsxTable(file) : readCsvTable(file);
}

/** False for a repeated header, a row of totals, and a row with text only in ignored columns. */
function isEmployeeRow({ cells }: TableRow, columns: Columns): boolean {
  const label = [columns.personalNo, ...Object.values(columns)]
    .map(column => column && cells[column.index]?.text)
    .find(Boolean);
  return (
    label !== undefined &&
    label !== columns.personalNo?.title &&
    !TOTAL_LABEL_PATTERN.test(foldText(label))
  );
}

/**
 * Whether an unquoted delimiter has shifted the row's cells. Empty extra cells count only when the
 * delimiter is a comma, where a decimal comma can be their cause.
 */
function hasShiftedCells(row: TableRow, headerRow: TableRow, { delimiter }: Table): boolean {
  const extraCells = row.cells.slice(headerRow.cells.length);
  return delimiter === ',' ? extraCells.length > 0 : delimiter !== null && hasContent(extraCells);
}

function refuseShiftedRow({ rowNumber, cells }: TableRow): ParsedRow {
  const value = truncateValue(cells.map(cell => cell.text).join(' | '));
  return {
    rowNumber,
    values: {},
    errors: [{ code: 'extraCells', field: null, column: null, value }],
  };
}

function markDuplicates(
  rows: ParsedRow[],
  field: 'personalNo' | 'chipUid',
  columns: Columns,
): void {
  const column = columns[field]?.title ?? null;
  const firstRowNumberByValue = new Map<string, number>();
  for (const { rowNumber, values, errors } of rows) {
    const value = values[field];
    if (value === undefined) {
      continue;
    }
    const firstRowNumber = firstRowNumberByValue.get(value);
    if (firstRowNumber === undefined) {
      firstRowNumberByValue.set(value, rowNumber);
    } else {
      errors.push({ code: 'duplicateValue', field, column, value, conflict: `${firstRowNumber}` });
    }
  }
}

/** Detects CSV or XLSX by content and reads it. Throws a DomainError for bad input. */
export async function parseEmployeeFile(bytes: Uint8Array): Promise<ParsedEmployeeFile> {
  const table = await readTable(Buffer.from(bytes));
  const headerRow = table && findHeaderRow(table.rows);
  if (!headerRow) {
    throw new DomainError(
      'missingHeader',
      'file must have a header row with "Personal number" and at least one more known column',
    );
  }
  const { columns, ignoredColumns } = mapColumns(headerRow);
  const dataRows = table.rows.filter(
    row => row.rowNumber > headerRow.rowNumber && isEmployeeRow(row, columns),
  );
  if (dataRows.length === 0) {
    throw new DomainError(
      'missingRows',
      `file has no data below header row ${headerRow.rowNumber}`,
    );
  }
  if (dataRows.length > MAX_IMPORT_ROWS) {
    throw createRowLimitError();
  }
  const rows = dataRows.map(row =>
    hasShiftedCells(row, headerRow, table) ? refuseShiftedRow(row) : parseRow(row, columns),
  );
  markDuplicates(rows, 'personalNo', columns);
  markDuplicates(rows, 'chipUid', columns);
  return {
    rows,
    columnByField: mapValues(columns, column => column?.title),
    ignoredColumns: ignoredColumns.map(truncateValue),
  };
}
