import { z } from 'zod';
import { absenceSchema } from './absence';
import { idSchema, instantSchema, reasonSchema } from './primitives';
import { attendanceRecordSchema } from './record';

// Snapshots hold the editable fields only. Logs are permanent, and positions must be purgeable.
export const recordSnapshotSchema = attendanceRecordSchema.pick({
  type: true,
  at: true,
  interruptionTypeId: true,
  jobId: true,
  deleted: true,
});
export type RecordSnapshot = z.infer<typeof recordSnapshotSchema>;

export const absenceSnapshotSchema = absenceSchema.pick({
  interruptionTypeId: true,
  startDate: true,
  endDate: true,
  isHalfDay: true,
  deleted: true,
});
export type AbsenceSnapshot = z.infer<typeof absenceSnapshotSchema>;

const snapshotSchema = z.union([recordSnapshotSchema, absenceSnapshotSchema]);

/** Exactly one of `recordId` and `absenceId` is set. `before` is null for a creation. */
export const editLogSchema = z.object({
  id: idSchema,
  recordId: idSchema.nullable(),
  absenceId: idSchema.nullable(),
  userId: idSchema,
  before: snapshotSchema.nullable(),
  after: snapshotSchema,
  reason: reasonSchema,
  at: instantSchema,
});
export type EditLog = z.infer<typeof editLogSchema>;
