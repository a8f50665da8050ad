import type { InboxItem } from '@tapsheet/core/api/approvals';
import Inbox from 'lucide-react-native/icons/inbox';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '../../components/feedback/EmptyState';
import { QueryView } from '../../components/feedback/QueryView';
import { Skeleton } from '../../components/feedback/Skeleton';
import { Screen } from '../../components/layout/Screen';
import { CardGrid } from '../../components/lists/CardGrid';
import { useFocusedPolling } from '../../hooks/useFocusedPolling';
import { useInterruptionTypes } from '../../hooks/useInterruptionTypes';
import { useListInboxItemsQuery } from '../../redux/api/supervision-endpoints';
import { InboxCard } from './requests/InboxCard';
import { RejectionSheet } from './requests/RejectionSheet';

export function ApprovalInboxScreen(): ReactElement {
  const { t } = useTranslation();
  const query = useListInboxItemsQuery(undefined, useFocusedPolling());
  const interruptionTypes = useInterruptionTypes();
  const [itemToReject, setItemToReject] = useState<InboxItem>();
  return (
    <Screen title={t('supervision.inbox.title')} isWide>
      <QueryView
        query={query}
        skeleton={<Skeleton summaryHeights={[280]} cardHeights={[280]} rowCount={0} />}
      >
        {({ items }) => (
          <CardGrid
            items={items}
            getKey={item => item.request.id}
            renderCard={item => (
              <InboxCard
                item={item}
                interruptionTypes={interruptionTypes}
                onReject={() => setItemToReject(item)}
              />
            )}
            emptyState={
              <EmptyState
                icon={Inbox}
                tone="success"
                title={t('supervision.inbox.emptyTitle')}
                message={t('supervision.inbox.emptyMessage')}
              />
            }
            onRefresh={query.refetch}
          />
        )}
      </QueryView>
      {itemToReject && (
        <RejectionSheet item={itemToReject} onClose={() => setItemToReject(undefined)} />
      )}
    </Screen>
  );
}
