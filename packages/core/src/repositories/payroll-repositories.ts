import type { MonthSheet, MonthSummary } from '../model/month';
import type { MonthEvent } from '../model/month-event';

export interface ClosedMonthFilter {
  months?: string[];
  employeeIds?: string[];
}

export type ExportOutcome = Pick<MonthSummary, 'employeeId' | 'state' | 'exportError'>;

/** An employee's month is closed exactly while it has a row here. */
export interface ClosedMonthRepository {
  listSummaries(filter: ClosedMonthFilter): Promise<MonthSummary[]>;
  listSheets(filter: ClosedMonthFilter): Promise<MonthSheet[]>;
  insert(sheets: MonthSheet[]): Promise<void>;
  /** Ignores an employee whose month is not closed. */
  saveExportOutcomes(month: string, outcomes: ExportOutcome[]): Promise<void>;
  remove(month: string, employeeIds: string[]): Promise<void>;
}

export interface MonthEventRepository {
  /** In the order of insertion. */
  list(month: string): Promise<MonthEvent[]>;
  insert(events: MonthEvent[]): Promise<void>;
}
