import type { MonthOverviewItem } from '@tapsheet/core/api/months';
import Users from 'lucide-react-native/icons/users';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { MonthFilter } from '../../../components/attendance/MonthFilterBar';
import { EmptyState } from '../../../components/feedback/EmptyState';
import { NoSearchResult } from '../../../components/feedback/NoSearchResult';
import type { RefreshHandler } from '../../../components/layout/usePullToRefresh';
import { CardList } from '../../../components/lists/CardList';
import { AttentionNotice } from '../../../components/supervision/AttentionNotice';
import { PresenceSummaryCard } from '../../../components/supervision/PresenceSummaryCard';
import { useAppNavigation } from '../../../hooks/useAppNavigation';
import { useInterruptionTypes } from '../../../hooks/useInterruptionTypes';
import { useIsTablet } from '../../../hooks/useIsTablet';
import { useToday } from '../../../hooks/useNow';
import { useUser } from '../../../hooks/useSession';
import { OverviewColumnHeadings, OverviewRow } from './OverviewRow';
import { useOverviewRows } from './useOverviewRows';

interface OverviewListProps {
  items: MonthOverviewItem[];
  filter: MonthFilter;
  /** Undefined while the search field is hidden. */
  searchText: string | undefined;
  hasFloatingButton: boolean;
  onRefresh: RefreshHandler;
}

function NoEmployees(): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const isAdmin = useUser().role === 'admin';
  const addAction = {
    label: t('attendance.overview.addEmployee'),
    onPress: () => navigation.navigate('EmployeeForm', {}),
  };
  return (
    <EmptyState
      icon={Users}
      title={t('attendance.overview.emptyTitle')}
      message={t('attendance.overview.emptyMessage')}
      action={isAdmin ? addAction : undefined}
    />
  );
}

export function OverviewList({
  items,
  filter,
  searchText,
  ...listProps
}: OverviewListProps): ReactElement {
  const navigation = useAppNavigation();
  const isTablet = useIsTablet();
  const today = useToday();
  const rows = useOverviewRows(items, searchText);
  const interruptionTypes = useInterruptionTypes();
  return (
    <CardList
      items={rows}
      getKey={row => row.person.employeeId}
      renderRow={row => (
        <OverviewRow
          row={row}
          today={today}
          interruptionTypes={interruptionTypes}
          onPress={() =>
            navigation.navigate('EmployeeMonth', {
              employeeId: row.person.employeeId,
              month: filter.month,
            })
          }
        />
      )}
      header={
        rows.length > 0 &&
        searchText === undefined && (
          <>
            <PresenceSummaryCard centreId={filter.centreId} />
            <AttentionNotice {...filter} />
          </>
        )
      }
      columnHeadings={isTablet && <OverviewColumnHeadings />}
      emptyState={searchText?.trim() ? <NoSearchResult query={searchText} /> : <NoEmployees />}
      {...listProps}
    />
  );
}
