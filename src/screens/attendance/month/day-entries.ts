import type { DayView, MonthView } from '@tapsheet/core/api/months';
import type { Absence } from '@tapsheet/core/model/absence';
import { isEmployedOnDate } from '@tapsheet/core/model/employee';
import { includesDate } from '@tapsheet/core/timesheet/date-range';

type DayEntry =
  | { kind: 'day'; day: DayView }
  /** Consecutive days with no fund and nothing to show. */
  | { kind: 'daysOff'; startDate: string; endDate: string };

/** An absence is listed on its working days, or on its first day when it has none or is deleted. */
function listAbsenceDates(view: MonthView, absence: Absence): string[] {
  const days = view.days.filter(day => includesDate(absence, day.date));
  const workdays = days.filter(day => day.fundH > 0);
  const listedDays = absence.deleted || workdays.length === 0 ? days.slice(0, 1) : workdays;
  return listedDays.map(day => day.date);
}

export function listDayAbsences(view: MonthView, date: string): Absence[] {
  return view.calculationInput.absences.filter(absence =>
    listAbsenceDates(view, absence).includes(date),
  );
}

export function listUpcomingAbsences(view: MonthView, today: string): Absence[] {
  return view.calculationInput.absences.filter(absence =>
    listAbsenceDates(view, absence).some(date => date > today),
  );
}

function getEntryKind(view: MonthView, day: DayView, today: string): DayEntry['kind'] | undefined {
  const { employee, trackingStartDate } = view.calculationInput;
  if (day.records.length > 0 || day.deletedRecords.length > 0) {
    return 'day';
  }
  if (day.date > today) {
    return undefined;
  }
  if (day.fundH > 0 || day.workedH > 0 || listDayAbsences(view, day.date).length > 0) {
    return 'day';
  }
  if (!isEmployedOnDate(employee, day.date) || day.date < (trackingStartDate ?? day.date)) {
    return undefined;
  }
  return day.isHoliday ? 'day' : 'daysOff';
}

/** Lists the days up to `today`, newest first. */
export function listDayEntries(view: MonthView, today: string): DayEntry[] {
  const entries: DayEntry[] = [];
  for (const day of view.days) {
    const kind = getEntryKind(view, day, today);
    const previousEntry = entries.at(-1);
    if (kind === 'day') {
      entries.push({ kind, day });
    } else if (kind === 'daysOff' && previousEntry?.kind === 'daysOff') {
      previousEntry.endDate = day.date;
    } else if (kind === 'daysOff') {
      entries.push({ kind, startDate: day.date, endDate: day.date });
    }
  }
  return entries.reverse();
}
