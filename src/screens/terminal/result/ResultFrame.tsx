import type { LucideIcon } from 'lucide-react-native';
import { useEffect, type PropsWithChildren, type ReactElement } from 'react';
import { AccessibilityInfo, ScrollView, StyleSheet, View } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import Svg, { Defs, RadialGradient, Rect, Stop } from 'react-native-svg';
import { RingedIcon } from '../../../components/punch/RingedIcon';
import { useIsCompactHeight } from '../../../hooks/useIsCompactHeight';
import type { Tone } from '../../../themes/colors';
import { useColors } from '../../../themes/theme-context';
import { spacing } from '../../../themes/tokens';
import { Countdown } from '../Countdown';
import { TerminalText } from '../TerminalText';
import { useTerminalLayout } from '../useTerminalLayout';

const RESULT_TIMEOUT_MS = 5000;

interface ResultFrameProps extends PropsWithChildren {
  tone: Tone;
  icon: LucideIcon;
  title: string;
  message: string;
  timeoutMs?: number;
  onDone: () => void;
}

function GradientBackground({ tone }: { tone: Tone }): ReactElement {
  const color = useColors().toneFill[tone];
  return (
    <View aria-hidden style={StyleSheet.absoluteFill}>
      <Svg width="100%" height="100%" viewBox="0 0 100 100" preserveAspectRatio="xMidYMid slice">
        <Defs>
          <RadialGradient id="result-gradient" cx="50%" cy="38%" fx="50%" fy="38%" r="48%">
            <Stop offset={0} stopColor={color} stopOpacity={0.24} />
            <Stop offset={1} stopColor={color} stopOpacity={0} />
          </RadialGradient>
        </Defs>
        <Rect width={100} height={100} fill="url(#result-gradient)" />
      </Svg>
    </View>
  );
}

/** Fills the terminal with the result of a tap, until a countdown ends. */
export function ResultFrame({
  tone,
  icon,
  title,
  message,
  timeoutMs = RESULT_TIMEOUT_MS,
  onDone,
  children,
}: ResultFrameProps): ReactElement {
  const { scaleSize } = useTerminalLayout();
  const isCompactHeight = useIsCompactHeight();

  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(`${title}. ${message}`);
  }, [title, message]);

  return (
    <SafeAreaView style={styles.frame}>
      <GradientBackground tone={tone} />
      <ScrollView contentContainerStyle={[styles.content, { gap: scaleSize(24) }]}>
        <RingedIcon icon={icon} tone={tone} size={scaleSize(isCompactHeight ? 140 : 232)} />
        <View style={styles.texts}>
          <TerminalText role="heading" variant="hero" align="center">
            {title}
          </TerminalText>
          <TerminalText variant="lead" align="center">
            {message}
          </TerminalText>
        </View>
        {children}
      </ScrollView>
      <Countdown durationMs={timeoutMs} tone={tone} onTimeout={onDone} />
    </SafeAreaView>
  );
}

const styles = StyleSheet.create({
  frame: { flex: 1 },
  content: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', padding: spacing.xl },
  texts: { maxWidth: 880, gap: spacing.sm },
});
