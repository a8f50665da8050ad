import { sumBy } from 'es-toolkit';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Touchable } from '../../../components/buttons/Touchable';
import { Card } from '../../../components/layout/Card';
import { MainFigure } from '../../../components/layout/MainFigure';
import { formatStat, StatRow } from '../../../components/layout/StatRow';
import { ListRow } from '../../../components/lists/ListRow';
import { useFormatters } from '../../../hooks/useFormatters';
import { radius } from '../../../themes/tokens';
import { usePayrollContext } from '../payroll-context';
import { useIsShortWindow } from './useIsShortWindow';

export function WageTotalsCard(): ReactElement {
  const { t } = useTranslation();
  const { formatDuration, formatMoney } = useFormatters();
  const isShortWindow = useIsShortWindow();
  const { payroll, openSheet } = usePayrollContext();
  const { rows, findings, progress } = payroll;
  const wages = formatMoney(sumBy(rows, row => row.wage));
  const openTotals = (): void => openSheet({ name: 'totals' });

  // Leaves room for the first findings or failures to show without scrolling.
  if (isShortWindow && (findings.length > 0 || progress.failedCount > 0)) {
    return (
      <Card isFlush>
        <ListRow title={t('payroll.totalWages')} value={wages} onPress={openTotals} />
      </Card>
    );
  }

  const stats = [
    { label: t('payroll.employees'), value: String(rows.length) },
    { label: t('common.figures.worked'), value: formatDuration(sumBy(rows, row => row.workedH)) },
    {
      label: t('common.figures.paidAbsence'),
      value: formatDuration(sumBy(rows, row => row.paidAbsenceH)),
    },
  ];
  return (
    <Touchable
      label={[t('payroll.totalWages'), wages, ...stats.map(formatStat)].join(', ')}
      onPress={openTotals}
      style={styles.card}
    >
      <Card>
        <MainFigure label={t('payroll.totalWages')} value={wages} />
        <StatRow stats={stats} />
      </Card>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  card: { borderRadius: radius.card },
});
