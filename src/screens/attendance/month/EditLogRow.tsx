import type { EditLogView } from '@tapsheet/core/api/record-edits';
import { compact, isEqual } from 'es-toolkit';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import {
  describeInterruptionType,
  describeRecord,
  findInterruptionType,
} from '../../../components/attendance/record-appearance';
import { Avatar } from '../../../components/lists/Avatar';
import { ListRow } from '../../../components/lists/ListRow';
import { Text } from '../../../components/text/Text';
import { useFormatters } from '../../../hooks/useFormatters';
import { useListJobsQuery } from '../../../redux/api/catalog-endpoints';
import { spacing } from '../../../themes/tokens';
import { useMonthContext } from './month-context';

const TONE_BY_EDIT_KIND = {
  added: 'success',
  edited: 'info',
  confirmed: 'success',
  deleted: 'danger',
  restored: 'success',
} as const;

function getEditKind({ before, after }: EditLogView): keyof typeof TONE_BY_EDIT_KIND {
  if (before === null) {
    return 'added';
  }
  if (before.deleted !== after.deleted) {
    return after.deleted ? 'deleted' : 'restored';
  }
  return isEqual(before, after) ? 'confirmed' : 'edited';
}

export function EditLogRow({ log }: { log: EditLogView }): ReactElement {
  const { t } = useTranslation();
  const { formatDateTime, formatDateRange } = useFormatters();
  const { interruptionTypes } = useMonthContext().view.calculationInput;
  const { data: jobList } = useListJobsQuery();
  const { before, after } = log;
  const kind = getEditKind(log);

  function describeSnapshot(snapshot: EditLogView['after']): string {
    if ('at' in snapshot) {
      const job = jobList?.items.find(({ id }) => id === snapshot.jobId);
      const { label } = describeRecord(t, snapshot, interruptionTypes);
      return compact([label, formatDateTime(snapshot.at), job?.code]).join(' · ');
    }
    const type = findInterruptionType(interruptionTypes, snapshot.interruptionTypeId);
    return compact([
      describeInterruptionType(t, type).label,
      formatDateRange(snapshot.startDate, snapshot.endDate),
      snapshot.isHalfDay && t('common.fields.halfDay'),
    ]).join(' · ');
  }

  const lines = compact([
    before?.deleted === false && [t('attendance.history.before'), describeSnapshot(before)],
    !after.deleted && [t('attendance.history.after'), describeSnapshot(after)],
    [t('common.reason'), log.reason],
  ]);
  return (
    <View style={styles.row}>
      <ListRow
        leading={<Avatar name={log.userName} />}
        title={log.userName}
        subtitle={formatDateTime(log.at)}
        badge={{ label: t(`attendance.history.${kind}`), tone: TONE_BY_EDIT_KIND[kind] }}
      />
      {lines.map(([label, text]) => (
        <View key={label} accessible aria-label={`${label}: ${text}`} style={styles.line}>
          <Text tone="neutral" style={styles.label}>
            {label}
          </Text>
          <Text style={styles.text}>{text}</Text>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { gap: spacing.xs, paddingBottom: spacing.md },
  line: { flexDirection: 'row', gap: spacing.sm, paddingHorizontal: spacing.lg },
  label: { minWidth: 60 },
  text: { flex: 1 },
});
