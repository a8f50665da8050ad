import { toHours } from '@tapsheet/core/timesheet/local-time';
import type { TodayFigures } from '@tapsheet/core/timesheet/today';
import Check from 'lucide-react-native/icons/check';
import CheckCheck from 'lucide-react-native/icons/check-check';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { describeRecord, getBalanceTone } from '../../../components/attendance/record-appearance';
import { Card } from '../../../components/layout/Card';
import { formatStat, type Stat } from '../../../components/layout/StatRow';
import { useFormatters } from '../../../hooks/useFormatters';
import { useCachedCatalogs } from '../../../hooks/useSync';
import type { EmployeeAttendance, PunchOutcome } from '../../../services/sync/sync-engine';
import { useColors } from '../../../themes/theme-context';
import { TerminalButton } from '../TerminalButton';
import { TerminalText } from '../TerminalText';
import { useTerminalLayout } from '../useTerminalLayout';
import { ResultFrame } from './ResultFrame';

function Figure({ label, value, tone }: Stat): ReactElement {
  return (
    <View accessible aria-label={formatStat({ label, value })} style={styles.figure}>
      <TerminalText variant="caption" tone="neutral" align="center">
        {label}
      </TerminalText>
      <TerminalText variant="heading" tone={tone} align="center">
        {value}
      </TerminalText>
    </View>
  );
}

/** In mid-shift the balance is always negative, so the time that completes the fund replaces it. */
function TodayFiguresCard({ today }: { today: TodayFigures }): ReactElement {
  const { t } = useTranslation();
  const colors = useColors();
  const { formatDuration, formatBalance, formatTime } = useFormatters();
  const { scaleSize } = useTerminalLayout();
  const balanceH = toHours(today.balanceMinutes);
  return (
    <Card style={[styles.figures, { maxWidth: scaleSize(500) }]}>
      <Figure
        label={t('terminal.punch.workedToday')}
        value={formatDuration(toHours(today.workedMinutes))}
      />
      <View style={[styles.divider, { backgroundColor: colors.border }]} />
      {balanceH < 0 && today.fundCompleteAtMs !== null ? (
        <Figure label={t('terminal.punch.completeAt')} value={formatTime(today.fundCompleteAtMs)} />
      ) : (
        <Figure
          label={t('terminal.punch.balanceToday')}
          value={formatBalance(balanceH)}
          tone={getBalanceTone(balanceH)}
        />
      )}
    </Card>
  );
}

interface SavedViewProps {
  attendance: EmployeeAttendance;
  outcome: PunchOutcome;
  onOtherAction: () => void;
  onDone: () => void;
}

export function SavedView({
  attendance: { employee, today },
  outcome: { status, record },
  onOtherAction,
  onDone,
}: SavedViewProps): ReactElement {
  const { t } = useTranslation();
  const action = describeRecord(t, record, useCachedCatalogs().interruptionTypes).label;
  const time = useFormatters().formatTime(record.at);

  if (status === 'duplicate') {
    return (
      <ResultFrame
        tone="info"
        icon={CheckCheck}
        title={t('terminal.punch.alreadySaved', { action, time })}
        message={employee.name}
        onDone={onDone}
      >
        <TerminalButton label={t('terminal.punch.otherAction')} onPress={onOtherAction} />
      </ResultFrame>
    );
  }
  return (
    <ResultFrame
      tone="success"
      icon={Check}
      title={t('common.saved')}
      message={`${employee.name} · ${t('terminal.punch.recordAt', { action, time })}`}
      onDone={onDone}
    >
      <TodayFiguresCard today={today} />
    </ResultFrame>
  );
}

const styles = StyleSheet.create({
  figures: { width: '100%', flexDirection: 'row' },
  figure: { flex: 1, justifyContent: 'space-between' },
  divider: { width: 1 },
});
