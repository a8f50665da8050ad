import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { describeRecord } from '../../../components/attendance/record-appearance';
import { useFormatters } from '../../../hooks/useFormatters';
import { useMonthContext } from '../month/month-context';
import { findInterruptionType } from '../month/month-figures';
import { TextParts, toTextPart } from '../TextParts';

/** The records of `date` in one line, for a sheet that covers the day's card. */
export function DayRecordsCaption({ date }: { date: string }): ReactElement {
  const { t } = useTranslation();
  const { formatTime } = useFormatters();
  const { view } = useMonthContext();
  const records = view.days.find(day => day.date === date)?.records ?? [];
  const parts = records.map(({ type, interruptionTypeId, at }) => {
    const { label } = describeRecord(t, type, findInterruptionType(view, interruptionTypeId));
    return toTextPart({ label, value: formatTime(at) });
  });
  return <TextParts parts={parts} />;
}
