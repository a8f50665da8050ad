import type { MonthView } from '@tapsheet/core/api/months';
import { requireOwnEmployeeId } from '@tapsheet/core/use-cases/access';
import { useEffect, useMemo } from 'react';
import type { QueryState } from '../components/feedback/QueryView';
import { useGetEmployeeMonthQuery } from '../redux/api/attendance-endpoints';
import { findCachedMonth, saveCachedMonth } from '../services/storage/month-cache';
import { useServices } from './useRuntime';
import { useSession } from './useSession';

/** Loads the signed-in employee's month, and keeps a copy that serves offline after a restart. */
export function useOwnMonthQuery(month: string): QueryState<MonthView> {
  const employeeId = requireOwnEmployeeId(useSession().caller);
  const { storage } = useServices();
  const query = useGetEmployeeMonthQuery({ employeeId, month });
  const { fulfilledTimeStamp } = query;
  const currentData = query.currentData?.summary ? query.currentData : undefined;
  const isLoaded = currentData !== undefined;
  const cachedMonth = useMemo(
    () => (isLoaded ? undefined : findCachedMonth(storage, employeeId, month)),
    [isLoaded, storage, employeeId, month],
  );

  useEffect(() => {
    if (currentData && fulfilledTimeStamp !== undefined) {
      saveCachedMonth(storage, { currentData, fulfilledTimeStamp });
    }
  }, [storage, currentData, fulfilledTimeStamp]);

  return { ...query, currentData, ...cachedMonth };
}
