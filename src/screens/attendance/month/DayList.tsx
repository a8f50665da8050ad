import type { DayView } from '@tapsheet/core/api/months';
import type { DateRange } from '@tapsheet/core/timesheet/date-range';
import { isEmployedInMonth } from '@tapsheet/core/timesheet/employment';
import {
  getIsoWeekday,
  getMonthOfDate,
  isWeekend,
  listDates,
} from '@tapsheet/core/timesheet/local-time';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View, type LayoutChangeEvent } from 'react-native';
import type { BarSegment } from '../../../components/attendance/SegmentBar';
import { EmptyState } from '../../../components/feedback/EmptyState';
import { Text } from '../../../components/text/Text';
import { useFormatters } from '../../../hooks/useFormatters';
import { useNowMs, useToday } from '../../../hooks/useNow';
import { listDayEntries } from './day-entries';
import { buildTimeline, getTimelineAxis } from './day-timeline';
import { DayCard } from './DayCard';
import { useMonthContext } from './month-context';
import { findRunningDay, type RunningDay } from './month-figures';

interface DayListProps {
  /** The day that starts expanded. */
  focusedDate: string | undefined;
  onFocusedDayLayout: (event: LayoutChangeEvent) => void;
}

function DaysOffLabel({ startDate, endDate }: DateRange): ReactElement {
  const { t } = useTranslation();
  const dates = useFormatters().formatDateRange(startDate, endDate);
  const isWeekendOnly = listDates(startDate, endDate).map(getIsoWeekday).every(isWeekend);
  return (
    <Text variant="caption" tone="neutral" align="center">
      {t(isWeekendOnly ? 'attendance.day.weekend' : 'attendance.day.daysOff', { dates })}
    </Text>
  );
}

/** Renders the days as direct children of the enclosing scroll view. */
export function DayList({ focusedDate, onFocusedDayLayout }: DayListProps): ReactElement {
  const { t } = useTranslation();
  const { view } = useMonthContext();
  const today = useToday();
  const entries = listDayEntries(view, today);
  const runningDay = findRunningDay(view, useNowMs());
  const getRunningDay = (day: DayView): RunningDay | undefined =>
    runningDay?.date === day.date ? runningDay : undefined;
  const getTimeline = (day: DayView): BarSegment[] =>
    buildTimeline(view, day, (getRunningDay(day) ?? day).segments);
  const axis = getTimelineAxis(view.days.flatMap(getTimeline));

  if (entries.length === 0 && view.summary.month > getMonthOfDate(today)) {
    return (
      <Text variant="caption" tone="neutral" align="center">
        {t('attendance.month.notStarted')}
      </Text>
    );
  }
  if (entries.length === 0) {
    const isEmployed = isEmployedInMonth(view.calculationInput.employee, view.summary.month);
    return (
      <EmptyState
        icon={CalendarDays}
        title={t('attendance.month.emptyTitle')}
        message={t(isEmployed ? 'attendance.month.notTracked' : 'attendance.month.notEmployed')}
      />
    );
  }
  return (
    <>
      {entries.map(entry => {
        if (entry.kind === 'daysOff') {
          return <DaysOffLabel key={entry.startDate} {...entry} />;
        }
        const { day } = entry;
        const isFocused = day.date === focusedDate;
        return (
          <View key={day.date} onLayout={isFocused ? onFocusedDayLayout : undefined}>
            <DayCard
              day={day}
              runningDay={getRunningDay(day)}
              timeline={getTimeline(day)}
              axis={axis}
              isInitiallyExpanded={isFocused}
            />
          </View>
        );
      })}
    </>
  );
}
