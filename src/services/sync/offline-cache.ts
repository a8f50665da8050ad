import type { SyncData } from '@tapsheet/core/api/sync';
import { chunk, delay, groupBy, isEqual, keyBy } from 'es-toolkit';
import { z, type ZodType } from 'zod';
import { readJson } from '../storage/json-values';
import type { KeyValueStore } from '../storage/storage';
import {
  companyEntrySchema,
  employeeEntrySchema,
  mergeCompanyEntry,
  mergeEmployeeEntry,
  mergeRecentJobIds,
  type CompanyEntry,
  type EmployeeEntry,
} from './cache-entries';

const COMPANY_KEY = 'company';
const SYNC_TIME_KEY = 'sync-time';
const getEmployeeKey = (employeeId: string): string => `employee/${employeeId}`;
const getJobsKey = (employeeId: string): string => `jobs/${employeeId}`;
const getChipKey = (uid: string): string => `chip/${uid}`;

/** A large snapshot yields after this many writes, so that chip taps are still handled. */
const WRITE_CHUNK_LENGTH = 200;

const chipEntrySchema = z.string();
const jobIdsSchema = z.array(z.string());
const syncTimeSchema = z.number();

/** The last downloaded data, under one key per employee and chip, so no read scans the store. */
export interface OfflineCache {
  /** Undefined before the caller's first download. A snapshot or a change replaces the object. */
  getCompanyEntry(): CompanyEntry | undefined;
  findEmployeeEntry(employeeId: string): EmployeeEntry | undefined;
  findChipHolder(normalizedUid: string): EmployeeEntry | undefined;
  listRecentJobIds(employeeId: string): string[];
  getLastSyncMs(): number | null;
  /** Undefined when a snapshot is needed: at each start, and after a read found damage. */
  getCursor(): string | undefined;
  /** Resolves with whether anything changed. After a failure the cursor has not advanced. */
  applySyncData(data: SyncData, signal: AbortSignal): Promise<boolean>;
}

async function writeInChunks<Item>(
  items: Item[],
  writeItem: (item: Item) => void,
  signal: AbortSignal,
): Promise<void> {
  for (const chunkItems of chunk(items, WRITE_CHUNK_LENGTH)) {
    chunkItems.forEach(writeItem);
    if (chunkItems.length === WRITE_CHUNK_LENGTH) {
      await delay(0, { signal });
    }
  }
}

export function openOfflineCache(store: KeyValueStore, callerId: string): OfflineCache {
  const storedEntry = companyEntrySchema.safeParse(readJson(store, COMPANY_KEY)).data;
  let companyEntry = storedEntry?.callerId === callerId ? storedEntry : undefined;
  let cursor: string | undefined;
  let writeCount = 0;

  function readValue<Value>(key: string, schema: ZodType<Value>): Value | undefined {
    if (!companyEntry || store.getString(key) === undefined) {
      return undefined;
    }
    const result = schema.safeParse(readJson(store, key));
    if (!result.success) {
      cursor = undefined;
    }
    return result.data;
  }

  /** An undefined `value` removes the key. */
  function writeValue(key: string, value: unknown): void {
    const json = value === undefined ? undefined : JSON.stringify(value);
    if (json === store.getString(key)) {
      return;
    }
    writeCount += 1;
    if (json === undefined) {
      store.removeKey(key);
    } else {
      store.setString(key, json);
    }
  }

  const findEmployeeEntry = (employeeId: string): EmployeeEntry | undefined =>
    readValue(getEmployeeKey(employeeId), employeeEntrySchema);
  const listRecentJobIds = (employeeId: string): string[] =>
    readValue(getJobsKey(employeeId), jobIdsSchema) ?? [];

  async function writeEmployees(data: SyncData, signal: AbortSignal): Promise<void> {
    const employeesById = keyBy(data.employees, employee => employee.id);
    const recordsByEmployeeId = groupBy(data.records, record => record.employeeId);
    const absencesByEmployeeId = groupBy(data.absences, absence => absence.employeeId);
    const employeeIds = Object.keys({
      ...employeesById,
      ...recordsByEmployeeId,
      ...absencesByEmployeeId,
    });

    function writeEmployee(id: string): void {
      const previous = data.isSnapshot ? undefined : findEmployeeEntry(id);
      const employee = employeesById[id] ?? previous?.employee;
      if (!employee) {
        cursor = undefined;
        return;
      }
      const changes = {
        employee,
        records: recordsByEmployeeId[id] ?? [],
        absences: absencesByEmployeeId[id] ?? [],
      };
      const entry = mergeEmployeeEntry(previous, changes, data.recordsFrom);
      writeValue(getEmployeeKey(id), entry);
      if (changes.records.some(record => record.jobId !== null)) {
        writeValue(getJobsKey(id), mergeRecentJobIds(listRecentJobIds(id), entry.records));
      }
    }

    await writeInChunks(employeeIds, writeEmployee, signal);
  }

  function writeChip({ uid, active, employeeId }: SyncData['chips'][number]): void {
    writeValue(getChipKey(uid), active ? employeeId : undefined);
  }

  function removeUnlistedKeys({ employeeIds, chipUids }: NonNullable<SyncData['roster']>): void {
    const listedKeys = new Set([
      COMPANY_KEY,
      SYNC_TIME_KEY,
      ...employeeIds.map(getEmployeeKey),
      ...employeeIds.map(getJobsKey),
      ...chipUids.map(getChipKey),
    ]);
    const unlistedKeys = store.getAllKeys().filter(key => !listedKeys.has(key));
    unlistedKeys.forEach(key => writeValue(key, undefined));
  }

  function writeCompany(data: SyncData): void {
    const entry = mergeCompanyEntry(data.isSnapshot ? undefined : companyEntry, data, callerId);
    if (data.isSnapshot || !isEqual(entry, companyEntry)) {
      writeValue(COMPANY_KEY, entry);
      companyEntry = entry;
    }
  }

  async function applySyncData(data: SyncData, signal: AbortSignal): Promise<boolean> {
    const initialWriteCount = writeCount;
    if (!companyEntry) {
      store.removeAllKeys();
    }
    await writeEmployees(data, signal);
    await writeInChunks(data.chips, writeChip, signal);
    if (data.roster) {
      removeUnlistedKeys(data.roster);
    }
    writeCompany(data);
    // Whole minutes, so that an idle poll writes nothing.
    writeValue(SYNC_TIME_KEY, new Date(data.serverTime).setUTCSeconds(0, 0));
    // Changes cannot repair damage, so a cursor that a read discarded stays discarded.
    if (data.isSnapshot || cursor !== undefined) {
      cursor = data.cursor;
    }
    return writeCount > initialWriteCount;
  }

  return {
    getCompanyEntry: () => companyEntry,
    findEmployeeEntry,
    findChipHolder: uid => {
      const employeeId = readValue(getChipKey(uid), chipEntrySchema);
      const entry = employeeId === undefined ? undefined : findEmployeeEntry(employeeId);
      if (employeeId !== undefined && !entry) {
        cursor = undefined;
      }
      return entry;
    },
    listRecentJobIds,
    getLastSyncMs: () => readValue(SYNC_TIME_KEY, syncTimeSchema) ?? null,
    getCursor: () => cursor,
    applySyncData,
  };
}
