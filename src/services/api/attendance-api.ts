import type { HttpClient } from './http-client';

export interface AttendanceApi {}

export function createAttendanceHttpApi(http: HttpClient): AttendanceApi {
  return {};
}
