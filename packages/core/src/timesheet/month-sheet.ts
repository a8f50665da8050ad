import { sumBy } from 'es-toolkit';
import { TOIL_CODE } from '../model/catalog';
import type { DaySegment, MonthSheet, MonthSummary, TimesheetDay } from '../model/month';
import { countDays, type CountedDay, type MonthInput } from './counted-days';
import type { AbsenceTime } from './day-totals';
import { getMonthCentreId } from './employment';
import { HOUR_MINUTES, toEpochMinute, toHours } from './local-time';
import { calculatePremiumMinutes } from './premium-time';
import { getDurationMinutes } from './shift-segments';

const HUNDREDTHS_PER_CZK = 100;

/** Sums integer minutes before converting to hours. Items with a null key are omitted. */
function sumHoursByKey<Item>(
  items: readonly Item[],
  getKey: (item: Item) => string | null,
  getMinutes: (item: Item) => number,
): Record<string, number> {
  if (items.length === 0) {
    return {};
  }
  const minutesByKey = new Map<string, number>();
  for (const item of items) {
    const key = getKey(item);
    if (key !== null) {
      minutesByKey.set(key, (minutesByKey.get(key) ?? 0) + getMinutes(item));
    }
  }
  // Unlike an assignment, a computed key can be `__proto__`. `Object.fromEntries` is slower.
  let hoursByKey = {};
  for (const [key, minutes] of minutesByKey) {
    hoursByKey = { ...hoursByKey, [key]: toHours(minutes) };
  }
  return hoursByKey;
}

function sumAbsenceHours(absenceTimes: readonly AbsenceTime[]): Record<string, number> {
  return sumHoursByKey(
    absenceTimes,
    time => time.type.code,
    time => time.minutes,
  );
}

/** Sums integer products of minutes and hundredths of CZK, and rounds half up once. */
function calculateWage(days: readonly CountedDay[]): number {
  const rateMinutes = sumBy(
    days,
    ({ totals, hourlyRate }) =>
      (totals.workedMinutes + totals.paidAbsenceMinutes) *
      Math.round(hourlyRate * HUNDREDTHS_PER_CZK),
  );
  return Math.round(rateMinutes / HOUR_MINUTES) / HUNDREDTHS_PER_CZK;
}

/** Excused time cancels a day's shortfall and never turns it into a surplus. */
function getExcusedMinutes({ totals, balanceMinutes }: CountedDay): number {
  const minutes = sumBy(totals.absenceTimes, time =>
    time.type.isExcused && !time.type.paid ? time.minutes : 0,
  );
  return Math.min(minutes, Math.max(0, -balanceMinutes));
}

function summarizeDays(days: readonly CountedDay[], input: MonthInput): MonthSummary {
  const { calendar, employee } = input;
  const nowMinute = toEpochMinute(input.nowMs);
  const sumHours = (getMinutes: (day: CountedDay) => number): number =>
    toHours(sumBy(days, getMinutes));
  const absenceTimes: AbsenceTime[] = [];
  const workSegments: DaySegment[] = [];
  for (const { totals } of days) {
    absenceTimes.push(...totals.absenceTimes);
    workSegments.push(...totals.workSegments);
  }
  const absenceH = sumAbsenceHours(absenceTimes);
  const premiums = calculatePremiumMinutes(workSegments, calendar.paddedDays);

  return {
    employeeId: employee.id,
    month: calendar.month,
    centreId: getMonthCentreId(employee, calendar.month),
    workedH: sumHours(day => day.totals.workedMinutes),
    fundH: sumHours(day => day.fundMinutes),
    balanceH: sumHours(day => day.balanceMinutes),
    balanceToDateH: sumHours(day =>
      day.calendarDay.endMinute <= nowMinute ? day.balanceMinutes : 0,
    ),
    paidAbsenceH: sumHours(day => day.totals.paidAbsenceMinutes),
    excusedAbsenceH: sumHours(getExcusedMinutes),
    toilTakenH: absenceH[TOIL_CODE] ?? 0,
    absenceH,
    jobH: sumHoursByKey(workSegments, segment => segment.jobId, getDurationMinutes),
    nightH: toHours(premiums.nightMinutes),
    weekendH: toHours(premiums.weekendMinutes),
    publicHolidayH: toHours(premiums.publicHolidayMinutes),
    holidayFundH: sumHours(day => day.scheduledMinutes - day.fundMinutes),
    workedDayCount: days.filter(day => day.totals.workedMinutes > 0).length,
    flaggedDayCount: days.filter(day => day.flags.length > 0).length,
    wage: calculateWage(days),
    state: 'open',
    exportError: null,
  };
}

function toTimesheetDay(day: CountedDay): TimesheetDay {
  const { calendarDay, totals } = day;
  return {
    date: calendarDay.date,
    isHoliday: calendarDay.isHoliday,
    workedH: toHours(totals.workedMinutes),
    fundH: toHours(day.fundMinutes),
    holidayFundH: toHours(day.scheduledMinutes - day.fundMinutes),
    balanceH: toHours(day.balanceMinutes),
    paidAbsenceH: toHours(totals.paidAbsenceMinutes),
    absenceH: sumAbsenceHours(totals.absenceTimes),
    automaticBreakH: toHours(totals.automaticBreakMinutes),
    flags: day.flags,
    warnings: day.hasShortRest ? [...totals.warnings, 'restTooShort'] : totals.warnings,
    segments: totals.segments,
    hourlyRate: day.hourlyRate,
  };
}

/** Like `calculateMonthSheet`, without building the days. */
export function calculateMonthSummary(input: MonthInput): MonthSummary {
  return summarizeDays(countDays(input), input);
}

/** Calculates one employee's open month. A running shift is not included. */
export function calculateMonthSheet(input: MonthInput): MonthSheet {
  const days = countDays(input);
  return { summary: summarizeDays(days, input), days: days.map(toTimesheetDay) };
}
