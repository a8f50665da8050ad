import { range } from 'es-toolkit';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { useKioskLock } from '../../hooks/useKioskLock';
import { useNowMs } from '../../hooks/useNow';
import { useServices } from '../../hooks/useRuntime';
import { useColors } from '../../themes/theme-context';
import { radius, spacing } from '../../themes/tokens';
import { MIN_PIN_LENGTH } from '../devices/device-form-schema';
import { ErrorNotice } from '../feedback/ErrorNotice';
import { Sheet } from '../sheets/Sheet';
import { Text } from '../text/Text';
import { PinKeypad } from './PinKeypad';

const SECOND_MS = 1000;

export interface PinSheetProps {
  /** When it rejects, the sheet shows the error. */
  onAccept: () => unknown;
  onClose: () => void;
}

/** `4:59` */
function formatCountdown(remainingMs: number): string {
  const seconds = Math.ceil(remainingMs / SECOND_MS);
  return `${Math.floor(seconds / 60)}:${String(seconds % 60).padStart(2, '0')}`;
}

function PinDots({ digitCount }: { digitCount: number }): ReactElement {
  const { t } = useTranslation();
  const colors = useColors();
  return (
    <View accessible aria-label={t('terminal.pin.digitCount', { digitCount })} style={styles.dots}>
      {range(Math.max(digitCount, MIN_PIN_LENGTH)).map(index => (
        <View
          key={index}
          style={[
            styles.dot,
            { backgroundColor: index < digitCount ? colors.text : colors.border },
          ]}
        />
      ))}
    </View>
  );
}

export function PinSheet({ onAccept, onClose }: PinSheetProps): ReactElement {
  const { t } = useTranslation();
  const { haptics } = useServices();
  const kioskLock = useKioskLock();
  const [pin, setPin] = useState('');
  const [hasFailed, setHasFailed] = useState(false);
  const submission = useAsyncAction(async () => {
    const isCorrect = await kioskLock.verifyPin(pin);
    haptics.playPattern(isCorrect ? 'success' : 'refusal');
    setPin('');
    setHasFailed(!isCorrect && kioskLock.getRemainingLockoutMs() === 0);
    if (isCorrect) {
      await onAccept();
    }
  });
  // Re-renders the lockout countdown.
  useNowMs(SECOND_MS);
  const remainingLockoutMs = kioskLock.getRemainingLockoutMs();
  const isLockedOut = remainingLockoutMs > 0;

  function getStatusText(): string {
    if (isLockedOut) {
      return t('terminal.pin.lockout', { time: formatCountdown(remainingLockoutMs) });
    }
    return hasFailed
      ? t('terminal.pin.wrong', { count: kioskLock.getRemainingAttemptCount() })
      : t('terminal.pin.hint');
  }

  return (
    <Sheet title={t('terminal.pin.title')} onClose={onClose}>
      <PinDots digitCount={pin.length} />
      <Text
        aria-live="polite"
        align="center"
        tone={isLockedOut || hasFailed ? 'danger' : 'neutral'}
      >
        {getStatusText()}
      </Text>
      <ErrorNotice error={submission.error} />
      <PinKeypad
        pin={pin}
        isDisabled={isLockedOut || submission.isRunning}
        onChange={setPin}
        onSubmit={submission.runAction}
      />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  dots: { flexDirection: 'row', justifyContent: 'center', gap: spacing.lg, padding: spacing.sm },
  dot: { width: 16, height: 16, borderRadius: radius.pill },
});
