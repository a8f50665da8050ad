import type { LucideIcon } from 'lucide-react-native';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet, View } from 'react-native';
import { useColors } from '../../themes/theme-context';
import { sizes, spacing } from '../../themes/tokens';
import { IconButton } from '../buttons/IconButton';
import { Touchable } from '../buttons/Touchable';
import { Text } from '../text/Text';
import { FieldFrame, getFieldBoxStyle, type FieldFrameProps } from './FieldFrame';

export interface PickerBaseProps extends FieldFrameProps {
  icon?: LucideIcon;
  placeholder?: string;
}

interface PickerFieldProps extends PickerBaseProps {
  valueText: string | undefined;
  onPress: () => void;
  hasChevron?: boolean;
  /** Adds a button that clears the value. */
  onClear?: () => void;
}

/** Looks like a text field, and opens a sheet or a system dialog. */
export function PickerField({
  label,
  hint,
  error,
  icon: Icon,
  placeholder,
  valueText,
  onPress,
  hasChevron,
  onClear,
}: PickerFieldProps): ReactElement {
  const { t } = useTranslation();
  const colors = useColors();
  const text = valueText || placeholder || t('common.choose');

  function handlePress(): void {
    Keyboard.dismiss();
    onPress();
  }

  return (
    <FieldFrame label={label} hint={hint} error={error}>
      <View style={styles.container}>
        <Touchable
          label={`${label}, ${text}`}
          onPress={handlePress}
          style={[getFieldBoxStyle(colors, error !== undefined), onClear && styles.clearable]}
        >
          {Icon && <Icon size={20} color={colors.toneText.neutral} />}
          <Text
            variant="subtitle"
            weight="regular"
            tone={valueText ? undefined : 'neutral'}
            numberOfLines={2}
            style={styles.value}
          >
            {text}
          </Text>
          {hasChevron && <ChevronDown size={20} color={colors.toneText.neutral} />}
        </Touchable>
        {onClear && (
          <View style={styles.clearButton}>
            <IconButton
              icon={X}
              label={`${t('common.clear')}: ${label}`}
              tone="neutral"
              onPress={onClear}
            />
          </View>
        )}
      </View>
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  container: { justifyContent: 'center' },
  value: { flex: 1, paddingVertical: spacing.sm },
  clearable: { paddingRight: sizes.control },
  clearButton: { position: 'absolute', right: spacing.xs },
});
