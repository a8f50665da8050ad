import type { PayrollOverview } from '@tapsheet/core/api/payroll';
import type { MonthState } from '@tapsheet/core/model/month';

/** The state of the whole scope, which decides its next step. */
export function getPayrollStage({ rows, progress }: PayrollOverview): MonthState | 'exporting' {
  if (rows.some(row => row.state === 'open')) {
    return 'open';
  }
  if (progress.pendingCount > 0) {
    return 'exporting';
  }
  if (progress.failedCount > 0) {
    return 'exportFailed';
  }
  return progress.exportedCount === rows.length ? 'exported' : 'closed';
}
