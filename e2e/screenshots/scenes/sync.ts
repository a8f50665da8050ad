import { TEST_LOGINS } from '../../../dev/dev-settings';

export async function captureSyncQueue(app) {
  const { t, api, page, signIn, pressControl, getText, updateDevice, captureScreen } = app;
  await signIn(TEST_LOGINS.employee);
  await pressControl(t('sync.indicator.synced'));
  await captureScreen('sync-queue-empty');
  await pressControl(t('common.back'));

  await updateDevice({ isConnected: false });
  await pressControl(t('common.recordTypes.departure'));
  await page.clock.fastForward('02:00');
  await pressControl(t('common.interruptionTypes.DOCTOR.name'));
  await page.clock.runFor(3000);
  await pressControl(t('sync.title'));
  await captureScreen('sync-queue-pending');

  api.faultSwitch.fault = '422';
  await updateDevice({ isConnected: true });
  await getText(t('sync.failedNotice', { count: 2 })).waitFor();
  await captureScreen('sync-queue-failed');
}

export async function captureUnreadablePunch(app) {
  const { t, api, page, signIn, pressControl, captureScreen, captureSheet } = app;
  const { user } = await api.database.auth.findCredentials(TEST_LOGINS.employee.email);
  const storageKey = `queue/${user.companyId}/${user.employeeId}/damaged`;
  await page.evaluate(key => localStorage.setItem(key, '{'), storageKey);
  await signIn(TEST_LOGINS.employee);
  await pressControl(t('sync.title'));
  await captureScreen('sync-queue-unreadable');
  await captureSheet(t('sync.unreadable.notice', { count: 1 }), 'sync-queue-removal');
}
