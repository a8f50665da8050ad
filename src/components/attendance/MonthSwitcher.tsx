import { addMonths, getMonthDateRange, getMonthOfDate } from '@tapsheet/core/timesheet/local-time';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useFormatters } from '../../hooks/useFormatters';
import { useServices } from '../../hooks/useRuntime';
import { radius, sizes } from '../../themes/tokens';
import { IconButton } from '../buttons/IconButton';
import { Touchable } from '../buttons/Touchable';
import { Text } from '../text/Text';

interface MonthSwitcherProps {
  /** `YYYY-MM`. */
  month: string;
  maxMonth?: string;
  onChange: (month: string) => void;
}

export function MonthSwitcher({ month, maxMonth, onChange }: MonthSwitcherProps): ReactElement {
  const { t } = useTranslation();
  const { dateTimePicker } = useServices();
  const monthText = useFormatters().formatMonth(month);

  async function pickMonth(): Promise<void> {
    const date = await dateTimePicker.pickDate({
      initialDate: getMonthDateRange(month).startDate,
      maxDate: maxMonth && getMonthDateRange(maxMonth).endDate,
    });
    if (date) {
      onChange(getMonthOfDate(date));
    }
  }

  return (
    <View style={styles.row}>
      <IconButton
        icon={ChevronLeft}
        label={t('common.previousMonth')}
        onPress={() => onChange(addMonths(month, -1))}
      />
      <Touchable
        label={`${t('common.chooseMonth')}, ${monthText}`}
        onPress={pickMonth}
        style={styles.month}
      >
        <Text variant="subtitle">{monthText}</Text>
      </Touchable>
      <IconButton
        icon={ChevronRight}
        label={t('common.nextMonth')}
        isDisabled={maxMonth !== undefined && month >= maxMonth}
        onPress={() => onChange(addMonths(month, 1))}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  month: {
    flex: 1,
    minHeight: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
  },
});
