import type { SyncRecord } from '@tapsheet/core/api/sync';
import type { Job } from '@tapsheet/core/model/catalog';
import { getTermOnDate } from '@tapsheet/core/model/employee';
import { toInstant } from '@tapsheet/core/model/primitives';
import { sortByName } from '@tapsheet/core/text';
import { DUPLICATE_WINDOW_MS } from '@tapsheet/core/timesheet/duplicates';
import { getLocalDate } from '@tapsheet/core/timesheet/local-time';
import { getPunchState } from '@tapsheet/core/timesheet/punch-state';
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

export function getAttendance(
  context: SyncContext,
  employeeId: string,
): EmployeeAttendance | undefined {
  const { cache, clock } = context;
  const companyEntry = cache.getCompanyEntry();
  const entry = cache.findEmployeeEntry(employeeId);
  if (!companyEntry || !entry) {
    return undefined;
  }
  const { company, calendar, centres, interruptionTypes } = companyEntry;
  const { timezone, trackingStartDate } = company;
  const { employee, absences } = entry;
  const nowMs = clock.getNowMs();
  const { centreId, hasOvernightShifts } = getTermOnDate(
    employee.terms,
    getLocalDate(nowMs, timezone),
  );

  // A failed punch stays queued indefinitely, and may be dated far in the past or the future.
  const from = toInstant(getRecordsStartMs({ clock, company }));
  const until = toInstant(nowMs + FUTURE_TOLERANCE_MS);
  const recentRecords = mergeQueuedRecords(context, employeeId, entry).filter(
    ({ at }) => from <= at && at <= until,
  );
  const timesheetInput = { records: toTimesheetRecords(recentRecords), timezone, nowMs };
  const today = calculateToday({
    ...timesheetInput,
    employee,
    absences,
    interruptionTypes,
    trackingStartDate,
    overrides: calendar,
  });
  const recordsByDate = groupRecordsByDay(recentRecords, {
    timezone,
    terms: employee.terms,
    nowMs,
  });
  return {
    employee,
    centre: centres.find(centre => centre.id === centreId),
    state: getPunchState({ ...timesheetInput, hasOvernightShifts }),
    today,
    todayRecords: recordsByDate.get(today.date) ?? [],
    recentPunch: findRecentPunch(recentRecords, nowMs),
  };
}

export function listJobChoices(context: SyncContext, employeeId: string): Job[] {
  const { cache } = context;
  const entry = cache.findEmployeeEntry(employeeId);
  const recentIds = mergeRecentJobIds(
    cache.listRecentJobIds(employeeId),
    mergeQueuedRecords(context, employeeId, entry),
  );
  const jobs = (cache.getCompanyEntry()?.jobs ?? []).filter(
    ({ active, centreId }) =>
      active && (centreId === null || centreId === entry?.employee.centreId),
  );
  const [recentJobs, otherJobs] = partition(jobs, job => recentIds.includes(job.id));
  return [...sortBy(recentJobs, [job => recentIds.indexOf(job.id)]), ...sortByName(otherJobs)];
}
