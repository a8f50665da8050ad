import { TEST_LOGINS } from '../../../dev/dev-settings';

export async function captureClock({
  t,
  signIn,
  pressControl,
  getText,
  updateDevice,
  captureScreen,
}) {
  await signIn(TEST_LOGINS.employee);
  await getText(t('clock.more')).waitFor();
  await captureScreen('clock');
  await pressControl(t('clock.more'));
  await captureScreen('clock-more');
  await pressControl(t('common.close'));
  await pressControl(t('common.interruptionTypes.HOLIDAY.name'));
  await captureScreen('clock-holiday');
  await pressControl(t('common.close'));
  await pressControl(t('common.job'));
  await captureScreen('clock-job');
  await pressControl(t('common.close'));
  await updateDevice({ isConnected: false });
  await pressControl(t('common.interruptionTypes.DOCTOR.name'));
  await captureScreen('clock-interrupted');
  await pressControl(t('common.interruptionTypes.DOCTOR.end'));
  await captureScreen('clock-repeat');
  await pressControl(t('common.cancel'));
  await getText(t('supervision.myRequests.title')).scrollIntoViewIfNeeded();
  await captureScreen('clock-records');
}

export async function captureClockPhoto({
  t,
  api,
  signIn,
  pressControl,
  getText,
  updateDevice,
  captureScreen,
}) {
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
  await getText(t('clock.permissions.location.blocked')).waitFor();
  await captureScreen('clock-location-blocked');
}

export async function captureFirstLoad({ t, page, signIn, getText, captureScreen }) {
  await page.route('**/sync/bootstrap*', route => route.abort());
  await signIn(TEST_LOGINS.employee);
  await getText(t('clock.firstLoadFailed')).waitFor();
  await captureScreen('clock-first-load');
}
