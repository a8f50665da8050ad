import { TEST_LOGINS } from '../../../dev/dev-settings';

export async function captureSettings({ t, signIn, pressControl, captureScreen }) {
  await signIn(TEST_LOGINS.admin);
  await pressControl(t('settings.title'));
  await captureScreen('settings');
  await pressControl(t('settings.signOut'));
  await captureScreen('settings-sign-out');
  await pressControl(t('common.cancel'));
  await pressControl(t('settings.password.title'));
  await captureScreen('settings-password');
}

export async function captureTemporaryPassword({ api, signIn, captureScreen }) {
  const { user } = await api.database.auth.findCredentials(TEST_LOGINS.employee.email);
  await api.database
    .getRepositories(user.companyId)
    .users.update({ ...user, mustChangePassword: true });
  await signIn(TEST_LOGINS.employee);
  await captureScreen('settings-temporary-password');
}
