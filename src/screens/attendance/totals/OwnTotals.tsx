import { compact } from 'es-toolkit';
import Info from 'lucide-react-native/icons/info';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { SegmentBar, stackSegments } from '../../../components/attendance/SegmentBar';
import { StatRow } from '../../../components/layout/StatRow';
import { Text } from '../../../components/text/Text';
import { useColors } from '../../../themes/theme-context';
import { spacing } from '../../../themes/tokens';
import { useMonthContext } from '../month/month-context';
import { TotalsCard, type TotalsProps } from './TotalsCard';
import { useMonthStats } from './useMonthStats';

export function OwnTotals(props: TotalsProps): ReactElement {
  const colors = useColors();
  const { workedH, paidAbsenceH, fundH } = useMonthContext().view.summary;
  const { balance, wage, worked, fund, toil } = useMonthStats();
  const progress = stackSegments([
    { length: workedH, tone: 'success' },
    { length: paidAbsenceH, tone: 'info' },
  ]);
  return (
    <TotalsCard {...props} stats={compact([balance, wage, worked, fund, toil])}>
      <View>
        <View style={styles.row}>
          <View style={styles.balanceLabel}>
            <Text variant="caption" tone="neutral">
              {balance.label}
            </Text>
            <Info size={14} color={colors.toneText.neutral} />
          </View>
          <Text variant="caption" tone="neutral">
            {wage?.label}
          </Text>
        </View>
        <View style={styles.row}>
          <Text variant="display" tone={balance.tone === 'neutral' ? undefined : balance.tone}>
            {balance.value}
          </Text>
          <Text variant="title">{wage?.value}</Text>
        </View>
      </View>
      <SegmentBar segments={progress} max={Math.max(fundH, workedH + paidAbsenceH)} />
      <StatRow stats={[worked, fund, toil]} />
    </TotalsCard>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.sm,
  },
  balanceLabel: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
});
