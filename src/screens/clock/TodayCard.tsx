import { toHours } from '@tapsheet/core/timesheet/local-time';
import { getDurationMinutes } from '@tapsheet/core/timesheet/shift-segments';
import type { TodayFigures } from '@tapsheet/core/timesheet/today';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import {
  findInterruptionType,
  getSegmentTone,
} from '../../components/attendance/record-appearance';
import { SegmentBar, stackSegments } from '../../components/attendance/SegmentBar';
import { Card } from '../../components/layout/Card';
import { Badge } from '../../components/lists/Badge';
import { describePunchState } from '../../components/punch/punch-appearance';
import { SyncBadges } from '../../components/punch/SyncBadges';
import { Text } from '../../components/text/Text';
import { useFormatters } from '../../hooks/useFormatters';
import { useCachedCatalogs } from '../../hooks/useSync';
import type { EmployeeAttendance } from '../../services/sync/sync-engine';
import { spacing } from '../../themes/tokens';

/** The day's segments end to end, followed by an empty track for the rest of the fund. */
function FundProgressBar({ today }: { today: TodayFigures }): ReactElement {
  const { interruptionTypes } = useCachedCatalogs();
  const segments = stackSegments(
    today.segments.map(segment => ({
      length: getDurationMinutes(segment),
      tone: getSegmentTone(findInterruptionType(interruptionTypes, segment.interruptionTypeId)),
    })),
  );
  const totalMinutes = (segments.at(-1)?.end ?? 0) + Math.max(0, -today.balanceMinutes);
  return <SegmentBar segments={segments} max={Math.max(1, totalMinutes)} />;
}

export function TodayCard({
  attendance: { state, today },
}: {
  attendance: EmployeeAttendance;
}): ReactElement {
  const { t } = useTranslation();
  const formatters = useFormatters();
  const { formatDuration, formatBalance, formatTime } = formatters;
  const status = describePunchState(t, formatters, state, useCachedCatalogs().interruptionTypes);

  function getProgressText(): string {
    const balanceH = toHours(today.balanceMinutes);
    if (today.fundMinutes === 0) {
      return t('clock.noFund');
    }
    if (balanceH >= 0) {
      return t('clock.complete', { balance: formatBalance(balanceH) });
    }
    return today.fundCompleteAtMs === null
      ? `${t('terminal.punch.balanceToday')} ${formatBalance(balanceH)}`
      : t('clock.completeAt', { time: formatTime(today.fundCompleteAtMs) });
  }

  return (
    <Card style={styles.card}>
      <View style={styles.row}>
        <View accessible style={styles.hours}>
          <Text variant="display">{formatDuration(toHours(today.workedMinutes))}</Text>
          {today.fundMinutes > 0 && (
            <Text tone="neutral">
              {t('clock.ofFund', { fund: formatDuration(toHours(today.fundMinutes)) })}
            </Text>
          )}
        </View>
        <Badge {...status} />
      </View>
      <FundProgressBar today={today} />
      <View style={styles.row}>
        <Text variant="caption" tone="neutral" style={styles.progressText}>
          {getProgressText()}
        </Text>
        <SyncBadges />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 6, paddingTop: 10, paddingBottom: spacing.sm },
  // As high as a badge, so that its appearance does not move the punch button.
  row: {
    minHeight: 26,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.sm,
  },
  progressText: { flex: 1 },
  hours: { flexDirection: 'row', alignItems: 'baseline', gap: 6 },
});
