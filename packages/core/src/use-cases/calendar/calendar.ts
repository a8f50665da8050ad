import { sortBy } from 'es-toolkit';
import type { ItemList } from '../../api/common';
import type { CalendarDayInput } from '../../api/company';
import type { CalendarOverride } from '../../model/company';
import { isHoliday, listPublicHolidays, type PublicHolidayKey } from '../../timesheet/holidays';
import { requireAdmin, requireUser } from '../access';
import type { UseCaseContext } from '../context';

export interface CalendarEntry extends CalendarOverride {
  /** Null for a day that the company added. */
  publicHolidayKey: PublicHolidayKey | null;
}

/** Returns the public holidays of `year`, removed ones too, and its company days, by date. */
export function listCalendarEntries(year: number, overrides: CalendarOverride[]): CalendarEntry[] {
  const publicHolidays = listPublicHolidays(year).map(({ date, key }) => ({
    date,
    isHoliday: isHoliday(date, overrides),
    name: null,
    publicHolidayKey: key,
  }));
  const companyDays = overrides
    .filter(({ date }) => date.startsWith(`${year}-`) && !isHoliday(date, []))
    .map(override => ({ ...override, publicHolidayKey: null }));
  return sortBy([...publicHolidays, ...companyDays], ['date']);
}

export async function listCalendarOverrides(
  context: UseCaseContext,
): Promise<ItemList<CalendarOverride>> {
  requireUser(context.caller);
  return { items: await context.repositories.calendar.list() };
}

/** Stores an override only while `date` differs from the public calendar. */
export async function setCalendarDay(
  context: UseCaseContext,
  date: string,
  input: CalendarDayInput,
): Promise<CalendarOverride> {
  requireAdmin(context.caller);
  const { calendar } = context.repositories;
  const day = { date, name: null, ...input };
  await (day.isHoliday === isHoliday(date, []) ? calendar.remove(date) : calendar.save([day]));
  return day;
}
