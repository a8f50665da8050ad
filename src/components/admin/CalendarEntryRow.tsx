import type { CalendarEntry } from '@tapsheet/core/use-cases/calendar/calendar';
import Building from 'lucide-react-native/icons/building';
import CalendarOff from 'lucide-react-native/icons/calendar-off';
import Flag from 'lucide-react-native/icons/flag';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormatters } from '../../hooks/useFormatters';
import { useSetCalendarDayMutation } from '../../redux/api/company-endpoints';
import { IconBadge } from '../lists/IconBadge';
import { ListRow } from '../lists/ListRow';
import { ConfirmSheet } from '../sheets/ConfirmSheet';

function EntryIcon({ entry }: { entry: CalendarEntry }): ReactElement {
  if (!entry.isHoliday) {
    return <IconBadge icon={CalendarOff} />;
  }
  return entry.publicHolidayKey ? (
    <IconBadge icon={Flag} tone="success" />
  ) : (
    <IconBadge icon={Building} tone="info" />
  );
}

/** A press removes the day from the calendar, or restores a removed public holiday. */
export function CalendarEntryRow({ entry }: { entry: CalendarEntry }): ReactElement {
  const { t } = useTranslation();
  const { formatWeekdayDate, formatDate } = useFormatters();
  const [setCalendarDay] = useSetCalendarDayMutation();
  const [isConfirming, setIsConfirming] = useState(false);
  const { date, isHoliday, name, publicHolidayKey } = entry;
  const action = isHoliday ? 'remove' : 'restore';
  const dateText = formatWeekdayDate(date);
  return (
    <>
      <ListRow
        leading={<EntryIcon entry={entry} />}
        title={
          publicHolidayKey
            ? t(`admin.holidays.${publicHolidayKey}`)
            : (name ?? t('admin.calendar.companyDay'))
        }
        tone={isHoliday ? undefined : 'neutral'}
        subtitle={isHoliday ? dateText : `${dateText} · ${t('admin.calendar.removed')}`}
        subtitleTone={isHoliday ? 'neutral' : 'warning'}
        onPress={() => setIsConfirming(true)}
      />
      {isConfirming && (
        <ConfirmSheet
          title={t(`admin.calendar.${action}.title`, { date: formatDate(date) })}
          message={`${t(`admin.calendar.${action}.message`)} ${t('admin.openMonthsHint')}`}
          confirmLabel={t(`admin.calendar.${action}.confirm`)}
          isDestructive={isHoliday}
          onConfirm={() => setCalendarDay({ date, isHoliday: !isHoliday }).unwrap()}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}
