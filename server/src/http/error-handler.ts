import { DomainError, HTTP_STATUS_BY_ERROR_CODE } from '@tapsheet/core/errors';
import type { FastifyError, FastifyReply, FastifyRequest } from 'fastify';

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
  return new DomainError('internalError', 'unexpected error; the server log has the cause');
}

export function handleError(
  error: FastifyError,
  request: FastifyRequest,
  reply: FastifyReply,
): void {
  const { code, message, details } = toDomainError(error);
  if (code === 'internalError') {
    // Only the stack is logged: a database error's other fields can quote a row with a position.
    request.log.error({ route: request.routeOptions.url, stack: error.stack }, 'request failed');
  }
  reply.code(HTTP_STATUS_BY_ERROR_CODE[code]).send({ error: { code, message, details } });
}
