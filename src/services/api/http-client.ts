import { tokensSchema, type Tokens } from '@tapsheet/core/api/auth';
import { DomainError } from '@tapsheet/core/errors';
import axios, {
  HttpStatusCode,
  type AxiosAdapter,
  type AxiosInstance,
  type AxiosRequestConfig,
  type AxiosResponse,
} from 'axios';
import { isPlainObject } from 'es-toolkit';
import type { FileSystem, LocalFile } from '../files/file-system';
import type { TokenStore } from '../session/token-store';
import { isUnreachable, toApiFailure, type ApiFailure } from './api-failure';
import type { ReachabilityTracker } from './reachability-tracker';

const REQUEST_TIMEOUT_MS = 15_000;

export interface ImageSource {
  uri: string;
  headers?: Record<string, string>;
}

/** Sends requests as one caller. Each method resolves with the response body. */
export interface HttpClient {
  request<Result>(config: AxiosRequestConfig): Promise<Result>;
  get<Result>(url: string, params?: object): Promise<Result>;
  post<Result>(url: string, data?: object): Promise<Result>;
  put<Result>(url: string, data: object): Promise<Result>;
  patch<Result>(url: string, data: object): Promise<Result>;
  delete<Result>(url: string): Promise<Result>;
  uploadFile<Result>(
    url: string,
    fieldName: string,
    file: LocalFile,
    config?: AxiosRequestConfig,
  ): Promise<Result>;
  getImageSource(url: string): Promise<ImageSource>;
}

interface HttpClientOptions {
  serverUrl: string;
  callerId: string;
  adapter: AxiosAdapter;
  tokenStore: TokenStore;
  files: Pick<FileSystem, 'createUploadBody'>;
  trackReachability: ReachabilityTracker;
  /** Called when the server refuses the caller even after a token refresh. */
  onSessionExpired(): void;
}

/** A captive portal answers any request with 200 and a web page. */
function requireApiResponse(response: AxiosResponse): AxiosResponse {
  const { status, data } = response;
  if (status !== HttpStatusCode.NoContent && !isPlainObject(data)) {
    throw { code: 'unexpectedResponse', status } satisfies ApiFailure;
  }
  return response;
}

export function createAxiosInstance(serverUrl: string, adapter: AxiosAdapter): AxiosInstance {
  const instance = axios.create({ baseURL: serverUrl, adapter, timeout: REQUEST_TIMEOUT_MS });
  instance.interceptors.response.use(requireApiResponse);
  return instance;
}

function getAuthHeaders({ accessToken }: Tokens): Record<string, string> {
  return { Authorization: `Bearer ${accessToken}` };
}

function isUnauthorized(error: unknown): boolean {
  return toApiFailure(error).code === 'unauthorized';
}

export function createHttpClient({
  serverUrl,
  callerId,
  adapter,
  tokenStore,
  files,
  trackReachability,
  onSessionExpired,
}: HttpClientOptions): HttpClient {
  const instance = createAxiosInstance(serverUrl, adapter);

  async function requireTokens(): Promise<Tokens> {
    const tokens = await tokenStore.getTokens(callerId);
    if (!tokens) {
      throw new DomainError('unauthorized', `no tokens are stored for caller "${callerId}"`);
    }
    return tokens;
  }

  async function refreshTokens({ refreshToken }: Tokens): Promise<Tokens> {
    const response = await instance.post('/auth/refresh', { refreshToken });
    const tokens = tokensSchema.parse(response.data);
    await tokenStore.setTokens(callerId, tokens);
    return tokens;
  }

  async function sendWithTokens<Result>(
    config: AxiosRequestConfig,
    tokens: Tokens,
  ): Promise<Result> {
    const headers = { ...config.headers, ...getAuthHeaders(tokens) };
    const response = await instance.request<Result>({ ...config, headers });
    return response.data;
  }

  async function sendWithOneRefresh<Result>(config: AxiosRequestConfig): Promise<Result> {
    try {
      return await sendWithTokens(config, await requireTokens());
    } catch (error) {
      if (!isUnauthorized(error)) {
        throw error;
      }
      return sendWithTokens(config, await refreshTokens(await requireTokens()));
    }
  }

  async function sendRequest<Result>(config: AxiosRequestConfig): Promise<Result> {
    const reportReachability = trackReachability();
    try {
      const result = await sendWithOneRefresh<Result>(config);
      reportReachability(true);
      return result;
    } catch (error) {
      reportReachability(!isUnreachable(toApiFailure(error)));
      if (isUnauthorized(error)) {
        onSessionExpired();
      }
      throw error;
    }
  }

  return {
    request: sendRequest,
    get: (url, params) => sendRequest({ method: 'GET', url, params }),
    post: (url, data = {}) => sendRequest({ method: 'POST', url, data }),
    put: (url, data) => sendRequest({ method: 'PUT', url, data }),
    patch: (url, data) => sendRequest({ method: 'PATCH', url, data }),
    delete: url => sendRequest({ method: 'DELETE', url }),
    uploadFile: async (url, fieldName, file, config) =>
      sendRequest({
        ...config,
        method: 'POST',
        url,
        data: await files.createUploadBody(fieldName, file),
        headers: { 'Content-Type': 'multipart/form-data' },
      }),
    getImageSource: async url => ({
      uri: instance.getUri({ url }),
      headers: getAuthHeaders(await requireTokens()),
    }),
  };
}
