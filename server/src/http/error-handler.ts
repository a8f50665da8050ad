import { DomainError, HTTP_STATUS_BY_ERROR_CODE } from '@tapsheet/core/errors';
import type { FastifyError, FastifyReply, FastifyRequest } from 'fastify';
import { DatabaseError } from 'pg';
import { isDatabaseOutage } from '../database/outage-errors';

const DATA_EXCEPTION_CLASS = '22';

function toDomainError(error: FastifyError): DomainError {
  if (error instanceof DomainError) {
    return error;
  }
  if (error.statusCode === 413) {
    return new DomainError('payloadTooLarge', error.message);
  }
  if (error.statusCode !== undefined && error.statusCode < 500) {
    return new DomainError('invalidInput', error.message);
  }
  if (isDatabaseOutage(error)) {
    return new DomainError('serviceUnavailable', 'database is unavailable; retry the request');
  }
  return new DomainError('internalError', 'unexpected error; the server log has the cause');
}

/** Omits what can quote a position: a database error's details, and a data exception's message. */
function getLogFields(error: FastifyError): { code: string; stack: string | undefined } {
  const { code, message, stack } = error;
  const isDataException = error instanceof DatabaseError && code.startsWith(DATA_EXCEPTION_CLASS);
  return { code, stack: isDataException ? stack?.replace(message, 'data exception') : stack };
}

export function handleError(
  error: FastifyError,
  request: FastifyRequest,
  reply: FastifyReply,
): void {
  const { code, message, details } = toDomainError(error);
  const status = HTTP_STATUS_BY_ERROR_CODE[code];
  if (status >= 500) {
    request.log.error(
      { route: request.routeOptions.url, ...getLogFields(error) },
      'request failed',
    );
  }
  reply.code(status).send({ error: { code, message, details } });
}
