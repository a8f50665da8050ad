import { groupBy } from 'es-toolkit';
import type { DayView, MonthView, RecordView, SummaryView } from '../../api/months';
import type { Absence } from '../../model/absence';
import { mapTerms } from '../../model/employee';
import type { MonthSummary, TimesheetDay } from '../../model/month';
import { getLocalDate } from '../../timesheet/local-time';
import { buildMonthCalendar } from '../../timesheet/month-calendar';
import { calculateMonthSheet } from '../../timesheet/month-sheet';
import type { PairingSettings } from '../../timesheet/pairing';
import { groupRecordsByDay } from '../../timesheet/record-days';
import { toTimesheetRecords } from '../../timesheet/timesheet-record';

// Pure, because the app also runs these: for pending punches, and to preview an edit.

export interface MonthAttendance {
  records: RecordView[];
  absences: Absence[];
}

export function toSummaryView(summary: MonthSummary, includesWage: boolean): SummaryView {
  if (includesWage) {
    return summary;
  }
  const { wage, ...figures } = summary;
  return figures;
}

/** Assigns each record to one of `days`. The other records that count are returned by date. */
export function distributeRecords(
  days: TimesheetDay[],
  records: RecordView[],
  settings: PairingSettings,
): { days: DayView[]; adjacentDays: Pick<DayView, 'date' | 'records'>[] } {
  const recordsByDate = groupRecordsByDay(records, settings);
  const deletedRecordsByDate = groupBy(
    records.filter(record => record.deleted),
    record => getLocalDate(Date.parse(record.at), settings.timezone),
  );
  return {
    days: days.map(({ hourlyRate, ...day }) => ({
      ...day,
      records: recordsByDate.get(day.date) ?? [],
      deletedRecords: deletedRecordsByDate[day.date] ?? [],
    })),
    adjacentDays: [...recordsByDate]
      .filter(([date]) => !days.some(day => day.date === date))
      .map(([date, dayRecords]) => ({ date, records: dayRecords })),
  };
}

/** Returns every record and absence of `view`, deleted ones included. */
export function getMonthAttendance({ days, calculationInput }: MonthView): MonthAttendance {
  const dayRecords = days.flatMap(day => [...day.records, ...day.deletedRecords]);
  return {
    records: [...dayRecords, ...calculationInput.adjacentRecords],
    absences: calculationInput.absences,
  };
}

/** Returns `view` as it is at `nowMs` with `attendance`. A closed month never changes. */
export function recalculateMonth(
  view: MonthView,
  { records, absences }: MonthAttendance,
  nowMs: number,
): MonthView {
  if (view.summary.state !== 'open') {
    return view;
  }
  const input = view.calculationInput;
  const { timezone, interruptionTypes } = input;
  const terms = mapTerms(input.employee.terms, term => ({ hourlyRate: 0, ...term }));
  const calendar = buildMonthCalendar({ ...input, month: view.summary.month });
  const sheet = calculateMonthSheet({
    calendar,
    employee: { ...input.employee, terms },
    interruptionTypes,
    records: toTimesheetRecords(records),
    absences,
    nowMs,
  });
  const { days, adjacentDays } = distributeRecords(sheet.days, records, { timezone, terms, nowMs });
  const adjacentRecords = adjacentDays.flatMap(day => day.records);
  return {
    ...view,
    summary: toSummaryView(sheet.summary, view.summary.wage !== undefined),
    days,
    calculationInput: { ...input, absences, adjacentRecords },
  };
}
