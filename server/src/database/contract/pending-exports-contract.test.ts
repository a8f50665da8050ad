import { randomUUID } from 'node:crypto';
import { addPayrollActions } from '@tapsheet/core/use-cases/payroll/testing/payroll-company';
import { describeContract } from '../../testing/describe-contract';

const EXPORT_ID = randomUUID();

describeContract(createCompany => {
  /** Closes April and May for one employee, and makes May pending. */
  async function createPendingMonth() {
    const company = addPayrollActions(await createCompany());
    const { closedMonths } = company.repositories;
    const { id: employeeId } = await company.addEmployee();
    await company.closeMonth({ month: '2026-04' });
    await company.closeMonth();
    await closedMonths.markPending('2026-05', [employeeId], EXPORT_ID);
    const failure = { employeeId, state: 'exportFailed', exportError: 'Odmítnuto.' };
    return { company, closedMonths, employeeId, failure };
  }

  test("lists only the company's own pending month", async () => {
    await createPendingMonth();
    const { closedMonths, employeeId } = await createPendingMonth();

    expect(await closedMonths.listPendingExports()).toEqual([
      { exportId: EXPORT_ID, month: '2026-05', employeeId },
    ]);
  });

  test('returns a pending sheet with the types that it was closed with', async () => {
    const { company, closedMonths, employeeId } = await createPendingMonth();

    const sheets = await closedMonths.listPendingSheets(EXPORT_ID, [employeeId]);

    expect(sheets).toMatchObject(await closedMonths.listSheets({ months: ['2026-05'] }));
    expect(sheets[0].typeSnapshots).toContainEqual({
      id: company.types.DOCTOR.id,
      code: 'DOCTOR',
      paid: true,
      countsAsWork: false,
    });
  });

  test('stores an outcome for the pending month only', async () => {
    const { company, closedMonths, failure } = await createPendingMonth();

    await closedMonths.saveExportOutcomes(EXPORT_ID, [failure]);

    expect(await company.listRows()).toMatchObject([failure]);
    expect(await company.listRows({ month: '2026-04' })).toMatchObject([{ state: 'closed' }]);
    expect(await closedMonths.listPendingExports()).toEqual([]);
  });

  test('ignores the outcome of another export', async () => {
    const { company, closedMonths, failure } = await createPendingMonth();

    await closedMonths.saveExportOutcomes(randomUUID(), [failure]);

    expect(await company.listRows()).toMatchObject([{ state: 'closed', isExportPending: true }]);
  });

  test('clears the error of a month that becomes pending again', async () => {
    const { company, closedMonths, employeeId, failure } = await createPendingMonth();
    await closedMonths.saveExportOutcomes(EXPORT_ID, [failure]);

    await closedMonths.markPending('2026-05', [employeeId], randomUUID());

    expect(await company.listRows()).toMatchObject([{ state: 'closed', exportError: null }]);
  });
});
