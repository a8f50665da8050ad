import {
  MAX_ATTENTION_ITEMS,
  type AttentionItem,
  type AttentionList,
} from '@tapsheet/core/api/attention';
import { getMonthOfDate } from '@tapsheet/core/timesheet/local-time';
import ListChecks from 'lucide-react-native/icons/list-checks';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { MonthFilterBar } from '../../components/attendance/MonthFilterBar';
import { Button } from '../../components/buttons/Button';
import { EmptyState } from '../../components/feedback/EmptyState';
import { Notice } from '../../components/feedback/Notice';
import { QueryView } from '../../components/feedback/QueryView';
import { ChoicePills } from '../../components/inputs/ChoicePills';
import { Screen } from '../../components/layout/Screen';
import type { RefreshHandler } from '../../components/layout/usePullToRefresh';
import { ConfirmSheet } from '../../components/sheets/ConfirmSheet';
import { isDayFlag } from '../../components/supervision/attention-kinds';
import { AttentionCard } from '../../components/supervision/AttentionCard';
import { CardGrid } from '../../components/lists/CardGrid';
import { getRequestDates } from '../../components/supervision/request-dates';
import { useIsOnline } from '../../hooks/useIsOnline';
import { useToday } from '../../hooks/useNow';
import { useSession } from '../../hooks/useSession';
import type { ScreenProps } from '../../navigation/route-params';
import {
  useListAttentionItemsQuery,
  useListRequestsQuery,
  useReviewAttentionItemsMutation,
} from '../../redux/api/supervision-endpoints';
import { useAttentionFilter } from './useAttentionFilter';

/** Returns a predicate: whether an open request covers the day that an item is about. */
function useOpenRequestCheck(): (item: AttentionItem) => boolean {
  const { timezone } = useSession().company;
  const { data: requestList } = useListRequestsQuery({ state: 'open' });
  return ({ employeeId, date, record }) =>
    record === null &&
    (requestList?.items ?? [])
      .filter(request => request.employeeId === employeeId)
      .map(request => getRequestDates(request, timezone))
      .some(({ startDate, endDate }) => startDate <= date && date <= endDate);
}

function ReviewAllButton({
  month,
  items,
}: {
  month: string;
  items: AttentionItem[];
}): ReactElement {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const [reviewItems] = useReviewAttentionItemsMutation();
  const [itemKeys, setItemKeys] = useState<string[]>();
  return (
    <>
      <Button
        isCompact
        variant="plain"
        label={t('supervision.attention.reviewAll')}
        isDisabled={!isOnline}
        onPress={() => setItemKeys(items.map(item => item.key))}
      />
      {itemKeys && (
        <ConfirmSheet
          title={t('supervision.attention.reviewAllTitle', { count: itemKeys.length })}
          message={t('supervision.attention.reviewAllMessage')}
          confirmLabel={t('supervision.attention.review')}
          onConfirm={() => reviewItems({ month, itemKeys, isReviewed: true }).unwrap()}
          onClose={() => setItemKeys(undefined)}
        />
      )}
    </>
  );
}

interface AttentionGridProps {
  month: string;
  list: AttentionList;
  onRefresh: RefreshHandler;
}

function AttentionGrid({ month, list, onRefresh }: AttentionGridProps): ReactElement {
  const { t } = useTranslation();
  const hasOpenRequest = useOpenRequestCheck();
  const { visibleItems, ...filter } = useAttentionFilter(list);
  // A flag leaves time uncounted, so it is never reviewed in bulk.
  const reviewableItems = visibleItems.filter(
    item => item.canEdit && !item.isReviewed && !isDayFlag(item.kind),
  );
  const counts = { shownCount: MAX_ATTENTION_ITEMS, totalCount: list.openCount };
  return (
    <CardGrid
      items={visibleItems}
      getKey={item => item.key}
      renderCard={item => <AttentionCard item={item} hasOpenRequest={hasOpenRequest(item)} />}
      header={
        list.items.length > 0 && (
          <>
            <ChoicePills {...filter} />
            {list.openCount > MAX_ATTENTION_ITEMS && (
              <Notice message={t('supervision.attention.truncated', counts)} />
            )}
          </>
        )
      }
      footer={
        reviewableItems.length > 1 && <ReviewAllButton month={month} items={reviewableItems} />
      }
      emptyState={
        <EmptyState
          icon={ListChecks}
          tone="success"
          title={t('supervision.attention.emptyTitle')}
          message={t('supervision.attention.emptyMessage')}
        />
      }
      onRefresh={onRefresh}
    />
  );
}

export function NeedsAttentionScreen({
  navigation,
  route,
}: ScreenProps<'NeedsAttention'>): ReactElement {
  const { t } = useTranslation();
  const currentMonth = getMonthOfDate(useToday());
  const { month, centreId } = route.params;
  const query = useListAttentionItemsQuery({ month, centre: centreId ?? undefined });
  return (
    <Screen title={t('supervision.attention.title')} isWide>
      <MonthFilterBar
        filter={route.params}
        maxMonth={currentMonth}
        onChange={navigation.setParams}
      />
      <QueryView query={query}>
        {list => <AttentionGrid month={month} list={list} onRefresh={query.refetch} />}
      </QueryView>
    </Screen>
  );
}
