import { range } from 'es-toolkit';
import { BusinessSystemError, ExportAbortedError } from './business-system';
import { runPendingExports } from './export-runner';
import { completeFileExport, getExportProgress } from './month-export';
import { createPayrollCompany, MAY } from './testing/payroll-company';

async function createClosedCompany({ employeeCount = 1, ...options } = {}) {
  const company = await createPayrollCompany(options);
  const employees = await Promise.all(range(employeeCount).map(() => company.addEmployee()));
  await company.closeMonth();
  const sendEntries = jest.fn(async () => new Map());
  const businessSystem = { openMonth: async () => sendEntries };
  return {
    ...company,
    employees,
    sendEntries,
    runExports: () => runPendingExports(company.repositories, businessSystem),
    getProgress: () => getExportProgress(company.adminContext, MAY),
  };
}

describe('starting an export', () => {
  test('makes the month pending and enqueues a task', async () => {
    const company = await createClosedCompany();

    await company.exportMonth();

    expect(await company.listRows()).toMatchObject([{ state: 'closed', isExportPending: true }]);
    expect(company.host.exportQueue.tasks).toEqual([{ companyId: company.settings.id }]);
  });

  test('refuses while an employee of the scope is open', async () => {
    const company = await createClosedCompany();
    await company.addShift((await company.addEmployee()).id, '2026-05-04', '08:00', '16:00');

    await expect(company.exportMonth()).rejects.toMatchObject({ code: 'monthNotClosed' });
  });

  test('ends as exportFailed for a company without erpCompanyCode', async () => {
    const company = await createClosedCompany({ settings: { erpCompanyCode: null } });
    await company.exportMonth();

    await runPendingExports(company.repositories, { openMonth: jest.fn() });

    expect(await company.listRows()).toMatchObject([
      { state: 'exportFailed', exportError: expect.stringMatching(/^notConfigured: /) },
    ]);
  });

  test('adds no employee when it is repeated during the export', async () => {
    const company = await createClosedCompany();
    await company.exportMonth();

    expect(await company.exportMonth()).toEqual({ employeeCount: 0 });
  });

  test('retries only the refused employee', async () => {
    const company = await createClosedCompany({ employeeCount: 3 });
    const employeeId = company.employees[1].id;
    company.sendEntries.mockResolvedValueOnce(new Map([[employeeId, 'Odmítnuto.']]));
    await company.exportMonth();
    await company.runExports();

    await company.exportMonth();
    await company.runExports();

    expect(company.sendEntries).toHaveBeenLastCalledWith([expect.objectContaining({ employeeId })]);
    expect(await company.getProgress()).toEqual({
      pendingCount: 0,
      exportedCount: 3,
      failedCount: 0,
    });
  });
});

describe('a running export', () => {
  test.each([
    [['reopenMonth'], { state: 'open' }],
    [['reopenMonth', 'closeMonth'], { state: 'closed', isExportPending: false }],
    [['reopenMonth', 'closeMonth', 'exportMonth'], { state: 'closed', isExportPending: true }],
  ])('does not mark the month as exported after %j', async (actionNames, expectedRow) => {
    const company = await createClosedCompany();
    await company.exportMonth();
    company.sendEntries.mockImplementationOnce(async () => {
      for (const actionName of actionNames) {
        await company[actionName]();
      }
      return new Map();
    });

    await company.runExports();

    expect(await company.listRows()).toMatchObject([expectedRow]);
  });

  test.each([
    [new BusinessSystemError('timeout: no reply'), { pendingCount: 0, failedCount: 10 }],
    [new ExportAbortedError('shutdown'), { pendingCount: 10, failedCount: 0 }],
  ])('keeps the batches that were sent before %s', async (error, expectedCounts) => {
    const company = await createClosedCompany({ employeeCount: 60 });
    await company.exportMonth();
    company.sendEntries.mockResolvedValueOnce(new Map()).mockRejectedValueOnce(error);

    await company.runExports();

    expect(await company.getProgress()).toEqual({ exportedCount: 50, ...expectedCounts });
  });

  test('fails, and does not stay pending, after an unexpected error', async () => {
    const company = await createClosedCompany();
    await company.exportMonth();
    company.sendEntries.mockRejectedValueOnce(new TypeError('defect'));

    await expect(company.runExports()).rejects.toThrow('defect');

    expect(await company.listRows()).toMatchObject([
      { state: 'exportFailed', exportError: 'internalError: the server log has the cause' },
    ]);
  });

  test('fails when the server restarts without a business system', async () => {
    const company = await createClosedCompany();
    await company.exportMonth();

    await runPendingExports(company.repositories, null);

    const [{ exportError }] = await company.listRows();
    expect(exportError).toMatch(/^notConfigured: /);
  });
});

describe('an export with a file', () => {
  test('marks a closed month as exported and logs it', async () => {
    const company = await createClosedCompany({ settings: { erpCompanyCode: null } });

    await completeFileExport(company.adminContext, MAY);

    expect(await company.getPayroll()).toMatchObject({
      rows: [{ state: 'exported', isExportPending: false }],
      log: [{ action: 'fileExport' }, { action: 'close' }],
    });
  });

  test.each([
    ['reopenMonth', 'monthNotClosed'],
    ['exportMonth', 'exportInProgress'],
  ])('is refused after %s with %s', async (actionName, code) => {
    const company = await createClosedCompany();
    await company[actionName]();

    await expect(completeFileExport(company.adminContext, MAY)).rejects.toMatchObject({ code });
  });
});
