import type { PayrollRow } from '@tapsheet/core/api/payroll';
import { orderBy, sumBy } from 'es-toolkit';
import type { PropsWithChildren, ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Card } from '../../../components/layout/Card';
import { FigureLine } from '../../../components/layout/FigureLine';
import { Section } from '../../../components/layout/Section';
import { CardList } from '../../../components/lists/CardList';
import { ListRow } from '../../../components/lists/ListRow';
import { useFormatters } from '../../../hooks/useFormatters';
import { usePayrollContext } from '../payroll-context';

const PREMIUM_FIELDS = ['nightH', 'weekendH', 'publicHolidayH', 'holidayFundH'] as const;

type NumericField = {
  [Field in keyof PayrollRow]: PayrollRow[Field] extends number ? Field : never;
}[keyof PayrollRow];

/** The sums of `rows` that payroll needs for premiums and costing, below `children`. */
export function FigureList({
  rows,
  children,
}: PropsWithChildren<{ rows: PayrollRow[] }>): ReactElement {
  const { t } = useTranslation();
  const { formatDuration, formatMoney } = useFormatters();
  const { jobs } = usePayrollContext().payroll;
  const sumField = (field: NumericField): number => sumBy(rows, row => row[field]);
  const formatHours = (field: NumericField): string => formatDuration(sumField(field));
  const jobHours = jobs
    .map(job => ({ job, hours: sumBy(rows, row => row.jobH[job.id] ?? 0) }))
    .filter(({ hours }) => hours > 0);
  return (
    <CardList
      items={orderBy(jobHours, ['hours'], ['desc'])}
      getKey={({ job }) => job.id}
      renderRow={({ job, hours }) => (
        <ListRow title={job.name} subtitle={job.code} value={formatDuration(hours)} />
      )}
      header={
        <>
          {children}
          <Card>
            <FigureLine
              label={t('payroll.figures.wage')}
              value={formatMoney(sumField('wage'), 2)}
            />
            <FigureLine label={t('common.figures.worked')} value={formatHours('workedH')} />
            <FigureLine
              label={t('common.figures.paidAbsence')}
              value={formatHours('paidAbsenceH')}
            />
            <FigureLine label={t('common.figures.fund')} value={formatHours('fundH')} />
            <FigureLine
              label={t('common.figures.workedDayCount')}
              value={String(sumField('workedDayCount'))}
            />
          </Card>
          <Section title={t('payroll.figures.premiums')}>
            <Card>
              {PREMIUM_FIELDS.map(field => (
                <FigureLine
                  key={field}
                  label={t(`common.figures.${field}`)}
                  value={formatHours(field)}
                />
              ))}
            </Card>
          </Section>
          {jobHours.length > 0 && <Section title={t('common.figures.jobH')} />}
        </>
      }
    />
  );
}
