import LockKeyhole from 'lucide-react-native/icons/lock-keyhole';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { SafeAreaView } from 'react-native-safe-area-context';
import { useKioskLock, useKioskLockState } from '../../hooks/useKioskLock';
import { useOptionalSession } from '../../hooks/useSession';
import { useColors } from '../../themes/theme-context';
import { Notice } from '../feedback/Notice';
import { PinSheet } from './PinSheet';

/** Offers the PIN pad on a device that is still locked after its terminal session was revoked. */
export function LockedDeviceBanner(): ReactElement | null {
  const { t } = useTranslation();
  const colors = useColors();
  const kioskLock = useKioskLock();
  const lockState = useKioskLockState();
  const isTerminal = useOptionalSession()?.caller.kind === 'terminal';
  const [isPinSheetOpen, setIsPinSheetOpen] = useState(false);

  async function unlockDevice(): Promise<void> {
    await kioskLock.removeLock();
    setIsPinSheetOpen(false);
  }

  if (lockState === 'off' || isTerminal) {
    return null;
  }
  return (
    <SafeAreaView
      edges={['top', 'left', 'right']}
      style={{ backgroundColor: colors.toneTint.neutral }}
    >
      <Notice
        icon={LockKeyhole}
        message={t('terminal.lock.stillLocked')}
        onPress={() => setIsPinSheetOpen(true)}
      />
      {isPinSheetOpen && (
        <PinSheet onAccept={unlockDevice} onClose={() => setIsPinSheetOpen(false)} />
      )}
    </SafeAreaView>
  );
}
