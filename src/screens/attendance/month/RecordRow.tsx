import type { RecordView } from '@tapsheet/core/api/months';
import { getLocalDate } from '@tapsheet/core/timesheet/local-time';
import { compact } from 'es-toolkit';
import type { TFunction } from 'i18next';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { describeRecord } from '../../../components/attendance/record-appearance';
import { useFormatters } from '../../../hooks/useFormatters';
import type { TextPart } from '../TextParts';
import { EntryRow } from './EntryRow';
import { HistoryButton } from './HistoryButton';
import { useMonthContext } from './month-context';
import { PhotoButton } from './PhotoButton';
import { PositionButton } from './PositionButton';

interface RecordRowProps {
  record: RecordView;
  /** The day that lists the record. An overnight record also shows its own date. */
  dayDate: string;
  /** Names the interruption that an end without a type closes. */
  previousRecord?: RecordView;
}

function listOriginTexts(t: TFunction, record: RecordView): string[] {
  const { source, deviceName, deleted, version, editReason: reason } = record;
  return compact([
    t(`attendance.record.sources.${source}`),
    deviceName,
    deleted ? t('attendance.history.deleted') : version > 1 && t('attendance.history.edited'),
    reason && t('attendance.history.reason', { reason }),
  ]);
}

export function RecordRow({ record, dayDate, previousRecord }: RecordRowProps): ReactElement {
  const { t } = useTranslation();
  const { formatTime, formatDateTime, formatDayMonth } = useFormatters();
  const { view, mode, onAction } = useMonthContext();
  const { interruptionTypes, timezone } = view.calculationInput;
  const { type, lat, lon, accuracyM, photoRef } = record;
  const startRecord = previousRecord?.type === 'interruptionStart' ? previousRecord : undefined;
  const interruptionTypeId = record.interruptionTypeId ?? startRecord?.interruptionTypeId ?? null;
  const { label } = describeRecord(t, { type, interruptionTypeId }, interruptionTypes);
  const sheetTitle = `${label} ${formatDateTime(record.at)}`;
  const job = view.jobs.find(({ id }) => id === record.jobId);
  const isPending = record.syncState === 'pending';
  const warnings = compact([
    ...record.flags.map(flag => t(`common.findings.${flag}`)),
    isPending && t('attendance.record.pending'),
  ]);
  const date = getLocalDate(Date.parse(record.at), timezone);
  const detailTexts = compact([
    date !== dayDate && formatDayMonth(date),
    job && `${job.code} ${job.name}`,
    ...listOriginTexts(t, record),
  ]);
  const details = [
    ...detailTexts.map(text => ({ text })),
    ...warnings.map((text): TextPart => ({ text, tone: 'warning' })),
  ];
  const isPressable = mode === 'edit' || (mode === 'request' && !record.deleted && !isPending);

  return (
    <EntryRow
      leading={formatTime(record.at)}
      title={label}
      details={details}
      isDeleted={record.deleted}
      onPress={isPressable ? () => onAction({ kind: 'editRecord', record }) : undefined}
    >
      {record.editReason !== undefined && <HistoryButton subject="record" id={record.id} />}
      {lat !== null && lon !== null && (
        <PositionButton title={sheetTitle} position={{ lat, lon, accuracyM }} />
      )}
      {photoRef !== null && <PhotoButton title={sheetTitle} photoRef={photoRef} />}
    </EntryRow>
  );
}
