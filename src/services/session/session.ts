import type { Company } from '@tapsheet/core/model/company';
import type { Caller } from '@tapsheet/core/model/session';
import type { KeyValueStore, Storage } from '../storage/storage';

/** Who is signed in, and where. Holds no token. */
export interface AppSession {
  caller: Caller;
  company: Company;
  /** Null in the demo, which has no server. */
  serverUrl: string | null;
}

export function isDemoSession(session: AppSession): boolean {
  return session.serverUrl === null;
}

export function openSettingsStore(storage: Storage, session: AppSession): KeyValueStore {
  return storage.openStore(isDemoSession(session) ? 'demo-settings' : 'settings');
}

export function getCallerId(caller: Caller): string {
  return caller.kind === 'user' ? caller.user.id : caller.device.id;
}
