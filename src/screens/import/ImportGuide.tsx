import type { ImportField, ImportValues } from '@tapsheet/core/api/employee-import';
import FileSpreadsheet from 'lucide-react-native/icons/file-spreadsheet';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Card } from '../../components/layout/Card';
import { Columns } from '../../components/layout/Columns';
import { ScrollContent } from '../../components/layout/ScrollContent';
import { IconBadge } from '../../components/lists/IconBadge';
import { Text } from '../../components/text/Text';
import { spacing } from '../../themes/tokens';
import { useImportTexts } from './useImportTexts';

const REQUIRED_EXAMPLES: ImportValues = {
  personalNo: '00042',
  name: 'Jana Nováková',
  centre: 'Výroba',
  hourlyRate: 187.5,
};
const OPTIONAL_EXAMPLES: ImportValues = {
  dailyFundHours: 7.5,
  workWeekdays: [1, 2, 4],
  hasOvernightShifts: false,
  hasAutomaticBreak: true,
  employedFrom: '2024-03-01',
  employedUntil: '2028-12-31',
  validFrom: '2027-01-01',
  chipUid: '04A1B2C3',
};

function ColumnExamples({ title, values }: { title: string; values: ImportValues }): ReactElement {
  const { t } = useTranslation();
  const { formatValue } = useImportTexts();
  return (
    <Card>
      <Text role="heading" variant="caption" weight="medium" tone="neutral">
        {title}
      </Text>
      {(Object.keys(values) as ImportField[]).map(field => (
        <View key={field} accessible style={styles.row}>
          <Text weight="medium" style={styles.fill}>
            {t(`files.import.fields.${field}`)}
          </Text>
          <Text tone="neutral">{formatValue(values, field)}</Text>
        </View>
      ))}
    </Card>
  );
}

/** Says what the file should contain. */
export function ImportGuide(): ReactElement {
  const { t } = useTranslation();
  return (
    <ScrollContent>
      <Columns>
        <>
          <Card>
            <View style={styles.row}>
              <IconBadge icon={FileSpreadsheet} tone="success" size={48} />
              <Text role="heading" variant="subtitle" style={styles.fill}>
                {t('files.import.introTitle')}
              </Text>
            </View>
            <Text tone="neutral">{t('files.import.introMessage')}</Text>
          </Card>
          <ColumnExamples title={t('files.import.requiredColumns')} values={REQUIRED_EXAMPLES} />
        </>
        <>
          <ColumnExamples title={t('files.import.optionalColumns')} values={OPTIONAL_EXAMPLES} />
          <Text variant="caption" tone="neutral">
            {t('files.import.matching')} {t('files.import.limits')}
          </Text>
        </>
      </Columns>
    </ScrollContent>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  fill: { flex: 1 },
});
