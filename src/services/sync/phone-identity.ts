import type { Device } from '@tapsheet/core/model/device';
import { readJson, writeJson } from '../storage/json-values';
import type { Storage } from '../storage/storage';

// The owner is a company for a phone that an administrator set up, and otherwise a user.
function getDeviceKey(ownerId: string): string {
  return `phone-device/${ownerId}`;
}

/** Makes every user of the company punch on this phone with the settings of `device`. */
export function saveManagedPhone(storage: Storage, companyId: string, device: Device): void {
  writeJson(storage.openStore('settings'), getDeviceKey(companyId), device.id);
}

export function findPhoneDeviceId(storage: Storage, ownerId: string): string | undefined {
  return readJson<string>(storage.openStore('settings'), getDeviceKey(ownerId));
}
