import { NativeKiosk } from '../../specs/NativeKiosk';
import type { KioskController } from './kiosk-controller';

export const nativeKioskController: KioskController = {
  getAdminLevel: () => NativeKiosk.getAdminLevel(),
  requestAdminRights: async explanation => {
    // For an active administrator, the system prompt offers deactivation instead.
    if ((await NativeKiosk.getAdminLevel()) === 'none') {
      await NativeKiosk.requestAdminRights(explanation);
    }
    return NativeKiosk.getAdminLevel();
  },
  getLockLevel: () => NativeKiosk.getLockLevel(),
  startKiosk: () => NativeKiosk.startKiosk(),
  stopKiosk: () => NativeKiosk.stopKiosk(),
  releaseDevice: () => NativeKiosk.releaseDevice(),
};
