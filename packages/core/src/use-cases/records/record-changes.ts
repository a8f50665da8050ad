import type { ManualRecordInput, RecordChanges } from '../../api/record-edits';
import type { AttendanceRecord, RecordType } from '../../model/record';

// Pure, so that the app previews an edit with the functions that the server applies it with.

function resolveInterruptionTypeId(type: RecordType, typeId: string | null): string | null {
  return type === 'arrival' || type === 'departure' ? null : typeId;
}

export function buildManualRecord(
  input: Omit<ManualRecordInput, 'reason'> & { id: string },
  now: string,
): AttendanceRecord {
  const { id, employeeId, type, at, interruptionTypeId = null, jobId = null } = input;
  return {
    id,
    employeeId,
    type,
    at,
    interruptionTypeId: resolveInterruptionTypeId(type, interruptionTypeId),
    jobId,
    lat: null,
    lon: null,
    accuracyM: null,
    photoRef: null,
    deviceId: null,
    source: 'manual',
    syncState: 'synced',
    deleted: false,
    flags: [],
    isConfirmed: true,
    version: 1,
    receivedAt: now,
    updatedAt: now,
  };
}

export function applyRecordChanges(
  record: AttendanceRecord,
  changes: Omit<RecordChanges, 'reason'>,
  now: string,
): AttendanceRecord {
  const {
    type = record.type,
    at = record.at,
    interruptionTypeId = record.interruptionTypeId,
    jobId = record.jobId,
    deleted = record.deleted,
  } = changes;
  return {
    ...record,
    type,
    at,
    interruptionTypeId: resolveInterruptionTypeId(type, interruptionTypeId),
    jobId,
    deleted,
    isConfirmed: true,
    version: record.version + 1,
    updatedAt: now,
  };
}
