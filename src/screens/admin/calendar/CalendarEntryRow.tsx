import type { CalendarEntry } from '@tapsheet/core/use-cases/calendar/calendar';
import Building from 'lucide-react-native/icons/building';
import CalendarOff from 'lucide-react-native/icons/calendar-off';
import Flag from 'lucide-react-native/icons/flag';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { IconBadge } from '../../../components/lists/IconBadge';
import { ListRow } from '../../../components/lists/ListRow';
import { useFormatters } from '../../../hooks/useFormatters';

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

interface CalendarEntryRowProps {
  entry: CalendarEntry;
  onPress: () => void;
}

export function CalendarEntryRow({ entry, onPress }: CalendarEntryRowProps): ReactElement {
  const { t } = useTranslation();
  const { formatWeekdayDate } = useFormatters();
  const { date, isHoliday, name, publicHolidayKey } = entry;
  const dateText = formatWeekdayDate(date);
  return (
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
      onPress={onPress}
    />
  );
}
