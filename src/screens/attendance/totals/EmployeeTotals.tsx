import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { StatRow } from '../../../components/layout/StatRow';
import { Text } from '../../../components/text/Text';
import { useToday } from '../../../hooks/useNow';
import { spacing } from '../../../themes/tokens';
import { useMonthContext } from '../month/month-context';
import { isMonthInProgress } from '../month/month-figures';
import { TotalsCard, type TotalsProps } from './TotalsCard';
import { useMonthStats } from './useMonthStats';

export function EmployeeTotals(props: TotalsProps): ReactElement {
  const { t } = useTranslation();
  const { summary, employee } = useMonthContext().view;
  const isInProgress = isMonthInProgress(summary, useToday());
  const { worked, absence, fund, balance } = useMonthStats();
  return (
    <TotalsCard {...props} stats={[worked, absence, fund, balance]}>
      <StatRow
        stats={[worked, absence, fund, { ...balance, label: t('common.figures.balance') }]}
      />
      <View style={styles.footer}>
        <Text variant="caption" tone="neutral" style={styles.note}>
          {employee.centreName}
          {isInProgress && ` · ${t('attendance.totals.untilYesterday')}`}
        </Text>
        <Text variant="caption" weight="medium" tone="success">
          {t('attendance.totals.details')}
        </Text>
      </View>
    </TotalsCard>
  );
}

const styles = StyleSheet.create({
  footer: { flexDirection: 'row', gap: spacing.sm },
  note: { flex: 1 },
});
