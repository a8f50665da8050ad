import { orderBy } from 'es-toolkit';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Card } from '../../../components/layout/Card';
import { FigureLine } from '../../../components/layout/FigureLine';
import { Section } from '../../../components/layout/Section';
import type { Stat } from '../../../components/layout/StatRow';
import { useFormatters } from '../../../hooks/useFormatters';
import { listAbsenceStats } from '../absence-hours';
import { useMonthContext } from '../month/month-context';

const HOUR_FIELDS = ['nightH', 'weekendH', 'publicHolidayH'] as const;

function FigureCard({ title, stats }: { title: string; stats: Stat[] }): ReactElement | null {
  if (stats.length === 0) {
    return null;
  }
  return (
    <Section title={title}>
      <Card>
        {stats.map((stat, index) => (
          <FigureLine key={index} {...stat} />
        ))}
      </Card>
    </Section>
  );
}

/** The figures that payroll and costing need beyond the balance. */
export function MonthBreakdown(): ReactElement {
  const { t } = useTranslation();
  const { formatDuration } = useFormatters();
  const { summary, jobs, calculationInput } = useMonthContext().view;
  const workStats = [
    { label: t('common.figures.workedDayCount'), value: String(summary.workedDayCount) },
    ...HOUR_FIELDS.map(field => ({
      label: t(`common.figures.${field}`),
      value: formatDuration(summary[field]),
    })),
  ];
  const absenceStats = listAbsenceStats(
    t,
    formatDuration,
    summary.absenceH,
    calculationInput.interruptionTypes,
  );
  const holidayStats =
    summary.holidayFundH > 0
      ? [
          {
            label: t('common.figures.holidayFundH'),
            value: formatDuration(summary.holidayFundH),
          },
        ]
      : [];
  const jobHours = jobs.map(job => ({ job, hours: summary.jobH[job.id] ?? 0 }));
  const jobStats = orderBy(jobHours, ['hours'], ['desc'])
    .filter(({ hours }) => hours > 0)
    .map(({ job, hours }) => ({ label: `${job.code} ${job.name}`, value: formatDuration(hours) }));
  return (
    <>
      <FigureCard title={t('attendance.totals.work')} stats={workStats} />
      <FigureCard title={t('common.figures.absence')} stats={[...absenceStats, ...holidayStats]} />
      <FigureCard title={t('common.figures.jobH')} stats={jobStats} />
    </>
  );
}
