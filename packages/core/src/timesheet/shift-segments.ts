import type { DaySegment } from '../model/month';
import { toEpochMinute } from './local-time';
import type { TimesheetRecord } from './timesheet-record';

export type MinuteSpan = Pick<DaySegment, 'startMinute' | 'endMinute'>;

interface SegmentedRecords<R> {
  /** Contiguous and in time order. A segment may have zero length. */
  segments: DaySegment[];
  ignoredRecords: R[];
  /** The instant of the last change between work and an interruption, or of the first record. */
  presenceSinceMs: number | null;
}

export function getDurationMinutes(span: MinuteSpan): number {
  return span.endMinute - span.startMinute;
}

export function createWorkSegment(startMinute: number, endMinute: number): DaySegment {
  return { startMinute, endMinute, interruptionTypeId: null, jobId: null };
}

/** A job change is stored as a departure, at `index`, and a simultaneous arrival with a job. */
export function isJobChange(sortedRecords: readonly TimesheetRecord[], index: number): boolean {
  const record = sortedRecords[index];
  const nextRecord = sortedRecords[index + 1];
  return (
    record?.type === 'departure' &&
    nextRecord?.type === 'arrival' &&
    nextRecord.atMs === record.atMs &&
    nextRecord.jobId !== null
  );
}

/** Returns the first departure that is not part of a job change. */
export function findDeparture<R extends TimesheetRecord>(
  sortedRecords: readonly R[],
): R | undefined {
  return sortedRecords.find(
    (record, index) => record.type === 'departure' && !isJobChange(sortedRecords, index),
  );
}

/**
 * Splits the time from the first of `sortedRecords` to `endMinute` into work and interruptions.
 * `sortedRecords` must not include the record that closes the period.
 */
export function buildSegments<R extends TimesheetRecord>(
  sortedRecords: readonly R[],
  endMinute: number,
): SegmentedRecords<R> {
  const result: SegmentedRecords<R> = { segments: [], ignoredRecords: [], presenceSinceMs: null };
  let segment: DaySegment | undefined;

  sortedRecords.forEach((record, index) => {
    const startsInterruption = record.type === 'interruptionStart';
    const changesPresence = startsInterruption || segment?.interruptionTypeId !== null;
    const changesJob = index > 0 && isJobChange(sortedRecords, index - 1);
    const isIgnored =
      record.type === 'departure'
        ? !isJobChange(sortedRecords, index)
        : !changesPresence && !changesJob;

    if (isIgnored) {
      result.ignoredRecords.push(record);
    }
    if (changesPresence) {
      result.presenceSinceMs = record.atMs;
    }
    if (changesPresence || changesJob) {
      const startMinute = toEpochMinute(record.atMs);
      if (segment !== undefined) {
        segment.endMinute = startMinute;
      }
      segment = {
        startMinute,
        endMinute: Math.max(startMinute, endMinute),
        interruptionTypeId: startsInterruption ? record.interruptionTypeId : null,
        jobId: record.jobId ?? segment?.jobId ?? null,
      };
      result.segments.push(segment);
    }
  });
  return result;
}
