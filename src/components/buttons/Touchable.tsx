import type { ReactElement } from 'react';
import {
  Pressable,
  StyleSheet,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import { useColors } from '../../themes/theme-context';

export interface TouchableProps extends Omit<PressableProps, 'style'> {
  /** What TalkBack reads. */
  label: string;
  style?: StyleProp<ViewStyle>;
}

/** The base of every control: a role, a label and press feedback. */
export function Touchable({ label, style, ...props }: TouchableProps): ReactElement {
  const colors = useColors();
  return (
    <Pressable
      role="button"
      aria-label={label}
      android_ripple={{ color: colors.ripple, foreground: true }}
      style={({ pressed }) => [
        styles.base,
        style,
        pressed && styles.pressed,
        props.disabled && !props['aria-busy'] && styles.disabled,
      ]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  // Clips the ripple to rounded corners.
  base: { overflow: 'hidden' },
  pressed: { opacity: 0.8 },
  disabled: { opacity: 0.45 },
});
