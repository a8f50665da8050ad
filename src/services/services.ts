import type { AxiosAdapter } from 'axios';
import type { ThemePreference } from '../themes/colors';
import type { AppLifecycle } from './app-lifecycle/app-lifecycle';
import type { CameraPreview } from './camera/camera';
import type { SystemClock } from './clock/system-clock';
import type { CrashReporter } from './crash-reporting/crash-reporter';
import type { DateTimePicker } from './date-picker/date-time-picker';
import type { FileSystem } from './files/file-system';
import type { Haptics } from './haptics/haptics';
import type { KioskController } from './kiosk/kiosk-controller';
import type { LocationProvider } from './location/location-provider';
import type { PositionMap } from './map/position-map';
import type { NetworkMonitor } from './network/network-monitor';
import type { NfcReader } from './nfc/nfc-reader';
import type { Permissions } from './permissions/permissions';
import type { PinHasher } from './pin/pin-hasher';
import type { SecureStorage } from './storage/secure-storage';
import type { Storage } from './storage/storage';

export interface AppConfig {
  /** Empty when the build has no default; Company login then asks for the address. */
  defaultServerUrl: string;
  appVersion: string;
  deviceModel: string;
}

/** Everything that the app needs from the device. The entry point passes it to `App`. */
export interface Services {
  config: AppConfig;
  appLifecycle: AppLifecycle;
  crashReporter: CrashReporter;
  dateTimePicker: DateTimePicker;
  files: FileSystem;
  haptics: Haptics;
  httpAdapter: AxiosAdapter;
  kiosk: KioskController;
  location: LocationProvider;
  network: NetworkMonitor;
  nfc: NfcReader;
  permissions: Permissions;
  pinHasher: PinHasher;
  secureStorage: SecureStorage;
  storage: Storage;
  systemClock: SystemClock;
  CameraPreview: CameraPreview;
  /** Null in a build without a Google Maps key. */
  PositionMap: PositionMap | null;
  createId(): string;
  /** BCP 47 tags, most preferred first. */
  getDeviceLanguages(): string[];
  hideSplashScreen(): void;
  /** Sets the theme of native dialogs and system bars. */
  setNativeTheme(preference: ThemePreference): void;
}
