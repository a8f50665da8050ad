import { buildDevice } from '@tapsheet/core/testing/entity-builders';
import { TEST_LOGINS } from '../../../dev/dev-settings';

export async function captureAdminHome(app) {
  const { t, signIn, getControl, getText, updateDevice, captureScreen } = app;
  await signIn(TEST_LOGINS.admin);
  await getText(t('admin.home.monthStates.open')).waitFor();
  await captureScreen('admin-home');
  await getControl(t('admin.home.setUpDevice')).scrollIntoViewIfNeeded();
  await updateDevice({ isConnected: false });
  await captureScreen('admin-home-offline');
}

export async function captureChecklist(app) {
  const { t, signIn, pressControl, getText, captureScreen, captureSheet } = app;
  await signIn(TEST_LOGINS.emptyCompany);
  await pressControl(t('admin.checklist.startDate.title'));
  await captureScreen('admin-start-date');
  await pressControl(t('common.save'));
  await pressControl(t('admin.checklist.automaticBreak.title'));
  await captureScreen('admin-automatic-break');
  await pressControl(t('common.save'));
  await getText(t('admin.checklist.automaticBreak.done')).waitFor();
  await captureScreen('admin-checklist');
  await captureSheet(t('admin.checklist.hide'), 'admin-checklist-hide');
  await pressControl(t('admin.checklist.centres.title'));
  await getText(t('admin.centres.emptyTitle')).waitFor();
  await captureScreen('admin-centres-empty');
  await pressControl(t('common.back'));
  await pressControl(t('admin.home.jobs'));
  await captureScreen('admin-jobs-empty');
  await pressControl(t('common.back'));
  await pressControl(t('admin.home.devices'));
  await captureScreen('admin-devices-empty');
  await pressControl(t('common.back'));
  await pressControl(t('admin.home.attendance'));
  await captureScreen('overview-empty');
}

export async function captureJobs({ t, signIn, pressControl, getControl, captureScreen }) {
  await signIn(TEST_LOGINS.admin);
  await pressControl(t('admin.home.jobs'));
  await getControl(/Z-2041/).waitFor();
  await captureScreen('admin-jobs');
  await pressControl(/Z-2041/);
  await captureScreen('admin-job-form');
  await pressControl(t('common.delete'));
  await captureScreen('admin-job-delete');
}

export async function captureTypes({ t, signIn, pressControl, getControl, captureScreen }) {
  await signIn(TEST_LOGINS.admin);
  await pressControl(t('admin.home.interruptionTypes'));
  await getControl(/SICK/).waitFor();
  await captureScreen('admin-types');
  await pressControl(/SICK/);
  await captureScreen('admin-type-form');
  await getControl(t('admin.fields.active')).scrollIntoViewIfNeeded();
  await captureScreen('admin-type-mapping');
}

export async function captureDevices({ t, api, signIn, pressControl, getText, captureScreen }) {
  const { user } = await api.database.auth.findCredentials(TEST_LOGINS.employee.email);
  const status = { lastSeen: '2026-06-17T08:05:00.000Z', appVersion: '1.0.0' };
  await api.database
    .getRepositories(user.companyId)
    .devices.save([
      buildDevice({ ...status, name: 'Rampa skladu', pendingCount: 12, lockLevel: 'pinned' }),
      buildDevice({ ...status, name: 'Galaxy A55', mode: 'mobile', userId: user.id }),
    ]);
  await signIn(TEST_LOGINS.admin);
  await pressControl(t('admin.home.devices'));
  await getText('Rampa skladu').waitFor();
  await captureScreen('admin-devices');
  await pressControl('Rampa skladu');
  await captureScreen('admin-device-form');
  await pressControl(t('admin.devices.revoke'));
  await captureScreen('admin-device-revoke');
}

export async function captureCalendar(app) {
  const { t, signIn, pressControl, getControl, captureScreen, captureSheet } = app;
  await signIn(TEST_LOGINS.admin);
  await pressControl(t('admin.home.calendar'));
  await pressControl(t('admin.holidays.goodFriday'));
  await captureScreen('admin-calendar-remove');
  await pressControl(t('admin.calendar.remove.confirm'));
  await getControl(new RegExp(t('admin.calendar.removed'))).waitFor();
  await captureScreen('admin-calendar');
  await captureSheet(t('admin.holidays.goodFriday'), 'admin-calendar-restore');
  await pressControl(t('admin.calendar.add'));
  await captureScreen('admin-calendar-add');
}

export async function captureCompany(app) {
  const { t, signIn, pressControl, fillField, getText, captureScreen } = app;
  await signIn(TEST_LOGINS.admin);
  await pressControl(t('admin.home.company'));
  await captureScreen('admin-company');
  await getText(t('admin.company.serverHint')).scrollIntoViewIfNeeded();
  await captureScreen('admin-company-retention');
  await fillField(t('admin.company.retention'), '30');
  await pressControl(t('common.save'));
  await captureScreen('admin-company-shorten');
  await pressControl(t('admin.company.shorten'));
  await getText(t('admin.home.people')).waitFor();
}

export async function captureDemoAdministration({ t, pressControl, getText, captureScreen }) {
  await pressControl(t('auth.tryDemo'));
  await pressControl(t('demo.bannerLabel'));
  await pressControl(t('common.roles.admin'));
  await pressControl(t('admin.home.devices'));
  await getText(t('admin.devices.lockLevels.locked')).waitFor();
  await captureScreen('admin-demo-devices');
  await pressControl(t('common.back'));
  await pressControl(t('settings.title'));
  await getText(t('demo.exit')).scrollIntoViewIfNeeded();
  await captureScreen('admin-demo-settings');
}
