import type { HttpClient } from './http-client';

export interface SupervisionApi {}

export function createSupervisionHttpApi(http: HttpClient): SupervisionApi {
  return {};
}
