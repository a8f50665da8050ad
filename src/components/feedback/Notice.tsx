import type { LucideIcon } from 'lucide-react-native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Info from 'lucide-react-native/icons/info';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Tone } from '../../themes/colors';
import { useColors } from '../../themes/theme-context';
import { radius, sizes, spacing } from '../../themes/tokens';
import { Touchable } from '../buttons/Touchable';
import { Text } from '../text/Text';

interface NoticeProps {
  message: string;
  tone?: Tone;
  icon?: LucideIcon;
  onPress?: () => void;
}

/** A tinted banner inside a screen or a sheet. */
export function Notice({
  message,
  tone = 'neutral',
  icon: Icon = Info,
  onPress,
}: NoticeProps): ReactElement {
  const colors = useColors();
  const style = [styles.notice, { backgroundColor: colors.toneTint[tone] }];
  const content = (
    <>
      <Icon size={20} color={colors.toneText[tone]} />
      <Text tone={tone} style={styles.message}>
        {message}
      </Text>
    </>
  );
  if (!onPress) {
    return (
      <View accessible aria-live="polite" style={style}>
        {content}
      </View>
    );
  }
  return (
    <Touchable label={message} onPress={() => onPress()} style={style}>
      {content}
      <ChevronRight size={20} color={colors.toneText[tone]} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  notice: {
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
    borderRadius: radius.card,
  },
  message: { flex: 1 },
});
