import { z } from 'zod';
import { absenceSchema } from '../model/absence';
import { idSchema, monthSchema, reasonSchema } from '../model/primitives';

export const absenceInputSchema = absenceSchema
  .omit({ id: true, deleted: true, version: true, updatedAt: true })
  .partial({ isHalfDay: true })
  .extend({ reason: reasonSchema });
export type AbsenceInput = z.infer<typeof absenceInputSchema>;

/** An omitted field keeps its value. `version` is that of the absence which the editor saw. */
export const absenceChangesSchema = absenceSchema
  .omit({ id: true, employeeId: true, updatedAt: true })
  .partial()
  .extend({ reason: reasonSchema });
export type AbsenceChanges = z.infer<typeof absenceChangesSchema>;

export const absenceDeletionSchema = absenceChangesSchema.pick({ reason: true, version: true });

export const absenceQuerySchema = z.object({
  employeeId: idSchema.optional(),
  month: monthSchema.optional(),
});
export type AbsenceQuery = z.infer<typeof absenceQuerySchema>;
