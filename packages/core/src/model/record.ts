import { z } from 'zod';
import { idSchema, instantSchema } from './primitives';

export const recordTypeSchema = z.enum([
  'arrival',
  'departure',
  'interruptionStart',
  'interruptionEnd',
]);
export type RecordType = z.infer<typeof recordTypeSchema>;

/** Conditions that the device observed at the moment of a punch. */
export const recordFlagSchema = z.enum(['missingPhoto', 'mockedPosition', 'unverifiedTime']);
export type RecordFlag = z.infer<typeof recordFlagSchema>;

const syncStateSchema = z.enum(['pending', 'synced', 'failed']);
export type SyncState = z.infer<typeof syncStateSchema>;

export const attendanceRecordSchema = z.object({
  id: idSchema,
  employeeId: idSchema,
  type: recordTypeSchema,
  /** Required for `interruptionStart`, optional for `interruptionEnd`, otherwise null. */
  interruptionTypeId: idSchema.nullable(),
  jobId: idSchema.nullable(),
  at: instantSchema,
  lat: z.number().min(-90).max(90).nullable(),
  lon: z.number().min(-180).max(180).nullable(),
  accuracyM: z.number().min(0).nullable(),
  photoRef: idSchema.nullable(),
  deviceId: idSchema.nullable(),
  source: z.enum(['chip', 'mobile', 'manual']),
  /** Always `synced` on the server. */
  syncState: syncStateSchema,
  deleted: z.boolean(),
  flags: z.array(recordFlagSchema).max(3),
  /** A supervisor added, edited or confirmed the record. */
  isConfirmed: z.boolean(),
  /** Starts at 1 and increases with each edit, so that a stale edit is detected. */
  version: z.int().min(1),
  receivedAt: instantSchema,
  updatedAt: instantSchema,
});
export type AttendanceRecord = z.infer<typeof attendanceRecordSchema>;

/** A well-formed punch that the server refused and keeps for an administrator. */
export const rejectedRecordSchema = z.object({
  /** Equals `record.id`. */
  id: idSchema,
  record: attendanceRecordSchema,
  errorCode: z.enum(['monthClosed', 'employeeArchived', 'futureTime']),
  state: z.enum(['open', 'applied', 'dismissed']),
});
export type RejectedRecord = z.infer<typeof rejectedRecordSchema>;
