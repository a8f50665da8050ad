import type { CalendarEntry } from '@tapsheet/core/use-cases/calendar/calendar';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ConfirmSheet } from '../../../components/sheets/ConfirmSheet';
import { useFormatters } from '../../../hooks/useFormatters';
import { useSetCalendarDayMutation } from '../../../redux/api/company-endpoints';

interface CalendarEntrySheetProps {
  entry: CalendarEntry;
  onClose: () => void;
}

/** Removes the day from the calendar, or restores a removed public holiday. */
export function CalendarEntrySheet({ entry, onClose }: CalendarEntrySheetProps): ReactElement {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const [setCalendarDay] = useSetCalendarDayMutation();
  const { date, isHoliday } = entry;
  const action = isHoliday ? 'remove' : 'restore';
  return (
    <ConfirmSheet
      title={t(`admin.calendar.${action}.title`, { date: formatDate(date) })}
      message={`${t(`admin.calendar.${action}.message`)} ${t('admin.openMonthsHint')}`}
      confirmLabel={t(`admin.calendar.${action}.confirm`)}
      isDestructive={isHoliday}
      onConfirm={() => setCalendarDay({ date, isHoliday: !isHoliday }).unwrap()}
      onClose={onClose}
    />
  );
}
