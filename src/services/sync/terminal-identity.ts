import type { KeyValueStore } from '../storage/storage';

function getTerminalKey(companyId: string): string {
  return `terminal-device/${companyId}`;
}

/** The id under which this device was last a terminal of the company. It survives a sign-out. */
export function findTerminalId(store: KeyValueStore, companyId: string): string | undefined {
  return store.getString(getTerminalKey(companyId));
}

export function saveTerminalId(store: KeyValueStore, companyId: string, deviceId: string): void {
  store.setString(getTerminalKey(companyId), deviceId);
}
