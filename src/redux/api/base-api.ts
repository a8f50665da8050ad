import { createApi, fakeBaseQuery, type BaseQueryApi } from '@reduxjs/toolkit/query/react';
import type { ApiClient } from '../../services/api/api-client';
import { toApiFailure, type ApiFailure } from '../../services/api/api-failure';
import type { Runtime } from '../../services/runtime';
import type { SessionState } from '../reducers/session-reducer';

const CACHE_RETENTION_SECONDS = 3600;

/** Server data. Each area adds its endpoints with `injectEndpoints`. */
export const baseApi = createApi({
  baseQuery: fakeBaseQuery<ApiFailure>(),
  // Attendance covers everything that is derived from records: months, presence and checks.
  tagTypes: [
    'Attendance',
    'Attention',
    'Calendar',
    'Catalog',
    'Chip',
    'Company',
    'Device',
    'Employee',
    'Request',
    'User',
  ],
  // A screen shows cached data at once, also offline, and refreshes it in the background.
  keepUnusedDataFor: CACHE_RETENTION_SECONDS,
  refetchOnMountOrArgChange: true,
  refetchOnFocus: true,
  refetchOnReconnect: true,
  endpoints: () => ({}),
});

type QueryFunction<Argument, Result> = (
  argument: Argument,
  queryApi: BaseQueryApi,
) => Promise<{ data: Result } | { error: ApiFailure }>;

/** Builds an endpoint's `queryFn` from a call on the current session's ApiClient. */
export function callApi<Result, Argument = void>(
  call: (api: ApiClient, argument: Argument) => Promise<Result>,
): QueryFunction<NoInfer<Argument>, Result> {
  return async (argument, { extra, getState }) => {
    const runtime = extra as Runtime;
    const { session } = getState() as { session: SessionState };
    if (!session.current) {
      return { error: { code: 'unauthorized', status: null } };
    }
    try {
      return { data: await call(runtime.createApiClient(session.current), argument) };
    } catch (error) {
      const failure = toApiFailure(error);
      if (failure.code === 'appError') {
        runtime.services.crashReporter.reportError(error);
      }
      return { error: failure };
    }
  };
}
