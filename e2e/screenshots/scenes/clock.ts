import { TEST_LOGINS } from '../../../dev/dev-settings';

export async function captureClock(app) {
  const { t, signIn, pressControl, getText, updateDevice, captureScreen, captureSheet } = app;
  await signIn(TEST_LOGINS.employee);
  await getText(t('clock.more')).waitFor();
  await captureScreen('clock');
  await captureSheet(t('clock.more'), 'clock-more');
  await captureSheet(t('common.interruptionTypes.HOLIDAY.name'), 'clock-holiday');
  await captureSheet(t('common.job'), 'clock-job');
  await updateDevice({ isConnected: false });
  await pressControl(t('common.interruptionTypes.DOCTOR.name'));
  await captureScreen('clock-interrupted');
  await pressControl(t('common.interruptionTypes.DOCTOR.end'));
  await captureScreen('clock-repeat');
  await pressControl(t('common.cancel'));
  await getText(t('supervision.myRequests.title')).scrollIntoViewIfNeeded();
  await captureScreen('clock-records');
}

export async function captureClockPhoto(app) {
  const { t, api, signIn, pressControl, getText, updateDevice, captureScreen } = app;
  for (const company of await api.database.listCompanies()) {
    await api.database
      .getRepositories(company.id)
      .company.save({ ...company, defaultPhotoOn: true, defaultGpsOn: true });
  }
  await updateDevice({ locationPermission: 'blocked' });
  await signIn(TEST_LOGINS.employee);
  await getText(t('clock.permissions.location.denied')).waitFor();
  await pressControl(t('common.recordTypes.departure'));
  await captureScreen('clock-photo');
  await pressControl(t('clock.photo.submit'));
  await getText(t('clock.permissions.location.blocked')).scrollIntoViewIfNeeded();
  await captureScreen('clock-location-blocked');
}

export async function captureFirstLoad({ t, page, signIn, getText, captureScreen }) {
  await page.route('**/sync/bootstrap*', route => route.abort());
  await signIn(TEST_LOGINS.employee);
  await getText(t('clock.firstLoadFailed')).waitFor();
  await captureScreen('clock-first-load');
}
