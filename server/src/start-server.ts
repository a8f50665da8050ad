import type { Database } from '@tapsheet/core/repositories/database';
import type { HostServices } from '@tapsheet/core/use-cases/context';
import { startWorker } from './background-tasks/start-worker';
import { getFlexiSettings, type ServerConfig } from './config';
import { connectDatabase } from './database/connect';
import { buildApp, type AppOptions } from './http/build-app';
import type { HttpApp } from './http/http-app';
import { systemServices } from './system-services';

export interface RunningServer {
  /**
   * `app.close()` drains requests, stops the background jobs, then disconnects from the database.
   */
  app: HttpApp;
  database: Database;
  host: HostServices;
}

export async function startServer(
  config: ServerConfig,
  registerPlugins?: AppOptions['registerPlugins'],
): Promise<RunningServer> {
  const { database, pool } = await connectDatabase(config.DATABASE_URL);
  const flexiSettings = getFlexiSettings(config);
  const host: HostServices = {
    ...systemServices,
    exportQueue: {
      hasBusinessSystem: flexiSettings !== null,
      enqueueExport: task => worker.enqueueExport(task),
    },
  };
  const app = await buildApp({ database, host, config, registerPlugins });
  const worker = await startWorker({
    database,
    databaseUrl: config.DATABASE_URL,
    flexiSettings,
    log: app.log,
  });
  app.addHook('onClose', async () => {
    await worker.stopWorker();
    await pool.end();
  });
  await app.listen({ host: config.HOST, port: config.PORT });
  return { app, database, host };
}
