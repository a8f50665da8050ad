import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { parseConfig, serverConfigSchema } from '../config';
import { createExportingCompany, setUpFlexiStandIn } from '../payroll/testing/flexi-fixture';
import { startServer } from '../start-server';
import { setConnectionsAllowed } from '../testing/database-faults';
import { setUpSuiteDatabase } from '../testing/suite-database';
import { runAdminStatement } from '../testing/test-database';
import { TEST_SERVER_CONFIG } from '../testing/test-server';
import { waitUntil } from '../testing/wait-until';

const suite = setUpSuiteDatabase();
const flexi = setUpFlexiStandIn();
const cleanups = [];

afterEach(() => Promise.all(cleanups.splice(0).map(cleanUp => cleanUp())));

function getEnvironment() {
  return {
    ...TEST_SERVER_CONFIG,
    PORT: '0',
    DATABASE_URL: suite.databaseUrl,
    FLEXI_URL: flexi.url,
    FLEXI_USERNAME: flexi.username,
    FLEXI_PASSWORD: flexi.password,
  };
}

async function startTestServer() {
  const server = await startServer(parseConfig(serverConfigSchema, getEnvironment()));
  cleanups.push(() => server.app.close());
  return server;
}

/** Starts an export that no worker has taken yet. */
async function createPendingCompany() {
  const company = await createExportingCompany(flexi, { database: suite.database });
  await company.addShift(company.employeeId, '2026-05-04', '08:00', '16:00');
  await company.closeMonth();
  await company.exportMonth();
  const waitForExport = () =>
    waitUntil(async () => (await company.getPayroll()).progress.pendingCount === 0);
  return { ...company, waitForExport };
}

/** Suspends the first wage write, and resolves on its arrival with the function that resumes it. */
function suspendWageWrite() {
  return new Promise(onArrival => {
    flexi.onRequest.mockImplementation(async ({ method, url }) => {
      if (method === 'PUT' && url.includes('mzdova-slozka')) {
        flexi.onRequest.mockReset();
        await new Promise(resumeWrite => onArrival(resumeWrite));
      }
    });
  });
}

async function readOutcome(company) {
  const [{ state }] = await company.listRows();
  return {
    state,
    hours: flexi.listRows('prace-mesic').map(row => row.hodin),
    wages: flexi.listRows('mzdova-slozka').map(row => row.castMzd),
  };
}

test('resumes an export after a shutdown in its middle', async () => {
  const company = await createPendingCompany();
  const [, firstServer] = await Promise.all([suspendWageWrite(), startTestServer()]);
  await firstServer.app.close();

  await startTestServer();
  await company.waitForExport();

  expect(await readOutcome(company)).toEqual({ state: 'exported', hours: ['8'], wages: ['1600'] });
});

test('resumes an export whose process was killed and left its job locked', async () => {
  const company = await createPendingCompany();
  const child = spawn(process.execPath, ['--import', 'tsx', require.resolve('../main')], {
    env: { ...process.env, ...getEnvironment() },
    stdio: 'inherit',
  });
  cleanups.push(() => child.kill('SIGKILL'));
  await suspendWageWrite();
  child.kill('SIGKILL');
  await once(child, 'exit');

  await startTestServer();
  await company.waitForExport();

  expect(await readOutcome(company)).toEqual({ state: 'exported', hours: ['8'], wages: ['1600'] });
});

test('sends new figures after the old ones that another server is still sending', async () => {
  const company = await createPendingCompany();
  const [resumeWrite] = await Promise.all([suspendWageWrite(), startTestServer()]);
  await company.reopenMonth();
  await company.addShift(company.employeeId, '2026-05-05', '08:00', '10:00');
  await company.closeMonth();
  await company.exportMonth();

  await startTestServer();
  await waitUntil(async () => {
    const postponedJobs = await suite.pool.query(
      'select from graphile_worker.jobs where run_at > now()',
    );
    return postponedJobs.rowCount > 0;
  });
  resumeWrite();
  await company.waitForExport();

  expect(await readOutcome(company)).toEqual({ state: 'exported', hours: ['10'], wages: ['2000'] });
});

test('resumes an export after a database outage that stopped the runner', async () => {
  const company = await createPendingCompany();
  const [resumeWrite, server] = await Promise.all([suspendWageWrite(), startTestServer()]);
  const logWarning = jest.spyOn(server.app.log, 'warn');
  const logConnectionLoss = jest.spyOn(console, 'error').mockImplementation();
  cleanups.push(() => logConnectionLoss.mockRestore());

  await setConnectionsAllowed(suite, false);
  await runAdminStatement(
    `select pg_terminate_backend(pid, 5000) from pg_stat_activity where datname = '${suite.databaseName}'`,
  );
  resumeWrite();
  await waitUntil(() => logWarning.mock.calls.some(([text]) => text.startsWith('Runner stopping')));
  await setConnectionsAllowed(suite, true);
  await company.waitForExport();

  expect(await readOutcome(company)).toEqual({ state: 'exported', hours: ['8'], wages: ['1600'] });
});
