import type { KioskController } from '../../src/services/kiosk/kiosk-controller';
import type { DeviceStateStore } from './device-state';

export function createFakeKioskController({
  state,
  updateState,
}: DeviceStateStore): KioskController {
  return {
    getAdminLevel: async () => state.adminLevel,
    requestAdminRights: async () => {
      if (state.adminLevel === 'none') {
        updateState({ adminLevel: state.adminLevelAfterRequest });
      }
      return state.adminLevel;
    },
    getLockLevel: async () => state.lockLevel,
    startKiosk: async () => {
      if (state.adminLevel === 'none') {
        throw new Error('startKiosk requires device-administrator rights');
      }
      updateState({ lockLevel: state.adminLevel === 'owner' ? 'locked' : 'pinned' });
    },
    stopKiosk: async () => updateState({ lockLevel: 'none' }),
    releaseDevice: async () => updateState({ lockLevel: 'none', adminLevel: 'none' }),
  };
}
