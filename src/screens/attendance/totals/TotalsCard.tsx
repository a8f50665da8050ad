import { useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Touchable } from '../../../components/buttons/Touchable';
import type { Stat } from '../../../components/layout/StatRow';
import { RowGroup } from '../../../components/lists/RowGroup';
import { CarriedBalanceRow } from '../../../components/supervision/CarriedBalanceRow';
import { useIsTablet } from '../../../hooks/useIsTablet';
import { spacing } from '../../../themes/tokens';
import { useMonthContext } from '../month/month-context';
import { BalanceSheet } from './BalanceSheet';
import { MonthBreakdown } from './MonthBreakdown';

interface TotalsCardProps {
  /** The figures that `children` shows, for TalkBack. */
  stats: Stat[];
  children: ReactNode;
}

/** Holds a month's main figures, and opens their calculation. */
export function TotalsCard({ stats, children }: TotalsCardProps): ReactElement {
  const { t } = useTranslation();
  const isTablet = useIsTablet();
  const { view } = useMonthContext();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const figures = stats.map(({ label, value }) => `${label} ${value}`);
  return (
    <>
      <RowGroup>
        <Touchable
          label={[t('attendance.totals.calculation'), ...figures].join(', ')}
          onPress={() => setIsSheetOpen(true)}
          style={styles.figures}
        >
          {children}
        </Touchable>
        <CarriedBalanceRow employeeId={view.employee.id} />
      </RowGroup>
      {isTablet && <MonthBreakdown />}
      {isSheetOpen && <BalanceSheet onClose={() => setIsSheetOpen(false)} />}
    </>
  );
}

const styles = StyleSheet.create({
  figures: { gap: spacing.md, padding: spacing.lg },
});
