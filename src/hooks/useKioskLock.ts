import { createContext, useContext, useSyncExternalStore } from 'react';
import type { KioskLock, KioskLockState } from '../services/kiosk/kiosk-lock';

export const KioskLockContext = createContext<KioskLock | null>(null);

export function useKioskLock(): KioskLock {
  const kioskLock = useContext(KioskLockContext);
  if (!kioskLock) {
    throw new Error('useKioskLock must be called below KioskLockProvider');
  }
  return kioskLock;
}

export function useKioskLockState(): KioskLockState {
  const kioskLock = useKioskLock();
  return useSyncExternalStore(kioskLock.subscribe, kioskLock.getState);
}
