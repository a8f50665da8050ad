import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Notice } from '../../../components/feedback/Notice';
import { ConfirmSheet } from '../../../components/sheets/ConfirmSheet';
import { useKioskLock } from '../../../hooks/useKioskLock';
import { useServices } from '../../../hooks/useRuntime';
import { useAppDispatch } from '../../../redux/hooks';
import { signOut } from '../../../redux/session-thunks';

/** Both end the terminal session. `release` also gives up the device-management rights. */
export type ExitKind = 'leave' | 'release';

interface ExitSheetProps {
  kind: ExitKind;
  unsentCount: number;
  onClose: () => void;
}

export function ExitSheet({ kind, unsentCount, onClose }: ExitSheetProps): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { kiosk } = useServices();
  const kioskLock = useKioskLock();

  async function exitTerminal(): Promise<void> {
    if (kind === 'release') {
      await kiosk.releaseDevice();
    }
    await kioskLock.removeLock();
    await dispatch(signOut());
  }

  return (
    <ConfirmSheet
      title={t(`terminal.menu.${kind}.title`)}
      message={t(`terminal.menu.${kind}.message`)}
      confirmLabel={t(`terminal.menu.${kind}.label`)}
      isDestructive
      onConfirm={exitTerminal}
      onClose={onClose}
    >
      {unsentCount > 0 && (
        <Notice
          tone="warning"
          icon={TriangleAlert}
          message={t('terminal.menu.unsentWarning', { count: unsentCount })}
        />
      )}
    </ConfirmSheet>
  );
}
