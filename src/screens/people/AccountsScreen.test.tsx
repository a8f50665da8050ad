import { screen } from '@testing-library/react-native';
import { createTestApp } from '../../testing/test-app';
import { fillField, pressControl } from '../../testing/user-actions';

let app;

beforeEach(async () => {
  app = await createTestApp();
});

async function openAccounts() {
  await app.launchAsUser(app.company.admin);
  await pressControl('Accounts');
}

async function fillNewSupervisor() {
  await openAccounts();
  await pressControl('Add account');
  await fillField('E-mail', 'svoboda@example.com');
  await fillField('Temporary password', 'temporary-password');
}

function findCredentials(email) {
  return app.company.database.auth.findCredentials(email);
}

test('creates a supervisor who is no employee', async () => {
  const centre = await app.company.addCentre({ name: 'Sklad' });
  await fillNewSupervisor();
  await pressControl('Supervised centres');
  await pressControl('Sklad');
  await pressControl('Done');
  await pressControl('Can edit attendance');

  await pressControl('Save');

  await screen.findByText('Supervisor · Sklad');
  const { user } = await findCredentials('svoboda@example.com');
  expect(user).toMatchObject({ employeeId: null, centreIds: [centre.id], canEdit: true });
});

test('requires a centre for a supervisor', async () => {
  await fillNewSupervisor();

  await pressControl('Save');

  expect(await screen.findByText('Choose at least one centre.')).toBeOnTheScreen();
});

test("resets another user's password to a temporary one", async () => {
  const { name, email } = await app.company.addUser({ role: 'admin' });
  await openAccounts();
  await pressControl(name);
  await pressControl('Reset password');
  await fillField('Temporary password', 'reset-password');

  await pressControl('Reset password');

  await screen.findByText('Temporary password set');
  expect(await findCredentials(email)).toMatchObject({
    passwordHash: 'plain:reset-password',
    user: { mustChangePassword: true },
  });
});

test('says why the last administrator cannot be removed', async () => {
  await openAccounts();
  await pressControl(app.company.admin.name);
  await pressControl('Remove account');

  await pressControl('Remove account');

  expect(
    await screen.findByText('The company needs at least one administrator.'),
  ).toBeOnTheScreen();
});

test('creates an account without a password in the demo', async () => {
  await app.launchDemo();
  await pressControl('Accounts');
  await pressControl('Add account');
  await pressControl('Role');
  await pressControl('Administrator');
  await fillField('E-mail', 'visitor@example.com');

  await pressControl('Save');

  expect(await screen.findByText('visitor@example.com')).toBeOnTheScreen();
});
