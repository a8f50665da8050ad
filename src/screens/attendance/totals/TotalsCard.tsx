import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Touchable } from '../../../components/buttons/Touchable';
import { formatStat, type Stat } from '../../../components/layout/StatRow';
import { RowGroup } from '../../../components/lists/RowGroup';
import { CarriedBalanceRow } from '../../../components/supervision/CarriedBalanceRow';
import { spacing } from '../../../themes/tokens';
import { useMonthContext } from '../month/month-context';

export interface TotalsProps {
  onShowCalculation: () => void;
}

interface TotalsCardProps extends TotalsProps {
  /** The figures that `children` shows, for TalkBack. */
  stats: Stat[];
  children: ReactNode;
}

/** Holds a month's main figures above the carried balance. */
export function TotalsCard({ stats, onShowCalculation, children }: TotalsCardProps): ReactElement {
  const { t } = useTranslation();
  const { view } = useMonthContext();
  return (
    <RowGroup>
      <Touchable
        label={[t('attendance.totals.calculation'), ...stats.map(formatStat)].join(', ')}
        onPress={() => onShowCalculation()}
        style={styles.figures}
      >
        {children}
      </Touchable>
      <CarriedBalanceRow employeeId={view.employee.id} />
    </RowGroup>
  );
}

const styles = StyleSheet.create({
  figures: { gap: spacing.md, paddingHorizontal: spacing.lg, paddingVertical: 14 },
});
