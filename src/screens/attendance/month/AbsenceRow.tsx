import type { Absence } from '@tapsheet/core/model/absence';
import { compact } from 'es-toolkit';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import {
  describeInterruptionType,
  findInterruptionType,
} from '../../../components/attendance/record-appearance';
import { IconBadge } from '../../../components/lists/IconBadge';
import { useFormatters } from '../../../hooks/useFormatters';
import { EntryRow } from './EntryRow';
import { HistoryButton } from './HistoryButton';
import { useMonthContext } from './month-context';

export function AbsenceRow({ absence }: { absence: Absence }): ReactElement {
  const { t } = useTranslation();
  const { formatDateRange } = useFormatters();
  const { view, mode, onAction } = useMonthContext();
  const type = findInterruptionType(
    view.calculationInput.interruptionTypes,
    absence.interruptionTypeId,
  );
  const { label, icon, tone } = describeInterruptionType(t, type);
  const details = compact([
    formatDateRange(absence.startDate, absence.endDate),
    absence.isHalfDay && t('common.fields.halfDay'),
    absence.deleted && t('attendance.history.deleted'),
  ]);
  return (
    <EntryRow
      leading={<IconBadge icon={icon} tone={absence.deleted ? 'neutral' : tone} />}
      title={label}
      details={details.map(text => ({ text }))}
      isDeleted={absence.deleted}
      onPress={mode === 'edit' ? () => onAction({ kind: 'editAbsence', absence }) : undefined}
    >
      <HistoryButton subject="absence" id={absence.id} />
    </EntryRow>
  );
}
