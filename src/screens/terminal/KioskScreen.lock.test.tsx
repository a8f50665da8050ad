import { screen } from '@testing-library/react-native';
import { noop } from 'es-toolkit';
import { BackHandler } from 'react-native';
import { createTestApp } from '../../testing/test-app';
import {
  advanceTime,
  pressControl,
  pressDemoMenuItem,
  pressHardwareBack,
} from '../../testing/user-actions';
import { CHIP_UID, createTerminalApp, enterPin, openPinPad } from './testing/terminal-app';

async function launchTerminal() {
  const app = await createTerminalApp();
  await app.launchTerminal();
  return app;
}

async function openAdminMenu(pin = '1234') {
  await openPinPad();
  await enterPin(pin);
}

async function changeDeviceOnServer(app, changes) {
  await app.company.repositories.devices.save([{ ...app.terminal, ...changes }]);
  await advanceTime(15_000);
}

afterEach(() => jest.restoreAllMocks());

test('stays on Kiosk idle when Back is pressed', async () => {
  await launchTerminal();
  const exitApp = jest.spyOn(BackHandler, 'exitApp');

  await pressHardwareBack();

  expect(screen.getByText('Tap your chip')).toBeOnTheScreen();
  expect(exitApp).not.toHaveBeenCalled();
});

test('locks the task against Home when the terminal starts', async () => {
  const app = await launchTerminal();

  expect(app.device.state.lockLevel).toBe('locked');
});

test.each([
  ['Leave terminal mode', 'owner'],
  ['Release this device', 'none'],
])('"%s" unlocks, signs out and leaves admin level %s', async (label, adminLevel) => {
  const app = await launchTerminal();
  await openAdminMenu();

  await pressControl(label);
  await pressControl(label);

  expect(await screen.findByText('Try demo')).toBeOnTheScreen();
  expect(app.device.state).toMatchObject({ lockLevel: 'none', adminLevel });
});

test('keeps the PIN pad locked after five wrong PINs and a restart', async () => {
  const app = await launchTerminal();
  await openPinPad();
  for (const pin of ['1111', '2222', '3333', '4444', '5555']) {
    await enterPin(pin);
  }

  await app.restartApp();
  await openPinPad();

  expect(screen.getByText(/^Too many attempts/)).toBeOnTheScreen();
  expect(screen.getByLabelText('1')).toBeDisabled();
});

test('locks again five minutes after a temporary unlock', async () => {
  const app = await launchTerminal();
  await app.updateDevice({ isConnected: false });
  await openAdminMenu();
  await pressControl('Unlock temporarily');
  expect(app.device.state.lockLevel).toBe('none');

  await advanceTime(300_000);

  expect(app.device.state.lockLevel).toBe('locked');
});

test('unlocks for the NFC settings behind the PIN and locks again on resume', async () => {
  const app = await launchTerminal();
  await app.updateDevice({ nfcStatus: 'disabled' });

  await pressControl('Turn on NFC');
  await enterPin('1234');
  await app.updateDevice({ isInForeground: false });
  expect(app.device.state).toMatchObject({ lockLevel: 'none', nfcStatus: 'enabled' });
  await app.updateDevice({ isInForeground: true });

  expect(app.device.state.lockLevel).toBe('locked');
});

test('accepts a PIN that was changed remotely', async () => {
  const app = await launchTerminal();
  await changeDeviceOnServer(app, { name: 'Sklad', adminPinHash: 'plain:987654' });
  await screen.findByText('Sklad');

  await openAdminMenu('987654');

  expect(screen.getByText('Terminal administration')).toBeOnTheScreen();
});

test('stays locked on Company login after revocation and a restart until the PIN is entered', async () => {
  const app = await launchTerminal();
  await changeDeviceOnServer(app, { revoked: true });
  await screen.findByLabelText('Password');
  await app.updateDevice({ lockLevel: 'none' });
  await app.restartApp();
  expect(app.device.state.lockLevel).toBe('locked');

  await pressControl(/^This device is locked/);
  await enterPin('1234');

  expect(app.device.state.lockLevel).toBe('none');
});

test('reports a crash and returns to idle by itself', async () => {
  const app = await launchTerminal();
  const error = new Error('permission check failed');
  jest.spyOn(console, 'error').mockImplementation(noop);
  app.device.services.permissions.hasPermission = () => {
    throw error;
  };
  await app.tapChip(CHIP_UID);

  await advanceTime(3000);

  expect(await screen.findByText('Tap your chip')).toBeOnTheScreen();
  expect(app.device.reportedErrors).toEqual([error]);
});

test('punches with a sample chip in the demo on a device without NFC', async () => {
  const app = await createTestApp({ deviceState: { nfcStatus: 'unsupported' } });
  await app.launchDemo();
  await pressDemoMenuItem('Terminal');

  await pressControl('Pavel Kučera');
  await pressControl('Arrival');

  expect(screen.getByText('Saved')).toBeOnTheScreen();
});

test('does not lock the device in the demo', async () => {
  const app = await createTestApp();
  await app.launchDemo();

  await pressDemoMenuItem('Terminal');

  await screen.findByText('Tap your chip');
  expect(app.device.state.lockLevel).toBe('none');
});
