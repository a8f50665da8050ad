import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useSyncEngine } from '../../hooks/useSync';
import { Notice } from '../feedback/Notice';
import { ConfirmSheet } from '../sheets/ConfirmSheet';

/** Reports damaged queue entries, which only a person's confirmation removes. */
export function UnreadableNotice({ count }: { count: number }): ReactElement {
  const { t } = useTranslation();
  const engine = useSyncEngine();
  const [isConfirming, setIsConfirming] = useState(false);
  return (
    <>
      <Notice
        tone="danger"
        icon={TriangleAlert}
        message={t('sync.unreadable.notice', { count })}
        onPress={() => setIsConfirming(true)}
      />
      {isConfirming && (
        <ConfirmSheet
          isDestructive
          title={t('sync.unreadable.title')}
          message={t('sync.unreadable.message')}
          confirmLabel={t('sync.unreadable.confirm')}
          onConfirm={engine.removeUnreadableItems}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}
