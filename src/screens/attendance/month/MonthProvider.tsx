import type { MonthView } from '@tapsheet/core/api/months';
import type { ApprovalRequest } from '@tapsheet/core/model/approval-request';
import { getLocalDate } from '@tapsheet/core/timesheet/local-time';
import { previewDayChanges } from '@tapsheet/core/use-cases/months/month-previews';
import { buildManualRecord } from '@tapsheet/core/use-cases/records/record-changes';
import type { PropsWithChildren, ReactElement } from 'react';
import { useRuntime } from '../../../hooks/useRuntime';
import { useListRequestsQuery } from '../../../redux/api/supervision-endpoints';
import { MonthContext, type MonthContextValue } from './month-context';

/** A correction concerns the days that it would change, or else the day of its time. */
function listRequestedDates(view: MonthView, requests: ApprovalRequest[], nowMs: number): string[] {
  return requests
    .filter(request => request.kind === 'correction')
    .flatMap(request => {
      const id = request.recordId ?? request.id;
      const records = [buildManualRecord({ ...request, id }, request.createdAt)];
      const changes = previewDayChanges(view, { records, absences: [] }, nowMs);
      return changes.length > 0
        ? changes.map(change => change.after.date)
        : getLocalDate(Date.parse(request.at), view.calculationInput.timezone);
    });
}

export function MonthProvider({
  children,
  ...value
}: PropsWithChildren<Omit<MonthContextValue, 'requestedDates'>>): ReactElement {
  const { clock } = useRuntime();
  const { data } = useListRequestsQuery({ employeeId: value.view.employee.id, state: 'open' });
  const requestedDates = listRequestedDates(value.view, data?.items ?? [], clock.getNowMs());
  return <MonthContext value={{ ...value, requestedDates }}>{children}</MonthContext>;
}
