import { upperFirst, xor } from 'es-toolkit';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Touchable } from '../../../components/buttons/Touchable';
import { FieldFrame } from '../../../components/inputs/FieldFrame';
import { Text } from '../../../components/text/Text';
import { useFormatters } from '../../../hooks/useFormatters';
import { useColors } from '../../../themes/theme-context';
import { radius, sizes } from '../../../themes/tokens';

const ISO_WEEKDAYS = [1, 2, 3, 4, 5, 6, 7];

interface WeekdayFieldProps {
  value: number[];
  onChange: (isoWeekdays: number[]) => void;
}

export function WeekdayField({ value, onChange }: WeekdayFieldProps): ReactElement {
  const { t } = useTranslation();
  const { formatWeekday } = useFormatters();
  const colors = useColors();
  return (
    <FieldFrame
      label={t('people.terms.workWeekdays')}
      hint={value.length === 0 ? t('people.terms.noWorkWeekdaysHint') : undefined}
    >
      <View style={styles.row}>
        {ISO_WEEKDAYS.map(isoWeekday => {
          const isSelected = value.includes(isoWeekday);
          const label = upperFirst(formatWeekday(isoWeekday));
          return (
            <Touchable
              key={isoWeekday}
              role="checkbox"
              aria-checked={isSelected}
              label={label}
              onPress={() => onChange(xor(value, [isoWeekday]).sort())}
              style={[
                styles.day,
                { backgroundColor: isSelected ? colors.primary : colors.surface },
              ]}
            >
              <Text
                weight={isSelected ? 'bold' : 'regular'}
                numberOfLines={1}
                style={{ color: isSelected ? colors.onPrimary : colors.toneText.neutral }}
              >
                {label}
              </Text>
            </Touchable>
          );
        })}
      </View>
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: 1, borderRadius: radius.card, overflow: 'hidden' },
  day: { flex: 1, minHeight: sizes.touchTarget, alignItems: 'center', justifyContent: 'center' },
});
