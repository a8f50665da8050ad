import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';
import { useColors } from '../../themes/theme-context';
import { radius } from '../../themes/tokens';
import { ListRow, type ListRowProps } from '../lists/ListRow';

const THUMB_TRAVEL = 20;
const THUMB_DURATION_MS = 150;

interface SwitchRowProps extends Pick<ListRowProps, 'icon' | 'isDisabled'> {
  label: string;
  hint?: string;
  value: boolean;
  onChange: (value: boolean) => void;
}

/** A row that toggles as a whole. Put it in a `RowGroup`. */
export function SwitchRow({
  label,
  hint,
  icon,
  isDisabled,
  value,
  onChange,
}: SwitchRowProps): ReactElement {
  const colors = useColors();
  const thumbStyle = useAnimatedStyle(() => ({
    transform: [
      { translateX: withTiming(value ? THUMB_TRAVEL : 0, { duration: THUMB_DURATION_MS }) },
    ],
  }));
  return (
    <ListRow
      role="switch"
      aria-checked={value}
      title={label}
      subtitle={hint}
      icon={icon}
      isDisabled={isDisabled}
      onPress={() => onChange(!value)}
      trailing={
        <View
          style={[
            styles.track,
            { backgroundColor: colors.toneFill[value ? 'success' : 'neutral'] },
          ]}
        >
          <Animated.View
            style={[styles.thumb, { backgroundColor: colors.switchThumb }, thumbStyle]}
          />
        </View>
      }
    />
  );
}

const styles = StyleSheet.create({
  track: { width: 48, padding: 3, borderRadius: radius.pill },
  thumb: { width: 22, height: 22, borderRadius: radius.pill },
});
