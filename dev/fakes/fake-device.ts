import { AxiosError, type AxiosAdapter } from 'axios';
import { asyncNoop, delay, noop } from 'es-toolkit';
import { version } from '../../package.json';
import type { DateTimePicker } from '../../src/services/date-picker/date-time-picker';
import type { FileContent } from '../../src/services/files/file-system';
import type { HapticPattern } from '../../src/services/haptics/haptics';
import { LOCATION_TIMEOUT_MS, type Position } from '../../src/services/location/location-provider';
import type { Services } from '../../src/services/services';
import { createDeviceStateStore, type DeviceState, type DeviceStateStore } from './device-state';
import { createFakeFileSystem, type FakeFileSystem, type FileDialogs } from './fake-file-system';
import { createFakeKioskController } from './fake-kiosk-controller';
import { createFakeNfcReader } from './fake-nfc-reader';
import { createFakeSecureStorage, createFakeStorage, type StoredValues } from './fake-storage';
import { createFakeCameraPreview, FakePositionMap } from './fake-views';

export interface FakeDeviceOptions {
  serverUrl: string;
  httpAdapter: AxiosAdapter;
  initialState?: Partial<DeviceState>;
  storedValues?: StoredValues;
  /** Interactive dialogs. Without them, dialogs answer with the `picked…` fields of the state. */
  dialogs?: FileDialogs & DateTimePicker;
}

export interface FakeDevice extends DeviceStateStore {
  services: Services;
  files: FakeFileSystem;
  storedValues: StoredValues;
  sharedFiles: FileContent[];
  playedPatterns: HapticPattern[];
  reportedErrors: unknown[];
  tapChip(uid: string): void;
}

async function getPosition(state: DeviceState, signal: AbortSignal): Promise<Position | undefined> {
  if (state.locationPermission !== 'granted') {
    return undefined;
  }
  if (state.position === null) {
    await delay(LOCATION_TIMEOUT_MS, { signal }).catch(noop);
  }
  return state.position ?? undefined;
}

/** A simulated Android device, for tests and for the browser preview. */
export function createFakeDevice({
  serverUrl,
  httpAdapter,
  initialState,
  storedValues = {},
  dialogs: interactiveDialogs,
}: FakeDeviceOptions): FakeDevice {
  const stateStore = createDeviceStateStore(initialState);
  const { state, subscribeToField } = stateStore;
  const sharedFiles: FileContent[] = [];
  const playedPatterns: HapticPattern[] = [];
  const reportedErrors: unknown[] = [];
  const dialogs = interactiveDialogs ?? {
    pickDate: async () => state.pickedDate ?? undefined,
    pickTime: async () => state.pickedTime ?? undefined,
    chooseFile: async () => state.pickedFile ?? undefined,
    shareFile: content => sharedFiles.push(content),
  };
  const files = createFakeFileSystem(dialogs);
  const nfc = createFakeNfcReader(stateStore);

  const services: Services = {
    config: { defaultServerUrl: serverUrl, appVersion: version, deviceModel: 'Galaxy Tab Active' },
    appLifecycle: {
      isInForeground: () => state.isInForeground,
      subscribeToForeground: listener => subscribeToField('isInForeground', listener),
    },
    crashReporter: { reportError: error => reportedErrors.push(error) },
    dateTimePicker: dialogs,
    files,
    haptics: { playPattern: pattern => playedPatterns.push(pattern) },
    httpAdapter: config =>
      state.isConnected
        ? httpAdapter(config)
        : Promise.reject(new AxiosError('Network Error', AxiosError.ERR_NETWORK, config)),
    kiosk: createFakeKioskController(stateStore),
    location: { getPosition: signal => getPosition(state, signal) },
    network: {
      isConnected: () => state.isConnected,
      subscribeToConnection: listener => subscribeToField('isConnected', listener),
    },
    nfc,
    permissions: {
      hasPermission: async name => state[`${name}Permission`] === 'granted',
      requestPermission: async name => state[`${name}Permission`],
      openAppSettings: asyncNoop,
    },
    pinHasher: {
      hashPin: async pin => `plain:${pin}`,
      verifyPin: async (pin, pinHash) => pinHash === `plain:${pin}`,
    },
    secureStorage: createFakeSecureStorage(storedValues, state),
    storage: createFakeStorage(storedValues, state),
    systemClock: {
      getWallTimeMs: () => Date.now() + state.wallClockOffsetMs,
      getElapsedRealtimeMs: () => Date.now(),
      getBootCount: () => state.bootCount,
    },
    CameraPreview: createFakeCameraPreview(state, files),
    PositionMap: FakePositionMap,
    createId: () => crypto.randomUUID(),
    getDeviceLanguages: () => state.languages,
    hideSplashScreen: noop,
    setNativeTheme: noop,
  };
  return {
    ...stateStore,
    services,
    files,
    storedValues,
    sharedFiles,
    playedPatterns,
    reportedErrors,
    tapChip: nfc.tapChip,
  };
}
