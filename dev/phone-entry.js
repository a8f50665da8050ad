// Runs the app on a phone that has no NFC, without locking it. Chips are in the developer menu.
import { DevSettings } from 'react-native';
import { App } from '../App';
import { createNativeServices } from '../src/services/native-services';
import { registerApp } from '../src/startup/register-app';
import { DEFAULT_API_PORT, TEST_CHIPS } from './dev-settings';
import { createDeviceStateStore } from './fakes/device-state';
import { createFakeKioskController } from './fakes/fake-kiosk-controller';
import { createFakeNfcReader } from './fakes/fake-nfc-reader';

const stateStore = createDeviceStateStore();
const nfc = createFakeNfcReader(stateStore);

for (const { uid, description } of TEST_CHIPS) {
  DevSettings.addMenuItem(`Tap chip ${uid} (${description})`, () => nfc.tapChip(uid));
}

registerApp(App, async () => {
  const services = await createNativeServices();
  return {
    ...services,
    config: { ...services.config, defaultServerUrl: `http://localhost:${DEFAULT_API_PORT}` },
    kiosk: createFakeKioskController(stateStore),
    nfc,
  };
});
