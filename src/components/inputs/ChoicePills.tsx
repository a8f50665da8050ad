import type { ReactElement } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useColors } from '../../themes/theme-context';
import { radius, sizes, spacing } from '../../themes/tokens';
import { Touchable } from '../buttons/Touchable';
import type { Option } from '../sheets/OptionSheet';
import { Text } from '../text/Text';

interface ChoicePillsProps<Value> {
  options: Option<Value>[];
  value: Value;
  onChange: (value: Value) => void;
  /** Uses the terminal's touch target. */
  isLarge?: boolean;
}

/** One choice from a row of pills. The row scrolls through the screen margins of its parent. */
export function ChoicePills<Value>({
  options,
  value,
  onChange,
  isLarge,
}: ChoicePillsProps<Value>): ReactElement {
  const colors = useColors();
  return (
    <ScrollView
      horizontal
      role="radiogroup"
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.row}
      contentContainerStyle={styles.content}
    >
      {options.map(option => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={String(option.value)}
            role="radio"
            aria-checked={isSelected}
            label={option.label}
            android_ripple={null}
            onPress={() => onChange(option.value)}
            style={[styles.target, isLarge && styles.largeTarget]}
          >
            <View
              style={[
                styles.pill,
                isLarge && styles.largePill,
                { backgroundColor: isSelected ? colors.text : colors.surface },
              ]}
            >
              <Text
                weight="medium"
                numberOfLines={1}
                style={isSelected && { color: colors.background }}
              >
                {option.label}
              </Text>
            </View>
          </Touchable>
        );
      })}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  row: { flexGrow: 0, flexShrink: 0, marginHorizontal: -spacing.lg },
  content: { gap: spacing.sm, paddingHorizontal: spacing.lg },
  target: { minHeight: sizes.touchTarget, justifyContent: 'center' },
  largeTarget: { minHeight: sizes.terminalTouchTarget },
  largePill: { paddingHorizontal: spacing.xl, paddingVertical: spacing.md },
  pill: {
    maxWidth: 260,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
    borderRadius: radius.pill,
  },
});
