import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { describeRecord } from '../../../components/attendance/record-appearance';
import { useFormatters } from '../../../hooks/useFormatters';
import { useMonthContext } from '../month/month-context';
import { TextParts, toTextPart } from '../TextParts';

/** The records of `date` in one line, for a sheet that covers the day's card. */
export function DayRecordsCaption({ date }: { date: string }): ReactElement {
  const { t } = useTranslation();
  const { formatTime } = useFormatters();
  const { view } = useMonthContext();
  const { interruptionTypes } = view.calculationInput;
  const records = view.days.find(day => day.date === date)?.records ?? [];
  const parts = records.map(record => {
    const { label } = describeRecord(t, record, interruptionTypes);
    return toTextPart({ label, value: formatTime(record.at) });
  });
  return <TextParts parts={parts} />;
}
