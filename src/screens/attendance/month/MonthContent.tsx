import Eye from 'lucide-react-native/icons/eye';
import Lock from 'lucide-react-native/icons/lock';
import { useRef, useState, type ComponentType, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View, type LayoutChangeEvent } from 'react-native';
import { FLOATING_BUTTON_CLEARANCE } from '../../../components/buttons/FloatingButton';
import { Notice } from '../../../components/feedback/Notice';
import { ScrollContent } from '../../../components/layout/ScrollContent';
import { usePullToRefresh, type RefreshHandler } from '../../../components/layout/usePullToRefresh';
import { useIsTablet } from '../../../hooks/useIsTablet';
import { spacing } from '../../../themes/tokens';
import { BalanceSheet } from '../totals/BalanceSheet';
import { MonthBreakdown } from '../totals/MonthBreakdown';
import type { TotalsProps } from '../totals/TotalsCard';
import { DayList } from './DayList';
import { useMonthContext } from './month-context';
import { UpcomingCard } from './UpcomingCard';

export const SUMMARY_COLUMN_WIDTH = 380;

interface MonthContentProps {
  Totals: ComponentType<TotalsProps>;
  /** The day that starts expanded and scrolled into view. */
  focusedDate: string | undefined;
  onRefresh: RefreshHandler;
}

/** Puts the totals above the days, or beside them on a tablet. */
export function MonthContent({ Totals, focusedDate, onRefresh }: MonthContentProps): ReactElement {
  const { t } = useTranslation();
  const isTablet = useIsTablet();
  const { view, mode } = useMonthContext();
  const [isCalculationOpen, setIsCalculationOpen] = useState(false);
  const refreshControl = usePullToRefresh(onRefresh);
  const scrollViewRef = useRef<ScrollView>(null);
  const hasScrolledRef = useRef(false);

  function scrollToFocusedDay({ nativeEvent }: LayoutChangeEvent): void {
    if (!hasScrolledRef.current) {
      hasScrolledRef.current = true;
      scrollViewRef.current?.scrollTo({ y: nativeEvent.layout.y - spacing.xs, animated: false });
    }
  }

  const isClosed = view.summary.state !== 'open';
  const summary = (
    <>
      {mode === 'read' && (
        <Notice
          icon={isClosed ? Lock : Eye}
          message={t(isClosed ? 'attendance.month.closed' : 'attendance.month.readOnly')}
        />
      )}
      <Totals onShowCalculation={() => setIsCalculationOpen(true)} />
    </>
  );
  return (
    <View style={styles.columns}>
      {isTablet && (
        <View style={styles.summaryColumn}>
          <ScrollContent>
            {summary}
            <MonthBreakdown />
          </ScrollContent>
        </View>
      )}
      <View style={styles.dayColumn}>
        <ScrollView
          ref={scrollViewRef}
          refreshControl={refreshControl}
          contentContainerStyle={[styles.days, isTablet && styles.tabletDays]}
        >
          {!isTablet && summary}
          <UpcomingCard />
          <DayList focusedDate={focusedDate} onFocusedDayLayout={scrollToFocusedDay} />
        </ScrollView>
      </View>
      {isCalculationOpen && <BalanceSheet onClose={() => setIsCalculationOpen(false)} />}
    </View>
  );
}

const styles = StyleSheet.create({
  columns: { flex: 1, flexDirection: 'row' },
  summaryColumn: { width: SUMMARY_COLUMN_WIDTH },
  dayColumn: { flex: 1 },
  days: {
    flexGrow: 1,
    gap: spacing.md,
    padding: spacing.lg,
    paddingTop: spacing.xs,
    paddingBottom: FLOATING_BUTTON_CLEARANCE,
  },
  tabletDays: { paddingLeft: 0 },
});
