import type { PresenceItem } from '@tapsheet/core/api/presence';
import Users from 'lucide-react-native/icons/users';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { CentreFilter } from '../../../components/attendance/CentreFilter';
import { EmptyState } from '../../../components/feedback/EmptyState';
import { NoSearchResult } from '../../../components/feedback/NoSearchResult';
import { SearchField } from '../../../components/inputs/SearchField';
import type { RefreshHandler } from '../../../components/layout/usePullToRefresh';
import {
  getPresenceStatus,
  type PresenceStatus,
} from '../../../components/supervision/presence-status';
import { useSearch } from '../../../hooks/useSearch';
import { useListCentresQuery } from '../../../redux/api/catalog-endpoints';
import { spacing } from '../../../themes/tokens';
import { buildPresenceSections } from './presence-sections';
import { PresenceGrid } from './PresenceGrid';
import { PresenceStatusFilter } from './PresenceStatusFilter';

function getSearchText(item: PresenceItem): string {
  return item.name;
}

interface PresenceBoardProps {
  items: PresenceItem[];
  initialCentreId: string | null;
  onRefresh: RefreshHandler;
}

export function PresenceBoard({
  items,
  initialCentreId,
  onRefresh,
}: PresenceBoardProps): ReactElement {
  const { t } = useTranslation();
  const search = useSearch(items, getSearchText);
  const [centreId, setCentreId] = useState(initialCentreId);
  const [status, setStatus] = useState<PresenceStatus | null>(null);
  const { data: centreList } = useListCentresQuery();
  const centres = (centreList?.items ?? []).filter(centre =>
    items.some(item => item.centreId === centre.id),
  );
  const isInCentre = (item: PresenceItem): boolean =>
    centreId === null || item.centreId === centreId;
  const visibleItems = search.matches
    .filter(isInCentre)
    .filter(item => status === null || getPresenceStatus(item) === status);

  function clearFilters(): void {
    setCentreId(null);
    setStatus(null);
  }

  return (
    <PresenceGrid
      sections={buildPresenceSections(visibleItems, items, centres)}
      header={
        <View style={styles.filters}>
          <SearchField
            query={search.query}
            placeholder={t('supervision.presence.search')}
            onChange={search.setQuery}
          />
          <CentreFilter centres={centres} centreId={centreId} onChange={setCentreId} />
          <PresenceStatusFilter
            items={items.filter(isInCentre)}
            value={status}
            onChange={setStatus}
          />
        </View>
      }
      emptyState={
        centreId === null && status === null ? (
          <NoSearchResult query={search.query} />
        ) : (
          <EmptyState
            icon={Users}
            title={t('supervision.presence.noMatchTitle')}
            message={t('supervision.presence.noMatchMessage')}
            action={{
              label: t('supervision.presence.clearFilters'),
              variant: 'secondary',
              onPress: clearFilters,
            }}
          />
        )
      }
      onRefresh={onRefresh}
    />
  );
}

const styles = StyleSheet.create({
  filters: { gap: spacing.sm },
});
