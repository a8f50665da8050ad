import { sortBy } from 'es-toolkit';
import type { InterruptionType } from '../model/catalog';
import { getTermOnDate } from '../model/employee';
import {
  calculateDayTotals,
  listAbsencesOnDate,
  type CountableAbsence,
  type DayInput,
} from './day-totals';
import { getScheduledMinutes, type EmploymentDates, type Terms } from './employment';
import { buildCalendarDay, type CalendarSettings } from './month-calendar';
import { closePeriod, CONFIRMED_SHIFT_MINUTES, type Period } from './pairing';
import { indexTypesById } from './segment-types';

/** What counting a single day needs besides records. It has no hourly rate. */
export interface DayContext extends CalendarSettings {
  employee: EmploymentDates & {
    terms: Terms<'dailyFundHours' | 'workWeekdays' | 'hasOvernightShifts' | 'hasAutomaticBreak'>;
  };
  interruptionTypes: readonly InterruptionType[];
  absences: readonly CountableAbsence[];
  nowMs: number;
}

export function buildDayInput(
  date: string,
  periods: readonly Period[],
  context: DayContext,
): DayInput {
  const term = getTermOnDate(context.employee.terms, date);
  const day = buildCalendarDay(date, context);
  return {
    periods: periods.filter(period => period.date === date),
    absences: listAbsencesOnDate(context.absences, date),
    fundMinutes: day.isHoliday ? 0 : getScheduledMinutes(context.employee, term, day),
    hasAutomaticBreak: term.hasAutomaticBreak,
    typesById: indexTypesById(context.interruptionTypes),
  };
}

/**
 * Returns the shortest duration at which the shift from `buildShift`, added to the closed periods
 * of `day`, leaves no fund remaining. Returns null when no duration up to 24 h does.
 */
export function findCompletingDuration(
  day: DayInput,
  buildShift: (durationMinutes: number) => Period,
): number | null {
  let durationMinutes = 0;
  while (durationMinutes <= CONFIRMED_SHIFT_MINUTES) {
    const periods = sortBy([...day.periods, buildShift(durationMinutes)], ['startMinute']);
    const { remainingFundMinutes } = calculateDayTotals({ ...day, periods });
    if (remainingFundMinutes === 0) {
      return durationMinutes;
    }
    // A minute of a shift covers at most a minute of the fund, so this step never overshoots.
    durationMinutes += remainingFundMinutes;
  }
  return null;
}

/** Returns the epoch minute at which a departure from the unclosed `shift` completes the fund. */
export function findFundCompletionMinute(day: DayInput, shift: Period): number | null {
  const { startMinute } = shift;
  const durationMinutes = findCompletingDuration(day, minutes =>
    closePeriod(shift, startMinute + minutes),
  );
  return durationMinutes === null ? null : startMinute + durationMinutes;
}
