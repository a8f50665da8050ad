import helmet from '@fastify/helmet';
import jwt from '@fastify/jwt';
import multipart from '@fastify/multipart';
import swagger from '@fastify/swagger';
import { parseInput } from '@tapsheet/core/api/common';
import { DomainError } from '@tapsheet/core/errors';
import type { Database } from '@tapsheet/core/repositories/database';
import type { HostServices } from '@tapsheet/core/use-cases/context';
import Fastify from 'fastify';
import { jsonSchemaTransform, type ZodTypeProvider } from 'fastify-type-provider-zod';
import type { ZodType } from 'zod';
import { version } from '../../package.json';
import { createCredentialVerifier } from '../auth/credential-verifier';
import { createSessionService } from '../auth/session-service';
import type { ServerConfig } from '../config';
import { registerAuthentication } from './authentication';
import { handleError } from './error-handler';
import type { HttpApp } from './http-app';
import { registerAdministrationRoutes } from './routes/administration-routes';
import { registerAttendanceRoutes } from './routes/attendance-routes';
import { registerAuthRoutes } from './routes/auth-routes';
import { registerCatalogRoutes } from './routes/catalog-routes';
import { registerFileRoutes } from './routes/file-routes';
import { registerPayrollRoutes } from './routes/payroll-routes';
import { registerPeopleRoutes } from './routes/people-routes';
import { registerSupervisionRoutes } from './routes/supervision-routes';
import { registerSyncRoutes } from './routes/sync-routes';
import { registerSystemRoutes } from './routes/system-routes';

const MAX_JSON_BODY_BYTES = 1024 * 1024;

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
    logger: { level: config.LOG_LEVEL },
    trustProxy: config.TRUST_PROXY,
    bodyLimit: MAX_JSON_BODY_BYTES,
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

  await app.register(helmet);
  await app.register(jwt, { secret: config.JWT_SECRET });
  await app.register(multipart, { limits: { files: 1, fields: 10 } });
  await app.register(swagger, {
    openapi: {
      info: { title: 'Tapsheet API', version },
      components: { securitySchemes: { bearer: { type: 'http', scheme: 'bearer' } } },
      security: [{ bearer: [] }],
    },
    transform: jsonSchemaTransform,
  });
  await registerPlugins?.(app);

  const sessions = createSessionService(database, host, app.jwt);
  registerAuthentication(app, database, host, sessions);
  registerSystemRoutes(app, database);
  registerAuthRoutes(app, database, sessions, createCredentialVerifier(database, host));
  registerCatalogRoutes(app);
  registerAdministrationRoutes(app, sessions);
  registerPeopleRoutes(app);
  registerSyncRoutes(app);
  registerAttendanceRoutes(app);
  registerSupervisionRoutes(app);
  registerPayrollRoutes(app);
  registerFileRoutes(app);
  return app;
}
