import { getYear } from '@tapsheet/core/timesheet/local-time';
import {
  listCalendarEntries,
  type CalendarEntry,
} from '@tapsheet/core/use-cases/calendar/calendar';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { FloatingButton } from '../../components/buttons/FloatingButton';
import { IconButton } from '../../components/buttons/IconButton';
import { QueryView } from '../../components/feedback/QueryView';
import { Screen } from '../../components/layout/Screen';
import { ResponsiveList } from '../../components/lists/ResponsiveList';
import { Text } from '../../components/text/Text';
import { useToday } from '../../hooks/useNow';
import { useListCalendarOverridesQuery } from '../../redux/api/company-endpoints';
import { spacing } from '../../themes/tokens';
import { CalendarEntryRow } from './calendar/CalendarEntryRow';
import { CalendarEntrySheet } from './calendar/CalendarEntrySheet';
import { CompanyDaySheet } from './calendar/CompanyDaySheet';

export function CalendarScreen(): ReactElement {
  const { t } = useTranslation();
  const today = useToday();
  const query = useListCalendarOverridesQuery();
  const [year, setYear] = useState(getYear(today));
  const [selectedEntry, setSelectedEntry] = useState<CalendarEntry>();
  const [isAdding, setIsAdding] = useState(false);

  return (
    <Screen title={t('admin.home.calendar')} isWide>
      <View style={styles.yearSwitcher}>
        <IconButton
          icon={ChevronLeft}
          label={t('admin.calendar.previousYear')}
          onPress={() => setYear(year - 1)}
        />
        <Text variant="subtitle" aria-live="polite">
          {year}
        </Text>
        <IconButton
          icon={ChevronRight}
          label={t('admin.calendar.nextYear')}
          onPress={() => setYear(year + 1)}
        />
      </View>
      <QueryView query={query}>
        {({ items: overrides }) => (
          <>
            <ResponsiveList
              items={listCalendarEntries(year, overrides)}
              getKey={entry => entry.date}
              renderRow={entry => (
                <CalendarEntryRow entry={entry} onPress={() => setSelectedEntry(entry)} />
              )}
              header={
                <Text variant="caption" tone="neutral">
                  {t('admin.calendar.hint')}
                </Text>
              }
              onRefresh={query.refetch}
              hasFloatingButton
            />
            <FloatingButton label={t('admin.calendar.add')} onPress={() => setIsAdding(true)} />
            {isAdding && (
              <CompanyDaySheet
                initialDate={year === getYear(today) ? today : `${year}-01-02`}
                overrides={overrides}
                onAdded={date => setYear(getYear(date))}
                onClose={() => setIsAdding(false)}
              />
            )}
          </>
        )}
      </QueryView>
      {selectedEntry && (
        <CalendarEntrySheet entry={selectedEntry} onClose={() => setSelectedEntry(undefined)} />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  yearSwitcher: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    paddingHorizontal: spacing.lg,
  },
});
