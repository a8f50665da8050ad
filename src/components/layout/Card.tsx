import type { PropsWithChildren, ReactElement } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import type { Tone } from '../../themes/colors';
import { useColors } from '../../themes/theme-context';
import { radius, spacing } from '../../themes/tokens';

interface CardProps extends PropsWithChildren {
  stripeTone?: Tone;
  /** Removes the padding, for rows that bring their own. */
  isFlush?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function Card({ stripeTone, isFlush, style, children }: CardProps): ReactElement {
  const colors = useColors();
  return (
    <View
      style={[styles.card, !isFlush && styles.padded, { backgroundColor: colors.surface }, style]}
    >
      {children}
      {stripeTone && (
        <View style={[styles.stripe, { backgroundColor: colors.toneFill[stripeTone] }]} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  card: { borderRadius: radius.card, overflow: 'hidden' },
  padded: { padding: spacing.lg, gap: spacing.md },
  stripe: { position: 'absolute', left: 0, top: 0, bottom: 0, width: 5 },
});
