import type { Storage } from '../storage/storage';

function getTerminalKey(companyId: string): string {
  return `terminal-device/${companyId}`;
}

/** The id under which this device was last a terminal of the company. It survives a sign-out. */
export function findTerminalId(storage: Storage, companyId: string): string | undefined {
  return storage.openStore('settings').getString(getTerminalKey(companyId));
}

export function saveTerminalId(storage: Storage, companyId: string, deviceId: string): void {
  storage.openStore('settings').setString(getTerminalKey(companyId), deviceId);
}
