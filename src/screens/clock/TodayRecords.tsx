import type { SyncRecord } from '@tapsheet/core/api/sync';
import { isJobChange } from '@tapsheet/core/timesheet/shift-segments';
import { toLinkedRecords } from '@tapsheet/core/timesheet/timesheet-record';
import { compact } from 'es-toolkit';
import ClipboardList from 'lucide-react-native/icons/clipboard-list';
import Clock from 'lucide-react-native/icons/clock';
import CloudAlert from 'lucide-react-native/icons/cloud-alert';
import CloudCheck from 'lucide-react-native/icons/cloud-check';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { describeRecord, type Appearance } from '../../components/attendance/record-appearance';
import { IconBadge } from '../../components/lists/IconBadge';
import { ListRow } from '../../components/lists/ListRow';
import { RowGroup } from '../../components/lists/RowGroup';
import { Text } from '../../components/text/Text';
import { useFormatters } from '../../hooks/useFormatters';
import { useCachedCatalogs } from '../../hooks/useSync';
import { useColors } from '../../themes/theme-context';

const APPEARANCE_BY_SYNC_STATE = {
  pending: { icon: CloudUpload, tone: 'warning' },
  synced: { icon: CloudCheck, tone: 'neutral' },
  failed: { icon: CloudAlert, tone: 'danger' },
} as const;

interface TodayRecordRowProps {
  record: SyncRecord;
  changesJob: boolean;
}

function TodayRecordRow({ record, changesJob }: TodayRecordRowProps): ReactElement {
  const { t } = useTranslation();
  const colors = useColors();
  const { interruptionTypes, jobs } = useCachedCatalogs();
  const time = useFormatters().formatTime(record.at);
  const job = jobs.find(({ id }) => id === record.jobId);
  const { label, icon, tone }: Appearance = changesJob
    ? { label: t('clock.jobChange'), icon: ClipboardList, tone: 'success' }
    : describeRecord(t, record, interruptionTypes);
  const { icon: SyncIcon, tone: syncTone } = APPEARANCE_BY_SYNC_STATE[record.syncState];
  const syncLabel = t(`clock.syncStates.${record.syncState}`);
  return (
    <View accessible aria-label={compact([time, label, job?.name, syncLabel]).join(', ')}>
      <ListRow
        leading={<IconBadge icon={icon} tone={tone} />}
        title={label}
        subtitle={job && `${job.code} · ${job.name}`}
        trailing={
          <>
            <Text variant="subtitle">{time}</Text>
            <SyncIcon size={20} color={colors.toneText[syncTone]} />
          </>
        }
      />
    </View>
  );
}

/** Newest first. The departure and arrival of a job change form one row. */
export function TodayRecords({ records }: { records: SyncRecord[] }): ReactElement {
  const { t } = useTranslation();
  const linkedRecords = toLinkedRecords(records);
  const rows = linkedRecords
    .map(({ source }, index) => ({
      record: source,
      changesJob: isJobChange(linkedRecords, index - 1),
    }))
    .filter((_, index) => !isJobChange(linkedRecords, index))
    .reverse();
  return (
    <RowGroup>
      {rows.map(row => (
        <TodayRecordRow key={row.record.id} {...row} />
      ))}
      {rows.length === 0 && (
        <ListRow
          leading={<IconBadge icon={Clock} />}
          title={t('clock.noRecords')}
          subtitle={t('clock.noRecordsHint')}
        />
      )}
    </RowGroup>
  );
}
