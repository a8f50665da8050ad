import type { CalendarOverride } from '../model/company';
import { isHoliday } from '../timesheet/holidays';
import {
  addMonths,
  getIsoWeekday,
  getLocalMonth,
  isWeekend,
  listDates,
} from '../timesheet/local-time';

const PAST_MONTH_COUNT = 2;

/** The first day of the history of a sample that is generated at `nowMs`. */
export function getSampleStartDate(nowMs: number, timezone: string): string {
  return `${addMonths(getLocalMonth(nowMs, timezone), -PAST_MONTH_COUNT)}-01`;
}

export function listWorkdays(
  startDate: string,
  endDate: string,
  overrides: CalendarOverride[],
): string[] {
  return listDates(startDate, endDate).filter(
    date => !isWeekend(getIsoWeekday(date)) && !isHoliday(date, overrides),
  );
}
