import { groupBy, mapValues, uniq } from 'es-toolkit';
import { DomainError } from '../../errors';
import type { Employee } from '../../model/employee';
import type { AttendanceRecord } from '../../model/record';
import {
  listAffectedMonths,
  PAIRING_MARGIN_MS,
  type AffectedMonthsInput,
} from '../../timesheet/closed-month-guard';
import { getLocalMonth } from '../../timesheet/local-time';
import { toTimesheetRecords } from '../../timesheet/timesheet-record';
import type { CompanyContext } from '../context';

/** Returns the months that a record written at any of `instantsMs` could change. */
export function listReachableMonths(instantsMs: readonly number[], timezone: string): string[] {
  const months = instantsMs
    .flatMap(epochMs => [epochMs - PAIRING_MARGIN_MS, epochMs + PAIRING_MARGIN_MS])
    .map(epochMs => getLocalMonth(epochMs, timezone));
  return uniq(months);
}

/**
 * Returns, by employee id, the closed months that a record written at any of `instantsMs` could
 * change. Lock the employees first, so that no month closes before the write commits.
 */
export async function loadClosedMonths(
  { company, repositories }: CompanyContext,
  employeeIds: string[],
  instantsMs: readonly number[],
): Promise<Record<string, string[]>> {
  const summaries = await repositories.closedMonths.listSummaries({
    employeeIds,
    months: listReachableMonths(instantsMs, company.timezone),
  });
  return mapValues(
    groupBy(summaries, summary => summary.employeeId),
    group => group.map(summary => summary.month),
  );
}

export function createMonthClosedError(month: string): DomainError {
  return new DomainError('monthClosed', `month ${month} is closed`, { month });
}

/** Throws `monthClosed` when `write` lies in one of `closedMonths` or changes a shift of one. */
export function requireOpenMonths(
  closedMonths: readonly string[],
  write: AffectedMonthsInput,
): void {
  const closedMonth = listAffectedMonths(write).find(month => closedMonths.includes(month));
  if (closedMonth !== undefined) {
    throw createMonthClosedError(closedMonth);
  }
}

export interface RecordEdit {
  employee: Employee;
  /** Null for a new record. */
  before: AttendanceRecord | null;
  after: AttendanceRecord;
}

/** Loads what `requireOpenMonths` needs for one edit, and applies it. */
export async function requireOpenMonthsForEdit(
  context: CompanyContext,
  { employee, before, after }: RecordEdit,
): Promise<void> {
  const changedInstantsMs = [before ?? after, after].map(record => Date.parse(record.at));
  const monthsByEmployeeId = await loadClosedMonths(context, [employee.id], changedInstantsMs);
  const closedMonths = monthsByEmployeeId[employee.id];
  if (closedMonths === undefined) {
    return;
  }
  const records = await context.repositories.records.list({
    employeeIds: [employee.id],
    range: {
      fromMs: Math.min(...changedInstantsMs) - PAIRING_MARGIN_MS,
      toMs: Math.max(...changedInstantsMs) + PAIRING_MARGIN_MS,
    },
  });
  requireOpenMonths(closedMonths, {
    recordsBefore: toTimesheetRecords(records),
    recordsAfter: toTimesheetRecords([...records.filter(({ id }) => id !== after.id), after]),
    changedInstantsMs,
    timezone: context.company.timezone,
    terms: employee.terms,
    nowMs: context.clock.getNowMs(),
  });
}
