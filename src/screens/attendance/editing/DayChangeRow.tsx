import type { DayChange } from '@tapsheet/core/use-cases/months/month-previews';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { getBalanceTone } from '../../../components/attendance/record-appearance';
import { Text } from '../../../components/text/Text';
import { useFormatters } from '../../../hooks/useFormatters';
import { spacing } from '../../../themes/tokens';
import { listAbsenceStats } from '../absence-hours';
import { useMonthContext } from '../month/month-context';
import { TextParts, toTextPart, type TextPart } from '../TextParts';

export function DayChangeRow({ before, after }: DayChange): ReactElement {
  const { t } = useTranslation();
  const { formatWeekdayDate, formatDuration, formatBalance } = useFormatters();
  const { interruptionTypes } = useMonthContext().view.calculationInput;
  const absenceParts = listAbsenceStats(t, formatDuration, after.absenceH, interruptionTypes).map(
    toTextPart,
  );
  const hasWorkedPart = absenceParts.length === 0 || before.workedH + after.workedH > 0;
  const workedText = `${t('common.figures.worked')} ${formatDuration(after.workedH)}`;
  const parts: TextPart[] = [
    ...(hasWorkedPart ? [{ text: workedText }] : []),
    ...absenceParts,
    ...after.flags.map((flag): TextPart => ({
      text: t(`common.findings.${flag}`),
      tone: 'danger',
    })),
  ];
  const dateText = formatWeekdayDate(after.date);
  const balanceText = formatBalance(after.balanceH);
  const labelParts = [
    dateText,
    ...parts.map(part => part.text),
    `${t('common.figures.balance')} ${balanceText}`,
  ];
  return (
    <View accessible aria-label={labelParts.join(', ')} style={styles.row}>
      <View style={styles.texts}>
        <Text weight="medium">{dateText}</Text>
        <TextParts parts={parts} />
      </View>
      <View>
        <Text weight="medium" align="right" tone={getBalanceTone(after.balanceH)}>
          {balanceText}
        </Text>
        <Text variant="caption" align="right" tone="neutral">
          {before.balanceH === after.balanceH
            ? t('common.figures.balance')
            : t('attendance.preview.previousBalance', { balance: formatBalance(before.balanceH) })}
        </Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: 10,
  },
  texts: { flex: 1 },
});
