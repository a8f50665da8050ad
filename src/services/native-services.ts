import { getAdapter } from 'axios';
import { once } from 'es-toolkit';
import { randomUUID } from 'expo-crypto';
import { Appearance } from 'react-native';
import BootSplash from 'react-native-bootsplash';
import Config from 'react-native-config';
import { getLocales } from 'react-native-localize';
import { NativeSystem } from '../specs/NativeSystem';
import { nativeAppLifecycle } from './app-lifecycle/native-app-lifecycle';
import { NativeCameraPreview } from './camera/native-camera-preview';
import { nativeSystemClock } from './clock/native-system-clock';
import { createNativeCrashReporter } from './crash-reporting/native-crash-reporter';
import { nativeDateTimePicker } from './date-picker/native-date-time-picker';
import { nativeFileSystem } from './files/native-file-system';
import { nativeHaptics } from './haptics/native-haptics';
import { nativeKioskController } from './kiosk/native-kiosk-controller';
import { createNativeLocationProvider } from './location/native-location-provider';
import { NativePositionMap } from './map/native-position-map';
import { createNativeNetworkMonitor } from './network/native-network-monitor';
import { createNativeNfcReader } from './nfc/native-nfc-reader';
import { nativePermissions } from './permissions/native-permissions';
import { nativePinHasher } from './pin/native-pin-hasher';
import type { Services } from './services';
import { nativeSecureStorage } from './storage/native-secure-storage';
import { createNativeStorage } from './storage/native-storage';

const getCrashReporter = once(() =>
  createNativeCrashReporter(Config.SENTRY_DSN, NativeSystem.getAppVersion()),
);

/** Rejects when the storage key is unavailable, and can then be called again. */
export async function createNativeServices(): Promise<Services> {
  const crashReporter = getCrashReporter();
  const storage = await createNativeStorage(nativeSecureStorage).catch((error: unknown) => {
    crashReporter.reportError(error);
    throw error;
  });

  return {
    config: {
      defaultServerUrl: Config.API_URL ?? '',
      appVersion: NativeSystem.getAppVersion(),
      deviceModel: NativeSystem.getDeviceModel(),
    },
    appLifecycle: nativeAppLifecycle,
    crashReporter,
    dateTimePicker: nativeDateTimePicker,
    files: nativeFileSystem,
    haptics: nativeHaptics,
    httpAdapter: getAdapter('xhr'),
    kiosk: nativeKioskController,
    location: createNativeLocationProvider(),
    network: createNativeNetworkMonitor(),
    nfc: createNativeNfcReader(nativeAppLifecycle, crashReporter),
    permissions: nativePermissions,
    pinHasher: nativePinHasher,
    secureStorage: nativeSecureStorage,
    storage,
    systemClock: nativeSystemClock,
    CameraPreview: NativeCameraPreview,
    // Mounting a map without GOOGLE_MAPS_API_KEY crashes the Android process.
    PositionMap: Config.GOOGLE_MAPS_API_KEY ? NativePositionMap : null,
    createId: randomUUID,
    getDeviceLanguages: () => getLocales().map(locale => locale.languageTag),
    hideSplashScreen: () => void BootSplash.hide({ fade: true }),
    setNativeTheme: preference =>
      Appearance.setColorScheme(preference === 'system' ? 'unspecified' : preference),
  };
}
