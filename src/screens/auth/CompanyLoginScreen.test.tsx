import { TEST_PASSWORD } from '@tapsheet/core/testing/test-company';
import { screen } from '@testing-library/react-native';
import { createTestApp } from '../../testing/test-app';
import { fillField, pressControl } from '../../testing/user-actions';

async function fillLogin(app, email, password = TEST_PASSWORD) {
  await app.launchApp();
  await pressControl('Sign in');
  await fillField('E-mail', email);
  await fillField('Password', password);
}

test.each([
  ['admin', 'Strojírny Vltava'],
  ['supervisor', 'June 2026'],
  ['employee', 'Arrival'],
])('opens the home screen of the role %s', async (role, expectedText) => {
  const app = await createTestApp();
  const employee = await app.company.addEmployee();
  const user = await app.company.addUser({ role, employeeId: employee.id });
  await fillLogin(app, user.email);

  await pressControl('Sign in');

  expect(await screen.findByText(expectedText)).toBeOnTheScreen();
});

test('explains a wrong password', async () => {
  const app = await createTestApp();
  await fillLogin(app, app.company.admin.email, 'wrong');

  await pressControl('Sign in');

  expect(await screen.findByText('The e-mail or password is wrong.')).toBeOnTheScreen();
});

test('sends the login over HTTPS to a server address typed without a scheme', async () => {
  const app = await createTestApp();
  await fillLogin(app, app.company.admin.email, 'wrong');
  await pressControl('Server address');
  await fillField('Server address', ' dochazka.firma.cz/ ');

  await pressControl('Sign in');

  await screen.findByText('The e-mail or password is wrong.');
  expect(app.httpAdapter.mock.calls[0][0].baseURL).toBe('https://dochazka.firma.cz');
});

test('returns to Company login when the server ends the session', async () => {
  const app = await createTestApp();
  app.faultSwitch.fault = '401';

  await app.launchAsUser(app.company.admin);

  expect(await screen.findByText('You were signed out. Sign in again.')).toBeOnTheScreen();
});

test('starts in Czech on a Czech device', async () => {
  const app = await createTestApp({ deviceState: { languages: ['cs-CZ'] } });

  await app.launchApp();

  expect(await screen.findByText('Vyzkoušet demo')).toBeOnTheScreen();
});
