import { createInMemoryDatabase } from '@tapsheet/core/repositories/in-memory/database';
import type { Clock } from '@tapsheet/core/use-cases/context';
import { buildApp } from '@tapsheet/server/http/build-app';
import { startServer, type RunningServer } from '@tapsheet/server/start-server';
import { systemServices } from '@tapsheet/server/system-services';
import { registerDevPlugins, type FaultSwitch } from './fault-switch';
import { seedDatabase } from './seed-database';

const DEV_CONFIG = {
  JWT_SECRET: 'development-only-secret-of-32-characters',
  HOST: '127.0.0.1',
  LOG_LEVEL: 'warn',
  TRUST_PROXY: 'loopback',
} as const;

export interface DevApiOptions {
  /** 0 picks a free port. */
  port: number;
  /** Omit for the in-memory server. */
  databaseUrl?: string;
  /** The clock of the in-memory server. */
  clock?: Clock;
}

export interface DevApi extends RunningServer {
  url: string;
  faultSwitch: FaultSwitch;
}

async function startInMemoryServer(
  { port, clock = systemServices.clock }: DevApiOptions,
  faultSwitch: FaultSwitch,
): Promise<RunningServer> {
  const database = createInMemoryDatabase();
  const host = { ...systemServices, clock, exportQueue: { enqueueExport: async () => undefined } };
  const app = await buildApp({
    database,
    host,
    config: DEV_CONFIG,
    registerPlugins: instance => registerDevPlugins(instance, faultSwitch),
  });
  await app.listen({ host: DEV_CONFIG.HOST, port });
  return { app, database, host };
}

/** Starts a seeded API with the fault switch. `app.close()` stops it. */
export async function startDevApi(options: DevApiOptions): Promise<DevApi> {
  const faultSwitch: FaultSwitch = { fault: 'none' };
  const server = options.databaseUrl
    ? await startServer(
        { ...DEV_CONFIG, DATABASE_URL: options.databaseUrl, PORT: options.port },
        app => registerDevPlugins(app, faultSwitch),
      )
    : await startInMemoryServer(options, faultSwitch);
  await seedDatabase(server.database, server.host);
  return { ...server, url: server.app.listeningOrigin, faultSwitch };
}
