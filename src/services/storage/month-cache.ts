import { monthViewSchema } from '@tapsheet/core/api/months';
import { attempt } from 'es-toolkit';
import { z } from 'zod';
import { readJson, writeJson } from './json-values';
import type { Storage } from './storage';

const MAX_MONTH_COUNT = 12;

// Validated on reading, because an older version of the app may have written it.
const cachedMonthSchema = z.object({
  currentData: monthViewSchema,
  fulfilledTimeStamp: z.number(),
});
type CachedMonth = z.infer<typeof cachedMonthSchema>;

function getMonthKey(employeeId: string, month: string): string {
  return `${employeeId}/${month}`;
}

export function findCachedMonth(
  storage: Storage,
  employeeId: string,
  month: string,
): CachedMonth | undefined {
  const value = readJson(storage.openStore('months'), getMonthKey(employeeId, month));
  return cachedMonthSchema.safeParse(value).data;
}

/** Keeps the latest MAX_MONTH_COUNT months of the employee. */
export function saveCachedMonth(storage: Storage, cachedMonth: CachedMonth): void {
  const { employee, summary } = cachedMonth.currentData;
  const store = storage.openStore('months');
  // On a full disk the older copy remains, with its own timestamp.
  attempt(() => writeJson(store, getMonthKey(employee.id, summary.month), cachedMonth));
  const employeeKeys = store.getAllKeys().filter(key => key.startsWith(employee.id));
  employeeKeys.sort().slice(0, -MAX_MONTH_COUNT).forEach(store.removeKey);
}

export function removeCachedMonths(storage: Storage): void {
  storage.openStore('months').removeAllKeys();
}
