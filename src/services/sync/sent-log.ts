import type { SyncData } from '@tapsheet/core/api/sync';
import { idSchema, toInstant } from '@tapsheet/core/model/primitives';
import { DAY_MS } from '@tapsheet/core/timesheet/local-time';
import { attempt, omit } from 'es-toolkit';
import { z } from 'zod';
import { readJson, writeJson } from '../storage/json-values';
import type { KeyValueStore } from '../storage/storage';
import { queueEntrySchema, type QueuedPunch } from './queue-entry';

const RETENTION_MS = 7 * DAY_MS;
const punchListSchema = z.array(queueEntrySchema.shape.punch);

/** Copies of one owner's synced punches, to resend after the server is restored from a backup. */
export interface SentLog {
  /** `download` is the first one after their upload. Never throws, and keeps no position. */
  addPunches(punches: QueuedPunch[], download: Pick<SyncData, 'serverTime' | 'records'>): void;
  /** The id of the latest logged punch that a download has contained. */
  getLastStoredId(): string | undefined;
  listPunches(): QueuedPunch[];
  removeExpiredPunches(serverTime: string): void;
  removeAllPunches(): void;
}

export function openSentLog(store: KeyValueStore, ownerId: string): SentLog {
  const lastIdKey = `${ownerId}/last-stored-id`;
  const keyPrefix = `${ownerId}/punches/`;
  const listKeys = (): string[] => store.getAllKeys().filter(key => key.startsWith(keyPrefix));

  return {
    addPunches: (punches, { serverTime, records }) => {
      const [firstPunch] = punches;
      if (!firstPunch) {
        return;
      }
      const storedIds = new Set(records.map(record => record.id));
      const lastStoredPunch = punches.filter(punch => storedIds.has(punch.id)).at(-1);
      const copies = punches.map(punch => omit(punch, ['lat', 'lon', 'accuracyM']));
      attempt(() => {
        writeJson(store, `${keyPrefix}${serverTime}/${firstPunch.id}`, copies);
        if (lastStoredPunch) {
          store.setString(lastIdKey, lastStoredPunch.id);
        }
      });
    },
    getLastStoredId: () => idSchema.safeParse(store.getString(lastIdKey)).data,
    listPunches: () =>
      listKeys().flatMap(key => punchListSchema.safeParse(readJson(store, key)).data ?? []),
    removeExpiredPunches: serverTime => {
      const oldestKey = keyPrefix + toInstant(Date.parse(serverTime) - RETENTION_MS);
      listKeys()
        .filter(key => key < oldestKey)
        .forEach(key => store.removeKey(key));
    },
    removeAllPunches: () => [...listKeys(), lastIdKey].forEach(key => store.removeKey(key)),
  };
}
