import type { HttpClient } from './http-client';

export interface PeopleApi {}

export function createPeopleHttpApi(http: HttpClient): PeopleApi {
  return {};
}
