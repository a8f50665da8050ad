import { z } from 'zod';
import { absenceSchema } from '../model/absence';
import { employeeSchema } from '../model/employee';
import { idSchema, instantSchema } from '../model/primitives';

export const presenceItemSchema = employeeSchema.pick({ name: true, photoRef: true }).extend({
  employeeId: idSchema,
  centreId: idSchema,
  /** When false, `state` is `in` or `out` and the fields below it are null. */
  isManaged: z.boolean(),
  state: z.enum(['in', 'out', 'interrupted']),
  since: instantSchema.nullable(),
  /** The reason of the state `interrupted`. */
  interruptionTypeId: idSchema.nullable(),
  /** The absence that covers today. */
  absence: absenceSchema
    .pick({ interruptionTypeId: true, startDate: true, endDate: true, isHalfDay: true })
    .nullable(),
});
export type PresenceItem = z.infer<typeof presenceItemSchema>;
