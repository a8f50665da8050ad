import type { Device } from '@tapsheet/core/model/device';
import Smartphone from 'lucide-react-native/icons/smartphone';
import Nfc from 'lucide-react-native/icons/nfc';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Touchable } from '../../../components/buttons/Touchable';
import { IconBadge } from '../../../components/lists/IconBadge';
import { Text } from '../../../components/text/Text';
import { useColors } from '../../../themes/theme-context';
import { radius, spacing } from '../../../themes/tokens';

const MODE_OPTIONS = [
  { mode: 'terminal', icon: Nfc },
  { mode: 'mobile', icon: Smartphone },
] as const;

interface ModeChoiceProps {
  value: Device['mode'];
  isTerminalDisabled: boolean;
  onChange: (mode: Device['mode']) => void;
}

export function ModeChoice({ value, isTerminalDisabled, onChange }: ModeChoiceProps): ReactElement {
  const { t } = useTranslation();
  const colors = useColors();
  return (
    <View role="radiogroup" style={styles.row}>
      {MODE_OPTIONS.map(({ mode, icon }) => {
        const isSelected = mode === value;
        const label = t(`terminal.setup.modes.${mode}.label`);
        const hint = t(`terminal.setup.modes.${mode}.hint`);
        const borderColor = isSelected ? colors.toneText.success : colors.surface;
        return (
          <Touchable
            key={mode}
            role="radio"
            aria-checked={isSelected}
            label={`${label}, ${hint}`}
            disabled={mode === 'terminal' && isTerminalDisabled}
            onPress={() => onChange(mode)}
            style={[styles.option, { backgroundColor: colors.surface, borderColor }]}
          >
            <IconBadge icon={icon} tone={isSelected ? 'success' : 'neutral'} size={40} />
            <View>
              <Text variant="subtitle">{label}</Text>
              <Text variant="caption" tone="neutral">
                {hint}
              </Text>
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.md },
  option: {
    flex: 1,
    gap: spacing.sm,
    padding: spacing.md,
    borderWidth: 2,
    borderRadius: radius.card,
  },
});
