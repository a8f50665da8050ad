import type { DayView } from '@tapsheet/core/api/months';
import { sumBy } from 'es-toolkit';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Card } from '../../../components/layout/Card';
import { FigureLine } from '../../../components/layout/FigureLine';
import { Sheet } from '../../../components/sheets/Sheet';
import { Text } from '../../../components/text/Text';
import { useFormatters } from '../../../hooks/useFormatters';
import { useIsTablet } from '../../../hooks/useIsTablet';
import { useToday } from '../../../hooks/useNow';
import { useMonthContext } from '../month/month-context';
import { isMonthInProgress } from '../month/month-figures';
import { MonthBreakdown } from './MonthBreakdown';
import { useMonthStats } from './useMonthStats';

/** Shows the sum behind the balance. On a phone it also holds the month's breakdown. */
export function BalanceSheet({ onClose }: { onClose: () => void }): ReactElement {
  const { t } = useTranslation();
  const { formatBalance, formatDuration } = useFormatters();
  const isTablet = useIsTablet();
  const today = useToday();
  const { summary, days } = useMonthContext().view;
  const isInProgress = isMonthInProgress(summary, today);
  const countedDays = isInProgress ? days.filter(day => day.date < today) : days;
  const sumHours = (getHours: (day: DayView) => number): number => sumBy(countedDays, getHours);
  const { balance, wage } = useMonthStats();
  return (
    <Sheet title={t('attendance.totals.calculation')} onClose={onClose}>
      <Card>
        <FigureLine
          label={t('common.figures.worked')}
          value={formatDuration(sumHours(day => day.workedH))}
        />
        <FigureLine
          label={t('common.figures.paidAbsence')}
          value={formatBalance(sumHours(day => day.paidAbsenceH))}
        />
        <FigureLine
          label={t('common.figures.fund')}
          value={formatBalance(-sumHours(day => day.fundH))}
        />
        <FigureLine isTotal {...balance} />
        {isInProgress && (
          <Text variant="caption" tone="neutral">
            {t('attendance.totals.toDateNote', { balance: formatBalance(summary.balanceH) })}
          </Text>
        )}
        <Text variant="caption" tone="neutral">
          {t('attendance.totals.unpaidNote')}
        </Text>
        {days.some(day => day.flags.includes('missingDeparture')) && (
          <Text variant="caption" tone="danger">
            {t('attendance.totals.missingDepartureNote')}
          </Text>
        )}
      </Card>
      {wage && (
        <Card>
          <FigureLine isTotal {...wage} />
          <Text variant="caption" tone="neutral">
            {t('attendance.totals.wageNote')}
          </Text>
        </Card>
      )}
      {!isTablet && <MonthBreakdown />}
    </Sheet>
  );
}
