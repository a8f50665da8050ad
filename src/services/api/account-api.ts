import {
  loginResultSchema,
  type LoginInput,
  type LoginResult,
  type PasswordChange,
  type Profile,
} from '@tapsheet/core/api/auth';
import type { AxiosAdapter } from 'axios';
import type { ApiFailure } from './api-failure';
import { createAxiosInstance, type HttpClient } from './http-client';

export interface AccountApi {
  getProfile(): Promise<Profile>;
  changePassword(change: PasswordChange): Promise<LoginResult>;
  endSession(): Promise<void>;
  checkHealth(): Promise<void>;
}

export function createAccountHttpApi(http: HttpClient): AccountApi {
  return {
    getProfile: () => http.get('/auth/profile'),
    changePassword: change => http.post('/auth/password', change),
    endSession: () => http.post('/auth/logout'),
    checkHealth: () => http.get('/health'),
  };
}

export async function requestLogin(
  serverUrl: string,
  adapter: AxiosAdapter,
  input: LoginInput,
): Promise<LoginResult> {
  const { data, status } = await createAxiosInstance(serverUrl, adapter).post('/auth/login', input);
  // A mistyped address can lead to a web site that answers every request with 200.
  const result = loginResultSchema.safeParse(data);
  if (!result.success) {
    throw { code: 'unexpectedResponse', status } satisfies ApiFailure;
  }
  return result.data;
}
