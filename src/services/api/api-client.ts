import { createAccountHttpApi, type AccountApi } from './account-api';
import { createAdministrationHttpApi, type AdministrationApi } from './administration-api';
import { createAttendanceHttpApi, type AttendanceApi } from './attendance-api';
import { createCatalogHttpApi, type CatalogApi } from './catalog-api';
import { createFileHttpApi, type FileApi } from './file-api';
import { createPayrollHttpApi, type PayrollApi } from './payroll-api';
import { createPeopleHttpApi, type PeopleApi } from './people-api';
import { createSupervisionHttpApi, type SupervisionApi } from './supervision-api';
import { createSyncHttpApi, type SyncApi } from './sync-api';
import type { HttpClient } from './http-client';

/** The backend as one caller sees it: the server over HTTP, or the demo sandbox. */
export type ApiClient = AccountApi &
  AdministrationApi &
  AttendanceApi &
  CatalogApi &
  FileApi &
  PayrollApi &
  PeopleApi &
  SupervisionApi &
  SyncApi;

export function createHttpApiClient(http: HttpClient): ApiClient {
  return {
    ...createAccountHttpApi(http),
    ...createAdministrationHttpApi(http),
    ...createAttendanceHttpApi(http),
    ...createCatalogHttpApi(http),
    ...createFileHttpApi(http),
    ...createPayrollHttpApi(http),
    ...createPeopleHttpApi(http),
    ...createSupervisionHttpApi(http),
    ...createSyncHttpApi(http),
  };
}
