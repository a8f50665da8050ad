import { screen } from '@testing-library/react-native';
import { createTestApp } from '../../testing/test-app';
import { fillField, pressControl } from '../../testing/user-actions';

async function openDevices(terminal) {
  const app = await createTestApp({ now: '2026-06-15T10:00:00Z' });
  await app.company.addDevice({ name: 'Vrátnice', adminPinHash: 'plain:1234', ...terminal });
  await app.launchAsUser(app.company.admin);
  await pressControl('Devices');
  return app;
}

test('shows what a terminal last reported', async () => {
  await openDevices({
    lastSeen: '2026-06-15T08:00:00.000Z',
    pendingCount: 3,
    lockLevel: 'pinned',
    appVersion: '1.2.0',
  });

  expect(
    await screen.findByLabelText(
      'Vrátnice, Terminal · version 1.2.0, Last seen 2 hours ago, Offline, 3 punches waiting, Only pinned',
    ),
  ).toBeOnTheScreen();
});

test.each([
  ['plain:908172', '908172'],
  ['plain:1234', ''],
])('stores PIN hash %s when the PIN field holds "%s"', async (expectedHash, pin) => {
  const app = await openDevices();
  await pressControl('Vrátnice');

  await fillField('New admin PIN', pin);
  await pressControl('Save');

  await screen.findByText('Saved');
  const [device] = await app.company.repositories.devices.list();
  expect(device.adminPinHash).toBe(expectedHash);
});

test('refuses a PIN of three digits', async () => {
  await openDevices();
  await pressControl('Vrátnice');

  await fillField('New admin PIN', '123');
  await pressControl('Save');

  expect(await screen.findByText('Enter 4 to 8 digits.')).toBeOnTheScreen();
});

test('warns about waiting punches before a revocation', async () => {
  await openDevices({ pendingCount: 3 });
  await pressControl('Vrátnice');

  await pressControl('Revoke device');

  expect(screen.getByText(/^3 punches are still waiting/)).toBeOnTheScreen();
});

test('lists a terminal as revoked after the confirmation', async () => {
  await openDevices();
  await pressControl('Vrátnice');

  await pressControl('Revoke device');
  await pressControl('Revoke device');

  expect(await screen.findByText('Revoked')).toBeOnTheScreen();
});
