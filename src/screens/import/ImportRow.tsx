import type { ImportField, RowResult, RowStatus } from '@tapsheet/core/api/employee-import';
import { compact } from 'es-toolkit';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Badge } from '../../components/lists/Badge';
import { Text } from '../../components/text/Text';
import { useIsTablet } from '../../hooks/useIsTablet';
import type { Tone } from '../../themes/colors';
import { spacing } from '../../themes/tokens';
import { useImportTexts } from './useImportTexts';

const TONE_BY_STATUS: Record<RowStatus, Tone> = {
  refused: 'danger',
  created: 'success',
  updated: 'info',
  unchanged: 'neutral',
};
const NEW_EMPLOYEE_FIELDS: ImportField[] = [
  'centreCode',
  'centre',
  'hourlyRate',
  'dailyFundHours',
  'workWeekdays',
  'employedFrom',
  'chipUid',
];

export function ImportRow({ row }: { row: RowResult }): ReactElement {
  const { t } = useTranslation();
  const isTablet = useIsTablet();
  const { formatValue, describeError } = useImportTexts();
  const { rowNumber, status, values } = row;
  const [title, ...subtitles] = compact([
    values.name,
    t('files.import.row', { rowNumber }),
    values.personalNo,
  ]);
  const detailLines =
    status === 'created'
      ? [compact(NEW_EMPLOYEE_FIELDS.map(field => formatValue(values, field))).join(' · ')]
      : [
          ...row.errors.map(describeError),
          ...row.changedFields.map(
            field => `${t(`files.import.fields.${field}`)}: ${formatValue(values, field)}`,
          ),
        ];
  const details = detailLines.map((line, index) => (
    <Text key={index} variant="caption" tone={status === 'refused' ? 'danger' : undefined}>
      {line}
    </Text>
  ));

  return (
    <View accessible style={styles.row}>
      <View style={styles.heading}>
        <View style={styles.identity}>
          <Text weight="medium">{title}</Text>
          {subtitles.length > 0 && (
            <Text variant="caption" tone="neutral">
              {subtitles.join(' · ')}
            </Text>
          )}
        </View>
        {isTablet && <View style={styles.detailColumn}>{details}</View>}
        <View style={isTablet && styles.statusColumn}>
          <Badge label={t(`files.import.statuses.${status}`)} tone={TONE_BY_STATUS[status]} />
        </View>
      </View>
      {!isTablet && details}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { gap: spacing.xs, paddingHorizontal: spacing.lg, paddingVertical: spacing.md },
  heading: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  identity: { flex: 1 },
  detailColumn: { flex: 2, gap: spacing.xs },
  statusColumn: { width: 128, alignItems: 'flex-end' },
});
