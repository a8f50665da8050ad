import { getLocalDay, toEpochMinute } from './local-time';
import {
  FLAG_BY_EXPIRED_PERIOD_KIND,
  OVERNIGHT_SHIFT_MINUTES,
  pairRecords,
  type Period,
} from './pairing';
import { buildSegments, findDeparture } from './shift-segments';
import type { TimesheetRecord } from './timesheet-record';

export type Presence = 'in' | 'out' | 'interrupted';

export interface PunchState {
  presence: Presence;
  /** The shift's arrival while `in`, otherwise when `presence` began. Null when unknown. */
  sinceMs: number | null;
  interruptionTypeId: string | null;
  jobId: string | null;
  isShiftOpen: boolean;
  /** The open shift is past its deadline, so the employee may be leaving late or arriving anew. */
  isPastDeadline: boolean;
  /** Set while the employee is out and their latest shift or interruption was never closed. */
  missing: { flag: 'missingDeparture' | 'openInterruption'; date: string } | null;
}

interface PunchStateInput {
  records: readonly TimesheetRecord[];
  timezone: string;
  hasOvernightShifts: boolean;
  nowMs: number;
}

const OUT_STATE: PunchState = {
  presence: 'out',
  sinceMs: null,
  interruptionTypeId: null,
  jobId: null,
  isShiftOpen: false,
  isPastDeadline: false,
  missing: null,
};

function getOpenState(period: Period): PunchState {
  const records = [...period.records, ...period.lateRecords];
  const { segments, presenceSinceMs } = buildSegments(records, period.endMinute);
  const lastSegment = segments.at(-1);
  const interruptionTypeId = lastSegment?.interruptionTypeId ?? null;
  return {
    presence: interruptionTypeId === null ? 'in' : 'interrupted',
    sinceMs: interruptionTypeId === null ? (records[0]?.atMs ?? null) : presenceSinceMs,
    interruptionTypeId,
    jobId: lastSegment?.jobId ?? null,
    isShiftOpen: period.kind === 'shift',
    isPastDeadline: period.state === 'expired',
    missing: null,
  };
}

function acceptsLateDeparture(shift: Period, nowMs: number): boolean {
  return (
    shift.state === 'expired' &&
    toEpochMinute(nowMs) <= shift.startMinute + OVERNIGHT_SHIFT_MINUTES &&
    findDeparture(shift.lateRecords) === undefined
  );
}

export function getPunchState(input: PunchStateInput): PunchState {
  const { periods } = pairRecords(input.records, {
    getDay: minute => getLocalDay(minute, input.timezone),
    hasOvernightShifts: () => input.hasOvernightShifts,
    nowMs: input.nowMs,
  });
  const lastShift = periods.filter(period => period.kind === 'shift').at(-1);
  if (lastShift !== undefined && acceptsLateDeparture(lastShift, input.nowMs)) {
    return getOpenState(lastShift);
  }

  const period = periods.at(-1);
  switch (period?.state) {
    case undefined:
      return OUT_STATE;
    case 'running':
      return getOpenState(period);
    case 'closed':
      return { ...OUT_STATE, sinceMs: period.records.at(-1)?.atMs ?? null };
    case 'expired':
      return {
        ...OUT_STATE,
        missing: { flag: FLAG_BY_EXPIRED_PERIOD_KIND[period.kind], date: period.date },
      };
  }
}
