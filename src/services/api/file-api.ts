import type { HttpClient } from './http-client';

export interface FileApi {}

export function createFileHttpApi(http: HttpClient): FileApi {
  return {};
}
