import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Notice } from '../../components/feedback/Notice';
import { ConfirmSheet } from '../../components/sheets/ConfirmSheet';
import { useSyncStatus } from '../../hooks/useSync';
import { useAppDispatch } from '../../redux/hooks';
import { signOut } from '../../redux/session-thunks';

export function SignOutSheet({ onClose }: { onClose: () => void }): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { unsentCount } = useSyncStatus();
  return (
    <ConfirmSheet
      title={t('settings.signOutTitle')}
      message={t('settings.signOutMessage')}
      confirmLabel={t('settings.signOut')}
      isDestructive
      onConfirm={() => dispatch(signOut())}
      onClose={onClose}
    >
      {unsentCount > 0 && (
        <Notice
          tone="warning"
          icon={CloudUpload}
          message={t('settings.signOutWarning', { count: unsentCount })}
        />
      )}
    </ConfirmSheet>
  );
}
