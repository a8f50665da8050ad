import type { DayView } from '@tapsheet/core/api/months';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../../components/buttons/Button';
import { Divider } from '../../../components/layout/Divider';
import { StatRow } from '../../../components/layout/StatRow';
import { useFormatters } from '../../../hooks/useFormatters';
import { spacing } from '../../../themes/tokens';
import { AbsenceRow } from './AbsenceRow';
import { listDayAbsences } from './day-entries';
import { useMonthContext } from './month-context';
import { RecordRow } from './RecordRow';

const BUTTON_LABELS = {
  edit: { addRecord: 'attendance.record.add', addAbsence: 'attendance.day.addAbsence' },
  request: { addRecord: 'attendance.record.request', addAbsence: 'attendance.absence.request' },
} as const;

/** The records, absences and totals of an expanded day. */
export function DayDetails({ day }: { day: DayView }): ReactElement {
  const { t } = useTranslation();
  const { formatDuration } = useFormatters();
  const { view, mode, onAction } = useMonthContext();
  const rows = [
    ...day.records.map((record, index) => (
      <RecordRow
        key={record.id}
        record={record}
        dayDate={day.date}
        previousRecord={day.records[index - 1]}
      />
    )),
    ...listDayAbsences(view, day.date).map(absence => (
      <AbsenceRow key={absence.id} absence={absence} />
    )),
    ...day.deletedRecords.map(record => (
      <RecordRow key={record.id} record={record} dayDate={day.date} />
    )),
  ];
  return (
    <>
      {rows.map(row => (
        <View key={row.key}>
          <Divider />
          {row}
        </View>
      ))}
      <Divider />
      <View style={styles.footer}>
        <StatRow
          stats={[
            { label: t('common.figures.worked'), value: formatDuration(day.workedH) },
            { label: t('common.figures.paidAbsence'), value: formatDuration(day.paidAbsenceH) },
            { label: t('common.figures.fund'), value: formatDuration(day.fundH) },
          ]}
        />
        {mode !== 'read' && (
          <View style={styles.buttons}>
            {(['addRecord', 'addAbsence'] as const).map(kind => (
              <Button
                key={kind}
                isCompact
                variant="secondary"
                label={t(BUTTON_LABELS[mode][kind])}
                onPress={() => onAction({ kind, date: day.date })}
                style={styles.button}
              />
            ))}
          </View>
        )}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  footer: { gap: spacing.md, paddingHorizontal: spacing.lg, paddingVertical: spacing.md },
  buttons: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  button: { flexGrow: 1, paddingHorizontal: spacing.md },
});
