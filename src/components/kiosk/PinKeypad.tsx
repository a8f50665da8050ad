import type { LucideIcon } from 'lucide-react-native';
import Check from 'lucide-react-native/icons/check';
import Delete from 'lucide-react-native/icons/delete';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useColors } from '../../themes/theme-context';
import { radius, sizes, spacing } from '../../themes/tokens';
import { Touchable } from '../buttons/Touchable';
import { MAX_PIN_LENGTH, MIN_PIN_LENGTH } from '../devices/device-form-schema';
import { Text } from '../text/Text';

const DIGIT_ROWS = ['123', '456', '789'];

interface PinKeyProps {
  label: string;
  /** Drawn instead of the label. */
  icon?: LucideIcon;
  isPrimary?: boolean;
  isDisabled: boolean;
  onPress: () => void;
}

function PinKey({ label, icon: Icon, isPrimary, isDisabled, onPress }: PinKeyProps): ReactElement {
  const colors = useColors();
  return (
    <Touchable
      label={label}
      disabled={isDisabled}
      onPress={() => onPress()}
      style={[styles.key, { backgroundColor: isPrimary ? colors.primary : colors.surface }]}
    >
      {Icon ? (
        <Icon size={28} color={isPrimary ? colors.onPrimary : colors.text} />
      ) : (
        <Text variant="display" weight="regular">
          {label}
        </Text>
      )}
    </Touchable>
  );
}

interface PinKeypadProps {
  pin: string;
  isDisabled: boolean;
  onChange: (pin: string) => void;
  onSubmit: () => void;
}

export function PinKeypad({ pin, isDisabled, onChange, onSubmit }: PinKeypadProps): ReactElement {
  const { t } = useTranslation();

  function renderDigit(digit: string): ReactElement {
    return (
      <PinKey
        key={digit}
        label={digit}
        isDisabled={isDisabled}
        onPress={() => onChange((pin + digit).slice(0, MAX_PIN_LENGTH))}
      />
    );
  }

  return (
    <View style={styles.keypad}>
      {DIGIT_ROWS.map(digits => (
        <View key={digits} style={styles.row}>
          {[...digits].map(renderDigit)}
        </View>
      ))}
      <View style={styles.row}>
        <PinKey
          label={t('terminal.pin.deleteDigit')}
          icon={Delete}
          isDisabled={isDisabled || pin === ''}
          onPress={() => onChange(pin.slice(0, -1))}
        />
        {renderDigit('0')}
        <PinKey
          label={t('terminal.pin.submit')}
          icon={Check}
          isPrimary
          isDisabled={isDisabled || pin.length < MIN_PIN_LENGTH}
          onPress={onSubmit}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  keypad: { width: '100%', maxWidth: 400, alignSelf: 'center', gap: spacing.sm },
  row: { flexDirection: 'row', gap: spacing.sm },
  key: {
    flex: 1,
    height: sizes.terminalTouchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
  },
});
