import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { MonthSwitcher } from '../../../components/attendance/MonthSwitcher';
import { useIsTablet } from '../../../hooks/useIsTablet';
import { spacing } from '../../../themes/tokens';
import { SUMMARY_COLUMN_WIDTH } from './MonthContent';

interface MonthNavigationProps {
  month: string;
  onChange: (month: string) => void;
}

export function MonthNavigation(props: MonthNavigationProps): ReactElement {
  const isTablet = useIsTablet();
  return (
    <View style={[styles.bar, isTablet && styles.tabletBar]}>
      <MonthSwitcher {...props} />
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { paddingHorizontal: spacing.xs, paddingBottom: spacing.xs },
  tabletBar: { width: SUMMARY_COLUMN_WIDTH },
});
