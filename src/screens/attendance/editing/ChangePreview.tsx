import type { EditStep } from '@tapsheet/core/api/day-fixes';
import { getLocalMonth } from '@tapsheet/core/timesheet/local-time';
import { listAbsenceMonths } from '@tapsheet/core/use-cases/absences/absence-changes';
import {
  previewDayChanges,
  resolveEditSteps,
} from '@tapsheet/core/use-cases/months/month-previews';
import type { MonthAttendance } from '@tapsheet/core/use-cases/months/month-view';
import { uniq } from 'es-toolkit';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FieldFrame } from '../../../components/inputs/FieldFrame';
import { Card } from '../../../components/layout/Card';
import { ListRow } from '../../../components/lists/ListRow';
import { useFormatters } from '../../../hooks/useFormatters';
import { useNowMs } from '../../../hooks/useNow';
import { useGetEmployeeMonthQuery } from '../../../redux/api/attendance-endpoints';
import { useMonthContext } from '../month/month-context';
import { DayChangeRow } from './DayChangeRow';

/** Each month costs a request, and an absence such as parental leave lasts years. */
const MAX_PREVIEWED_MONTH_COUNT = 3;

interface MonthChangesProps {
  month: string;
  written: MonthAttendance;
  /** Whether `written` lies in the month, so that no change is worth stating too. */
  isTarget: boolean;
}

function MonthChanges({ month, written, isTarget }: MonthChangesProps): ReactElement {
  const { t } = useTranslation();
  const title = useFormatters().formatMonth(month);
  const nowMs = useNowMs();
  const employeeId = useMonthContext().view.employee.id;
  const { currentData: view, isError } = useGetEmployeeMonthQuery({ employeeId, month });
  if (!view) {
    return <ListRow title={title} subtitle={t(isError ? 'common.loadFailed' : 'common.loading')} />;
  }
  if (!view.summary || !view.canEdit) {
    return (
      <ListRow title={title} subtitle={t('attendance.preview.readOnly')} subtitleTone="warning" />
    );
  }
  const changes = previewDayChanges(view, written, nowMs);
  return (
    <>
      {changes.length === 0 && isTarget && (
        <ListRow title={title} subtitle={t('attendance.preview.noChange')} />
      )}
      {changes.map(change => (
        <DayChangeRow key={change.after.date} {...change} />
      ))}
    </>
  );
}

/** Shows each day that `steps` would change, with its new hours. */
export function ChangePreview({ steps }: { steps: EditStep[] }): ReactElement | null {
  const { t } = useTranslation();
  const { view } = useMonthContext();
  const written = resolveEditSteps(view, steps, useNowMs());
  const targetMonths = [
    ...written.records.map(({ at }) =>
      getLocalMonth(Date.parse(at), view.calculationInput.timezone),
    ),
    ...written.absences.flatMap(listAbsenceMonths),
  ];
  const months = uniq([view.summary.month, ...targetMonths]).sort();
  if (steps.length === 0) {
    return null;
  }
  return (
    <FieldFrame
      label={t('attendance.preview.title')}
      hint={
        months.length > MAX_PREVIEWED_MONTH_COUNT ? t('attendance.preview.laterMonths') : undefined
      }
    >
      <Card isFlush>
        {months.slice(0, MAX_PREVIEWED_MONTH_COUNT).map(month => (
          <MonthChanges
            key={month}
            month={month}
            written={written}
            isTarget={targetMonths.includes(month)}
          />
        ))}
      </Card>
    </FieldFrame>
  );
}
