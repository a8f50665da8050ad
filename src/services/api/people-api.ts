import type { ChipInput } from '@tapsheet/core/api/chips';
import type { ItemList } from '@tapsheet/core/api/common';
import type {
  ArchiveProposal,
  EmployeeChanges,
  EmployeeDetails,
  EmployeeView,
  NewEmployee,
} from '@tapsheet/core/api/employees';
import type { UserChanges, UserInput } from '@tapsheet/core/api/users';
import type { Chip } from '@tapsheet/core/model/chip';
import type { User } from '@tapsheet/core/model/user';
import type { LocalFile } from '../files/file-system';
import type { HttpClient } from './http-client';

export interface PeopleApi {
  listEmployees(): Promise<ItemList<EmployeeView>>;
  getEmployee(id: string): Promise<EmployeeView>;
  createEmployee(input: NewEmployee): Promise<EmployeeDetails>;
  updateEmployee(id: string, changes: EmployeeChanges): Promise<EmployeeDetails>;
  getArchiveProposal(employeeId: string): Promise<ArchiveProposal>;
  setProfilePhoto(employeeId: string, file: LocalFile): Promise<EmployeeDetails>;
  removeProfilePhoto(employeeId: string): Promise<EmployeeDetails>;
  listChips(): Promise<ItemList<Chip>>;
  enrolChip(input: ChipInput): Promise<Chip>;
  deactivateChip(uid: string): Promise<Chip>;
  listUsers(): Promise<ItemList<User>>;
  createUser(input: UserInput): Promise<User>;
  updateUser(id: string, changes: UserChanges): Promise<User>;
  deleteUser(id: string): Promise<User>;
}

export function createPeopleHttpApi(http: HttpClient): PeopleApi {
  return {
    listEmployees: () => http.get('/employees'),
    getEmployee: id => http.get(`/employees/${id}`),
    createEmployee: input => http.post('/employees', input),
    updateEmployee: (id, changes) => http.patch(`/employees/${id}`, changes),
    getArchiveProposal: employeeId => http.get(`/employees/${employeeId}/archive-proposal`),
    setProfilePhoto: (employeeId, file) =>
      http.uploadFile(`/employees/${employeeId}/photo`, 'photo', file),
    removeProfilePhoto: employeeId => http.delete(`/employees/${employeeId}/photo`),
    listChips: () => http.get('/chips'),
    enrolChip: input => http.post('/chips', input),
    deactivateChip: uid => http.delete(`/chips/${uid}`),
    listUsers: () => http.get('/users'),
    createUser: input => http.post('/users', input),
    updateUser: (id, changes) => http.patch(`/users/${id}`, changes),
    deleteUser: id => http.delete(`/users/${id}`),
  };
}
