import { TEST_PASSWORD } from '@tapsheet/core/testing/test-company';
import { screen } from '@testing-library/react-native';
import { createTestApp } from '../../testing/test-app';
import { fillField, pressControl } from '../../testing/user-actions';

async function openSettings() {
  const app = await createTestApp();
  await app.launchAsUser(app.company.admin);
  await pressControl('Settings');
  return app;
}

async function launchWithTemporaryPassword() {
  const app = await createTestApp();
  await app.launchAsUser(await app.company.addUser({ role: 'admin', mustChangePassword: true }));
}

async function submitPasswords({ current = TEST_PASSWORD, repeated = 'new-password' } = {}) {
  await fillField(/^(Current|Temporary) password$/, current);
  await fillField('New password', 'new-password');
  await fillField('Repeat new password', repeated);
  await pressControl('Save');
}

test('keeps the chosen language after a restart', async () => {
  const app = await openSettings();

  await pressControl('Čeština');
  await app.restartApp();

  expect(await screen.findByText('Zaměstnanci')).toBeOnTheScreen();
});

test('draws white text after the dark theme is chosen', async () => {
  await openSettings();

  await pressControl('Dark');

  expect(screen.getByRole('heading', { name: 'Settings' })).toHaveStyle({ color: '#FFFFFF' });
});

test('offers no Mobile clock to an administrator who is not an employee', async () => {
  await openSettings();

  expect(screen.queryByLabelText('My attendance')).toBeNull();
});

test("mentions a manager's waiting punch before signing out", async () => {
  const app = await createTestApp();
  const employee = await app.company.addEmployee();
  await app.launchAsUser(await app.company.addUser({ role: 'admin', employeeId: employee.id }));
  await pressControl('Settings');
  await pressControl('My attendance');
  await screen.findByLabelText(/^Arrival/);
  await app.updateDevice({ isConnected: false });
  await pressControl('Arrival');
  await app.restartApp();
  await pressControl('Settings');

  await pressControl('Sign out');

  expect(await screen.findByText(/^1 punch has not been sent/)).toBeOnTheScreen();
});

test('stays signed in after a password change', async () => {
  await openSettings();
  await pressControl('Change password');

  await submitPasswords();
  await screen.findByText('App version');
  await pressControl('Back');

  expect(await screen.findByLabelText('Accounts, 1')).toBeOnTheScreen();
});

test.each([
  ['The current password is wrong.', { current: 'wrong-password' }],
  ['The passwords do not match.', { repeated: 'other-password' }],
])('shows "%s" for %j', async (expectedText, passwords) => {
  await openSettings();
  await pressControl('Change password');

  await submitPasswords(passwords);

  expect(await screen.findByText(expectedText)).toBeOnTheScreen();
});

test('opens the home screen once a temporary password is replaced', async () => {
  await launchWithTemporaryPassword();

  await submitPasswords();

  expect(await screen.findByLabelText('Accounts, 2')).toBeOnTheScreen();
});

test('lets a user with a temporary password sign out', async () => {
  await launchWithTemporaryPassword();

  await pressControl('Sign out');
  await pressControl('Sign out');

  expect(await screen.findByLabelText('Try demo')).toBeOnTheScreen();
});
