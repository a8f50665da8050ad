import { createContext, useSyncExternalStore } from 'react';
import type { KioskLock, KioskLockState } from '../services/kiosk/kiosk-lock';
import { useRequiredContext } from './useRequiredContext';

export const KioskLockContext = createContext<KioskLock | null>(null);

export function useKioskLock(): KioskLock {
  return useRequiredContext(KioskLockContext, 'KioskLockContext');
}

export function useKioskLockState(): KioskLockState {
  const kioskLock = useKioskLock();
  return useSyncExternalStore(kioskLock.subscribe, kioskLock.getState);
}
