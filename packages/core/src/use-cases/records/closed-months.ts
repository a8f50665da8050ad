import { groupBy, mapValues, uniq } from 'es-toolkit';
import { DomainError } from '../../errors';
import {
  listAffectedMonths,
  PAIRING_MARGIN_MS,
  type AffectedMonthsInput,
} from '../../timesheet/closed-month-guard';
import { getLocalMonth } from '../../timesheet/local-time';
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
  if (closedMonths.length === 0) {
    return;
  }
  const closedMonth = listAffectedMonths(write).find(month => closedMonths.includes(month));
  if (closedMonth !== undefined) {
    throw createMonthClosedError(closedMonth);
  }
}
