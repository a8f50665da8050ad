import type { LucideIcon } from 'lucide-react-native';
import { useState, type ReactElement, type ReactNode, type Ref } from 'react';
import { StyleSheet, TextInput, View, type TextInputProps } from 'react-native';
import { useColors } from '../../themes/theme-context';
import { fontFamilies, sizes, spacing, typography } from '../../themes/tokens';
import { Text } from '../text/Text';
import { getFieldBoxStyle } from './FieldFrame';

export interface TextBoxProps extends Omit<TextInputProps, 'style' | 'onFocus' | 'onBlur'> {
  label: string;
  icon?: LucideIcon;
  /** A unit after the value, such as "Kč". */
  unit?: string;
  /** An `IconButton` at the right edge. */
  trailingButton?: ReactNode;
  hasError?: boolean;
  /** Uses the terminal's touch target. */
  isLarge?: boolean;
  onBlur?: () => void;
  ref?: Ref<TextInput>;
}

/** The filled input without a visible label. Screens use `TextField` or `SearchField`. */
export function TextBox({
  label,
  icon: Icon,
  unit,
  trailingButton,
  hasError = false,
  isLarge,
  onBlur,
  ...inputProps
}: TextBoxProps): ReactElement {
  const colors = useColors();
  const [isFocused, setIsFocused] = useState(false);

  function handleBlur(): void {
    setIsFocused(false);
    onBlur?.();
  }

  return (
    <View style={getFieldBoxStyle(colors, hasError, isFocused)}>
      {Icon && <Icon size={20} color={colors.toneText.neutral} />}
      <TextInput
        aria-label={label}
        placeholderTextColor={colors.toneText.neutral}
        cursorColor={colors.toneText.success}
        onFocus={() => setIsFocused(true)}
        onBlur={handleBlur}
        style={[
          styles.input,
          isLarge && styles.largeInput,
          { color: inputProps.readOnly ? colors.toneText.neutral : colors.text },
        ]}
        {...inputProps}
      />
      {unit ? <Text tone="neutral">{unit}</Text> : null}
      {trailingButton && <View style={styles.trailingButton}>{trailingButton}</View>}
    </View>
  );
}

const styles = StyleSheet.create({
  // The box draws the focus outline.
  input: {
    flex: 1,
    minWidth: 0,
    alignSelf: 'stretch',
    paddingHorizontal: 0,
    paddingVertical: spacing.md,
    fontFamily: fontFamilies.regular,
    fontSize: typography.subtitle.fontSize,
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  largeInput: { minHeight: sizes.terminalTouchTarget },
  trailingButton: { marginRight: -spacing.md },
});
