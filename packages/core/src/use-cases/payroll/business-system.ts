import type { Job } from '../../model/catalog';
import type { DateRange } from '../../timesheet/date-range';

/** Consecutive calendar days of absence under one payroll code. */
export interface AbsencePeriod extends DateRange {
  code: string;
  /** The hours of absence on `startDate`; null for the whole day. Later days are whole. */
  firstDayH: number | null;
}

/** What the business system receives for one employee's month. */
export interface PayrollEntry {
  employeeId: string;
  personalNo: string;
  centreCode: string;
  /** Sums to `workedH`. A null `job` holds the time worked on none. */
  jobHours: { job: Pick<Job, 'id' | 'code' | 'name'> | null; hours: number }[];
  absences: AbsencePeriod[];
  /** Worked and paid hours, without `absences`, which the business system prices itself. */
  paidH: number;
  /** CZK for `paidH`. */
  wage: number;
}

/** Sends a batch, and resolves with the `exportError` of each refused employee by employee id. */
export type EntrySender = (entries: PayrollEntry[]) => Promise<Map<string, string>>;

export interface BusinessSystem {
  /** Sending an employee's month again replaces what was sent before. */
  openMonth(erpCompanyCode: string, month: string): Promise<EntrySender>;
}

/** A failure that affects every employee. `message` becomes their `exportError`. */
export class BusinessSystemError extends Error {
  override readonly name = 'BusinessSystemError';
}

/** The host is shutting down. Unsent employees stay pending. */
export class ExportAbortedError extends Error {
  override readonly name = 'ExportAbortedError';
}
