import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { StatRow } from '../../../components/layout/StatRow';
import { useColors } from '../../../themes/theme-context';
import { TotalsCard } from './TotalsCard';
import { useMonthStats } from './useMonthStats';

export function EmployeeTotals(): ReactElement {
  const { t } = useTranslation();
  const colors = useColors();
  const { worked, absence, fund, balance } = useMonthStats();
  const stats = [worked, absence, fund, { ...balance, label: t('common.figures.balance') }];
  return (
    <TotalsCard stats={[worked, absence, fund, balance]}>
      <View style={styles.row}>
        <View style={styles.stats}>
          <StatRow stats={stats} />
        </View>
        <ChevronRight size={20} color={colors.toneText.neutral} />
      </View>
    </TotalsCard>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  stats: { flex: 1 },
});
