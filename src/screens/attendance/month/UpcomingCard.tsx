import { sortBy } from 'es-toolkit';
import Flag from 'lucide-react-native/icons/flag';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Card } from '../../../components/layout/Card';
import { IconBadge } from '../../../components/lists/IconBadge';
import { Text } from '../../../components/text/Text';
import { useFormatters } from '../../../hooks/useFormatters';
import { useToday } from '../../../hooks/useNow';
import { spacing } from '../../../themes/tokens';
import { AbsenceRow } from './AbsenceRow';
import { listUpcomingAbsences } from './day-entries';
import { EntryRow } from './EntryRow';
import { getHolidayName } from './holiday-name';
import { useMonthContext } from './month-context';

/** The month's absences and holidays after today. Renders nothing when there are none. */
export function UpcomingCard(): ReactElement | null {
  const { t } = useTranslation();
  const { formatWeekdayDate } = useFormatters();
  const { view } = useMonthContext();
  const today = useToday();
  const absenceItems = listUpcomingAbsences(view, today).map(absence => ({
    date: absence.startDate,
    row: <AbsenceRow key={absence.id} absence={absence} />,
  }));
  const holidayItems = view.days
    .filter(day => day.isHoliday && day.date > today)
    .map(({ date }) => ({
      date,
      row: (
        <EntryRow
          key={date}
          leading={<IconBadge icon={Flag} />}
          title={getHolidayName(t, view, date)}
          details={[{ text: formatWeekdayDate(date) }]}
        />
      ),
    }));
  const items = sortBy([...absenceItems, ...holidayItems], ['date']);
  if (items.length === 0) {
    return null;
  }
  return (
    <Card isFlush style={styles.card}>
      <Text role="heading" variant="caption" weight="medium" tone="neutral" style={styles.title}>
        {t('attendance.month.upcoming')}
      </Text>
      {items.map(item => item.row)}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingTop: spacing.md, paddingBottom: spacing.xs },
  title: { paddingHorizontal: spacing.lg },
});
