import { buildRecord } from '@tapsheet/core/testing/entity-builders';
import { runPendingExports } from '@tapsheet/core/use-cases/payroll/export-runner';
import { addPayrollActions } from '@tapsheet/core/use-cases/payroll/testing/payroll-company';
import { screen } from '@testing-library/react-native';
import { createTestApp } from '../../testing/test-app';
import { advanceTime, pressControl } from '../../testing/user-actions';

/** A company whose only employee worked one shift, on a Saturday of last month. */
async function createPayrollApp(options = {}) {
  const app = await createTestApp(options);
  const company = addPayrollActions(app.company);
  const { id: employeeId } = await company.addEmployeeWithoutFund({ personalNo: '0142' });
  const [arrival] = await company.addShift(employeeId, '2026-05-16', '15:00', '23:00');
  return {
    ...app,
    company,
    arrival,
    addMissingDeparture: () => company.addRecord({ employeeId, at: '2026-05-05T08:00+02:00' }),
    openPayroll: async () => {
      await app.launchAsUser(company.admin);
      await pressControl('Payroll export');
      await screen.findByText('Total wages');
    },
    /** Runs the server's export job, and lets the screen poll for its outcome. */
    finishExport: async (exportError = undefined) => {
      await screen.findByText('Sending…');
      const errors = new Map(exportError ? [[employeeId, exportError]] : []);
      await runPendingExports(company.repositories, { openMonth: async () => async () => errors });
      await advanceTime(2_000);
    },
  };
}

async function startExport() {
  const app = await createPayrollApp();
  await app.company.closeMonth();
  await app.openPayroll();
  await pressControl('Send to payroll');
  return app;
}

test('closes last month when the check finds nothing', async () => {
  await (await createPayrollApp()).openPayroll();

  await pressControl('Close month');
  await pressControl('Close month');

  expect(await screen.findByLabelText(/^Jana Nováková, Closed, CZK\s1,600/)).toBeOnTheScreen();
});

test('asks again when a finding appears after the month was loaded', async () => {
  const app = await createPayrollApp();
  await app.openPayroll();
  await pressControl('Close month');
  await app.addMissingDeparture();

  await pressControl('Close month');
  await pressControl('Close anyway');

  expect(await screen.findByText('Closed with 1 day left to fix')).toBeOnTheScreen();
});

test("opens a finding in the employee's month", async () => {
  const app = await createPayrollApp();
  await app.addMissingDeparture();
  await app.openPayroll();

  await pressControl('Missing departure');
  await pressControl('Jana Nováková, Tuesday 5 May');

  expect(await screen.findByLabelText(/^Arrival 08:00/)).toBeOnTheScreen();
});

test("shows the business system's refusal with Retry", async () => {
  const app = await startExport();

  await app.finishExport('Mzdové období je uzamčeno.');

  expect(await screen.findByText('Mzdové období je uzamčeno.')).toBeOnTheScreen();
  expect(screen.getByLabelText('Retry')).toBeEnabled();
  expect(await app.company.listRows()).toMatchObject([{ state: 'exportFailed' }]);
});

test('translates a known cause of a failed export', async () => {
  const app = await startExport();

  await app.finishExport('unknownPersonalNo: osoba-hlavicka has 0 rows');

  expect(
    await screen.findByText('Personal number 0142 was not found in ABRA Flexi.'),
  ).toBeOnTheScreen();
});

test('completes a refused export on Retry', async () => {
  const app = await startExport();
  await app.finishExport('Mzdové období je uzamčeno.');

  await pressControl('Retry');
  await app.finishExport();

  expect(await screen.findByText('Export complete')).toBeOnTheScreen();
});

test('completes the export with a file when the company has no business system', async () => {
  const app = await createPayrollApp({ settings: { erpCompanyCode: null } });
  await app.company.closeMonth();
  await app.openPayroll();

  await pressControl('Share as a file');
  await pressControl(/^Money S3/);
  await pressControl('Mark as exported');

  expect(await screen.findByText('Handed over as a file')).toBeOnTheScreen();
});

test('counts a late punch that is applied after reopening', async () => {
  const app = await createPayrollApp();
  const { employeeId } = await app.addMissingDeparture();
  await app.company.closeMonth();
  const record = buildRecord({ employeeId, type: 'departure', at: '2026-05-05T10:00+02:00' });
  await app.company.repositories.rejectedRecords.save([
    { id: record.id, record, errorCode: 'monthClosed', state: 'open' },
  ]);
  await app.openPayroll();

  await pressControl('Reopen');
  await pressControl('Reopen month');
  await screen.findByText('Month open');
  await pressControl('Rejected punches');
  await pressControl('Apply');

  expect(await screen.findByLabelText(/^Total wages, CZK\s2,000/)).toBeOnTheScreen();
});

test('shows the premium hours and the hours by job', async () => {
  const app = await createPayrollApp();
  const job = await app.company.addJob({ name: 'Rám dopravníku' });
  await app.company.repositories.records.update({ ...app.arrival, jobId: job.id });
  await app.openPayroll();

  await pressControl('Total wages');

  expect(screen.getByLabelText('Night work 1:00')).toBeOnTheScreen();
  expect(screen.getByLabelText('Weekend work 8:00')).toBeOnTheScreen();
  expect(screen.getByText('Rám dopravníku')).toBeOnTheScreen();
});

test('disables closing while offline', async () => {
  const app = await createPayrollApp();
  await app.openPayroll();

  await app.updateDevice({ isConnected: false });

  expect(screen.getByLabelText('Close month')).toBeDisabled();
});

test('simulates the export in the demo and says so', async () => {
  const app = await createTestApp();
  await app.launchDemo();
  await pressControl('Payroll export');
  await pressControl('Close month');
  await pressControl('Close month');

  await pressControl('Send to payroll');

  expect(await screen.findByText('Export complete')).toBeOnTheScreen();
  expect(screen.getByText('Simulated in the demo; nothing is sent')).toBeOnTheScreen();
  expect(app.httpAdapter).not.toHaveBeenCalled();
});
