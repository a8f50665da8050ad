import type { Device } from '@tapsheet/core/model/device';
import type { User } from '@tapsheet/core/model/user';
import type { KeyValueStore } from '../storage/storage';

// The owner is a company for a phone that an administrator set up, and otherwise a user.
function getDeviceKey(ownerId: string): string {
  return `phone-device/${ownerId}`;
}

function selectDeviceKey(store: KeyValueStore, { id, companyId }: User): string {
  const isManaged = store.getString(getDeviceKey(companyId)) !== undefined;
  return getDeviceKey(isManaged ? companyId : id);
}

/** Makes every user of the company punch on this phone with the settings of `device`. */
export function saveManagedPhone(store: KeyValueStore, companyId: string, device: Device): void {
  store.setString(getDeviceKey(companyId), device.id);
}

/** Generates the id on first use, before the server knows it. */
export function getPhoneDeviceId(store: KeyValueStore, user: User, createId: () => string): string {
  const key = selectDeviceKey(store, user);
  const storedId = store.getString(key);
  if (storedId !== undefined) {
    return storedId;
  }
  const id = createId();
  store.setString(key, id);
  return id;
}

/** The phone then registers itself again under a new id. */
export function removePhoneDeviceId(store: KeyValueStore, user: User): void {
  store.removeKey(selectDeviceKey(store, user));
}
