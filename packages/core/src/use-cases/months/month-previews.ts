import { isEqual, pick, unionBy, zip } from 'es-toolkit';
import type { EditStep } from '../../api/day-fixes';
import type { DayView, MonthView, RecordView } from '../../api/months';
import type { SyncRecord } from '../../api/sync';
import { toInstant } from '../../model/primitives';
import { listAbsencesOnDate } from '../../timesheet/day-totals';
import { applyAbsenceChanges, buildNewAbsence } from '../absences/absence-changes';
import { applyRecordChanges, buildManualRecord } from '../records/record-changes';
import { getMonthAttendance, recalculateMonth, type MonthAttendance } from './month-view';

const COMPARED_FIELDS = ['workedH', 'absenceH', 'balanceH', 'flags'] as const;

export interface DayChange {
  before: DayView;
  after: DayView;
}

/** Returns the records and absences that `steps` would write. Edits refer to items of `view`. */
export function resolveEditSteps(
  view: MonthView,
  steps: readonly EditStep[],
  nowMs: number,
): MonthAttendance {
  const now = toInstant(nowMs);
  const stored = getMonthAttendance(view);
  const written: MonthAttendance = { records: [], absences: [] };
  steps.forEach((step, index) => {
    const identity = { id: `unsaved-${index}`, employeeId: view.employee.id };
    if (step.kind === 'addRecord') {
      written.records.push(buildManualRecord({ ...step, ...identity }, now));
    } else if (step.kind === 'addAbsence') {
      written.absences.push(buildNewAbsence({ ...step, ...identity }, now));
    } else if (step.kind === 'editRecord') {
      const records = stored.records.filter(record => record.id === step.id);
      written.records.push(...records.map(record => applyRecordChanges(record, step, now)));
    } else {
      const absences = stored.absences.filter(absence => absence.id === step.id);
      written.absences.push(...absences.map(absence => applyAbsenceChanges(absence, step, now)));
    }
  });
  return written;
}

function countsWrittenItem(day: DayView, { records, absences }: MonthAttendance): boolean {
  return (
    records.some(record => day.records.includes(record)) ||
    (day.fundH > 0 && listAbsencesOnDate(absences, day.date).length > 0)
  );
}

/**
 * Returns the days of `view` that would count `written`, or whose hours or flags it would change.
 */
export function previewDayChanges(
  view: MonthView,
  written: MonthAttendance,
  nowMs: number,
): DayChange[] {
  const stored = getMonthAttendance(view);
  const edited = {
    records: unionBy(written.records, stored.records, record => record.id),
    absences: unionBy(written.absences, stored.absences, absence => absence.id),
  };
  return zip(recalculateMonth(view, stored, nowMs).days, recalculateMonth(view, edited, nowMs).days)
    .map(([before, after]) => ({ before, after }))
    .filter(
      ({ before, after }) =>
        countsWrittenItem(after, written) ||
        !isEqual(pick(before, COMPARED_FIELDS), pick(after, COMPARED_FIELDS)),
    );
}

/** A device caches no position, photo or version, so those fields get a new record's defaults. */
function toRecordView(record: SyncRecord): RecordView {
  return { ...buildManualRecord(record, record.at), ...record };
}

/**
 * Recalculates `view` at `nowMs`, with the device's records that it lacks. A failed one is omitted.
 */
export function mergeLocalRecords(
  view: MonthView,
  localRecords: readonly SyncRecord[],
  nowMs: number,
): MonthView {
  const { records, absences } = getMonthAttendance(view);
  const countedRecords = localRecords.filter(record => record.syncState !== 'failed');
  const mergedRecords = unionBy(records, countedRecords.map(toRecordView), record => record.id);
  return recalculateMonth(view, { records: mergedRecords, absences }, nowMs);
}
