import type { SyncEmployee } from '@tapsheet/core/api/sync';
import type { ApprovalRequest } from '@tapsheet/core/model/approval-request';
import { includesDate } from '@tapsheet/core/timesheet/date-range';
import { proposeDayFixes, type DayFix } from '@tapsheet/core/timesheet/day-fixes';
import { getLocalDate } from '@tapsheet/core/timesheet/local-time';
import { uniq } from 'es-toolkit';
import { useNowMs } from '../../hooks/useNow';
import { useRefetchOnFocus } from '../../hooks/useRefetchOnFocus';
import { useSession } from '../../hooks/useSession';
import { useCachedCatalogs, useLocalRecords } from '../../hooks/useSync';
import { useListRequestsQuery } from '../../redux/api/supervision-endpoints';

interface UnclosedDay {
  date: string;
  fix: DayFix;
}

function coversDay(
  request: ApprovalRequest,
  { date, fix }: UnclosedDay,
  timezone: string,
): boolean {
  if (request.kind === 'absence') {
    return fix.flag === 'openInterruption' && includesDate(request, date);
  }
  // The departure of an overnight shift is on the following date.
  const fixDate = 'at' in fix ? getLocalDate(Date.parse(fix.at), timezone) : date;
  return [date, fixDate].includes(getLocalDate(Date.parse(request.at), timezone));
}

/** The latest cached day with an unclosed shift or interruption that no open request covers. */
export function useUnclosedDay(employee: SyncEmployee): UnclosedDay | undefined {
  const { timezone, trackingStartDate } = useSession().company;
  const { interruptionTypes } = useCachedCatalogs();
  const records = useLocalRecords(employee.id);
  const nowMs = useNowMs();
  // Absences and calendar overrides would only move the proposed time, which the employee sets.
  const context = {
    employee,
    records,
    interruptionTypes,
    timezone,
    trackingStartDate,
    nowMs,
    absences: [],
    overrides: [],
  };
  const dates = uniq(records.map(record => getLocalDate(Date.parse(record.at), timezone)));
  const unclosedDays = dates.flatMap(date => {
    const [fix] = proposeDayFixes({ ...context, date });
    return fix && fix.flag !== 'unpairedRecord' ? [{ date, fix }] : [];
  });
  const requestsQuery = useListRequestsQuery(
    { employeeId: employee.id, state: 'open' },
    { skip: unclosedDays.length === 0 },
  );
  useRefetchOnFocus(requestsQuery);
  const unreportedDays = unclosedDays.filter(
    day => !requestsQuery.data?.items.some(request => coversDay(request, day, timezone)),
  );
  return requestsQuery.isLoading ? undefined : unreportedDays.at(-1);
}
