import type { ItemList } from '@tapsheet/core/api/common';
import type { CalendarDayInput, CompanyChanges, CompanyOverview } from '@tapsheet/core/api/company';
import type {
  DeviceChanges,
  DeviceInput,
  DeviceRegistration,
  DeviceView,
} from '@tapsheet/core/api/devices';
import type { CalendarOverride, Company } from '@tapsheet/core/model/company';
import type { HttpClient } from './http-client';

export interface AdministrationApi {
  getCompanyOverview(): Promise<CompanyOverview>;
  updateCompany(changes: CompanyChanges): Promise<Company>;
  listCalendarOverrides(): Promise<ItemList<CalendarOverride>>;
  setCalendarDay(date: string, input: CalendarDayInput): Promise<CalendarOverride>;
  listDevices(): Promise<ItemList<DeviceView>>;
  createDevice(input: DeviceInput): Promise<DeviceRegistration>;
  updateDevice(id: string, changes: DeviceChanges): Promise<DeviceView>;
  revokeDevice(id: string): Promise<DeviceView>;
}

export function createAdministrationHttpApi(http: HttpClient): AdministrationApi {
  return {
    getCompanyOverview: () => http.get('/company/overview'),
    updateCompany: changes => http.patch('/company', changes),
    listCalendarOverrides: () => http.get('/calendar'),
    setCalendarDay: (date, input) => http.put(`/calendar/${date}`, input),
    listDevices: () => http.get('/devices'),
    createDevice: input => http.post('/devices', input),
    updateDevice: (id, changes) => http.patch(`/devices/${id}`, changes),
    revokeDevice: id => http.delete(`/devices/${id}`),
  };
}
