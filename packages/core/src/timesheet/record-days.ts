import { groupBy, mapValues } from 'es-toolkit';
import { getLocalDate } from './local-time';
import { createPairingRules, pairRecords, type PairingSettings } from './pairing';
import { compareTimesheetRecords, toLinkedRecords, type CountableRecord } from './timesheet-record';

/**
 * Groups one employee's records by the day that counts them, so an overnight departure is under
 * its arrival's date. Dates and records are in time order, and deleted records are omitted.
 */
export function groupRecordsByDay<R extends CountableRecord>(
  records: readonly R[],
  settings: PairingSettings,
): Map<string, R[]> {
  const sortedRecords = toLinkedRecords(records).sort(compareTimesheetRecords);
  const { periods } = pairRecords(sortedRecords, createPairingRules(settings));
  const dateByRecord = new Map(
    periods.flatMap(period => period.records.map(record => [record, period.date] as const)),
  );
  const groups = groupBy(
    sortedRecords,
    record => dateByRecord.get(record) ?? getLocalDate(record.atMs, settings.timezone),
  );
  return new Map(Object.entries(mapValues(groups, group => group.map(record => record.source))));
}
