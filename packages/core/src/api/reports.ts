import { z } from 'zod';
import { idSchema } from '../model/primitives';

export const reportFormatSchema = z.enum(['money-s3', 'xlsx', 'csv', 'pdf']);
export type ReportFormat = z.infer<typeof reportFormatSchema>;

export const sheetQuerySchema = z.object({
  /** The language of the file's labels. */
  language: z.enum(['cs', 'en']).default('cs'),
});
export type SheetQuery = z.infer<typeof sheetQuerySchema>;

export const reportQuerySchema = sheetQuerySchema.extend({
  format: reportFormatSchema,
  centre: idSchema.optional(),
});
export type ReportQuery = z.infer<typeof reportQuerySchema>;
