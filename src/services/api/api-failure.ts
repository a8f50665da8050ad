import {
  DomainError,
  HTTP_STATUS_BY_ERROR_CODE,
  type ErrorCode,
  type ErrorDetails,
} from '@tapsheet/core/errors';
import { AxiosError, isAxiosError } from 'axios';
import { isPlainObject } from 'es-toolkit';

/** The statuses with which a proxy refuses a body. Any other means that the API is unreachable. */
const PROXY_REFUSAL_STATUSES = [400, 413, 422];

/** `unexpectedResponse` is a response from something other than the API, such as a proxy. */
export type FailureCode = ErrorCode | 'offline' | 'timeout' | 'unexpectedResponse' | 'appError';

/** A serializable description of a failed call. */
export interface ApiFailure {
  code: FailureCode;
  /** Null when no response arrived. */
  status: number | null;
  details?: ErrorDetails;
}

export function isErrorCode(code: unknown): code is ErrorCode {
  return typeof code === 'string' && code in HTTP_STATUS_BY_ERROR_CODE;
}

function isApiFailure(error: unknown): error is ApiFailure {
  return isPlainObject(error) && 'code' in error && 'status' in error;
}

function convertAxiosError({
  code,
  response,
}: AxiosError<{ error?: Partial<ApiFailure> } | undefined>): ApiFailure {
  if (!response) {
    const isTimeout = code === AxiosError.ECONNABORTED || code === AxiosError.ETIMEDOUT;
    return { code: isTimeout ? 'timeout' : 'offline', status: null };
  }
  const { status, data } = response;
  if (isErrorCode(data?.error?.code)) {
    return { code: data.error.code, status, details: data.error.details };
  }
  return { code: status >= 500 ? 'serviceUnavailable' : 'unexpectedResponse', status };
}

export function toApiFailure(error: unknown): ApiFailure {
  if (error instanceof DomainError) {
    return {
      code: error.code,
      status: HTTP_STATUS_BY_ERROR_CODE[error.code],
      details: error.details,
    };
  }
  if (isAxiosError(error)) {
    return convertAxiosError(error);
  }
  return isApiFailure(error) ? error : { code: 'appError', status: null };
}

export function isUnreachable({ code, status }: ApiFailure): boolean {
  if (code === 'unexpectedResponse') {
    return status === null || !PROXY_REFUSAL_STATUSES.includes(status);
  }
  return code === 'offline' || code === 'timeout' || code === 'serviceUnavailable';
}
