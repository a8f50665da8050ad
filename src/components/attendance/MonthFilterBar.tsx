import { canManageCentre } from '@tapsheet/core/use-cases/access';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useIsTablet } from '../../hooks/useIsTablet';
import { useUser } from '../../hooks/useSession';
import { useListCentresQuery } from '../../redux/api/catalog-endpoints';
import { spacing } from '../../themes/tokens';
import { CentreFilter } from './CentreFilter';
import { MonthSwitcher } from './MonthSwitcher';

export interface MonthFilter {
  month: string;
  centreId: string | null;
}

interface MonthFilterBarProps {
  filter: MonthFilter;
  maxMonth?: string;
  onChange: (filter: MonthFilter) => void;
}

/** Chooses a month and one of the user's centres. Sits directly below a screen's header. */
export function MonthFilterBar({ filter, maxMonth, onChange }: MonthFilterBarProps): ReactElement {
  const isTablet = useIsTablet();
  const user = useUser();
  const { data: centreList } = useListCentresQuery();
  const centres = centreList?.items.filter(centre => canManageCentre(user, centre.id)) ?? [];
  return (
    <View style={[styles.bar, isTablet && styles.tabletBar]}>
      <View style={[styles.month, isTablet && styles.tabletMonth]}>
        <MonthSwitcher
          month={filter.month}
          maxMonth={maxMonth}
          onChange={month => onChange({ ...filter, month })}
        />
      </View>
      <View style={[styles.centres, isTablet && styles.tabletCentres]}>
        <CentreFilter
          centres={centres}
          centreId={filter.centreId}
          onChange={centreId => onChange({ ...filter, centreId })}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { paddingBottom: spacing.xs },
  tabletBar: { flexDirection: 'row', alignItems: 'center' },
  month: { paddingHorizontal: spacing.xs },
  tabletMonth: { width: 300 },
  centres: { paddingHorizontal: spacing.lg },
  tabletCentres: { flex: 1 },
});
