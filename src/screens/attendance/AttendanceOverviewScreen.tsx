import { getMonthOfDate } from '@tapsheet/core/timesheet/local-time';
import Clock from 'lucide-react-native/icons/clock';
import Search from 'lucide-react-native/icons/search';
import X from 'lucide-react-native/icons/x';
import { useCallback, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { MonthFilterBar, type MonthFilter } from '../../components/attendance/MonthFilterBar';
import { FloatingButton } from '../../components/buttons/FloatingButton';
import { IconButton } from '../../components/buttons/IconButton';
import { ProfileButton } from '../../components/buttons/ProfileButton';
import { QueryView } from '../../components/feedback/QueryView';
import { Skeleton } from '../../components/feedback/Skeleton';
import { SearchField } from '../../components/inputs/SearchField';
import { Screen } from '../../components/layout/Screen';
import { InboxButton } from '../../components/supervision/InboxButton';
import { useHardwareBack } from '../../hooks/useHardwareBack';
import { useToday } from '../../hooks/useNow';
import { useUser } from '../../hooks/useSession';
import type { ScreenProps } from '../../navigation/route-params';
import { useListMonthOverviewQuery } from '../../redux/api/attendance-endpoints';
import { spacing } from '../../themes/tokens';
import { OverviewList } from './overview/OverviewList';

export function AttendanceOverviewScreen({
  navigation,
}: ScreenProps<'AttendanceOverview'>): ReactElement {
  const { t } = useTranslation();
  const { role, employeeId } = useUser();
  const currentMonth = getMonthOfDate(useToday());
  const [filter, setFilter] = useState<MonthFilter>({ month: currentMonth, centreId: null });
  // Undefined while the search field is hidden.
  const [searchText, setSearchText] = useState<string>();
  const query = useListMonthOverviewQuery({
    month: filter.month,
    centre: filter.centreId ?? undefined,
  });
  const isSearching = searchText !== undefined;
  const isHome = role === 'supervisor';
  const hasClockButton = isHome && employeeId !== null && !isSearching;
  const closeSearch = useCallback(() => setSearchText(undefined), []);

  useHardwareBack(closeSearch, isSearching);

  const actions = (
    <>
      <IconButton
        icon={isSearching ? X : Search}
        label={t(isSearching ? 'attendance.overview.closeSearch' : 'common.search')}
        onPress={() => setSearchText(isSearching ? undefined : '')}
      />
      <InboxButton />
      {isHome && <ProfileButton />}
    </>
  );
  return (
    <Screen isWide title={t('attendance.overview.title')} actions={actions}>
      {isSearching && (
        <View style={styles.search}>
          <SearchField
            autoFocus
            query={searchText}
            placeholder={t('attendance.overview.searchPlaceholder')}
            onChange={setSearchText}
          />
        </View>
      )}
      <MonthFilterBar filter={filter} onChange={setFilter} />
      <QueryView query={query} skeleton={<Skeleton cardHeights={[74]} />}>
        {({ items }) => (
          <OverviewList
            items={items}
            filter={filter}
            searchText={searchText}
            hasFloatingButton={hasClockButton}
            onRefresh={query.refetch}
          />
        )}
      </QueryView>
      {hasClockButton && (
        <FloatingButton
          icon={Clock}
          label={t('attendance.overview.ownClock')}
          onPress={() => navigation.navigate('MobileClock')}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  search: { paddingHorizontal: spacing.lg },
});
