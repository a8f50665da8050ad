import type { SyncState } from '@tapsheet/core/model/record';
import { compareRecords } from '@tapsheet/core/timesheet/timesheet-record';
import { attempt } from 'es-toolkit';
import { readJson, writeJson } from '../storage/json-values';
import type { KeyValueStore } from '../storage/storage';
import { getSyncState, queueEntrySchema, type QueueEntry } from './queue-entry';

/** The punches of one owner, stored under one key each and indexed in memory. */
export interface PunchQueue {
  /** Stores all of `entries`, or throws and adds none. Each replaces an entry with its id. */
  addEntries(entries: QueueEntry[]): void;
  /** Never throws, and ignores an entry that was removed. */
  updateEntry(id: string, getChanges: (entry: QueueEntry) => Partial<QueueEntry>): void;
  removeEntries(ids: string[]): void;
  /** In time order. */
  listEntries(state: SyncState): QueueEntry[];
  listEmployeeEntries(employeeId: string): QueueEntry[];
  countEntries(state: SyncState): number;
  /** The stored entries that cannot be parsed. They stay until `removeEntries` names them. */
  listUnreadableIds(): string[];
  flushToDisk(): Promise<void>;
}

function sortByTime(entries: Iterable<QueueEntry>): QueueEntry[] {
  return [...entries].sort((a, b) => compareRecords(a.punch, b.punch));
}

/** Reads only the entries of `ownerId`, so another owner's punches are never uploaded or changed. */
export function openPunchQueue(store: KeyValueStore, ownerId: string): PunchQueue {
  const keyPrefix = `${ownerId}/`;
  const entriesByState: Record<SyncState, Map<string, QueueEntry>> = {
    pending: new Map(),
    synced: new Map(),
    failed: new Map(),
  };
  const entriesByEmployeeId: Record<string, Map<string, QueueEntry>> = {};
  const unreadableIds = new Set<string>();

  function findEntry(id: string): QueueEntry | undefined {
    const { pending, synced, failed } = entriesByState;
    return pending.get(id) ?? synced.get(id) ?? failed.get(id);
  }

  function indexEntry(entry: QueueEntry): void {
    const { id, employeeId } = entry.punch;
    entriesByState[getSyncState(entry)].set(id, entry);
    (entriesByEmployeeId[employeeId] ??= new Map()).set(id, entry);
  }

  function unindexEntry(id: string): void {
    const entry = findEntry(id);
    if (entry) {
      entriesByState[getSyncState(entry)].delete(id);
      entriesByEmployeeId[entry.punch.employeeId]?.delete(id);
    }
  }

  function removeEntries(ids: string[]): void {
    for (const id of ids) {
      store.removeKey(keyPrefix + id);
      unindexEntry(id);
      unreadableIds.delete(id);
    }
    if (ids.length > 0 && entriesByState.pending.size === 0) {
      store.trimFile();
    }
  }

  function addEntries(entries: QueueEntry[]): void {
    const storedIds: string[] = [];
    try {
      // The last record of a press is its arrival. Alone after a crash, it still counts the work.
      for (const entry of [...entries].reverse()) {
        writeJson(store, keyPrefix + entry.punch.id, entry);
        storedIds.push(entry.punch.id);
      }
    } catch (error) {
      // A replaced entry stays, because it may be the only copy of its punch.
      removeEntries(storedIds.filter(id => !findEntry(id)));
      throw error;
    }
    entries.forEach(entry => unindexEntry(entry.punch.id));
    entries.forEach(indexEntry);
  }

  function updateEntry(id: string, getChanges: (entry: QueueEntry) => Partial<QueueEntry>): void {
    const entry = findEntry(id);
    if (!entry) {
      return;
    }
    const updatedEntry = { ...entry, ...getChanges(entry) };
    unindexEntry(id);
    indexEntry(updatedEntry);
    // A late photo, position or response must not restore a key that another engine removed.
    if (store.getString(keyPrefix + id) !== undefined) {
      // Full storage must not stop the upload. The older stored entry is safe to send again.
      attempt(() => writeJson(store, keyPrefix + id, updatedEntry));
    }
  }

  const storedEntries: QueueEntry[] = [];
  for (const key of store.getAllKeys().filter(storedKey => storedKey.startsWith(keyPrefix))) {
    const entry = queueEntrySchema.safeParse(readJson(store, key)).data;
    if (entry) {
      storedEntries.push(entry);
    } else {
      unreadableIds.add(key.slice(keyPrefix.length));
    }
  }
  // The store lists keys in no order. An index in time order makes each later sort linear.
  sortByTime(storedEntries).forEach(indexEntry);

  return {
    addEntries,
    updateEntry,
    removeEntries,
    listEntries: state => sortByTime(entriesByState[state].values()),
    listEmployeeEntries: employeeId => [...(entriesByEmployeeId[employeeId]?.values() ?? [])],
    countEntries: state => entriesByState[state].size,
    listUnreadableIds: () => [...unreadableIds],
    flushToDisk: store.flushToDisk,
  };
}
