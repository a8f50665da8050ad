import { MAX_IMPORT_ROWS, type RowError } from '@tapsheet/core/api/employee-import';
import { DomainError } from '@tapsheet/core/errors';
import type { ZodType } from 'zod';

/** The header must be within this many non-empty rows from the top. */
export const MAX_LEADING_ROWS = 50;
/** A reader refuses a longer table at once. The exact limit applies to the data rows later. */
export const MAX_TABLE_ROWS = MAX_IMPORT_ROWS + MAX_LEADING_ROWS;
/** Cells further to the right are not read. */
export const MAX_COLUMNS = 256;

export interface Cell {
  text: string;
  /** Whether a workbook stored the value as a number, whose `text` is never ambiguous. */
  isNumber: boolean;
}

export interface TableRow {
  rowNumber: number;
  cells: Cell[];
}

export interface Table {
  /** Without empty rows. */
  rows: TableRow[];
  /** Null for a worksheet. */
  delimiter: string | null;
}

export type CellResult<Value> = { value: Value } | { errorCode: RowError['code'] };

export function createTextCell(text: string): Cell {
  const visibleText = text.replace(/[\u00AD\u200B\uFEFF]/g, '');
  return { text: visibleText.replace(/\s+/g, ' ').trim(), isNumber: false };
}

export function hasContent(cells: Cell[]): boolean {
  return cells.some(cell => cell.text !== '');
}

export function validateValue<Value>(
  schema: ZodType<Value>,
  input: unknown,
  errorCode: RowError['code'],
): CellResult<Value> {
  const result = schema.safeParse(input);
  return result.success ? { value: result.data } : { errorCode };
}

export function createRowLimitError(): DomainError {
  return new DomainError('tooManyRows', `file must have at most ${MAX_IMPORT_ROWS} rows`, {
    maxRows: MAX_IMPORT_ROWS,
  });
}
