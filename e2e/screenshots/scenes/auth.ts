import { TEST_LOGINS } from '../../../dev/dev-settings';

export async function captureLogin({ t, pressControl, fillField, getText, captureScreen }) {
  await getText(t('auth.tryDemo')).waitFor();
  await captureScreen('welcome');
  await pressControl(t('auth.signIn'));
  await captureScreen('login');
  await pressControl(t('auth.serverUrl'));
  await pressControl(t('auth.signIn'));
  await captureScreen('login-invalid');
  await fillField(t('auth.email'), TEST_LOGINS.admin.email);
  await fillField(t('auth.password'), 'wrong');
  await pressControl(t('auth.signIn'));
  await getText(t('errors.invalidCredentials')).waitFor();
  await captureScreen('login-refused');
}

export async function captureDemo({ t, pressControl, getText, captureScreen }) {
  await pressControl(t('auth.tryDemo'));
  await getText(t('demo.mark')).waitFor();
  await captureScreen('demo-home');
  await pressControl(t('demo.bannerLabel'));
  await captureScreen('demo-roles');
  await pressControl(t('demo.wipe'));
  await captureScreen('demo-wipe');
}
