import {
  syncDataSchema,
  syncEmployeeSchema,
  type SyncData,
  type SyncRecord,
} from '@tapsheet/core/api/sync';
import { compareRecords } from '@tapsheet/core/timesheet/timesheet-record';
import { compact, uniq } from 'es-toolkit';
import { z } from 'zod';

const MAX_RECENT_JOB_COUNT = 10;

// The status fields change with every poll, and the device itself is their source.
const deviceSettingsSchema = syncDataSchema.shape.device
  .unwrap()
  .omit({ lastSeen: true, pendingCount: true, lockLevel: true, appVersion: true });

/** The data that all employees share. `callerId` owns the whole cache. */
export const companyEntrySchema = syncDataSchema
  .pick({ company: true, calendar: true, centres: true, interruptionTypes: true, jobs: true })
  .extend({ callerId: z.string(), device: deviceSettingsSchema.nullable() });
export type CompanyEntry = z.infer<typeof companyEntrySchema>;

export const employeeEntrySchema = syncDataSchema
  .pick({ records: true, absences: true })
  .extend({ employee: syncEmployeeSchema });
export type EmployeeEntry = z.infer<typeof employeeEntrySchema>;

/** Keeps the order of `rows`, so that an unchanged list serializes to the same text. */
function upsertById<Row extends { id: string }>(rows: Row[] = [], changedRows: Row[]): Row[] {
  return [...new Map([...rows, ...changedRows].map(row => [row.id, row])).values()];
}

export function mergeCompanyEntry(
  previous: CompanyEntry | undefined,
  data: SyncData,
  callerId: string,
): CompanyEntry {
  return {
    company: data.company,
    calendar: data.calendar,
    centres: upsertById(previous?.centres, data.centres),
    interruptionTypes: upsertById(previous?.interruptionTypes, data.interruptionTypes),
    jobs: upsertById(previous?.jobs, data.jobs),
    callerId,
    device: deviceSettingsSchema.nullable().parse(data.device),
  };
}

export function mergeEmployeeEntry(
  previous: EmployeeEntry | undefined,
  changes: EmployeeEntry,
  recordsFrom: string,
): EmployeeEntry {
  return {
    employee: changes.employee,
    records: upsertById(previous?.records, changes.records).filter(({ at }) => at >= recordsFrom),
    absences: upsertById(previous?.absences, changes.absences).filter(({ deleted }) => !deleted),
  };
}

/** Returns job ids, last used first. */
export function mergeRecentJobIds(previousIds: string[], records: SyncRecord[]): string[] {
  const latestFirst = [...records].sort((a, b) => compareRecords(b, a));
  const usedIds = compact(latestFirst.map(record => record.jobId));
  return uniq([...usedIds, ...previousIds]).slice(0, MAX_RECENT_JOB_COUNT);
}
