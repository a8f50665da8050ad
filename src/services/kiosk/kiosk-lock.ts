import { createPinAttemptLimiter, type PinAttemptLimiter } from '../pin/pin-attempt-limiter';
import type { Services } from '../services';
import { createEmitter, type Unsubscribe } from '../subscription';

const PIN_HASH_KEY = 'kiosk-pin-hash';

/** `suspended` is a temporary unlock, and `refused` means that Android did not allow the lock. */
export type KioskLockState = 'off' | 'locked' | 'suspended' | 'refused';

/** The device's lock and its PIN. Both outlive the terminal's session, which can be revoked. */
export interface KioskLock extends Omit<PinAttemptLimiter, 'verifyPin'> {
  getState(): KioskLockState;
  subscribe(listener: () => void): Unsubscribe;
  /** Locks with `pinHash`, or else with the stored one, if there is any. Never rejects. */
  applyLock(pinHash?: string): Promise<void>;
  /** Unlocks until the next `applyLock`. */
  suspendLock(): Promise<void>;
  /** Unlocks and deletes the stored PIN hash. */
  removeLock(): Promise<void>;
  verifyPin(pin: string): Promise<boolean>;
}

export function createKioskLock(services: Services): KioskLock {
  const { kiosk, crashReporter } = services;
  const store = services.storage.openStore('settings');
  const attemptLimiter = createPinAttemptLimiter(services);
  const stateEvents = createEmitter();
  let pinHash = store.getString(PIN_HASH_KEY);
  let state: KioskLockState = pinHash === undefined ? 'off' : 'locked';

  function setState(nextState: KioskLockState): void {
    state = nextState;
    stateEvents.emit();
  }

  // Full storage must not leave the device unlocked.
  function savePinHash(nextPinHash: string): void {
    pinHash = nextPinHash;
    try {
      store.setString(PIN_HASH_KEY, nextPinHash);
    } catch (error) {
      crashReporter.reportError(error);
    }
  }

  return {
    ...attemptLimiter,
    getState: () => state,
    subscribe: stateEvents.subscribe,
    applyLock: async (nextPinHash = pinHash) => {
      if (nextPinHash !== undefined) {
        savePinHash(nextPinHash);
        setState('locked');
        await kiosk.startKiosk().catch(() => setState('refused'));
      }
    },
    suspendLock: async () => {
      await kiosk.stopKiosk();
      setState('suspended');
    },
    removeLock: async () => {
      await kiosk.stopKiosk();
      store.removeKey(PIN_HASH_KEY);
      pinHash = undefined;
      setState('off');
    },
    verifyPin: async pin => pinHash !== undefined && attemptLimiter.verifyPin(pin, pinHash),
  };
}
