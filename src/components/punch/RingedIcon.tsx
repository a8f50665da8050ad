import type { LucideIcon } from 'lucide-react-native';
import { useEffect, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useReducedMotion,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';
import type { Tone } from '../../themes/colors';
import { useColors } from '../../themes/theme-context';
import { radius } from '../../themes/tokens';

const PULSE_DURATION_MS = 1400;
const ENTRY_DURATION_MS = 350;
const MIN_RING_SCALE = 0.86;

interface RingedIconProps {
  icon: LucideIcon;
  /** The diameter of the outer ring. */
  size: number;
  tone?: Tone;
  /** Without it the rings expand once. */
  isPulsing?: boolean;
}

/** An icon on a disc inside two translucent rings. */
export function RingedIcon({
  icon: Icon,
  size,
  tone = 'success',
  isPulsing,
}: RingedIconProps): ReactElement {
  const colors = useColors();
  const isMotionReduced = useReducedMotion();
  const scale = useSharedValue(isMotionReduced ? 1 : MIN_RING_SCALE);
  const scaleStyle = useAnimatedStyle(() => ({ transform: [{ scale: scale.value }] }));
  const fill = { backgroundColor: colors.toneFill[tone] };

  useEffect(() => {
    scale.value = isPulsing
      ? withRepeat(withTiming(1, { duration: PULSE_DURATION_MS }), -1, true)
      : withTiming(1, { duration: ENTRY_DURATION_MS });
  }, [scale, isPulsing]);

  return (
    <View aria-hidden style={{ width: size, height: size }}>
      <Animated.View style={[styles.circle, styles.outerRing, fill, scaleStyle]} />
      <Animated.View style={[styles.circle, styles.innerRing, fill, scaleStyle]} />
      <View style={[styles.circle, styles.disc, fill]}>
        <Icon
          size={size * 0.28}
          color={tone === 'success' ? colors.onPrimary : colors.background}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  circle: { position: 'absolute', borderRadius: radius.pill },
  outerRing: { inset: 0, opacity: 0.1 },
  innerRing: { inset: '11%', opacity: 0.2 },
  disc: { inset: '22%', alignItems: 'center', justifyContent: 'center' },
});
