import type { ExportProgress, MonthActionResult, MonthScope } from '../../api/payroll';
import { DomainError } from '../../errors';
import type { MonthSummary } from '../../model/month';
import { requireAdmin } from '../access';
import { runWithCompanyLock } from '../company-lock';
import type { CompanyContext, UseCaseContext } from '../context';
import { finishExport } from './export-runner';
import { logMonthEvent } from './month-log';
import { loadScopeMembers } from './month-scope';

export function hasBusinessSystem({ company, exportQueue }: CompanyContext): boolean {
  return exportQueue.hasBusinessSystem && company.erpCompanyCode !== null;
}

export async function loadPendingEmployeeIds(
  { repositories }: CompanyContext,
  month: string,
): Promise<Set<string>> {
  const pendingExports = await repositories.closedMonths.listPendingExports();
  return new Set(
    pendingExports.filter(pending => pending.month === month).map(pending => pending.employeeId),
  );
}

/**
 * Read `pendingIds` before `summary`, so that a batch that ends between the reads shows as ended.
 */
export function isExportPending(summary: MonthSummary, pendingIds: Set<string>): boolean {
  return summary.state === 'closed' && pendingIds.has(summary.employeeId);
}

export function countExportProgress(
  summaries: MonthSummary[],
  pendingIds: Set<string>,
): ExportProgress {
  return {
    pendingCount: summaries.filter(summary => isExportPending(summary, pendingIds)).length,
    exportedCount: summaries.filter(summary => summary.state === 'exported').length,
    failedCount: summaries.filter(summary => summary.state === 'exportFailed').length,
  };
}

/** Returns the employees who are not exported yet, or all of them when none is left. */
async function loadEmployeeIdsToExport(
  transaction: UseCaseContext,
  scope: MonthScope,
): Promise<string[]> {
  const { openEmployees, closedSummaries } = await loadScopeMembers(transaction, scope);
  if (openEmployees.length > 0 || closedSummaries.length === 0) {
    throw new DomainError(
      'monthNotClosed',
      `month ${scope.month} must be closed; ${openEmployees.length} employees are open and ${closedSummaries.length} closed`,
    );
  }
  const unexportedSummaries = closedSummaries.filter(summary => summary.state !== 'exported');
  return (unexportedSummaries.length > 0 ? unexportedSummaries : closedSummaries).map(
    summary => summary.employeeId,
  );
}

/** Starts or retries the export. Its outcome is each summary's `state`. */
export async function exportMonth(
  context: UseCaseContext,
  scope: MonthScope,
): Promise<MonthActionResult> {
  requireAdmin(context.caller);
  const employeeCount = await runWithCompanyLock(context, async transaction => {
    const candidateIds = await loadEmployeeIdsToExport(transaction, scope);
    const pendingIds = await loadPendingEmployeeIds(transaction, scope.month);
    const employeeIds = candidateIds.filter(id => !pendingIds.has(id));
    if (employeeIds.length > 0) {
      const event = await logMonthEvent(transaction, scope, 'export');
      await transaction.repositories.closedMonths.markPending(scope.month, employeeIds, event.id);
    }
    return employeeIds.length;
  });
  await context.exportQueue.enqueueExport({ companyId: context.company.id });
  return { employeeCount };
}

/** Records that the administrator handed the closed month to payroll as a file. */
export async function completeFileExport(
  context: UseCaseContext,
  scope: MonthScope,
): Promise<MonthActionResult> {
  requireAdmin(context.caller);
  return runWithCompanyLock(context, async transaction => {
    const { repositories } = transaction;
    const employeeIds = await loadEmployeeIdsToExport(transaction, scope);
    const pendingIds = await loadPendingEmployeeIds(transaction, scope.month);
    if (employeeIds.some(id => pendingIds.has(id))) {
      throw new DomainError('exportInProgress', `month ${scope.month} is being exported`);
    }
    const { id: exportId } = await logMonthEvent(transaction, scope, 'fileExport');
    await repositories.closedMonths.markPending(scope.month, employeeIds, exportId);
    await finishExport(repositories, { exportId, employeeIds }, () => null);
    return { employeeCount: employeeIds.length };
  });
}

export async function getExportProgress(
  context: UseCaseContext,
  scope: MonthScope,
): Promise<ExportProgress> {
  requireAdmin(context.caller);
  const pendingIds = await loadPendingEmployeeIds(context, scope.month);
  const { closedSummaries } = await loadScopeMembers(context, scope);
  return countExportProgress(closedSummaries, pendingIds);
}
