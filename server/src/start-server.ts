import type { Database } from '@tapsheet/core/repositories/database';
import type { HostServices } from '@tapsheet/core/use-cases/context';
import type { ServerConfig } from './config';
import { connectDatabase } from './database/connect';
import { buildApp, type AppOptions } from './http/build-app';
import type { HttpApp } from './http/http-app';
import { systemServices } from './system-services';

export interface RunningServer {
  /** `app.close()` drains requests, then disconnects from the database. */
  app: HttpApp;
  database: Database;
  host: HostServices;
}

export async function startServer(
  config: ServerConfig,
  registerPlugins?: AppOptions['registerPlugins'],
): Promise<RunningServer> {
  const { database, pool } = await connectDatabase(config.DATABASE_URL);
  const host = { ...systemServices, exportQueue: { enqueueExport: async () => undefined } };
  const app = await buildApp({ database, host, config, registerPlugins });
  app.addHook('onClose', () => pool.end());
  await app.listen({ host: config.HOST, port: config.PORT });
  return { app, database, host };
}
