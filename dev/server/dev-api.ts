import type { Database } from '@tapsheet/core/repositories/database';
import { createInMemoryDatabase } from '@tapsheet/core/repositories/in-memory/database';
import type { Clock } from '@tapsheet/core/use-cases/context';
import { createDirectExportQueue } from '@tapsheet/core/use-cases/payroll/direct-export-queue';
import { buildApp, type AppOptions } from '@tapsheet/server/http/build-app';
import { createFlexiBusinessSystem } from '@tapsheet/server/payroll/flexi-business-system';
import { startServer, type RunningServer } from '@tapsheet/server/start-server';
import { systemServices } from '@tapsheet/server/system-services';
import { registerDevPlugins, type FaultSwitch } from './fault-switch';
import { STAND_IN_COMPANY_CODE, startFlexiStandIn, type FlexiStandIn } from './flexi-stand-in';
import { seedDatabase } from './seed-database';

const DEV_CONFIG = {
  JWT_SECRET: 'development-only-secret-of-32-characters',
  HOST: '127.0.0.1',
  LOG_LEVEL: 'warn',
  TRUST_PROXY: 'loopback',
} as const;

const FORCED_REFUSAL_TEXT = 'Mzdové období je uzamčeno.';

interface DevApiOptions {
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
  flexi: FlexiStandIn;
}

async function startInMemoryServer(
  { port, clock = systemServices.clock }: DevApiOptions,
  flexi: FlexiStandIn,
  registerPlugins: AppOptions['registerPlugins'],
): Promise<RunningServer> {
  const database = createInMemoryDatabase();
  const businessSystem = createFlexiBusinessSystem(flexi);
  const exportQueue = createDirectExportQueue(database.getRepositories, businessSystem);
  const host = { ...systemServices, clock, exportQueue };
  const app = await buildApp({ database, host, config: DEV_CONFIG, registerPlugins });
  await app.listen({ host: DEV_CONFIG.HOST, port });
  return { app, database, host };
}

/** An employee who is added later stays unknown to the stand-in, as they would to Flexi. */
async function addSamplePeople(flexi: FlexiStandIn, database: Database): Promise<void> {
  for (const { id, erpCompanyCode } of await database.listCompanies()) {
    if (erpCompanyCode === STAND_IN_COMPANY_CODE) {
      const employees = await database.getRepositories(id).employees.list();
      employees.forEach(employee => flexi.addPerson(employee.personalNo));
    }
  }
}

/** Starts a seeded API with the fault switch, and the Flexi stand-in. `app.close()` stops both. */
export async function startDevApi(options: DevApiOptions): Promise<DevApi> {
  const faultSwitch: FaultSwitch = { fault: 'none' };
  const flexi = await startFlexiStandIn({
    findRefusal: () => (faultSwitch.fault === 'refuseExport' ? FORCED_REFUSAL_TEXT : undefined),
  });
  const registerPlugins: AppOptions['registerPlugins'] = app => {
    app.addHook('onClose', () => flexi.stopServer());
    return registerDevPlugins(app, faultSwitch);
  };
  const server = options.databaseUrl
    ? await startServer(
        {
          ...DEV_CONFIG,
          DATABASE_URL: options.databaseUrl,
          PORT: options.port,
          FLEXI_URL: flexi.url,
          FLEXI_USERNAME: flexi.username,
          FLEXI_PASSWORD: flexi.password,
        },
        registerPlugins,
      )
    : await startInMemoryServer(options, flexi, registerPlugins);
  await seedDatabase(server.database, server.host);
  await addSamplePeople(flexi, server.database);
  return { ...server, url: server.app.listeningOrigin, faultSwitch, flexi };
}
