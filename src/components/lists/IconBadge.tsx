import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Tone } from '../../themes/colors';
import { useColors } from '../../themes/theme-context';
import { radius } from '../../themes/tokens';

interface IconBadgeProps {
  icon: LucideIcon;
  tone?: Tone;
  size?: number;
}

export function IconBadge({
  icon: Icon,
  tone = 'neutral',
  size = 36,
}: IconBadgeProps): ReactElement {
  const colors = useColors();
  return (
    <View
      style={[styles.circle, { width: size, height: size, backgroundColor: colors.toneTint[tone] }]}
    >
      <Icon size={Math.round(size * 0.52)} color={colors.toneText[tone]} />
    </View>
  );
}

const styles = StyleSheet.create({
  circle: { alignItems: 'center', justifyContent: 'center', borderRadius: radius.pill },
});
