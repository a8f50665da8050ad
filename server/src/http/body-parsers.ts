import { DomainError } from '@tapsheet/core/errors';
import type { FastifyRequest } from 'fastify';
import type { HttpApp } from './http-app';

const MAX_JSON_DEPTH = 16;
/** A full batch of records has about 8,000 values. */
const MAX_JSON_VALUE_COUNT = 25_000;

/** Bounds the cost of validation, which reports every invalid element and quotes its value. */
function validateJsonSize(json: unknown): void {
  let values = [json];
  let valueCount = 0;
  for (let depth = 0; values.length > 0; depth += 1) {
    valueCount += values.length;
    if (depth > MAX_JSON_DEPTH || valueCount > MAX_JSON_VALUE_COUNT) {
      throw new DomainError(
        'payloadTooLarge',
        `body must have at most ${MAX_JSON_VALUE_COUNT} values and ${MAX_JSON_DEPTH} levels`,
      );
    }
    values = values.flatMap(value =>
      value && typeof value === 'object' ? Object.values(value) : [],
    );
  }
}

/** A JSON route would take any other body for an absent one, and apply its defaults. */
function validateBody(request: FastifyRequest): void {
  if (request.routeOptions.config.uploadField !== undefined) {
    return;
  }
  if (request.isMultipart() || Buffer.isBuffer(request.body)) {
    throw new DomainError('invalidInput', 'content-type must be application/json');
  }
  validateJsonSize(request.body);
}

/** An empty body counts as absent, because many clients send a content type with every request. */
export function registerBodyParsers(app: HttpApp): void {
  const parseJson = app.getDefaultJsonParser('error', 'error');

  app.removeAllContentTypeParsers();
  app.addContentTypeParser<string>(
    'application/json',
    { parseAs: 'string' },
    (request, text, done) => (text === '' ? done(null) : parseJson(request, text, done)),
  );
  app.addContentTypeParser<Buffer>('*', { parseAs: 'buffer' }, (_request, bytes, done) =>
    done(null, bytes.length === 0 ? undefined : bytes),
  );
  app.addHook('preValidation', async request => validateBody(request));
}
