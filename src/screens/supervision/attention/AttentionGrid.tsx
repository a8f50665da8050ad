import {
  MAX_ATTENTION_ITEMS,
  type AttentionItem,
  type AttentionList,
} from '@tapsheet/core/api/attention';
import { includesDate } from '@tapsheet/core/timesheet/date-range';
import ListChecks from 'lucide-react-native/icons/list-checks';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '../../../components/feedback/EmptyState';
import { Notice } from '../../../components/feedback/Notice';
import { ChoicePills } from '../../../components/inputs/ChoicePills';
import type { RefreshHandler } from '../../../components/layout/usePullToRefresh';
import { CardGrid } from '../../../components/lists/CardGrid';
import { isDayFlag } from '../../../components/supervision/attention-kinds';
import { useSession } from '../../../hooks/useSession';
import { useListRequestsQuery } from '../../../redux/api/supervision-endpoints';
import { getRequestDates } from '../requests/request-dates';
import { AttentionCard } from './AttentionCard';
import { ReviewAllButton } from './ReviewAllButton';
import { useAttentionFilter } from './useAttentionFilter';

/** Tests whether an open request covers the day that an item is about. */
function useOpenRequestPredicate(): (item: AttentionItem) => boolean {
  const { timezone } = useSession().company;
  const { data: requestList } = useListRequestsQuery({ state: 'open' });
  return ({ employeeId, date, record }) =>
    record === null &&
    (requestList?.items ?? [])
      .filter(request => request.employeeId === employeeId)
      .map(request => getRequestDates(request, timezone))
      .some(range => includesDate(range, date));
}

interface AttentionGridProps {
  month: string;
  list: AttentionList;
  onRefresh: RefreshHandler;
}

export function AttentionGrid({ month, list, onRefresh }: AttentionGridProps): ReactElement {
  const { t } = useTranslation();
  const hasOpenRequest = useOpenRequestPredicate();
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
