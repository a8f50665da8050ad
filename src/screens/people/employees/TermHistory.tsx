import { getTermOnDate, type Employee, type EmploymentTerm } from '@tapsheet/core/model/employee';
import { addDays } from '@tapsheet/core/timesheet/local-time';
import { compact, upperFirst } from 'es-toolkit';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FormSection } from '../../../components/forms/FormSection';
import { ListRow } from '../../../components/lists/ListRow';
import { RowGroup } from '../../../components/lists/RowGroup';
import { useFormatters } from '../../../hooks/useFormatters';
import { useToday } from '../../../hooks/useNow';
import { useListCentresQuery } from '../../../redux/api/catalog-endpoints';

/** Lists the terms, newest first. */
export function TermHistory({ terms }: Pick<Employee, 'terms'>): ReactElement | null {
  const { t } = useTranslation();
  const { formatDate, formatDuration, formatMoney, formatWeekday } = useFormatters();
  const centres = useListCentresQuery().data?.items;
  const today = useToday();
  const currentTerm = getTermOnDate(terms, today);
  const [firstTerm, secondTerm] = terms;
  if (!secondTerm) {
    return null;
  }
  const firstTermEndDate = addDays(secondTerm.validFrom, -1);

  function describePeriod(term: EmploymentTerm): string {
    return compact([
      term === firstTerm
        ? t('people.terms.until', { date: formatDate(firstTermEndDate) })
        : t('people.terms.from', { date: formatDate(term.validFrom) }),
      term === currentTerm && t('people.terms.current'),
      term.validFrom > currentTerm.validFrom && t('people.terms.scheduled'),
    ]).join(' · ');
  }

  function describeValues(term: EmploymentTerm): string {
    const payValues = [
      centres?.find(centre => centre.id === term.centreId)?.name,
      t('people.terms.perHour', { amount: formatMoney(term.hourlyRate, 2) }),
      t('people.terms.perDay', { duration: formatDuration(term.dailyFundHours) }),
    ];
    const scheduleValues = [
      term.workWeekdays.map(formatWeekday).map(upperFirst).join(', ') ||
        t('people.terms.noWorkWeekdays'),
      term.hasOvernightShifts && t('people.terms.overnightShifts'),
      term.hasAutomaticBreak && t('people.terms.automaticBreak'),
    ];
    return [payValues, scheduleValues].map(values => compact(values).join(' · ')).join('\n');
  }

  return (
    <FormSection title={t('people.terms.history')}>
      <RowGroup>
        {[...terms].reverse().map(term => (
          <ListRow
            key={term.validFrom}
            title={describePeriod(term)}
            subtitle={describeValues(term)}
            tone={term === currentTerm ? 'success' : undefined}
          />
        ))}
      </RowGroup>
    </FormSection>
  );
}
