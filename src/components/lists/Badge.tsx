import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Tone } from '../../themes/colors';
import { useColors } from '../../themes/theme-context';
import { radius, spacing } from '../../themes/tokens';
import { Text } from '../text/Text';

interface BadgeProps {
  label: string;
  tone?: Tone;
  hasDot?: boolean;
  isLarge?: boolean;
}

export function Badge({ label, tone = 'neutral', hasDot, isLarge }: BadgeProps): ReactElement {
  const colors = useColors();
  return (
    <View style={[styles.badge, { backgroundColor: colors.toneTint[tone] }]}>
      {hasDot && <View style={[styles.dot, { backgroundColor: colors.toneText[tone] }]} />}
      <Text
        variant={isLarge ? 'subtitle' : 'caption'}
        weight="medium"
        tone={tone}
        numberOfLines={1}
        style={styles.label}
      >
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingHorizontal: 10,
    paddingVertical: spacing.xs,
    borderRadius: radius.pill,
  },
  dot: { width: 8, height: 8, borderRadius: radius.pill },
  label: { flexShrink: 1 },
});
