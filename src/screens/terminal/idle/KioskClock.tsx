import { getLocalDate } from '@tapsheet/core/timesheet/local-time';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, StyleSheet } from 'react-native';
import { useFormatters } from '../../../hooks/useFormatters';
import { useNowMs } from '../../../hooks/useNow';
import { useSession } from '../../../hooks/useSession';
import { TerminalText } from '../TerminalText';
import { useTerminalLayout } from '../useTerminalLayout';

const LONG_PRESS_DELAY_MS = 1500;

/** The hidden exit, so it gives no press feedback. */
export function KioskClock({ onLongPress }: { onLongPress: () => void }): ReactElement {
  const { t } = useTranslation();
  const { formatTime, formatWeekdayDate } = useFormatters();
  const { scaleSize } = useTerminalLayout();
  const { timezone } = useSession().company;
  const nowMs = useNowMs();
  const time = formatTime(nowMs);
  const date = formatWeekdayDate(getLocalDate(nowMs, timezone));
  return (
    <Pressable
      role="button"
      aria-label={`${time}, ${date}`}
      accessibilityHint={t('terminal.clockHint')}
      accessibilityActions={[{ name: 'longpress' }]}
      onAccessibilityAction={() => onLongPress()}
      delayLongPress={LONG_PRESS_DELAY_MS}
      onLongPress={() => onLongPress()}
      style={styles.clock}
    >
      <TerminalText
        variant="clock"
        style={{ letterSpacing: -scaleSize(5), marginVertical: -scaleSize(20) }}
      >
        {time}
      </TerminalText>
      <TerminalText variant="lead" tone="neutral" align="center">
        {date}
      </TerminalText>
    </Pressable>
  );
}

const styles = StyleSheet.create({
  clock: { alignItems: 'center' },
});
