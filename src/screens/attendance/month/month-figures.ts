import type { MonthView, SummaryView } from '@tapsheet/core/api/months';
import type { DaySegment } from '@tapsheet/core/model/month';
import { proposeDayFixes, type DayFix } from '@tapsheet/core/timesheet/day-fixes';
import { getMonthDateRange, getMonthOfDate, toHours } from '@tapsheet/core/timesheet/local-time';
import { createPairingRules, pairRecords } from '@tapsheet/core/timesheet/pairing';
import { toTimesheetRecords } from '@tapsheet/core/timesheet/timesheet-record';
import { calculateToday } from '@tapsheet/core/timesheet/today';
import { getMonthAttendance } from '@tapsheet/core/use-cases/months/month-view';

/** A day whose shift or interruption has not ended yet, counted up to the current minute. */
export interface RunningDay {
  date: string;
  startMinute: number;
  workedH: number;
  segments: DaySegment[];
}

/** Until a month ends, its whole-month balance includes the fund of future days. */
export function isMonthInProgress({ month, state }: SummaryView, today: string): boolean {
  return state === 'open' && month >= getMonthOfDate(today);
}

export function getDisplayedBalanceH(summary: SummaryView, today: string): number {
  return isMonthInProgress(summary, today) ? summary.balanceToDateH : summary.balanceH;
}

export function findRunningDay(view: MonthView, nowMs: number): RunningDay | undefined {
  const input = view.calculationInput;
  const records = toTimesheetRecords(getMonthAttendance(view).records);
  const rules = createPairingRules({ ...input, terms: input.employee.terms, nowMs });
  const period = pairRecords(records, rules).periods.find(({ state }) => state === 'running');
  if (!period || view.summary.state !== 'open') {
    return undefined;
  }
  const { date, workedMinutes, segments } = calculateToday({ ...input, records, nowMs });
  const { startMinute } = segments[0] ?? period;
  return { date, startMinute, workedH: toHours(workedMinutes), segments };
}

export function listDayFixes(view: MonthView, date: string, nowMs: number): DayFix[] {
  const { records } = getMonthAttendance(view);
  return proposeDayFixes({ ...view.calculationInput, records, date, nowMs });
}

/** The date that a new record or absence starts with: today, or the nearest day of `month`. */
export function getDefaultDate(month: string, today: string): string {
  const { startDate, endDate } = getMonthDateRange(month);
  if (today < startDate) {
    return startDate;
  }
  return today > endDate ? endDate : today;
}
