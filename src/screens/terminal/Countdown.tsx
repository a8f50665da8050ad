import { useEffect, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import Animated, {
  Easing,
  ReduceMotion,
  useAnimatedStyle,
  useReducedMotion,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import { useTimeout } from '../../hooks/useTimeout';
import type { Tone } from '../../themes/colors';
import { useColors } from '../../themes/theme-context';

const REDUCED_MOTION_STEP_COUNT = 5;

interface CountdownProps {
  durationMs: number;
  tone: Tone;
  /** Must be a stable function. To restart the countdown, change the `key`. */
  onTimeout: () => void;
}

/** A bar that empties over `durationMs`: smoothly, or in steps when motion is reduced. */
export function Countdown({ durationMs, tone, onTimeout }: CountdownProps): ReactElement {
  const colors = useColors();
  const isMotionReduced = useReducedMotion();
  const fraction = useSharedValue(1);
  const widthStyle = useAnimatedStyle(() => {
    const steppedFraction =
      Math.ceil(fraction.value * REDUCED_MOTION_STEP_COUNT) / REDUCED_MOTION_STEP_COUNT;
    return { transform: [{ scaleX: isMotionReduced ? steppedFraction : fraction.value }] };
  });

  useEffect(() => {
    fraction.value = withTiming(0, {
      duration: durationMs,
      easing: Easing.linear,
      reduceMotion: ReduceMotion.Never,
    });
  }, [fraction, durationMs]);

  useTimeout(onTimeout, durationMs);

  return (
    <Animated.View style={[styles.bar, { backgroundColor: colors.toneFill[tone] }, widthStyle]} />
  );
}

const styles = StyleSheet.create({
  bar: { height: 8, transformOrigin: 'left' },
});
