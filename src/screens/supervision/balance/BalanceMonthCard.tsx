import type { BalanceMonth } from '@tapsheet/core/api/balances';
import { toHours } from '@tapsheet/core/timesheet/local-time';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { getBalanceTone } from '../../../components/attendance/record-appearance';
import { Card } from '../../../components/layout/Card';
import { Badge } from '../../../components/lists/Badge';
import { Text } from '../../../components/text/Text';
import { useFormatters } from '../../../hooks/useFormatters';
import { spacing } from '../../../themes/tokens';

interface BalanceLineProps {
  label: string;
  caption?: string;
  hours: number;
  isTotal?: boolean;
}

function BalanceLine({ label, caption, hours, isTotal }: BalanceLineProps): ReactElement {
  const { formatBalance } = useFormatters();
  const weight = isTotal ? 'bold' : 'regular';
  return (
    <View accessible style={styles.line}>
      <View style={styles.label}>
        <Text weight={weight}>{label}</Text>
        {caption !== undefined && (
          <Text variant="caption" tone="neutral">
            {caption}
          </Text>
        )}
      </View>
      <Text weight={weight} tone={isTotal ? getBalanceTone(hours) : undefined}>
        {formatBalance(hours)}
      </Text>
    </View>
  );
}

export function BalanceMonthCard({ balanceMonth }: { balanceMonth: BalanceMonth }): ReactElement {
  const { t } = useTranslation();
  const { formatDateTime, formatMonth } = useFormatters();
  const { month, closedBalanceH, excusedH, adjustments, carriedH } = balanceMonth;
  return (
    <Card>
      <View style={styles.line}>
        <Text role="heading" variant="subtitle" style={styles.label}>
          {formatMonth(month)}
        </Text>
        {closedBalanceH === null && <Badge label={t('supervision.balance.notClosed')} />}
      </View>
      {closedBalanceH !== null && (
        <BalanceLine label={t('supervision.balance.monthBalance')} hours={closedBalanceH} />
      )}
      {excusedH > 0 && <BalanceLine label={t('supervision.balance.excused')} hours={excusedH} />}
      {adjustments.map(({ id, reason, userName, at, minutes }) => (
        <BalanceLine
          key={id}
          label={reason}
          caption={`${userName} · ${formatDateTime(at)}`}
          hours={toHours(minutes)}
        />
      ))}
      <BalanceLine isTotal label={t('supervision.balance.carried')} hours={carriedH} />
    </Card>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row', alignItems: 'flex-start', gap: spacing.md },
  label: { flex: 1 },
});
