import { addMonths, getMonthOfDate } from '../../timesheet/local-time';

/** Returns the previous month, or the current one when tracking had not started by then. */
export function getPayrollMonth(today: string, trackingStartDate: string | null): string {
  const currentMonth = getMonthOfDate(today);
  const isFirstMonth =
    trackingStartDate !== null && getMonthOfDate(trackingStartDate) >= currentMonth;
  return isFirstMonth ? currentMonth : addMonths(currentMonth, -1);
}
