import { keyBy, uniq } from 'es-toolkit';
import type { MonthScope, PayrollOverview } from '../../api/payroll';
import { requireFound } from '../../errors';
import { sortBySurname } from '../../text';
import { requireAdmin } from '../access';
import type { UseCaseContext } from '../context';
import { loadMonthSheets } from '../months/month-sheets';
import { loadOpenMonthFindings, loadRejectionFindings } from './month-check';
import {
  countExportProgress,
  hasBusinessSystem,
  isExportPending,
  loadPendingEmployeeIds,
} from './month-export';
import { loadMonthLog } from './month-log';
import { loadScopeMembers } from './month-scope';

/** Returns the figures, the check, the export's progress and the log of a month. */
export async function getPayrollOverview(
  context: UseCaseContext,
  scope: MonthScope,
): Promise<PayrollOverview> {
  requireAdmin(context.caller);
  const { month } = scope;
  const pendingIds = await loadPendingEmployeeIds(context, month);
  const { employees, openEmployees, closedSummaries, otherEmployees } = await loadScopeMembers(
    context,
    scope,
  );
  const openSheets = await loadMonthSheets(context, sortBySurname(openEmployees), month);
  const summaries = [...closedSummaries, ...openSheets.map(sheet => sheet.summary)];
  const summaryByEmployeeId = keyBy(summaries, summary => summary.employeeId);
  const jobIds = uniq(summaries.flatMap(summary => Object.keys(summary.jobH)));

  return {
    rows: sortBySurname(employees).map(({ id, name, personalNo, photoRef }) => {
      const summary = requireFound(summaryByEmployeeId[id], 'summary', id);
      return {
        ...summary,
        name,
        personalNo,
        photoRef,
        isExportPending: isExportPending(summary, pendingIds),
      };
    }),
    findings: [
      ...(await loadOpenMonthFindings(context, month, openEmployees, openSheets)),
      ...(await loadRejectionFindings(context, month, otherEmployees)),
    ],
    jobs: await context.repositories.jobs.list({ ids: jobIds }),
    progress: countExportProgress(closedSummaries, pendingIds),
    log: await loadMonthLog(context, scope),
    hasBusinessSystem: hasBusinessSystem(context),
  };
}
