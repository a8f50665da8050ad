import type { PunchAction } from '@tapsheet/core/timesheet/next-actions';
import { clamp } from 'es-toolkit';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { describeRecord } from '../../components/attendance/record-appearance';
import { Touchable } from '../../components/buttons/Touchable';
import { getPrimaryActionColors } from '../../components/punch/punch-appearance';
import { Text } from '../../components/text/Text';
import { useIsCompactHeight } from '../../hooks/useIsCompactHeight';
import { useIsTablet } from '../../hooks/useIsTablet';
import { useCachedCatalogs } from '../../hooks/useSync';
import { useColors } from '../../themes/theme-context';
import { radius, spacing } from '../../themes/tokens';

const WINDOW_HEIGHT_FRACTION = 0.23;
const MIN_DIAMETER = 160;
const MAX_DIAMETER = 208;

interface PunchButtonProps {
  action: PunchAction;
  onPress: (action: PunchAction) => void;
}

export function PunchButton({ action, onPress }: PunchButtonProps): ReactElement {
  const { t } = useTranslation();
  const { height } = useWindowDimensions();
  const { label, icon: Icon } = describeRecord(t, action, useCachedCatalogs().interruptionTypes);
  const { backgroundColor, color } = getPrimaryActionColors(useColors(), action);
  const isCompactHeight = useIsCompactHeight();
  const diameter =
    useIsTablet() && !isCompactHeight
      ? MAX_DIAMETER
      : clamp(height * WINDOW_HEIGHT_FRACTION, MIN_DIAMETER, MAX_DIAMETER);
  return (
    <View style={[styles.ring, { borderColor: backgroundColor }]}>
      <Touchable
        label={label}
        onPress={() => onPress(action)}
        style={[styles.button, { width: diameter, height: diameter, backgroundColor }]}
      >
        <Icon size={40} color={color} strokeWidth={1.8} />
        <Text
          variant={action.type === 'interruptionEnd' ? 'subtitle' : 'title'}
          weight="bold"
          align="center"
          numberOfLines={3}
          maxFontSizeMultiplier={1.15}
          style={{ color }}
        >
          {label}
        </Text>
      </Touchable>
    </View>
  );
}

const styles = StyleSheet.create({
  ring: {
    alignSelf: 'center',
    marginVertical: spacing.xs,
    padding: spacing.sm,
    borderWidth: 3,
    borderRadius: radius.pill,
  },
  button: {
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    padding: spacing.md,
    borderRadius: radius.pill,
  },
});
