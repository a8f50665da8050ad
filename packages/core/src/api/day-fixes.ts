import { z } from 'zod';
import { dayFlagSchema } from '../model/month';
import { dateSchema, idSchema, reasonSchema } from '../model/primitives';
import { absenceChangesSchema, absenceInputSchema } from './absences';
import { manualRecordInputSchema, recordChangesSchema } from './record-edits';

const MAX_STEP_COUNT = 10;

const editStepSchema = z.discriminatedUnion('kind', [
  manualRecordInputSchema
    .omit({ id: true, employeeId: true, reason: true })
    .extend({ kind: z.literal('addRecord') }),
  recordChangesSchema
    .omit({ reason: true })
    .extend({ kind: z.literal('editRecord'), id: idSchema }),
  absenceInputSchema
    .omit({ employeeId: true, reason: true })
    .extend({ kind: z.literal('addAbsence') }),
  absenceChangesSchema
    .omit({ reason: true })
    .extend({ kind: z.literal('editAbsence'), id: idSchema }),
]);
/** One write to one employee's attendance. */
export type EditStep = z.infer<typeof editStepSchema>;

/** The steps that together correct `flag` on `date`. */
export const dayFixRequestSchema = z.object({
  date: dateSchema,
  flag: dayFlagSchema,
  steps: z.array(editStepSchema).min(1).max(MAX_STEP_COUNT),
  reason: reasonSchema,
});
export type DayFixRequest = z.infer<typeof dayFixRequestSchema>;
