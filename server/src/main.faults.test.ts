import { randomUUID } from 'node:crypto';
import { toInstant } from '@tapsheet/core/model/primitives';
import { DAY_MS } from '@tapsheet/core/timesheet/local-time';
import { countBy, range } from 'es-toolkit';
import { setConnectionsAllowed, waitForBlockedStatements } from './testing/database-faults';
import { APPLICATION_NAME, postJson, setUpServerProcesses } from './testing/server-process';
import { setUpSuiteDatabase } from './testing/suite-database';
import { runAdminStatement } from './testing/test-database';
import { createTestServer } from './testing/test-server';
import { waitUntil } from './testing/wait-until';

const startServerProcess = setUpServerProcesses();
const suite = setUpSuiteDatabase();
let server;
let terminal;

async function createTerminal() {
  const { company, createTerminalClient } = await createTestServer({ database: suite.database });
  const { tokens } = await createTerminalClient(await company.addDevice());
  const { id: employeeId } = await company.addEmployee();
  const records = range(100).map(index => ({
    id: randomUUID(),
    employeeId,
    type: 'arrival',
    at: toInstant(Date.parse('2025-01-01T07:00:00Z') + index * DAY_MS),
    source: 'chip',
  }));
  return {
    recordIds: records.map(record => record.id),
    sendBatch: target => postJson(target, '/records', { records }, tokens.accessToken),
    listStoredIds: async () => (await company.repositories.records.list({})).map(({ id }) => id),
  };
}

/**
 * Sends the batch to each of `targets`, and runs `causeFault` while their transactions are open.
 */
async function sendBatchDuringFault(targets, causeFault) {
  const client = await suite.pool.connect();
  await client.query('begin; lock table records in share mode');
  const responses = Promise.all(
    targets.map(target => terminal.sendBatch(target).catch(() => null)),
  );
  try {
    await waitForBlockedStatements(suite, targets.length);
    await causeFault();
  } finally {
    await client.query('rollback');
    client.release();
  }
  return responses;
}

function terminateServerConnections() {
  return runAdminStatement(`
    select pg_terminate_backend(pid) from pg_stat_activity
    where datname = '${suite.databaseName}' and application_name = '${APPLICATION_NAME}'
  `);
}

/** Resolves with the result of `work`, which runs while the server cannot reach the database. */
async function runDuringOutage(work) {
  await setConnectionsAllowed(suite, false);
  try {
    await terminateServerConnections();
    return await work();
  } finally {
    await setConnectionsAllowed(suite, true);
  }
}

beforeAll(async () => {
  server = await startServerProcess(suite.databaseUrl);
});

beforeEach(async () => {
  terminal = await createTerminal();
});

test('stores a batch once when two processes receive it at the same time', async () => {
  const otherServer = await startServerProcess(suite.databaseUrl);

  const responses = await sendBatchDuringFault([server, otherServer], () => undefined);

  const results = responses.flatMap(response => response.body.results);
  expect(countBy(results, result => result.status)).toEqual({ stored: 100, duplicate: 100 });
  expect(await terminal.listStoredIds()).toEqual(terminal.recordIds);
});

test('stores a resent batch once after its process was killed in mid-transaction', async () => {
  const killedServer = await startServerProcess(suite.databaseUrl);
  await sendBatchDuringFault([killedServer], () => killedServer.stopProcess('SIGKILL'));

  await terminal.sendBatch(server);

  expect(await terminal.listStoredIds()).toEqual(terminal.recordIds);
});

test('finishes a running request and exits with status 0 on SIGTERM', async () => {
  const stoppedServer = await startServerProcess(suite.databaseUrl);
  let exitCode;

  const [response] = await sendBatchDuringFault([stoppedServer], () => {
    exitCode = stoppedServer.stopProcess('SIGTERM');
    return waitUntil(() =>
      fetch(`${stoppedServer.origin}/health`).then(
        () => false,
        () => true,
      ),
    );
  });

  expect([response.status, await exitCode]).toEqual([200, 0]);
  expect(await terminal.listStoredIds()).toEqual(terminal.recordIds);
});

test('answers 503 and stores nothing when the connection ends in mid-transaction', async () => {
  const [response] = await sendBatchDuringFault([server], terminateServerConnections);

  expect([response.status, response.body.error.code]).toEqual([503, 'serviceUnavailable']);
  expect(await terminal.listStoredIds()).toEqual([]);
});

test('answers 503 while the database refuses connections', async () => {
  const responses = await runDuringOutage(() =>
    Promise.all([
      fetch(`${server.origin}/health`),
      postJson(server, '/auth/login', { email: 'eva@example.com', password: 'password' }),
      terminal.sendBatch(server),
    ]),
  );

  expect(responses.map(response => response.status)).toEqual([503, 503, 503]);
});

test('stores a resent batch without a restart once the database is back', async () => {
  await runDuringOutage(() => terminal.sendBatch(server));

  await terminal.sendBatch(server);

  expect(await terminal.listStoredIds()).toEqual(terminal.recordIds);
});
