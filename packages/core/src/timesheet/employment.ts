import {
  getTermOnDate,
  isEmployedOnDate,
  type Employee,
  type EmploymentTerm,
} from '../model/employee';
import { getMonthOfDate, toMinutes } from './local-time';
import type { CalendarDay } from './month-calendar';

export type EmploymentDates = Pick<Employee, 'employedFrom' | 'employedUntil'>;

/** An employee's terms, narrowed to `validFrom` and the fields `Key`. */
export type Terms<Key extends keyof EmploymentTerm> = readonly [
  Pick<EmploymentTerm, 'validFrom' | Key>,
  ...Pick<EmploymentTerm, 'validFrom' | Key>[],
];

export function isEmployedInMonth(employee: EmploymentDates, month: string): boolean {
  const { employedFrom, employedUntil } = employee;
  return (
    (employedFrom === null || getMonthOfDate(employedFrom) <= month) &&
    (employedUntil === null || month <= getMonthOfDate(employedUntil))
  );
}

/** Returns the centre valid on the last employed day of `month`. */
export function getMonthCentreId(
  { employedUntil, terms }: Pick<Employee, 'employedUntil'> & { terms: Terms<'centreId'> },
  month: string,
): string {
  // Dates compare as strings, so day 31 is a valid upper bound for every month.
  const upperBound = `${month}-31`;
  const lastDate =
    employedUntil !== null && employedUntil < upperBound ? employedUntil : upperBound;
  return getTermOnDate(terms, lastDate).centreId;
}

/** Returns the fund that `day` has unless it is a holiday. */
export function getScheduledMinutes(
  employee: EmploymentDates,
  term: Pick<EmploymentTerm, 'dailyFundHours' | 'workWeekdays'>,
  day: CalendarDay,
): number {
  const isScheduled =
    day.isTracked &&
    term.workWeekdays.includes(day.isoWeekday) &&
    isEmployedOnDate(employee, day.date);
  return isScheduled ? toMinutes(term.dailyFundHours) : 0;
}
