import { compact } from 'es-toolkit';
import type { LucideIcon } from 'lucide-react-native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Tone } from '../../themes/colors';
import { useColors } from '../../themes/theme-context';
import { sizes, spacing } from '../../themes/tokens';
import { Touchable, type TouchableProps } from '../buttons/Touchable';
import { Text } from '../text/Text';
import { Badge } from './Badge';

export interface ListRowProps extends Pick<TouchableProps, 'role' | 'aria-checked' | 'aria-label'> {
  title: string;
  subtitle?: string;
  /** Colours the title and the icon. */
  tone?: Tone;
  subtitleTone?: Tone;
  icon?: LucideIcon;
  /** An `Avatar` or an `IconBadge`. */
  leading?: ReactNode;
  value?: string;
  badge?: { label: string; tone?: Tone };
  /** Replaces the chevron of a pressable row; null removes it. */
  trailing?: ReactNode;
  onPress?: () => void;
  isDisabled?: boolean;
  /** Uses the terminal's touch target. */
  isLarge?: boolean;
}

export function ListRow({
  title,
  subtitle,
  tone,
  subtitleTone = 'neutral',
  icon: Icon,
  leading,
  value,
  badge,
  trailing,
  onPress,
  isDisabled,
  isLarge,
  ...accessibilityProps
}: ListRowProps): ReactElement {
  const colors = useColors();
  const content = (
    <>
      {Icon && <Icon size={sizes.icon} color={tone ? colors.toneText[tone] : colors.text} />}
      {leading}
      <View style={styles.texts}>
        <Text weight="medium" tone={tone}>
          {title}
        </Text>
        {subtitle ? (
          <Text variant="caption" tone={subtitleTone}>
            {subtitle}
          </Text>
        ) : null}
      </View>
      {value ? (
        <Text tone="neutral" align="right" style={styles.value}>
          {value}
        </Text>
      ) : null}
      {badge && (
        <View style={styles.value}>
          <Badge {...badge} />
        </View>
      )}
      {trailing}
    </>
  );
  if (!onPress) {
    return <View style={styles.row}>{content}</View>;
  }
  return (
    <Touchable
      label={compact([title, subtitle, value, badge?.label]).join(', ')}
      onPress={() => onPress()}
      disabled={isDisabled}
      style={[styles.row, isLarge && styles.largeRow]}
      {...accessibilityProps}
    >
      {content}
      {trailing === undefined && <ChevronRight size={20} color={colors.toneText.neutral} />}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: sizes.control,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: 10,
  },
  largeRow: { minHeight: sizes.terminalTouchTarget },
  texts: { flex: 1 },
  value: { maxWidth: '50%' },
});
