/** Both dates are inclusive. */
export interface DateRange {
  startDate: string;
  endDate: string;
}

export function includesDate({ startDate, endDate }: DateRange, date: string): boolean {
  return startDate <= date && date <= endDate;
}

export function hasCommonDate(a: DateRange, b: DateRange): boolean {
  return a.startDate <= b.endDate && b.startDate <= a.endDate;
}
