import type { SyncRecord } from '@tapsheet/core/api/sync';
import { recordFlagSchema, recordTypeSchema, type SyncState } from '@tapsheet/core/model/record';
import { z } from 'zod';
import type { FailureCode } from '../api/api-failure';

/**
 * The stored format of a queued punch. Entries outlive app upgrades, so a new field needs a
 * default. Only the shape is checked here; the server validates the values.
 */
export const queueEntrySchema = z.object({
  punch: z.object({
    id: z.string(),
    employeeId: z.string(),
    type: recordTypeSchema,
    interruptionTypeId: z.string().nullable(),
    jobId: z.string().nullable(),
    at: z.iso.datetime(),
    source: z.enum(['chip', 'mobile']),
    deviceId: z.string().nullable(),
    flags: z.array(recordFlagSchema),
    lat: z.number().optional(),
    lon: z.number().optional(),
    accuracyM: z.number().optional(),
  }),
  /** The server has answered `stored` or `duplicate`. */
  isUploaded: z.boolean(),
  /** The check photo that is still to be uploaded. */
  photoUri: z.string().nullable(),
  failureCode: z.custom<FailureCode>(code => typeof code === 'string').nullable(),
  /** The unverified clock from which `punch.at` was read, until the server's time checks it. */
  clockAnchor: z.object({ bootCount: z.number(), bootTimeMs: z.number() }).optional(),
});
export type QueueEntry = z.infer<typeof queueEntrySchema>;
export type QueuedPunch = QueueEntry['punch'];

export function buildPendingEntry(punch: QueuedPunch): QueueEntry {
  return { punch, isUploaded: false, photoUri: null, failureCode: null };
}

export function getSyncState({ isUploaded, photoUri, failureCode }: QueueEntry): SyncState {
  if (failureCode !== null) {
    return 'failed';
  }
  return isUploaded && photoUri === null ? 'synced' : 'pending';
}

export function toQueuedRecord(entry: QueueEntry): SyncRecord {
  return { ...entry.punch, syncState: getSyncState(entry), deleted: false, isConfirmed: false };
}
