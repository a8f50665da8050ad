import type { LockLevel } from '@tapsheet/core/model/device';

/** `owner` allows a real lock; `admin` allows screen pinning only. */
export type AdminLevel = 'owner' | 'admin' | 'none';

export interface KioskController {
  getAdminLevel(): Promise<AdminLevel>;
  /** Opens Android's device-administrator prompt and resolves with the resulting level. */
  requestAdminRights(explanation: string): Promise<AdminLevel>;
  getLockLevel(): Promise<LockLevel>;
  /** Locks the device to the app, keeps the screen on and starts the app at boot. Idempotent. */
  startKiosk(): Promise<void>;
  stopKiosk(): Promise<void>;
  /** Stops the kiosk and gives up device-owner and device-administrator rights. */
  releaseDevice(): Promise<void>;
}
