import Config from 'react-native-config';
import { NativePositionMap } from './map/native-position-map';
import { createNativeServices } from './native-services';
import { createNativeNfcReader } from './nfc/native-nfc-reader';
import { createNativeStorage } from './storage/native-storage';

jest.mock('axios', () => ({ getAdapter: jest.fn() }));
jest.mock('expo-crypto', () => ({}));
jest.mock('react-native-bootsplash', () => ({}));
jest.mock('react-native-config', () => ({}));
jest.mock('react-native-localize', () => ({
  getLocales: () => [{ languageTag: 'cs-CZ' }, { languageTag: 'en-GB' }],
}));
jest.mock('react-native-maps', () => ({}));
jest.mock('../specs/NativeSystem', () => ({
  NativeSystem: { getAppVersion: () => '1.2.3', getDeviceModel: () => 'SM-X306B' },
}));
// These adapters load native modules on import and have their own tests.
jest.mock('./camera/native-camera-preview', () => ({}));
jest.mock('./crash-reporting/native-crash-reporter', () => ({
  createNativeCrashReporter: () => ({ reportError: jest.fn() }),
}));
jest.mock('./date-picker/native-date-time-picker', () => ({}));
jest.mock('./files/native-file-system', () => ({}));
jest.mock('./kiosk/native-kiosk-controller', () => ({}));
jest.mock('./location/native-location-provider', () => ({
  createNativeLocationProvider: jest.fn(),
}));
jest.mock('./network/native-network-monitor', () => ({ createNativeNetworkMonitor: jest.fn() }));
jest.mock('./nfc/native-nfc-reader', () => ({ createNativeNfcReader: jest.fn() }));
jest.mock('./permissions/native-permissions', () => ({}));
jest.mock('./storage/native-secure-storage', () => ({}));
jest.mock('./storage/native-storage', () => ({ createNativeStorage: jest.fn(async () => ({})) }));

beforeEach(() => jest.clearAllMocks());

test('has no default server address in a build without API_URL', async () => {
  const { config } = await createNativeServices();

  expect(config).toEqual({ defaultServerUrl: '', appVersion: '1.2.3', deviceModel: 'SM-X306B' });
});

test.each([undefined, ''])('has no map when GOOGLE_MAPS_API_KEY is %p', async apiKey => {
  Config.GOOGLE_MAPS_API_KEY = apiKey;

  expect((await createNativeServices()).PositionMap).toBeNull();
});

test('has a map when GOOGLE_MAPS_API_KEY is set', async () => {
  Config.GOOGLE_MAPS_API_KEY = 'key';

  expect((await createNativeServices()).PositionMap).toBe(NativePositionMap);
});

test('lists the device languages in order of preference', async () => {
  const services = await createNativeServices();

  expect(services.getDeviceLanguages()).toEqual(['cs-CZ', 'en-GB']);
});

test('creates no NFC reader when storage fails', async () => {
  jest.mocked(createNativeStorage).mockRejectedValueOnce(new Error('Keystore is busy'));

  await expect(createNativeServices()).rejects.toThrow('Keystore is busy');
  expect(createNativeNfcReader).not.toHaveBeenCalled();
});
