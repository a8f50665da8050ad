import ListChecks from 'lucide-react-native/icons/list-checks';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useRefetchOnFocus } from '../../hooks/useRefetchOnFocus';
import { useListAttentionItemsQuery } from '../../redux/api/supervision-endpoints';
import type { MonthFilter } from '../attendance/MonthFilterBar';
import { Notice } from '../feedback/Notice';

/** Opens the Needs attention list. Renders nothing while that list is empty or not loaded. */
export function AttentionNotice({ month, centreId }: MonthFilter): ReactElement | null {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const query = useListAttentionItemsQuery({ month, centre: centreId ?? undefined });
  useRefetchOnFocus(query);
  const { currentData } = query;
  if (!currentData?.items.length) {
    return null;
  }
  const openList = (): void => navigation.navigate('NeedsAttention', { month, centreId });
  return currentData.openCount > 0 ? (
    <Notice
      tone="danger"
      icon={TriangleAlert}
      message={t('supervision.attention.notice', { count: currentData.openCount })}
      onPress={openList}
    />
  ) : (
    <Notice icon={ListChecks} message={t('supervision.attention.allReviewed')} onPress={openList} />
  );
}
