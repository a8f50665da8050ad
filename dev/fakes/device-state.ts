import type { LockLevel } from '@tapsheet/core/model/device';
import type { FileContent } from '../../src/services/files/file-system';
import type { AdminLevel } from '../../src/services/kiosk/kiosk-controller';
import type { Position } from '../../src/services/location/location-provider';
import type { NfcStatus } from '../../src/services/nfc/nfc-reader';
import type { PermissionStatus } from '../../src/services/permissions/permissions';
import { createEmitter, type Unsubscribe } from '../../src/services/subscription';

/** The simulated hardware and system, and the answers that the user gives to system dialogs. */
export interface DeviceState {
  nfcStatus: NfcStatus;
  isConnected: boolean;
  isInForeground: boolean;
  isStorageFull: boolean;
  adminLevel: AdminLevel;
  adminLevelAfterRequest: AdminLevel;
  lockLevel: LockLevel;
  cameraPermission: PermissionStatus;
  locationPermission: PermissionStatus;
  /** False makes `takePhoto` hang. */
  isCameraResponsive: boolean;
  /** Null means that no fix arrives. */
  position: Position | null;
  wallClockOffsetMs: number;
  bootCount: number;
  languages: string[];
  /** Null dismisses the dialog. */
  pickedDate: string | null;
  pickedTime: string | null;
  pickedFile: FileContent | null;
}

const DEFAULT_STATE: DeviceState = {
  nfcStatus: 'enabled',
  isConnected: true,
  isInForeground: true,
  isStorageFull: false,
  adminLevel: 'owner',
  adminLevelAfterRequest: 'admin',
  lockLevel: 'none',
  cameraPermission: 'granted',
  locationPermission: 'granted',
  isCameraResponsive: true,
  position: { lat: 48.9745, lon: 14.4743, accuracyM: 12, isMocked: false },
  wallClockOffsetMs: 0,
  bootCount: 1,
  languages: ['en-GB'],
  pickedDate: null,
  pickedTime: null,
  pickedFile: null,
};

export interface DeviceStateStore {
  state: Readonly<DeviceState>;
  updateState(changes: Partial<DeviceState>): void;
  subscribeToField<Field extends keyof DeviceState>(
    field: Field,
    listener: (value: DeviceState[Field]) => void,
  ): Unsubscribe;
}

export function createDeviceStateStore(initialState: Partial<DeviceState> = {}): DeviceStateStore {
  const state = { ...DEFAULT_STATE, ...initialState };
  const changeEvents = createEmitter<Partial<DeviceState>>();
  return {
    state,
    updateState: changes => {
      Object.assign(state, changes);
      changeEvents.emit(changes);
    },
    subscribeToField: (field, listener) =>
      changeEvents.subscribe(changes => {
        if (field in changes) {
          listener(state[field]);
        }
      }),
  };
}
