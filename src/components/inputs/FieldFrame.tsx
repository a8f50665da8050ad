import type { PropsWithChildren, ReactElement } from 'react';
import { StyleSheet, View, type ViewStyle } from 'react-native';
import type { ThemeColors } from '../../themes/colors';
import { radius, sizes, spacing } from '../../themes/tokens';
import { Text } from '../text/Text';

export interface FieldFrameProps {
  label: string;
  hint?: string;
  /** Replaces the hint. */
  error?: string;
}

/** The filled box that text fields and pickers share. */
export function getFieldBoxStyle(
  colors: ThemeColors,
  hasError: boolean,
  isFocused = false,
): ViewStyle[] {
  const idleBorderColor = isFocused ? colors.toneText.success : colors.surface;
  return [
    styles.box,
    {
      backgroundColor: colors.surface,
      borderColor: hasError ? colors.toneText.danger : idleBorderColor,
    },
  ];
}

/** A visible label above a control, and its hint or error below. */
export function FieldFrame({
  label,
  hint,
  error,
  children,
}: PropsWithChildren<FieldFrameProps>): ReactElement {
  const note = error ?? hint;
  return (
    <View style={styles.frame}>
      <Text variant="caption" weight="medium" tone="neutral">
        {label}
      </Text>
      {children}
      {note ? (
        <Text aria-live="polite" variant="caption" tone={error ? 'danger' : 'neutral'}>
          {note}
        </Text>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { gap: 6 },
  box: {
    minHeight: sizes.control,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    borderWidth: 1,
    borderRadius: radius.card,
  },
});
