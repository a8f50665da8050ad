import type { CalendarOverride } from '../model/company';
import type { DateRange } from './date-range';
import { isHoliday } from './holidays';
import {
  addDays,
  DAY_MS,
  getIsoWeekday,
  getMonthDateRange,
  listDates,
  toEpochMinute,
  toEpochMs,
  type LocalDay,
  type TimeRange,
} from './local-time';

const NIGHT_START_TIME = '22:00';
const NIGHT_END_TIME = '06:00';
/** Covers a 24 h shift and the daily rest that follows it. */
export const MONTH_MARGIN_DAYS = 2;

export interface CalendarSettings {
  timezone: string;
  trackingStartDate: string | null;
  overrides: readonly CalendarOverride[];
}

/** All boundaries are in minutes since the Unix epoch. */
export interface CalendarDay extends LocalDay {
  startMinute: number;
  nightEndMinute: number;
  nightStartMinute: number;
  isoWeekday: number;
  isHoliday: boolean;
  /** False before the company's `trackingStartDate`. */
  isTracked: boolean;
}

/** The day boundaries of one month, built once and shared by all employees. */
export interface MonthCalendar extends DateRange {
  month: string;
  timezone: string;
  /** The span of records that can influence the month. */
  recordRange: TimeRange;
  days: CalendarDay[];
  /** `days` with `MONTH_MARGIN_DAYS` on each side. */
  paddedDays: CalendarDay[];
}

export function buildCalendarDay(date: string, settings: CalendarSettings): CalendarDay {
  const { timezone, trackingStartDate, overrides } = settings;
  return {
    date,
    startMinute: toEpochMinute(toEpochMs(date, '00:00', timezone)),
    nightEndMinute: toEpochMinute(toEpochMs(date, NIGHT_END_TIME, timezone)),
    nightStartMinute: toEpochMinute(toEpochMs(date, NIGHT_START_TIME, timezone)),
    endMinute: toEpochMinute(toEpochMs(addDays(date, 1), '00:00', timezone)),
    isoWeekday: getIsoWeekday(date),
    isHoliday: isHoliday(date, overrides),
    isTracked: trackingStartDate === null || trackingStartDate <= date,
  };
}

export function buildMonthCalendar(input: CalendarSettings & { month: string }): MonthCalendar {
  const { month, timezone } = input;
  const { startDate, endDate } = getMonthDateRange(month);
  const paddedStartDate = addDays(startDate, -MONTH_MARGIN_DAYS);
  const paddedDates = listDates(paddedStartDate, addDays(endDate, MONTH_MARGIN_DAYS));
  const paddedDays = paddedDates.map(date => buildCalendarDay(date, input));
  return {
    month,
    timezone,
    startDate,
    endDate,
    recordRange: {
      fromMs: toEpochMs(paddedStartDate, '00:00', timezone),
      toMs: toEpochMs(addDays(endDate, 1), '00:00', timezone) + DAY_MS,
    },
    days: paddedDays.slice(MONTH_MARGIN_DAYS, -MONTH_MARGIN_DAYS),
    paddedDays,
  };
}
