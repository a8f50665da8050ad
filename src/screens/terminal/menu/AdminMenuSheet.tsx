import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import LockOpen from 'lucide-react-native/icons/lock-open';
import LogOut from 'lucide-react-native/icons/log-out';
import ShieldOff from 'lucide-react-native/icons/shield-off';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { ErrorNotice } from '../../../components/feedback/ErrorNotice';
import { Notice } from '../../../components/feedback/Notice';
import { ListRow } from '../../../components/lists/ListRow';
import { RowGroup } from '../../../components/lists/RowGroup';
import { Sheet } from '../../../components/sheets/Sheet';
import { SyncQueueList } from '../../../components/sync/SyncQueueList';
import { useAsyncAction } from '../../../hooks/useAsyncAction';
import { useKioskLock } from '../../../hooks/useKioskLock';
import { useIsDemo } from '../../../hooks/useSession';
import { useSyncStatus } from '../../../hooks/useSync';
import { useTimeout } from '../../../hooks/useTimeout';
import { ExitSheet, type ExitKind } from './ExitSheet';

// An unattended menu would let the next person unlock the device.
const MENU_TIMEOUT_MS = 120_000;

export function AdminMenuSheet({ onClose }: { onClose: () => void }): ReactElement {
  const { t } = useTranslation();
  const isDemo = useIsDemo();
  const kioskLock = useKioskLock();
  const { unsentCount } = useSyncStatus();
  const [page, setPage] = useState<'menu' | 'queue' | ExitKind>('menu');
  const suspension = useAsyncAction(() => kioskLock.suspendLock().then(onClose));

  useTimeout(onClose, MENU_TIMEOUT_MS);

  if (page === 'queue') {
    return (
      <Sheet title={t('terminal.menu.queue')} hasOwnScroll onClose={() => setPage('menu')}>
        <View style={styles.queue}>
          <SyncQueueList />
        </View>
      </Sheet>
    );
  }
  if (page !== 'menu') {
    return <ExitSheet kind={page} unsentCount={unsentCount} onClose={() => setPage('menu')} />;
  }
  return (
    <Sheet title={t('terminal.menu.title')} onClose={onClose}>
      <ErrorNotice error={suspension.error} />
      <RowGroup>
        <ListRow
          isLarge
          icon={CloudUpload}
          title={t('terminal.menu.queue')}
          value={String(unsentCount)}
          onPress={() => setPage('queue')}
        />
      </RowGroup>
      {isDemo ? (
        <Notice message={t('terminal.menu.demoNotice')} />
      ) : (
        <RowGroup>
          <ListRow
            isLarge
            icon={LockOpen}
            title={t('terminal.menu.suspend')}
            subtitle={t('terminal.menu.suspendHint')}
            onPress={suspension.runAction}
          />
          <ListRow
            isLarge
            icon={LogOut}
            title={t('terminal.menu.leave.label')}
            subtitle={t('terminal.menu.leave.hint')}
            onPress={() => setPage('leave')}
          />
          <ListRow
            isLarge
            icon={ShieldOff}
            tone="danger"
            title={t('terminal.menu.release.label')}
            subtitle={t('terminal.menu.release.hint')}
            onPress={() => setPage('release')}
          />
        </RowGroup>
      )}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  queue: { height: 480, flexShrink: 1 },
});
