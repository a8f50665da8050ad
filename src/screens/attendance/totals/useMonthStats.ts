import { useTranslation } from 'react-i18next';
import { getBalanceTone } from '../../../components/attendance/record-appearance';
import type { Stat } from '../../../components/layout/StatRow';
import { useFormatters } from '../../../hooks/useFormatters';
import { useToday } from '../../../hooks/useNow';
import { sumAbsenceHours } from '../absence-hours';
import { useMonthContext } from '../month/month-context';
import { getDisplayedBalanceH, isMonthInProgress } from '../month/month-figures';

interface MonthStats extends Record<'worked' | 'absence' | 'fund' | 'toil' | 'balance', Stat> {
  /** Undefined for a user who may not see it. */
  wage: Stat | undefined;
}

export function useMonthStats(): MonthStats {
  const { t } = useTranslation();
  const { formatDuration, formatBalance, formatMoney } = useFormatters();
  const { summary } = useMonthContext().view;
  const today = useToday();
  const isInProgress = isMonthInProgress(summary, today);
  const balanceH = getDisplayedBalanceH(summary, today);
  const wageLabel = t(isInProgress ? 'attendance.totals.wageSoFar' : 'common.figures.wage');
  return {
    worked: { label: t('common.figures.worked'), value: formatDuration(summary.workedH) },
    absence: {
      label: t('common.figures.absence'),
      value: formatDuration(sumAbsenceHours(summary.absenceH)),
    },
    fund: { label: t('common.figures.fund'), value: formatDuration(summary.fundH) },
    toil: { label: t('attendance.totals.toil'), value: formatDuration(summary.toilTakenH) },
    balance: {
      label: t(isInProgress ? 'attendance.totals.balanceToDate' : 'common.figures.balance'),
      value: formatBalance(balanceH),
      tone: getBalanceTone(balanceH),
    },
    wage:
      summary.wage === undefined
        ? undefined
        : { label: wageLabel, value: formatMoney(summary.wage) },
  };
}
