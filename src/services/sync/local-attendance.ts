import { lruMemoize } from '@reduxjs/toolkit';
import type { SyncRecord } from '@tapsheet/core/api/sync';
import type { Job } from '@tapsheet/core/model/catalog';
import { getTermOnDate } from '@tapsheet/core/model/employee';
import { toInstant } from '@tapsheet/core/model/primitives';
import { sortByName } from '@tapsheet/core/text';
import { DUPLICATE_WINDOW_MS } from '@tapsheet/core/timesheet/duplicates';
import { getLocalDate } from '@tapsheet/core/timesheet/local-time';
import { getPunchState, type PunchState } from '@tapsheet/core/timesheet/punch-state';
import { groupRecordsByDay } from '@tapsheet/core/timesheet/record-days';
import { compareRecords, toTimesheetRecords } from '@tapsheet/core/timesheet/timesheet-record';
import { calculateToday } from '@tapsheet/core/timesheet/today';
import { FUTURE_TOLERANCE_MS } from '@tapsheet/core/use-cases/punches/punch-validator';
import { getRecordsStartMs } from '@tapsheet/core/use-cases/sync/employee-data';
import { partition, sortBy } from 'es-toolkit';
import { mergeRecentJobIds, type EmployeeEntry } from './cache-entries';
import { toQueuedRecord } from './queue-entry';
import type { SyncContext } from './sync-context';
import type { EmployeeAttendance, PunchSettings } from './sync-engine';

/** `records` are the recent ones of the cache and the queue, in time order. */
interface EmployeeState extends EmployeeEntry {
  state: PunchState;
  nowMs: number;
}

export function getPunchSettings({ cache, session }: SyncContext): PunchSettings {
  const { caller, company } = session;
  const defaultSettings = {
    photoOn: company.defaultPhotoOn,
    gpsOn: company.defaultGpsOn,
    jobRequired: company.defaultJobRequired,
  };
  return (
    cache.getCompanyEntry()?.device ??
    (caller.kind === 'terminal' ? caller.device : defaultSettings)
  );
}

function mergeQueuedRecords(
  { queue }: SyncContext,
  employeeId: string,
  entry: EmployeeEntry | undefined,
): SyncRecord[] {
  const recordsById = new Map(entry?.records.map(record => [record.id, record]));
  for (const queuedRecord of queue.listEmployeeEntries(employeeId).map(toQueuedRecord)) {
    // The server's copy may have been edited while the photo was still waiting.
    const record = recordsById.get(queuedRecord.id) ?? queuedRecord;
    recordsById.set(record.id, { ...record, syncState: queuedRecord.syncState });
  }
  return [...recordsById.values()].filter(record => !record.deleted).sort(compareRecords);
}

export function listRecords(context: SyncContext, employeeId: string): SyncRecord[] {
  return mergeQueuedRecords(context, employeeId, context.cache.findEmployeeEntry(employeeId));
}

function findRecentPunch(sortedRecords: SyncRecord[], nowMs: number): SyncRecord | undefined {
  const lastPunch = sortedRecords.filter(record => record.source !== 'manual').at(-1);
  const isRecent = lastPunch && Math.abs(nowMs - Date.parse(lastPunch.at)) <= DUPLICATE_WINDOW_MS;
  return isRecent ? lastPunch : undefined;
}

/** What a press depends on. Undefined for an employee who is not in the cache. */
export function findEmployeeState(
  context: SyncContext,
  employeeId: string,
): EmployeeState | undefined {
  const { cache, clock } = context;
  const company = cache.getCompanyEntry()?.company;
  const entry = cache.findEmployeeEntry(employeeId);
  if (!company || !entry) {
    return undefined;
  }
  const { timezone } = company;
  const nowMs = clock.getNowMs();
  // A failed punch stays queued indefinitely, and may be dated far in the past or the future.
  const startInstant = toInstant(getRecordsStartMs({ clock, company }));
  const endInstant = toInstant(nowMs + FUTURE_TOLERANCE_MS);
  const records = mergeQueuedRecords(context, employeeId, entry).filter(
    ({ at }) => startInstant <= at && at <= endInstant,
  );
  const { hasOvernightShifts } = getTermOnDate(entry.employee.terms, getLocalDate(nowMs, timezone));
  const state = getPunchState({
    records: toTimesheetRecords(records),
    timezone,
    hasOvernightShifts,
    nowMs,
  });
  return { ...entry, records, state, nowMs };
}

export function getAttendance(
  context: SyncContext,
  employeeId: string,
): EmployeeAttendance | undefined {
  const companyEntry = context.cache.getCompanyEntry();
  const employeeState = findEmployeeState(context, employeeId);
  if (!companyEntry || !employeeState) {
    return undefined;
  }
  const { timezone, trackingStartDate } = companyEntry.company;
  const { employee, absences, records, state, nowMs } = employeeState;
  const today = calculateToday({
    records: toTimesheetRecords(records),
    employee,
    absences,
    interruptionTypes: companyEntry.interruptionTypes,
    overrides: companyEntry.calendar,
    timezone,
    trackingStartDate,
    nowMs,
  });
  const recordsByDate = groupRecordsByDay(records, { timezone, terms: employee.terms, nowMs });
  return {
    employee,
    centre: companyEntry.centres.find(centre => centre.id === employee.centreId),
    state,
    today,
    todayRecords: recordsByDate.get(today.date) ?? [],
    recentPunch: findRecentPunch(records, nowMs),
  };
}

// On Android each comparison is a call into Java, so the same jobs are not sorted at each press.
const sortJobs = lruMemoize(sortByName<Job>);

export function listJobChoices(context: SyncContext, employeeId: string): Job[] {
  const { cache } = context;
  const entry = cache.findEmployeeEntry(employeeId);
  const recentIds = mergeRecentJobIds(
    cache.listRecentJobIds(employeeId),
    mergeQueuedRecords(context, employeeId, entry),
  );
  const jobs = sortJobs(cache.getCompanyEntry()?.jobs ?? []).filter(
    ({ active, centreId }) =>
      active && (centreId === null || centreId === entry?.employee.centreId),
  );
  const [recentJobs, otherJobs] = partition(jobs, job => recentIds.includes(job.id));
  return [...sortBy(recentJobs, [job => recentIds.indexOf(job.id)]), ...otherJobs];
}
