import { monthViewSchema, type MonthView } from '@tapsheet/core/api/months';
import { requireOwnEmployeeId } from '@tapsheet/core/use-cases/access';
import { attempt } from 'es-toolkit';
import { useEffect, useMemo } from 'react';
import { z } from 'zod';
import type { QueryState } from '../components/feedback/QueryView';
import { useGetEmployeeMonthQuery } from '../redux/api/attendance-endpoints';
import { readJson, writeJson } from '../services/storage/json-values';
import type { KeyValueStore } from '../services/storage/storage';
import { useServices } from './useRuntime';
import { useSession } from './useSession';

const MAX_STORED_MONTH_COUNT = 12;

// Validated on reading, because an older version of the app may have written it.
const storedMonthSchema = z.object({
  currentData: monthViewSchema,
  fulfilledTimeStamp: z.number(),
});

function removeOldestMonths(store: KeyValueStore, employeeId: string): void {
  const keys = store.getAllKeys().filter(key => key.startsWith(employeeId));
  keys.sort().slice(0, -MAX_STORED_MONTH_COUNT).forEach(store.removeKey);
}

/** Loads the signed-in employee's month, and keeps a copy that serves offline after a restart. */
export function useOwnMonthQuery(month: string): QueryState<MonthView> {
  const employeeId = requireOwnEmployeeId(useSession().caller);
  const store = useServices().storage.openStore('months');
  const query = useGetEmployeeMonthQuery({ employeeId, month });
  const key = `${employeeId}/${month}`;
  const { fulfilledTimeStamp } = query;
  const currentData = query.currentData?.summary ? query.currentData : undefined;
  const isLoaded = currentData !== undefined;
  const storedMonth = useMemo(
    () => (isLoaded ? undefined : storedMonthSchema.safeParse(readJson(store, key)).data),
    [isLoaded, store, key],
  );

  useEffect(() => {
    if (currentData) {
      // On a full disk the older copy remains, with its own timestamp.
      attempt(() => writeJson(store, key, { currentData, fulfilledTimeStamp }));
      removeOldestMonths(store, employeeId);
    }
  }, [store, employeeId, key, currentData, fulfilledTimeStamp]);

  return { ...query, currentData, ...storedMonth };
}
