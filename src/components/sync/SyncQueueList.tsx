import CloudAlert from 'lucide-react-native/icons/cloud-alert';
import CloudCheck from 'lucide-react-native/icons/cloud-check';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { useFormatters } from '../../hooks/useFormatters';
import { useIsOnline } from '../../hooks/useIsOnline';
import { useSubscribedSyncEngine, useSyncEngine, useSyncStatus } from '../../hooks/useSync';
import type { QueueItem } from '../../services/sync/sync-engine';
import { Button } from '../buttons/Button';
import { EmptyState } from '../feedback/EmptyState';
import { Notice } from '../feedback/Notice';
import { CardList } from '../lists/CardList';
import { Text } from '../text/Text';
import { QueueItemRow } from './QueueItemRow';
import { UnreadableNotice } from './UnreadableNotice';

function QueueHeader({ items }: { items: QueueItem[] }): ReactElement {
  const { t } = useTranslation();
  const engine = useSyncEngine();
  const isOnline = useIsOnline();
  const { pendingCount, unreadableCount } = useSyncStatus();
  const failedIds = items.filter(item => item.failureCode !== null).map(item => item.record.id);
  const { runAction, isRunning } = useAsyncAction(() => engine.retryFailedItems(failedIds));
  // A single failed punch has its own Retry.
  const hasSendButton = pendingCount > 0 || failedIds.length > 1;

  return (
    <>
      {unreadableCount > 0 && <UnreadableNotice count={unreadableCount} />}
      {failedIds.length > 0 && (
        <Notice
          tone="danger"
          icon={CloudAlert}
          message={t('sync.failedNotice', { count: failedIds.length })}
        />
      )}
      {pendingCount > 0 && !isOnline && (
        <Notice tone="warning" icon={CloudOff} message={t('sync.offlineNotice')} />
      )}
      {hasSendButton && (
        <Button
          isCompact
          variant="secondary"
          icon={CloudUpload}
          label={t(failedIds.length > 0 ? 'sync.retryAll' : 'sync.sendNow')}
          isLoading={isRunning}
          onPress={runAction}
        />
      )}
    </>
  );
}

/** The pending and failed punches of this device. */
export function SyncQueueList(): ReactElement {
  const { t } = useTranslation();
  const { formatDateTime } = useFormatters();
  const engine = useSubscribedSyncEngine();
  const { unsentCount, failedCount } = engine.getStatus();
  const items = engine.listQueueItems();
  const lastSyncMs = engine.getLastSyncMs();

  return (
    <CardList
      items={items}
      getKey={item => item.record.id}
      renderRow={item => <QueueItemRow item={item} />}
      onRefresh={engine.syncNow}
      header={unsentCount > 0 && <QueueHeader items={items} />}
      footer={
        lastSyncMs !== null && (
          <Text variant="caption" tone="neutral" align="center">
            {t('sync.lastSync', { time: formatDateTime(lastSyncMs) })}
          </Text>
        )
      }
      emptyState={
        failedCount > 0 ? undefined : (
          <EmptyState
            icon={CloudCheck}
            tone="success"
            title={t('sync.emptyTitle')}
            message={t('sync.emptyMessage')}
          />
        )
      }
    />
  );
}
