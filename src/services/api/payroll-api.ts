import type { HttpClient } from './http-client';

export interface PayrollApi {}

export function createPayrollHttpApi(http: HttpClient): PayrollApi {
  return {};
}
