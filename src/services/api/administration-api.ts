import type { HttpClient } from './http-client';

export interface AdministrationApi {}

export function createAdministrationHttpApi(http: HttpClient): AdministrationApi {
  return {};
}
