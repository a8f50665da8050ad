import type { InterruptionType } from '../model/catalog';
import type { MonthSheet, MonthSummary } from '../model/month';
import type { MonthEvent } from '../model/month-event';

export interface ClosedMonthFilter {
  months?: string[];
  employeeIds?: string[];
}

/** An interruption type as it was when a month closed. It resolves the codes in `absenceH`. */
export type TypeSnapshot = Pick<InterruptionType, 'id' | 'code' | 'paid' | 'countsAsWork'>;

export interface ExportSheet extends MonthSheet {
  typeSnapshots: TypeSnapshot[];
}

/** A closed month of one employee that the export `exportId` has yet to send. */
interface PendingExport {
  exportId: string;
  month: string;
  employeeId: string;
}

export type ExportOutcome = Pick<MonthSummary, 'employeeId' | 'state' | 'exportError'>;

/** An employee's month is closed exactly while it has a row here. */
export interface ClosedMonthRepository {
  listSummaries(filter: ClosedMonthFilter): Promise<MonthSummary[]>;
  listSheets(filter: ClosedMonthFilter): Promise<MonthSheet[]>;
  insert(sheets: MonthSheet[], typeSnapshots: TypeSnapshot[]): Promise<void>;
  remove(month: string, employeeIds: string[]): Promise<void>;
  /** Makes the months pending for `exportId`, with the state `closed` and no `exportError`. */
  markPending(month: string, employeeIds: string[], exportId: string): Promise<void>;
  listPendingExports(): Promise<PendingExport[]>;
  /** The sheets of those `employeeIds` that are still pending for `exportId`. */
  listPendingSheets(exportId: string, employeeIds: string[]): Promise<ExportSheet[]>;
  /** Ignores a month that is no longer pending for `exportId`, such as one that was reopened. */
  saveExportOutcomes(exportId: string, outcomes: ExportOutcome[]): Promise<void>;
}

export interface MonthEventRepository {
  /** In the order of insertion. */
  list(month: string): Promise<MonthEvent[]>;
  insert(events: MonthEvent[]): Promise<void>;
}
