import { toInstant } from '../model/primitives';
import type { AttendanceRecord } from '../model/record';
import { MINUTE_MS } from './local-time';
import { isSameAction } from './next-actions';
import { compareRecords } from './timesheet-record';

export const DUPLICATE_WINDOW_MS = MINUTE_MS;

type Punch = Pick<AttendanceRecord, 'type' | 'at' | 'interruptionTypeId' | 'source'> &
  Partial<Pick<AttendanceRecord, 'deleted'>>;

function isDevicePunch(record: Punch): boolean {
  return record.source !== 'manual' && record.deleted !== true;
}

function isBetween(record: Punch, a: Punch, b: Punch): boolean {
  return compareRecords(record, a) * compareRecords(record, b) < 0;
}

/**
 * Returns the record that `punch` repeats: the same action within 60 s, before or after it,
 * unless another punch separates the two. Ignores manual and deleted records.
 */
export function findDuplicateRecord<R extends Punch>(
  punch: Punch,
  otherRecordsOfEmployee: readonly R[],
): R | undefined {
  if (!isDevicePunch(punch)) {
    return undefined;
  }
  const punchMs = Date.parse(punch.at);
  const windowStart = toInstant(punchMs - DUPLICATE_WINDOW_MS);
  const windowEnd = toInstant(punchMs + DUPLICATE_WINDOW_MS);
  const nearbyRecords = otherRecordsOfEmployee.filter(
    record => windowStart <= record.at && record.at <= windowEnd && isDevicePunch(record),
  );
  return nearbyRecords.find(
    candidate =>
      isSameAction(candidate, punch) &&
      !nearbyRecords.some(record => isBetween(record, candidate, punch)),
  );
}
