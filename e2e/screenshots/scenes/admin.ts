import { TEST_LOGINS } from '../../../dev/dev-settings';

export async function captureCentres({
  t,
  signIn,
  pressControl,
  fillField,
  getText,
  updateDevice,
  captureScreen,
}) {
  await signIn(TEST_LOGINS.emptyCompany);
  await pressControl(t('admin.centres.title'));
  await getText(t('admin.centres.emptyTitle')).waitFor();
  await captureScreen('centres-empty');
  await pressControl(t('admin.centres.add'));
  await fillField(t('admin.fields.name'), 'Výroba');
  await fillField(t('admin.fields.code'), 'VYR');
  await captureScreen('centre-form');
  await pressControl(t('common.save'));
  await getText('VYR').waitFor();
  await captureScreen('centres');
  await updateDevice({ isConnected: false });
  await captureScreen('centres-offline');
}
