import type { ItemList } from '@tapsheet/core/api/common';
import type {
  DeviceChanges,
  DeviceInput,
  DeviceRegistration,
  DeviceView,
} from '@tapsheet/core/api/devices';
import type { HttpClient } from './http-client';

export interface AdministrationApi {
  listDevices(): Promise<ItemList<DeviceView>>;
  createDevice(input: DeviceInput): Promise<DeviceRegistration>;
  updateDevice(id: string, changes: DeviceChanges): Promise<DeviceView>;
  revokeDevice(id: string): Promise<DeviceView>;
}

export function createAdministrationHttpApi(http: HttpClient): AdministrationApi {
  return {
    listDevices: () => http.get('/devices'),
    createDevice: input => http.post('/devices', input),
    updateDevice: (id, changes) => http.patch(`/devices/${id}`, changes),
    revokeDevice: id => http.delete(`/devices/${id}`),
  };
}
