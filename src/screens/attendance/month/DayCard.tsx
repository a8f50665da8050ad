import type { DayView } from '@tapsheet/core/api/months';
import { getIsoWeekday } from '@tapsheet/core/timesheet/local-time';
import { compact } from 'es-toolkit';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { SegmentBar, type BarSegment } from '../../../components/attendance/SegmentBar';
import { Touchable } from '../../../components/buttons/Touchable';
import { Card } from '../../../components/layout/Card';
import { Badge } from '../../../components/lists/Badge';
import { Text } from '../../../components/text/Text';
import { useFormatters } from '../../../hooks/useFormatters';
import { useToday } from '../../../hooks/useNow';
import { useColors } from '../../../themes/theme-context';
import { radius, sizes, spacing } from '../../../themes/tokens';
import { TextParts } from '../TextParts';
import type { TimelineAxis } from './day-timeline';
import { DayDetails } from './DayDetails';
import { useMonthContext } from './month-context';
import type { RunningDay } from './month-figures';
import { useDayAppearance } from './useDayAppearance';

interface DayCardProps {
  day: DayView;
  /** Set only when it is this day. */
  runningDay: RunningDay | undefined;
  timeline: BarSegment[];
  axis: TimelineAxis;
  isInitiallyExpanded: boolean;
}

function DateColumn({ date }: { date: string }): ReactElement {
  const { t } = useTranslation();
  const { formatWeekday } = useFormatters();
  const colors = useColors();
  const isToday = date === useToday();
  return (
    <View style={[styles.dateColumn, { borderColor: colors.border }]}>
      <Text variant="title" weight={isToday ? 'bold' : 'regular'}>
        {Number(date.slice(-2))}
      </Text>
      <Text variant="caption" tone={isToday ? 'success' : 'neutral'}>
        {isToday ? t('common.today') : formatWeekday(getIsoWeekday(date))}
      </Text>
    </View>
  );
}

export function DayCard({
  day,
  runningDay,
  timeline,
  axis,
  isInitiallyExpanded,
}: DayCardProps): ReactElement {
  const { t } = useTranslation();
  const dateText = useFormatters().formatWeekdayDate(day.date);
  const { mode, requestedDates, onAction } = useMonthContext();
  const { title, stripeTone, figure, notes } = useDayAppearance(day, runningDay);
  const [isExpanded, setIsExpanded] = useState(isInitiallyExpanded);
  const canRequestFix = mode === 'request' && !requestedDates.includes(day.date);
  const hasFixButton = day.flags.length > 0 && (mode === 'edit' || canRequestFix);
  const fixLabel = t(mode === 'edit' ? 'attendance.day.fix' : 'attendance.day.askToFix');
  const fixBadge = <Badge label={fixLabel} tone="danger" />;

  return (
    <Card isFlush stripeTone={stripeTone}>
      <Touchable
        label={[dateText, ...compact([title, figure, ...notes]).map(part => part.text)].join(', ')}
        aria-expanded={isExpanded}
        onPress={() => setIsExpanded(!isExpanded)}
        style={styles.header}
      >
        <DateColumn date={day.date} />
        <View style={styles.body}>
          <View style={styles.headline}>
            <Text
              tone={title.tone}
              weight={hasFixButton ? 'medium' : 'regular'}
              style={styles.title}
            >
              {title.text}
            </Text>
            {hasFixButton && <View style={styles.fixButtonSpacer}>{fixBadge}</View>}
            {!hasFixButton && figure && (
              <Text weight="medium" tone={figure.tone}>
                {figure.text}
              </Text>
            )}
          </View>
          <SegmentBar segments={timeline} {...axis} />
          <TextParts parts={notes} />
        </View>
      </Touchable>
      {hasFixButton && (
        <Touchable
          label={`${fixLabel}, ${dateText}`}
          onPress={() => onAction({ kind: 'fixDay', date: day.date })}
          style={styles.fixButton}
        >
          {fixBadge}
        </Touchable>
      )}
      {isExpanded && <DayDetails day={day} />}
    </Card>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    gap: spacing.md,
    paddingVertical: 10,
    paddingLeft: spacing.sm,
    paddingRight: spacing.lg,
  },
  dateColumn: {
    minWidth: 52,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: spacing.xs,
    borderRightWidth: 1,
  },
  body: { flex: 1, gap: 6 },
  headline: { minHeight: 28, flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  title: { flex: 1 },
  // TalkBack cannot reach a button inside a button, so the fix button overlays this hidden copy.
  fixButtonSpacer: { opacity: 0 },
  fixButton: {
    position: 'absolute',
    top: 0,
    right: spacing.sm,
    minHeight: sizes.touchTarget,
    justifyContent: 'center',
    paddingHorizontal: spacing.sm,
    borderRadius: radius.pill,
  },
});
