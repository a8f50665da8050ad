import type { MonthView, RecordView } from '@tapsheet/core/api/months';
import { toInstant } from '@tapsheet/core/model/primitives';
import type { RecordType } from '@tapsheet/core/model/record';
import { HOUR_MS, MINUTE_MS, toEpochMinute, toEpochMs } from '@tapsheet/core/timesheet/local-time';

const FIRST_RECORD_TIME = '08:00';
const LAST_RECORD_TIME = '23:59';

const NEXT_TYPE: Record<RecordType, RecordType> = {
  arrival: 'departure',
  departure: 'arrival',
  interruptionStart: 'interruptionEnd',
  interruptionEnd: 'departure',
};

export type RecordValues = Pick<RecordView, 'type' | 'at' | 'interruptionTypeId' | 'jobId'>;

export function toRecordValues({ type, at, interruptionTypeId, jobId }: RecordView): RecordValues {
  return { type, at, interruptionTypeId, jobId };
}

/** Proposes the record that follows the last one of `date`, on that day and not after `nowMs`. */
export function proposeNextRecord(view: MonthView, date: string, nowMs: number): RecordValues {
  const { timezone } = view.calculationInput;
  const lastRecord = view.days.find(day => day.date === date)?.records.at(-1);
  const proposedMs = lastRecord
    ? Date.parse(lastRecord.at) + HOUR_MS
    : toEpochMs(date, FIRST_RECORD_TIME, timezone);
  const atMs = Math.min(proposedMs, toEpochMs(date, LAST_RECORD_TIME, timezone), nowMs);
  return {
    type: lastRecord ? NEXT_TYPE[lastRecord.type] : 'arrival',
    at: toInstant(toEpochMinute(atMs) * MINUTE_MS),
    interruptionTypeId: null,
    jobId: null,
  };
}
