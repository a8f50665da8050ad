import { MINUTE_MS } from '@tapsheet/core/timesheet/local-time';
import {
  useEffect,
  useState,
  useSyncExternalStore,
  type PropsWithChildren,
  type ReactElement,
} from 'react';
import { KioskLockContext } from '../../hooks/useKioskLock';
import { useServices } from '../../hooks/useRuntime';
import { useTimeout } from '../../hooks/useTimeout';
import { useAppSelector } from '../../redux/hooks';
import type { RootState } from '../../redux/store';
import { createKioskLock } from '../../services/kiosk/kiosk-lock';
import { isDemoSession } from '../../services/session/session';

const SUSPENSION_TIMEOUT_MS = 5 * MINUTE_MS;

function selectTerminalPinHash({ session: { current } }: RootState): string | undefined {
  return current?.caller.kind === 'terminal' && !isDemoSession(current)
    ? (current.caller.device.adminPinHash ?? undefined)
    : undefined;
}

/** Locks the device for a terminal session, and ends a temporary unlock on resume or timeout. */
export function KioskLockProvider({ children }: PropsWithChildren): ReactElement {
  const services = useServices();
  const [kioskLock] = useState(() => createKioskLock(services));
  const terminalPinHash = useAppSelector(selectTerminalPinHash);
  const isSuspended = useSyncExternalStore(kioskLock.subscribe, kioskLock.getState) === 'suspended';

  useEffect(() => {
    void kioskLock.applyLock(terminalPinHash);
  }, [kioskLock, terminalPinHash]);

  useEffect(
    () =>
      services.appLifecycle.subscribeToForeground(isInForeground => {
        if (isInForeground) {
          void kioskLock.applyLock();
        }
      }),
    [services, kioskLock],
  );

  useTimeout(kioskLock.applyLock, SUSPENSION_TIMEOUT_MS, isSuspended);

  return <KioskLockContext value={kioskLock}>{children}</KioskLockContext>;
}
