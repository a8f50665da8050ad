import type { MonthView } from '@tapsheet/core/api/months';
import type { ApprovalRequest } from '@tapsheet/core/model/approval-request';
import { previewDayChanges } from '@tapsheet/core/use-cases/months/month-previews';
import { buildManualRecord } from '@tapsheet/core/use-cases/records/record-changes';
import type { PropsWithChildren, ReactElement } from 'react';
import { useRefetchOnFocus } from '../../../hooks/useRefetchOnFocus';
import { useRuntime } from '../../../hooks/useRuntime';
import { useListRequestsQuery } from '../../../redux/api/supervision-endpoints';
import { MonthContext, type MonthContextValue } from './month-context';

/** A requested overnight departure concerns the day of its arrival. */
function listRequestedDates(view: MonthView, requests: ApprovalRequest[], nowMs: number): string[] {
  return requests
    .filter(request => request.kind === 'correction')
    .flatMap(request => {
      const id = request.recordId ?? request.id;
      const record = buildManualRecord({ ...request, id }, request.createdAt);
      const records = [{ ...record, deleted: request.deleted }];
      return previewDayChanges(view, { records, absences: [] }, nowMs).map(
        ({ after }) => after.date,
      );
    });
}

export function MonthProvider({
  children,
  ...value
}: PropsWithChildren<Omit<MonthContextValue, 'requestedDates'>>): ReactElement {
  const { clock } = useRuntime();
  const query = useListRequestsQuery({ employeeId: value.view.employee.id, state: 'open' });
  useRefetchOnFocus(query);
  const requestedDates = listRequestedDates(value.view, query.data?.items ?? [], clock.getNowMs());
  return <MonthContext value={{ ...value, requestedDates }}>{children}</MonthContext>;
}
