import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Tone } from '../../themes/colors';
import { useColors } from '../../themes/theme-context';
import { radius, sizes, spacing } from '../../themes/tokens';
import { Text } from '../text/Text';
import { Touchable } from './Touchable';

const MAX_BADGE_COUNT = 99;

interface IconButtonProps {
  icon: LucideIcon;
  label: string;
  onPress: () => void;
  tone?: Tone;
  badgeCount?: number;
  isDisabled?: boolean;
}

export function IconButton({
  icon: Icon,
  label,
  onPress,
  tone,
  badgeCount = 0,
  isDisabled,
}: IconButtonProps): ReactElement {
  const colors = useColors();
  const hasBadge = badgeCount > 0;
  const { backgroundColor, color } = tone
    ? { backgroundColor: colors.toneText[tone], color: colors.background }
    : { backgroundColor: colors.primary, color: colors.onPrimary };
  return (
    <View>
      <Touchable
        label={hasBadge ? `${label}, ${badgeCount}` : label}
        onPress={() => onPress()}
        disabled={isDisabled}
        style={styles.button}
      >
        <Icon size={sizes.icon} color={tone ? colors.toneText[tone] : colors.text} />
      </Touchable>
      {hasBadge && (
        <View aria-hidden style={[styles.badge, { backgroundColor }]}>
          <Text variant="caption" weight="bold" allowFontScaling={false} style={{ color }}>
            {badgeCount > MAX_BADGE_COUNT ? `${MAX_BADGE_COUNT}+` : badgeCount}
          </Text>
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  button: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
  },
  badge: {
    position: 'absolute',
    top: 2,
    right: 2,
    minWidth: 18,
    alignItems: 'center',
    paddingHorizontal: spacing.xs,
    borderRadius: radius.pill,
    pointerEvents: 'none',
  },
});
