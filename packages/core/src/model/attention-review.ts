import { z } from 'zod';
import { HOUR_MS } from '../timesheet/local-time';
import { createTextSchema, dateSchema, idSchema, instantSchema } from './primitives';
import type { AttendanceRecord } from './record';

export const MAX_UPLOAD_DELAY_MS = HOUR_MS;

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

/** Terminals are exempt, because their users cannot choose when a punch is sent. */
export function isLateUpload({ source, at, receivedAt }: AttendanceRecord): boolean {
  return source === 'mobile' && Date.parse(receivedAt) - Date.parse(at) > MAX_UPLOAD_DELAY_MS;
}
