import { z } from 'zod';
import { createTextSchema, dateSchema, idSchema, instantSchema } from './primitives';

/** Marks an item of the Needs attention list as reviewed. */
export const attentionReviewSchema = z.object({
  /** Identifies the item, which is derived from attendance data and has no row of its own. */
  itemKey: createTextSchema(200),
  employeeId: idSchema,
  date: dateSchema,
  userId: idSchema,
  at: instantSchema,
});
export type AttentionReview = z.infer<typeof attentionReviewSchema>;
