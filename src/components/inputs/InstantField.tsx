import { toInstant } from '@tapsheet/core/model/primitives';
import { getLocalDate, getLocalTime, toEpochMs } from '@tapsheet/core/timesheet/local-time';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useToday } from '../../hooks/useNow';
import { useSession } from '../../hooks/useSession';
import { EqualWidthRow } from '../layout/EqualWidthRow';
import { DateField } from './DateField';
import { TimeField } from './TimeField';

interface InstantFieldProps {
  value: string;
  /** Picking this instant's date and time yields it exactly, with its seconds and UTC offset. */
  initialValue: string;
  onChange: (instant: string) => void;
  error: string | undefined;
}

/** A date and a time in the company timezone. */
export function InstantField({
  value,
  initialValue,
  onChange,
  error,
}: InstantFieldProps): ReactElement {
  const { t } = useTranslation();
  const { timezone } = useSession().company;
  const today = useToday();
  const getDate = (instant: string): string => getLocalDate(Date.parse(instant), timezone);
  const getTime = (instant: string): string => getLocalTime(Date.parse(instant), timezone);

  function changeInstant(date: string, time: string): void {
    const isInitial = date === getDate(initialValue) && time === getTime(initialValue);
    onChange(isInitial ? initialValue : toInstant(toEpochMs(date, time, timezone)));
  }

  return (
    <EqualWidthRow>
      <DateField
        label={t('common.fields.date')}
        value={getDate(value)}
        icon={undefined}
        maxDate={today}
        onChange={date => changeInstant(date, getTime(value))}
      />
      <TimeField
        label={t('common.fields.time')}
        value={getTime(value)}
        error={error}
        onChange={time => changeInstant(getDate(value), time)}
      />
    </EqualWidthRow>
  );
}
