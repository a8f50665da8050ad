import helmet from '@fastify/helmet';
import jwt from '@fastify/jwt';
import multipart from '@fastify/multipart';
import { parseInput } from '@tapsheet/core/api/common';
import { DomainError } from '@tapsheet/core/errors';
import type { Database } from '@tapsheet/core/repositories/database';
import type { HostServices } from '@tapsheet/core/use-cases/context';
import Fastify from 'fastify';
import type { ZodTypeProvider } from 'fastify-type-provider-zod';
import type { ZodType } from 'zod';
import { createSessionService } from '../auth/session-service';
import type { ServerConfig } from '../config';
import { registerAuthentication } from './authentication';
import { registerBodyParsers } from './body-parsers';
import { drainConnections } from './drain-connections';
import { handleError } from './error-handler';
import type { HttpApp } from './http-app';
import { registerOpenApi } from './openapi';
import { registerRoutes } from './register-routes';

const MAX_JSON_BODY_BYTES = 1024 * 1024;
/** The time in which a client must send its whole request. */
const REQUEST_TIMEOUT_MS = 120_000;

export interface AppOptions {
  database: Database;
  host: HostServices;
  config: Pick<ServerConfig, 'JWT_SECRET' | 'LOG_LEVEL' | 'TRUST_PROXY'>;
  /** Adds plugins or hooks that run before authentication. */
  registerPlugins?: (app: HttpApp) => Promise<void>;
}

/** Builds the HTTP API without listening. */
export async function buildApp({
  database,
  host,
  config,
  registerPlugins,
}: AppOptions): Promise<HttpApp> {
  const app = Fastify({
    logger: {
      level: config.LOG_LEVEL,
      serializers: {
        // The query is left out, because it can hold free text such as the reason of an edit.
        req: ({ method, url, ip }) => ({ method, url: url.split('?')[0], remoteAddress: ip }),
      },
    },
    trustProxy: config.TRUST_PROXY,
    bodyLimit: MAX_JSON_BODY_BYTES,
    requestTimeout: REQUEST_TIMEOUT_MS,
    // A request that arrives during shutdown is served, and its connection then closed.
    return503OnClosing: false,
    frameworkErrors: handleError,
  }).withTypeProvider<ZodTypeProvider>();

  app.setValidatorCompiler<ZodType>(({ schema }) => input => ({
    value: parseInput(schema, input ?? {}),
  }));
  // Response schemas type the handlers and document the API. They do not filter fields: use cases
  // return only what the caller may see, because the demo calls them without HTTP.
  app.setSerializerCompiler(() => JSON.stringify);
  app.setErrorHandler(handleError);
  app.setNotFoundHandler(request => {
    throw new DomainError('notFound', `route ${request.method} ${request.url} does not exist`);
  });

  registerBodyParsers(app);
  // Android's HTTP client would otherwise write each GET response, wages included, to a plain file.
  app.addHook('onRequest', async (_request, reply) => {
    reply.header('cache-control', 'no-store');
  });
  app.addHook('preClose', async () => drainConnections(app.server));

  await app.register(helmet);
  await app.register(jwt, { secret: config.JWT_SECRET });
  await app.register(multipart, { limits: { files: 1, fields: 10 } });
  await registerOpenApi(app);
  await registerPlugins?.(app);

  const sessions = createSessionService(database, host, app.jwt);
  registerAuthentication(app, database, host, sessions);
  registerRoutes(app, database, host, sessions);
  return app;
}
