import type { ItemList } from '@tapsheet/core/api/common';
import type { EmployeeChanges, EmployeeDetails, EmployeeView } from '@tapsheet/core/api/employees';
import type { HttpClient } from './http-client';

export interface PeopleApi {
  listEmployees(): Promise<ItemList<EmployeeView>>;
  updateEmployee(id: string, changes: EmployeeChanges): Promise<EmployeeDetails>;
}

export function createPeopleHttpApi(http: HttpClient): PeopleApi {
  return {
    listEmployees: () => http.get('/employees'),
    updateEmployee: (id, changes) => http.patch(`/employees/${id}`, changes),
  };
}
