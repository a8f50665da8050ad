import type { z } from 'zod';
import { chipSchema, chipUidSchema } from '../model/chip';

export const chipParamsSchema = chipSchema.pick({ uid: true });

export const chipInputSchema = chipSchema.pick({ uid: true, employeeId: true }).extend({
  /** A chip of the same employee, which is deactivated if the enrolment succeeds. */
  replacedUid: chipUidSchema.optional(),
});
export type ChipInput = z.infer<typeof chipInputSchema>;
