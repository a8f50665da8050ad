import { isPlainObject } from 'es-toolkit';
import { parseInput } from '../../api/common';
import { manualRecordInputSchema, type ManualRecordInput } from '../../api/record-edits';
import { punchInputSchema, type PunchInput } from '../../api/records';
import { requireDomainError, type DomainError } from '../../errors';
import { idSchema } from '../../model/primitives';
import type { AttendanceRecord } from '../../model/record';
import type { Caller } from '../../model/session';
import { buildManualRecord } from '../records/record-changes';

type ItemContent =
  | { kind: 'punch'; record: AttendanceRecord }
  | { kind: 'manual'; record: ManualRecordInput }
  | { kind: 'malformed'; error: DomainError };

/** One element of a request's `records`. */
export type BatchItem = ItemContent & {
  caller: Caller;
  sentId: string | null;
  /** The normalized `sentId`; undefined when that is not a UUID. */
  id: string | undefined;
};

export type PunchItem = Extract<BatchItem, { kind: 'punch' }>;

function buildPunchRecord(input: PunchInput, now: string): AttendanceRecord {
  const { source, lat = null, lon = null, accuracyM = null, deviceId = null, flags = [] } = input;
  const deviceFields = { source, lat, lon, accuracyM, deviceId, flags };
  return { ...buildManualRecord(input, now), ...deviceFields, isConfirmed: false };
}

function parseContent(input: unknown, now: string): ItemContent {
  try {
    const punch = parseInput(punchInputSchema, input);
    return punch.source === 'manual'
      ? { kind: 'manual', record: parseInput(manualRecordInputSchema, input) }
      : { kind: 'punch', record: buildPunchRecord(punch, now) };
  } catch (error) {
    return { kind: 'malformed', error: requireDomainError(error) };
  }
}

export function parseBatchItem(caller: Caller, input: unknown, now: string): BatchItem {
  const sentId = isPlainObject(input) && typeof input.id === 'string' ? input.id : null;
  return { caller, sentId, id: idSchema.safeParse(sentId).data, ...parseContent(input, now) };
}
