import type { MonthView } from '@tapsheet/core/api/months';
import { getYear } from '@tapsheet/core/timesheet/local-time';
import { listCalendarEntries } from '@tapsheet/core/use-cases/calendar/calendar';
import type { TFunction } from 'i18next';

export function getHolidayName(t: TFunction, view: MonthView, date: string): string {
  const entries = listCalendarEntries(getYear(date), view.calculationInput.overrides);
  const entry = entries.find(candidate => candidate.date === date);
  if (entry?.publicHolidayKey) {
    return t(`admin.holidays.${entry.publicHolidayKey}`);
  }
  return entry?.name ?? t('attendance.day.companyHoliday');
}
