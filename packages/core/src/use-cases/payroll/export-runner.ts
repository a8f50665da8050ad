import { chunk, uniqBy } from 'es-toolkit';
import { formatExportError } from '../../model/export-error';
import type { Repositories } from '../../repositories/repositories';
import { BusinessSystemError, ExportAbortedError, type BusinessSystem } from './business-system';
import { loadPayrollEntries } from './payroll-entries';

// Each batch reports progress and costs several requests of a daily quota.
const MAX_BATCH_COUNT = 5;
const MIN_BATCH_SIZE = 50;

interface MonthExport {
  exportId: string;
  month: string;
  employeeIds: string[];
}

/** Ends the export of `employeeIds`. `getError` returns null for one that succeeded. */
export function finishExport(
  repositories: Repositories,
  { exportId, employeeIds }: Omit<MonthExport, 'month'>,
  getError: (employeeId: string) => string | null,
): Promise<void> {
  return repositories.runInTransaction(async ({ company, closedMonths }) => {
    // Without the lock, this update could deadlock with a reopen that deletes the same rows.
    await company.lock();
    await closedMonths.saveExportOutcomes(
      exportId,
      employeeIds.map(employeeId => {
        const exportError = getError(employeeId);
        return {
          employeeId,
          exportError,
          state: exportError === null ? 'exported' : 'exportFailed',
        };
      }),
    );
  });
}

async function sendMonth(
  repositories: Repositories,
  businessSystem: BusinessSystem | null,
  { exportId, month, employeeIds }: MonthExport,
): Promise<void> {
  const { erpCompanyCode } = await repositories.company.get();
  if (businessSystem === null || erpCompanyCode === null) {
    throw new BusinessSystemError(
      formatExportError('notConfigured', 'a business system and erpCompanyCode are required'),
    );
  }
  const sendEntries = await businessSystem.openMonth(erpCompanyCode, month);
  const batchSize = Math.max(MIN_BATCH_SIZE, Math.ceil(employeeIds.length / MAX_BATCH_COUNT));
  for (const batchIds of chunk(employeeIds, batchSize)) {
    const sheets = await repositories.closedMonths.listPendingSheets(exportId, batchIds);
    if (sheets.length > 0) {
      const errors = await sendEntries(await loadPayrollEntries(repositories, month, sheets));
      const batch = { exportId, employeeIds: batchIds };
      await finishExport(repositories, batch, employeeId => errors.get(employeeId) ?? null);
    }
  }
}

async function runExport(
  repositories: Repositories,
  businessSystem: BusinessSystem | null,
  monthExport: MonthExport,
): Promise<void> {
  try {
    await sendMonth(repositories, businessSystem, monthExport);
  } catch (error) {
    if (error instanceof BusinessSystemError) {
      await finishExport(repositories, monthExport, () => error.message);
    } else if (!(error instanceof ExportAbortedError)) {
      const exportError = formatExportError('internalError', 'the server log has the cause');
      await finishExport(repositories, monthExport, () => exportError);
      throw error;
    }
  }
}

/** Sends a company's pending exports. After an interruption it continues with those unsent. */
export async function runPendingExports(
  repositories: Repositories,
  businessSystem: BusinessSystem | null,
): Promise<void> {
  const pendingExports = await repositories.closedMonths.listPendingExports();
  for (const { exportId, month } of uniqBy(pendingExports, pending => pending.exportId)) {
    const employeeIds = pendingExports
      .filter(pending => pending.exportId === exportId)
      .map(pending => pending.employeeId);
    await runExport(repositories, businessSystem, { exportId, month, employeeIds });
  }
}
