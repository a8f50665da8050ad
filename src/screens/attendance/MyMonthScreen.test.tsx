import { listMonths } from '@tapsheet/core/timesheet/local-time';
import { screen } from '@testing-library/react-native';
import { pressControl, pressControls } from '../../testing/user-actions';
import { createAttendanceApp } from './testing/attendance-app';

let app;
let team;

beforeEach(async () => {
  app = await createAttendanceApp();
  team = app.team;
});

async function openMyMonth() {
  await app.launchAsUser(team.employeeUser);
  await pressControl('My month');
  await screen.findByText('Wage so far');
}

test('shows the sum behind the balance to date', async () => {
  await team.addShift(team.employee.id, '2026-06-01', '07:00', '16:30');
  await team.addShift(team.employee.id, '2026-06-15', '07:00', '11:00');
  await openMyMonth();

  await pressControl('How it adds up');

  expect(screen.getByLabelText('Worked 9:30')).toBeOnTheScreen();
  expect(screen.getByLabelText('Required −80:00')).toBeOnTheScreen();
  expect(screen.getByLabelText('Balance to date −70:30')).toBeOnTheScreen();
});

test('asks for the departure that completes the fund', async () => {
  await team.addPunch('06-12 07:00', 'arrival');
  await openMyMonth();

  await pressControl('Ask to fix, Friday 12 June');
  await pressControl('Send request');

  expect(await screen.findByText('Request awaits approval')).toBeOnTheScreen();
  expect(await team.repositories.approvalRequests.list({})).toMatchObject([
    { type: 'departure', at: '2026-06-12T13:00:00.000Z' },
  ]);
});

test('shows a change from another device after a return from My requests', async () => {
  await team.addPunch('06-12 07:00', 'arrival');
  await openMyMonth();
  await pressControl('My requests');
  await team.addPunch('06-12 15:00', 'departure');

  await pressControl('Back');

  expect(await screen.findByText('07:00 – 15:00')).toBeOnTheScreen();
});

test('asks to delete a second arrival', async () => {
  await team.addShift(team.employee.id, '2026-06-12', '07:00', '15:00');
  const { id: recordId } = await team.addPunch('06-12 09:00', 'arrival');
  await openMyMonth();

  await pressControl('Ask to fix, Friday 12 June');
  await pressControl('Send request');

  expect(await screen.findByText('Request awaits approval')).toBeOnTheScreen();
  expect(await team.repositories.approvalRequests.list({})).toMatchObject([
    { recordId, deleted: true },
  ]);
});

test('keeps the seconds of a record when a request changes only its type', async () => {
  await team.addShift(team.employee.id, '2026-06-12', '07:00', '15:00:42');
  await openMyMonth();

  await pressControls(['Friday 12 June', 'Departure 15:00', 'Record', 'Arrival', 'Send request']);

  await screen.findByText('Request sent');
  expect(await team.repositories.approvalRequests.list({})).toMatchObject([
    { type: 'arrival', at: '2026-06-12T13:00:42.000Z' },
  ]);
});

describe('offline after a restart', () => {
  beforeEach(async () => {
    await team.addShift(team.employee.id, '2026-06-01', '08:00', '16:00');
    await team.addPunch('06-15 08:00', 'arrival');
    await openMyMonth();
    await app.updateDevice({ isConnected: false });
    await app.restartApp();
  });

  test('shows the stored month with its age', async () => {
    await pressControl('My month');

    expect(await screen.findByText('CZK 1,600')).toBeOnTheScreen();
    expect(screen.getByText('Offline · as of 15 Jun 2026, 12:00')).toBeOnTheScreen();
  });

  test('counts a departure that is still pending', async () => {
    await pressControl('Departure');

    await pressControl('My month');

    expect(await screen.findByText('CZK 2,400')).toBeOnTheScreen();
    expect(
      screen.getByLabelText('Monday 15 June, 08:00 – 12:00, −4:00, Waiting to be sent'),
    ).toBeOnTheScreen();
  });
});

test('keeps only the latest 12 stored months', async () => {
  const store = app.device.services.storage.openStore('months');
  const getKey = month => `${team.employee.id}/${month}`;
  listMonths('2025-05', '2026-05').forEach(month => store.setString(getKey(month), '{}'));

  await openMyMonth();

  expect(store.getAllKeys()).toEqual(listMonths('2025-07', '2026-06').map(getKey));
});

test('removes the stored month at sign-out', async () => {
  await openMyMonth();
  const store = app.device.services.storage.openStore('months');
  expect(store.getAllKeys()).toHaveLength(1);
  await pressControl('Back');
  await pressControl('Settings');

  await pressControl('Sign out');
  await pressControl('Sign out');

  await screen.findByLabelText('Try demo');
  expect(store.getAllKeys()).toEqual([]);
});
