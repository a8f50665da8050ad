import { z } from 'zod';
import { idSchema } from '../model/primitives';
import { attendanceRecordSchema, rejectedRecordSchema, type RejectedRecord } from '../model/record';
import { errorSchema } from './common';

export const MAX_BATCH_LENGTH = 500;

/** A record as a device sends it. */
export const punchInputSchema = attendanceRecordSchema
  .pick({
    interruptionTypeId: true,
    jobId: true,
    lat: true,
    lon: true,
    accuracyM: true,
    deviceId: true,
    flags: true,
  })
  .partial()
  .extend(
    attendanceRecordSchema.pick({ id: true, employeeId: true, type: true, at: true, source: true })
      .shape,
  )
  .refine(punch => punch.type !== 'interruptionStart' || punch.interruptionTypeId, {
    path: ['interruptionTypeId'],
    error: 'is required when type is "interruptionStart"',
  })
  .refine(({ lat = null, lon = null }) => (lat === null) === (lon === null), {
    path: ['lon'],
    error: 'must be set exactly when lat is set',
  });
export type PunchInput = z.infer<typeof punchInputSchema>;

const recordResultSchema = z.object({
  /** The id as it was sent; null when it was not a string. */
  id: z.string().nullable(),
  status: z.enum(['stored', 'duplicate', 'rejected']),
  error: errorSchema.optional(),
});
export type RecordResult = z.infer<typeof recordResultSchema>;

/** In the order of the request's records. */
export const recordResultsSchema = z.object({ results: z.array(recordResultSchema) });
export type RecordResults = z.infer<typeof recordResultsSchema>;

export const photoReferenceSchema = z.object({ photoRef: idSchema });
export type PhotoReference = z.infer<typeof photoReferenceSchema>;

/** Whether the server keeps a punch that it refused with `code`, for an administrator to decide. */
export function isKeptRejectionCode(code: unknown): code is RejectedRecord['errorCode'] {
  return rejectedRecordSchema.shape.errorCode.options.some(option => option === code);
}

export const rejectedRecordViewSchema = rejectedRecordSchema.extend({ employeeName: z.string() });
export type RejectedRecordView = z.infer<typeof rejectedRecordViewSchema>;
