import { countBy } from 'es-toolkit';
import type {
  MonthActionResult,
  MonthCloseInput,
  MonthFinding,
  MonthScope,
} from '../../api/payroll';
import { DomainError } from '../../errors';
import type { Employee } from '../../model/employee';
import { requireAdmin } from '../access';
import { runWithCompanyLock } from '../company-lock';
import type { UseCaseContext } from '../context';
import { loadMonthSheets } from '../months/month-sheets';
import { saveClosedSheets } from './closed-sheets';
import { loadOpenMonthFindings } from './month-check';
import { logMonthEvent } from './month-log';
import { loadScopeMembers } from './month-scope';

/** A racing write either commits before the lock and is counted, or waits and is refused. */
async function lockOpenEmployees(
  transaction: UseCaseContext,
  scope: MonthScope,
): Promise<Employee[]> {
  const membersBefore = await loadScopeMembers(transaction, scope);
  const lockedIds = new Set(membersBefore.openEmployees.map(employee => employee.id));
  await transaction.repositories.employees.lock([...lockedIds]);
  // The previous lock holder may have moved an employee out of the scope.
  const membersAfter = await loadScopeMembers(transaction, scope);
  return membersAfter.openEmployees.filter(employee => lockedIds.has(employee.id));
}

function requireNoFindings(month: string, findings: MonthFinding[]): void {
  if (findings.length > 0) {
    throw new DomainError(
      'warningsNotAccepted',
      `month ${month} has ${findings.length} findings, so acceptWarnings must be true`,
      { findingCounts: countBy(findings, finding => finding.kind) },
    );
  }
}

/** Stores the figures and days of the open employees in the scope. Closed ones stay as they are. */
export async function closeMonth(
  context: UseCaseContext,
  { acceptWarnings, ...scope }: MonthCloseInput,
): Promise<MonthActionResult> {
  requireAdmin(context.caller);
  const { month } = scope;
  return runWithCompanyLock(context, async transaction => {
    const employees = await lockOpenEmployees(transaction, scope);
    const sheets = await loadMonthSheets(transaction, employees, month);
    if (!acceptWarnings) {
      requireNoFindings(month, await loadOpenMonthFindings(transaction, month, employees, sheets));
    }
    if (sheets.length > 0) {
      await saveClosedSheets(transaction, sheets, 'closed');
      await logMonthEvent(transaction, scope, 'close');
    }
    return { employeeCount: sheets.length };
  });
}

/** Discards the stored figures, which also cancels what a running export has not sent yet. */
export async function reopenMonth(
  context: UseCaseContext,
  scope: MonthScope,
): Promise<MonthActionResult> {
  requireAdmin(context.caller);
  return runWithCompanyLock(context, async transaction => {
    const { closedSummaries } = await loadScopeMembers(transaction, scope);
    const employeeIds = closedSummaries.map(summary => summary.employeeId);
    if (employeeIds.length > 0) {
      await transaction.repositories.closedMonths.remove(scope.month, employeeIds);
      await logMonthEvent(transaction, scope, 'reopen');
    }
    return { employeeCount: employeeIds.length };
  });
}
