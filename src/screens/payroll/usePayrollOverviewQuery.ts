import type { MonthScope, PayrollOverview } from '@tapsheet/core/api/payroll';
import { useEffect } from 'react';
import type { QueryState } from '../../components/feedback/QueryView';
import {
  useGetExportProgressQuery,
  useGetPayrollOverviewQuery,
} from '../../redux/api/payroll-endpoints';

const PROGRESS_INTERVAL_MS = 1_500;

/** During an export, polls only its progress and reloads the month when that changes. */
export function usePayrollOverviewQuery(scope: MonthScope): QueryState<PayrollOverview> {
  const query = useGetPayrollOverviewQuery(scope);
  const { refetch } = query;
  const pendingCount = query.currentData?.progress.pendingCount ?? 0;
  const { currentData: progress, fulfilledTimeStamp } = useGetExportProgressQuery(scope, {
    skip: pendingCount === 0,
    pollingInterval: PROGRESS_INTERVAL_MS,
    skipPollingIfUnfocused: true,
  });
  const isOutdated = progress !== undefined && progress.pendingCount !== pendingCount;

  // `fulfilledTimeStamp` repeats a failed reload at the next poll.
  useEffect(() => {
    if (isOutdated) {
      refetch();
    }
  }, [isOutdated, fulfilledTimeStamp, refetch]);

  return query;
}
