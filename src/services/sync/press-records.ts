import type { SyncRecord } from '@tapsheet/core/api/sync';
import { toInstant } from '@tapsheet/core/model/primitives';
import { DUPLICATE_WINDOW_MS, findDuplicateRecord } from '@tapsheet/core/timesheet/duplicates';
import type { PunchState } from '@tapsheet/core/timesheet/punch-state';
import type { QueuedPunch } from './queue-entry';
import type { PunchRequest } from './sync-engine';

export type PressRecord = Pick<
  QueuedPunch,
  'type' | 'interruptionTypeId' | 'jobId' | 'at' | 'source'
>;

/** What one press of a button stores. Both records have the same instant. */
interface Press {
  /** The departure of a job change, or the end of an interruption that an arrival follows. */
  closingRecord?: PressRecord;
  mainRecord: PressRecord;
}

export interface PressContext {
  source: QueuedPunch['source'];
  state: PunchState;
  /** The employee's records in time order. */
  records: SyncRecord[];
  nowMs: number;
}

// Clocks of devices differ slightly, and a sync can set this one back. A press must still sort
// after the record that it reacts to.
function getPressInstant({ records, nowMs }: PressContext): string {
  const latestInstant = toInstant(nowMs + DUPLICATE_WINDOW_MS);
  const lastRecord = records.filter(({ at }) => at < latestInstant).at(-1);
  return toInstant(lastRecord ? Math.max(nowMs, Date.parse(lastRecord.at) + 1) : nowMs);
}

export function buildPress({ action, jobId = null }: PunchRequest, context: PressContext): Press {
  const { source, state } = context;
  const at = getPressInstant(context);
  const arrival: PressRecord = { type: 'arrival', interruptionTypeId: null, jobId, at, source };
  if (action === 'changeJob') {
    const departure: PressRecord = { ...arrival, type: 'departure', jobId: null };
    return { closingRecord: state.isShiftOpen ? departure : undefined, mainRecord: arrival };
  }
  if (action.type === 'interruptionEnd' && source === 'chip' && !state.isShiftOpen) {
    return { closingRecord: { ...action, jobId: null, at, source }, mainRecord: arrival };
  }
  return { mainRecord: { ...action, jobId, at, source } };
}

/** Returns the earlier punch that `request` repeats within the duplicate window. */
export function findRepeatedPunch(
  { action, jobId }: PunchRequest,
  context: PressContext,
): SyncRecord | undefined {
  const { records, source } = context;
  const at = getPressInstant(context);
  if (action === 'changeJob') {
    const punch = { type: 'arrival', interruptionTypeId: null, at, source } as const;
    const arrival = findDuplicateRecord(punch, records);
    return arrival?.jobId === jobId ? arrival : undefined;
  }
  // The arrival that was stored together with an end is not a record between two ends.
  const [previous, last] = records.slice(-2);
  const repeatsEndWithArrival =
    action.type === 'interruptionEnd' && previous?.type === action.type && previous.at === last?.at;
  return findDuplicateRecord(
    { ...action, at, source },
    repeatsEndWithArrival ? records.slice(0, -1) : records,
  );
}
