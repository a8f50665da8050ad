import { z } from 'zod';
import { idSchema, instantSchema, monthSchema } from './primitives';

/** The log entry of a close, reopen or export. A null `centreId` means the whole company. */
export const monthEventSchema = z.object({
  id: idSchema,
  month: monthSchema,
  centreId: idSchema.nullable(),
  action: z.enum(['close', 'reopen', 'export', 'fileExport']),
  userId: idSchema,
  at: instantSchema,
});
export type MonthEvent = z.infer<typeof monthEventSchema>;
