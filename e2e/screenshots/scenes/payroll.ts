import { buildRecord } from '@tapsheet/core/testing/entity-builders';
import { TEST_LOGINS } from '../../../dev/dev-settings';

const MAY_RANGE = { fromMs: Date.parse('2026-05-19'), toMs: Date.parse('2026-05-21') };

async function getRepositories({ database }) {
  const { user } = await database.auth.findCredentials(TEST_LOGINS.admin.email);
  return database.getRepositories(user.companyId);
}

async function openPayroll({ t, signIn, pressControl, getText }) {
  await signIn(TEST_LOGINS.admin);
  await pressControl(t('admin.home.payroll'));
  await getText(t('payroll.totalWages')).waitFor();
}

async function closeMonth({ t, pressControl, getText }) {
  await pressControl(t('payroll.close.action'));
  await getText(t('payroll.close.title')).waitFor();
  await pressControl(t('payroll.close.action'));
  await getText(t('payroll.close.done')).waitFor();
}

export async function capturePayrollCheck(app) {
  const { t, api, pressControl, getText, captureScreen, captureSheet } = app;
  const { records, rejectedRecords, devices, employees } = await getRepositories(api);
  const departures = (await records.list({ range: MAY_RANGE })).filter(
    record => record.type === 'departure',
  );
  for (const departure of departures.slice(5, 9)) {
    await records.update({ ...departure, deleted: true });
  }
  const record = buildRecord({
    employeeId: departures[0].employeeId,
    at: '2026-05-23T06:02+02:00',
  });
  await rejectedRecords.save([{ id: record.id, record, errorCode: 'monthClosed', state: 'open' }]);
  const [terminal] = await devices.list();
  await devices.updateStatus(terminal.id, { pendingCount: 3 });
  const [employee] = await employees.list();
  await employees.save([{ ...employee, employedUntil: '2026-05-26' }]);

  await openPayroll(app);
  await captureScreen('payroll-findings');
  await pressControl(t('payroll.close.action'));
  await captureScreen('payroll-close-anyway');
  await pressControl(t('common.cancel'));
  await pressControl(t('payroll.findings.rejectedRecord'));
  await getText(t('sync.rejected.explanation')).waitFor();
  await captureScreen('payroll-late-punches');
  await captureSheet(t('sync.rejected.dismiss'), 'payroll-dismiss-punch');
  await pressControl(t('common.close'));
  await pressControl(t('common.findings.missingDeparture'));
  await captureScreen('payroll-flagged-days');
}

export async function capturePayrollExport(app) {
  const { t, api, pressControl, getText, updateDevice, captureScreen, captureSheet } = app;
  const person = api.flexi.listRows('osoba-hlavicka')[3];
  const { osbCis } = person;
  person.osbCis = 'other';

  await openPayroll(app);
  await captureScreen('payroll-open');
  await captureSheet(t('payroll.log.title'), 'payroll-log-empty');
  await captureSheet(t('payroll.close.action'), 'payroll-close');
  await captureSheet(t('payroll.totalWages'), 'payroll-breakdown');
  await closeMonth(app);
  await captureScreen('payroll-closed');
  await pressControl(t('payroll.export.action'));
  await getText(t('common.retry')).waitFor();
  await captureScreen('payroll-failed');
  await captureSheet('Martin Beneš', 'payroll-employee');
  person.osbCis = osbCis;
  await pressControl(t('common.retry'));
  await getText(t('payroll.export.done')).waitFor();
  await captureScreen('payroll-exported');
  await captureSheet(t('payroll.resend.action'), 'payroll-resend');
  await captureSheet(t('payroll.log.title'), 'payroll-log');
  await pressControl(t('payroll.reopen.action'));
  await captureScreen('payroll-reopen');
  await pressControl(t('payroll.reopen.confirm'));
  await getText(t('payroll.close.open')).waitFor();
  await updateDevice({ isConnected: false });
  await captureScreen('payroll-offline');
}

export async function capturePayrollProgress(app) {
  const { t, api, pressControl, getText, captureScreen } = app;
  const { closedMonths } = await getRepositories(api);
  api.host.exportQueue.enqueueExport = async () => {
    const firstBatch = (await closedMonths.listPendingExports()).slice(0, 10);
    await closedMonths.saveExportOutcomes(
      firstBatch[0].exportId,
      firstBatch.map(({ employeeId }) => ({ employeeId, state: 'exported', exportError: null })),
    );
  };

  await openPayroll(app);
  await closeMonth(app);
  await pressControl(t('payroll.export.action'));
  await getText(t('payroll.export.runningHint')).waitFor();
  await captureScreen('payroll-sending');
}

export async function capturePayrollFile(app) {
  const { t, api, pressControl, getText, captureScreen } = app;
  const { company } = await getRepositories(api);
  await company.save({ ...(await company.get()), erpCompanyCode: null });

  await openPayroll(app);
  await closeMonth(app);
  await captureScreen('payroll-without-flexi');
  await pressControl(t('payroll.share'));
  await pressControl(t('files.share.formats.csv.title'));
  await getText(t('payroll.fileExport.title')).waitFor();
  await captureScreen('payroll-file-export');
}

export async function capturePayrollEmpty({ t, signIn, pressControl, getText, captureScreen }) {
  await signIn(TEST_LOGINS.emptyCompany);
  await pressControl(t('admin.home.payroll'));
  await getText(t('payroll.emptyTitle')).waitFor();
  await captureScreen('payroll-empty');
}
