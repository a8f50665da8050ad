import { addTestTeam } from '@tapsheet/core/testing/test-team';
import { screen } from '@testing-library/react-native';
import { createTestApp } from '../../testing/test-app';
import { pressControl } from '../../testing/user-actions';

let app;
let team;

beforeEach(async () => {
  app = await createTestApp();
  team = await addTestTeam(app.company);
});

async function launchClock() {
  await app.launchAsUser(team.employeeUser);
  await screen.findByLabelText('Arrival');
}

async function punchAndOpenQueue() {
  await pressControl('Arrival');
  await pressControl('Unsent punches, 1');
}

test('lists an offline punch until the network returns', async () => {
  await launchClock();
  await app.updateDevice({ isConnected: false });
  await punchAndOpenQueue();
  await screen.findByText('15 Jun 2026, 12:00');

  await app.updateDevice({ isConnected: true });

  expect(await screen.findByText('Everything is sent')).toBeOnTheScreen();
});

test('shows why a punch failed, and sends it on Retry', async () => {
  await team.closeMonth('2026-06');
  await launchClock();
  await punchAndOpenQueue();
  await screen.findByText('The month is closed. An administrator will decide about this punch.');
  await team.repositories.closedMonths.remove('2026-06', [team.employee.id]);

  await pressControl('Retry');

  expect(await screen.findByText('Everything is sent')).toBeOnTheScreen();
});

test('removes a damaged punch only after a confirmation', async () => {
  const store = app.device.services.storage.openStore('queue');
  store.setString(`${team.settings.id}/${team.employee.id}/a`, '{"punch');
  await launchClock();
  await pressControl('Unsent punches, 1');

  await pressControl('1 stored punch is damaged and cannot be sent.');
  await pressControl('Remove');

  expect(store.getAllKeys()).toEqual([]);
});
