import { z } from 'zod';
import { chipUidSchema } from '../model/chip';
import { codeSchema, dateSchema, nameSchema } from '../model/primitives';
import { employeeInputSchema } from './employees';

export const MAX_IMPORT_ROWS = 20_000;
export const MAX_IMPORT_BYTES = 5 * 1024 * 1024;

export const importQuerySchema = z.object({
  /** A bare `?dryRun` is true. */
  dryRun: z.stringbool({ truthy: ['', 'true', '1'], falsy: ['false', '0'] }).default(false),
});
export type ImportQuery = z.infer<typeof importQuerySchema>;

/** The readable, non-empty cells of one row. */
const importValuesSchema = employeeInputSchema
  .omit({ centreId: true })
  .extend({
    /** A centre's code or name. */
    centre: nameSchema,
    centreCode: codeSchema,
    validFrom: dateSchema,
    chipUid: chipUidSchema,
  })
  .partial();
export type ImportValues = z.infer<typeof importValuesSchema>;

const importFieldSchema = importValuesSchema.keyof();
export type ImportField = z.infer<typeof importFieldSchema>;

const rowErrorSchema = z.object({
  code: z.enum([
    'ambiguousCentre',
    'ambiguousDate',
    'ambiguousHours',
    'ambiguousNumber',
    'chipInUse',
    'damagedIdentifier',
    'duplicateValue',
    'employeeArchived',
    'extraCells',
    'inactiveCentre',
    'invalidBoolean',
    'invalidChip',
    'invalidDate',
    'invalidDateRange',
    'invalidHours',
    'invalidRate',
    'invalidText',
    'invalidWeekdays',
    'missingValue',
    'randomChipUid',
    'similarPersonalNo',
    'spreadsheetError',
  ]),
  field: importFieldSchema.nullable(),
  /** The header as the file spells it. Null when the file has no such column. */
  column: z.string().nullable(),
  value: z.string(),
  /** What `value` conflicts with: a row number, a chip's holder or a stored personal number. */
  conflict: z.string().optional(),
});
export type RowError = z.infer<typeof rowErrorSchema>;

export const rowStatusSchema = z.enum(['refused', 'created', 'updated', 'unchanged']);
export type RowStatus = z.infer<typeof rowStatusSchema>;

const parsedRowSchema = z.object({
  /** Counts from 1, as a spreadsheet does. */
  rowNumber: z.int(),
  values: importValuesSchema,
  errors: z.array(rowErrorSchema),
});
export type ParsedRow = z.infer<typeof parsedRowSchema>;

export interface ParsedEmployeeFile {
  rows: ParsedRow[];
  columnByField: Partial<Record<ImportField, string>>;
  ignoredColumns: string[];
}

const rowResultSchema = parsedRowSchema.extend({
  status: rowStatusSchema,
  /** Empty unless `status` is `updated`. */
  changedFields: z.array(importFieldSchema),
});
export type RowResult = z.infer<typeof rowResultSchema>;

export const importResultSchema = z.object({
  isSaved: z.boolean(),
  counts: z.record(rowStatusSchema, z.int()),
  rows: z.array(rowResultSchema),
  newCentreNames: z.array(z.string()),
  ignoredColumns: z.array(z.string()),
});
export type ImportResult = z.infer<typeof importResultSchema>;
