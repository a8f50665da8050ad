import { z } from 'zod';
import { dateSchema, idSchema, instantSchema } from './primitives';

/** Whole or half days away from work. Both dates are inclusive. */
export const absenceSchema = z.object({
  id: idSchema,
  employeeId: idSchema,
  interruptionTypeId: idSchema,
  startDate: dateSchema,
  endDate: dateSchema,
  isHalfDay: z.boolean(),
  deleted: z.boolean(),
  /** Starts at 1 and increases with each edit, so that a stale edit is detected. */
  version: z.int().min(1),
  updatedAt: instantSchema,
});
export type Absence = z.infer<typeof absenceSchema>;
