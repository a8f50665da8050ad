import swagger from '@fastify/swagger';
import { errorResponseSchema } from '@tapsheet/core/api/common';
import type { FastifyContextConfig, FastifySchema } from 'fastify';
import { jsonSchemaTransform } from 'fastify-type-provider-zod';
import { z } from 'zod';
import { version } from '../../package.json';
import type { HttpApp } from './http-app';

const ERROR_RESPONSE = {
  description: 'A refusal or a failure.',
  content: { 'application/json': { schema: errorResponseSchema } },
};

/** Adds what a route does not validate through its schema: errors, authentication and files. */
function completeSchema(
  schema: FastifySchema = {},
  { isPublic, uploadField }: FastifyContextConfig = {},
): FastifySchema {
  const response = schema.produces ? { 200: z.file() } : (schema.response ?? {});
  return {
    ...schema,
    response: { ...response, default: ERROR_RESPONSE },
    ...(isPublic && { security: [] }),
    ...(uploadField && {
      consumes: ['multipart/form-data'],
      body: z.object({ [uploadField]: z.file() }),
    }),
  };
}

export async function registerOpenApi(app: HttpApp): Promise<void> {
  await app.register(swagger, {
    openapi: {
      openapi: '3.1.0',
      info: { title: 'Tapsheet API', version },
      components: { securitySchemes: { bearer: { type: 'http', scheme: 'bearer' } } },
      security: [{ bearer: [] }],
    },
    transform: input =>
      jsonSchemaTransform({ ...input, schema: completeSchema(input.schema, input.route.config) }),
  });
}
