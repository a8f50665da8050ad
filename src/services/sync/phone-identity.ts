import type { Device } from '@tapsheet/core/model/device';
import type { User } from '@tapsheet/core/model/user';
import type { Services } from '../services';
import type { Storage } from '../storage/storage';

// The owner is a company for a phone that an administrator set up, and otherwise a user.
function getDeviceKey(ownerId: string): string {
  return `phone-device/${ownerId}`;
}

function selectDeviceKey(storage: Storage, { id, companyId }: User): string {
  const isManaged = storage.openStore('settings').getString(getDeviceKey(companyId)) !== undefined;
  return getDeviceKey(isManaged ? companyId : id);
}

/** Makes every user of the company punch on this phone with the settings of `device`. */
export function saveManagedPhone(storage: Storage, companyId: string, device: Device): void {
  storage.openStore('settings').setString(getDeviceKey(companyId), device.id);
}

/** Generates the id on first use, before the server knows it. */
export function getPhoneDeviceId({ storage, createId }: Services, user: User): string {
  const store = storage.openStore('settings');
  const key = selectDeviceKey(storage, user);
  const storedId = store.getString(key);
  if (storedId !== undefined) {
    return storedId;
  }
  const id = createId();
  store.setString(key, id);
  return id;
}

/** The phone then registers itself again under a new id. */
export function removePhoneDeviceId(storage: Storage, user: User): void {
  storage.openStore('settings').removeKey(selectDeviceKey(storage, user));
}
