import type { DateRange } from '@tapsheet/core/timesheet/date-range';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { EqualWidthRow } from '../layout/EqualWidthRow';
import { DateField } from './DateField';

interface DateRangeFieldsProps extends DateRange {
  onChange: (name: keyof DateRange, date: string) => void;
  /** Shown at the end date. */
  error?: string;
}

/** Two dates side by side. They have no icon, so that each fits half of a small phone. */
export function DateRangeFields({
  startDate,
  endDate,
  onChange,
  error,
}: DateRangeFieldsProps): ReactElement {
  const { t } = useTranslation();

  function changeStartDate(date: string): void {
    onChange('startDate', date);
    // A range of one day moves as a whole.
    onChange('endDate', endDate === startDate || endDate < date ? date : endDate);
  }

  return (
    <EqualWidthRow>
      <DateField
        label={t('common.fields.startDate')}
        icon={undefined}
        value={startDate}
        onChange={changeStartDate}
      />
      <DateField
        label={t('common.fields.endDate')}
        icon={undefined}
        value={endDate}
        minDate={startDate}
        error={error}
        onChange={date => onChange('endDate', date)}
      />
    </EqualWidthRow>
  );
}
