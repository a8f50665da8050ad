import { TEST_PASSWORD } from '@tapsheet/core/testing/test-company';
import { screen } from '@testing-library/react-native';
import { enterPin, openPinPad } from '../screens/terminal/testing/terminal-app';
import { createTestApp } from '../testing/test-app';
import { advanceTime, fillField, pressControl, pressControls } from '../testing/user-actions';

async function addEmployeeWithChip(app) {
  await pressControl('Employees');
  await pressControl('Add employee');
  await fillField('Name', 'Jana Nováková');
  await fillField('Personal number', '00042');
  await fillField('Hourly rate', '250');
  await pressControl('Save');
  await pressControl('Jana Nováková');
  await pressControl('Enrol chip');
  await screen.findByText('Tap the chip');
  await app.tapChip('04A1B2');
  await screen.findByText('Chip saved');
  await pressControl('Done');
  await pressControl('Back');
  await pressControl('Back');
}

async function startTerminal() {
  await pressControl('Set up this device');
  await fillField('Device name', 'Main gate');
  await fillField('Admin PIN', '2580');
  await pressControl('Start terminal');
  await screen.findByText('Tap your chip');
}

async function leaveTerminal() {
  await advanceTime(5_000);
  await openPinPad();
  await enterPin('2580');
  await pressControls(['Leave terminal mode', 'Leave terminal mode']);
}

async function openEmployeeMonth(app) {
  await pressControl('Sign in');
  await fillField('E-mail', app.company.admin.email);
  await fillField('Password', TEST_PASSWORD);
  await pressControls(['Sign in', 'Attendance', 'Jana Nováková', 'Monday 15 June']);
}

test("shows a new company's first chip punch in Employee month", async () => {
  const app = await createTestApp({ now: '2026-06-15T07:58:00+02:00' });
  await app.company.addCentre();
  await app.launchAsUser(app.company.admin);
  await addEmployeeWithChip(app);
  await startTerminal();

  await app.tapChip('04A1B2');
  await pressControl('Arrival');
  await leaveTerminal();
  await openEmployeeMonth(app);

  expect(await screen.findByLabelText('Arrival 07:58, Chip, Main gate')).toBeOnTheScreen();
});
