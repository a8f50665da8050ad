import { screen } from '@testing-library/react-native';
import { saveTerminalId } from '../../services/sync/terminal-identity';
import { createTestApp } from '../../testing/test-app';
import { fillField, pressControl } from '../../testing/user-actions';

async function openDeviceSetup(deviceState) {
  const app = await createTestApp({ deviceState });
  await app.launchAsUser(app.company.admin);
  await pressControl('Set up this device');
  await fillField('Device name', 'Vrátnice');
  return app;
}

async function startTerminal() {
  await fillField('Admin PIN', '1234');
  await pressControl('Start terminal');
}

test('warns that a device without owner rights will only be pinned', async () => {
  await openDeviceSetup({ adminLevel: 'none' });

  expect(screen.getByText('The screen will only be pinned')).toBeOnTheScreen();
});

test('starts a pinned terminal when device-administrator rights are granted', async () => {
  const app = await openDeviceSetup({ adminLevel: 'none', adminLevelAfterRequest: 'admin' });

  await startTerminal();

  expect(await screen.findByText('Tap your chip')).toBeOnTheScreen();
  expect(app.device.state.lockLevel).toBe('pinned');
});

test("revokes the tablet's earlier registration", async () => {
  const { company, device } = await openDeviceSetup({ adminLevelAfterRequest: 'admin' });
  const { id } = await company.addDevice();
  saveTerminalId(device.services.storage.openStore('settings'), company.settings.id, id);

  await startTerminal();

  await screen.findByText('Tap your chip');
  expect(await company.repositories.devices.list({ ids: [id] })).toMatchObject([{ revoked: true }]);
});

test('registers no terminal when device-administrator rights are refused', async () => {
  const app = await openDeviceSetup({ adminLevel: 'none', adminLevelAfterRequest: 'none' });

  await startTerminal();

  expect(await screen.findByText('The terminal cannot start')).toBeOnTheScreen();
  expect(await app.company.repositories.devices.list()).toEqual([]);
});

test('disables terminal mode on a device without NFC', async () => {
  await openDeviceSetup({ nfcStatus: 'unsupported' });

  expect(screen.getByLabelText(/^Terminal, On the wall/)).toBeDisabled();
});

test('registers a device without NFC in mobile mode', async () => {
  const app = await openDeviceSetup({ nfcStatus: 'unsupported' });

  await pressControl('Register device');

  await screen.findByText('Device registered');
  expect(await app.company.repositories.devices.list()).toMatchObject([
    { name: 'Vrátnice', mode: 'mobile', adminPinHash: null },
  ]);
});
