import type { AttendanceRecord, RecordType } from '../model/record';

/** The fields that counting needs of a record that is not deleted. */
export interface TimesheetRecord {
  type: RecordType;
  atMs: number;
  interruptionTypeId: string | null;
  jobId: string | null;
  isConfirmed: boolean;
}

export type CountableRecord = Pick<
  AttendanceRecord,
  'type' | 'at' | 'interruptionTypeId' | 'jobId' | 'isConfirmed' | 'deleted'
>;

/** A `TimesheetRecord` with a reference to the record that it was converted from. */
export type LinkedRecord<Source> = TimesheetRecord & { source: Source };

const TIE_ORDER: Record<RecordType, number> = {
  interruptionEnd: 0,
  departure: 1,
  arrival: 2,
  interruptionStart: 3,
};

function toTimesheetRecord(record: CountableRecord): TimesheetRecord {
  const { type, at, interruptionTypeId, jobId, isConfirmed } = record;
  return { type, atMs: Date.parse(at), interruptionTypeId, jobId, isConfirmed };
}

export function toTimesheetRecords(records: readonly CountableRecord[]): TimesheetRecord[] {
  return records.filter(record => !record.deleted).map(toTimesheetRecord);
}

export function toLinkedRecords<Source extends CountableRecord>(
  records: readonly Source[],
): LinkedRecord<Source>[] {
  return records
    .filter(record => !record.deleted)
    .map(source => ({ ...toTimesheetRecord(source), source }));
}

/** Orders by code unit, with null last. */
function compareStrings(a: string | null, b: string | null): number {
  if (a === b) {
    return 0;
  }
  return b === null || (a !== null && a < b) ? -1 : 1;
}

/** Chronological order. `at` must have the `toISOString` form that `instantSchema` yields. */
export function compareRecords(
  a: Pick<AttendanceRecord, 'type' | 'at'>,
  b: Pick<AttendanceRecord, 'type' | 'at'>,
): number {
  return compareStrings(a.at, b.at) || TIE_ORDER[a.type] - TIE_ORDER[b.type];
}

/** Chronological order that compares every field, so that storage order never decides a tie. */
export function compareTimesheetRecords(a: TimesheetRecord, b: TimesheetRecord): number {
  return (
    a.atMs - b.atMs ||
    TIE_ORDER[a.type] - TIE_ORDER[b.type] ||
    compareStrings(a.interruptionTypeId, b.interruptionTypeId) ||
    compareStrings(a.jobId, b.jobId) ||
    Number(b.isConfirmed) - Number(a.isConfirmed)
  );
}
