import { requireOwnEmployeeId } from '@tapsheet/core/use-cases/access';
import Send from 'lucide-react-native/icons/send';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FloatingButton } from '../../components/buttons/FloatingButton';
import { EmptyState } from '../../components/feedback/EmptyState';
import { QueryView } from '../../components/feedback/QueryView';
import { Skeleton } from '../../components/feedback/Skeleton';
import { Screen } from '../../components/layout/Screen';
import { CardGrid } from '../../components/lists/CardGrid';
import { ConfirmSheet } from '../../components/sheets/ConfirmSheet';
import { useFocusedPolling } from '../../hooks/useFocusedPolling';
import { useInterruptionTypes } from '../../hooks/useInterruptionTypes';
import { useSession } from '../../hooks/useSession';
import {
  useCancelRequestMutation,
  useListRequestsQuery,
} from '../../redux/api/supervision-endpoints';
import { NewRequestSheet } from './requests/NewRequestSheet';
import { OwnRequestCard } from './requests/OwnRequestCard';

export function MyRequestsScreen(): ReactElement {
  const { t } = useTranslation();
  const employeeId = requireOwnEmployeeId(useSession().caller);
  const query = useListRequestsQuery({ employeeId }, useFocusedPolling());
  const interruptionTypes = useInterruptionTypes();
  const [cancelRequest] = useCancelRequestMutation();
  const [isCreating, setIsCreating] = useState(false);
  const [requestIdToCancel, setRequestIdToCancel] = useState<string>();
  const addAction = { label: t('supervision.myRequests.new'), onPress: () => setIsCreating(true) };
  return (
    <Screen title={t('supervision.myRequests.title')} isWide>
      <QueryView query={query} skeleton={<Skeleton cardHeights={[170, 110, 110]} rowCount={0} />}>
        {({ items }) => (
          <>
            <CardGrid
              items={items}
              getKey={request => request.id}
              renderCard={request => (
                <OwnRequestCard
                  request={request}
                  interruptionTypes={interruptionTypes}
                  onCancel={() => setRequestIdToCancel(request.id)}
                />
              )}
              emptyState={
                <EmptyState
                  icon={Send}
                  title={t('supervision.myRequests.emptyTitle')}
                  message={t('supervision.myRequests.emptyMessage')}
                  action={addAction}
                />
              }
              onRefresh={query.refetch}
              hasFloatingButton
            />
            {items.length > 0 && <FloatingButton {...addAction} />}
          </>
        )}
      </QueryView>
      {isCreating && <NewRequestSheet onClose={() => setIsCreating(false)} />}
      {requestIdToCancel !== undefined && (
        <ConfirmSheet
          title={t('supervision.myRequests.cancelTitle')}
          message={t('supervision.myRequests.cancelMessage')}
          confirmLabel={t('supervision.myRequests.cancel')}
          cancelLabel={t('supervision.myRequests.keep')}
          isDestructive
          onConfirm={() => cancelRequest(requestIdToCancel).unwrap()}
          onClose={() => setRequestIdToCancel(undefined)}
        />
      )}
    </Screen>
  );
}
