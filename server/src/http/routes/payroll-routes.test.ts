import { randomUUID } from 'node:crypto';
import { closeMonth } from '@tapsheet/core/use-cases/payroll/month-closing';
import { buildRecord } from '@tapsheet/core/testing/entity-builders';
import { runInTransaction } from '@tapsheet/core/use-cases/context';
import { setUpSuiteDatabase } from '../../testing/suite-database';
import { createTestServer } from '../../testing/test-server';
import { waitUntil } from '../../testing/wait-until';

const suite = setUpSuiteDatabase();

async function createServerWithEmployee() {
  const server = await createTestServer({ database: suite.database });
  const { id: employeeId } = await server.company.addEmployee();
  const listRows = async () =>
    (await server.adminClient.get('/months/2026-05/payroll')).json().rows;
  return { ...server, employeeId, listRows };
}

test('answers 409 to a close with findings and no body', async () => {
  const { adminClient } = await createServerWithEmployee();

  const response = await adminClient.post('/months/2026-05/close');

  expect(response.statusCode).toBe(409);
  expect(response.json().error.code).toBe('warningsNotAccepted');
});

test('answers 202 to the export of a closed month and reports its progress', async () => {
  const { adminClient } = await createServerWithEmployee();
  await adminClient.post('/months/2026-05/close', { acceptWarnings: true });

  const response = await adminClient.post('/months/2026-05/export');

  const progress = await adminClient.get('/months/2026-05/export');
  expect(response.statusCode).toBe(202);
  expect(progress.json()).toEqual({ pendingCount: 1, exportedCount: 0, failedCount: 0 });
});

test.each([
  ['an invalid month', '2026-13', {}, 400],
  ['a misspelt centreId', '2026-05', { centre: randomUUID() }, 400],
  ['an unknown centre', '2026-05', { centreId: randomUUID() }, 404],
])('refuses to close %s', async (_, month, body, expectedStatus) => {
  const { adminClient } = await createServerWithEmployee();

  const response = await adminClient.post(`/months/${month}/close`, {
    acceptWarnings: true,
    ...body,
  });

  expect(response.statusCode).toBe(expectedStatus);
});

describe('a punch that races a close', () => {
  async function createOpenShift() {
    const server = await createServerWithEmployee();
    const { company, employeeId } = server;
    await company.addRecord({ employeeId, at: '2026-05-04T08:00:00+02:00' });
    const at = '2026-05-04T16:00:00+02:00';
    return {
      ...server,
      departure: { id: randomUUID(), employeeId, type: 'departure', at, source: 'chip' },
    };
  }

  /** Keeps the transaction of `firstWrite` open until `sendSecondWrite` waits for its lock. */
  async function raceWrites(company, firstWrite, sendSecondWrite) {
    const { response } = await runInTransaction(company.adminContext, async transaction => {
      await firstWrite(transaction);
      const pendingResponse = Promise.resolve(sendSecondWrite());
      await waitUntil(async () => {
        const blockedSessions = await suite.pool.query(
          `select from pg_stat_activity where datname = current_database() and wait_event_type = 'Lock'`,
        );
        return blockedSessions.rowCount > 0;
      });
      return { response: pendingResponse };
    });
    return response;
  }

  test('is counted when it locks the employee first', async () => {
    const { company, adminClient, employeeId, departure, listRows } = await createOpenShift();

    await raceWrites(
      company,
      async ({ repositories }) => {
        await repositories.employees.lock([employeeId]);
        await repositories.records.insert([buildRecord(departure)]);
      },
      () => adminClient.post('/months/2026-05/close', { acceptWarnings: true }),
    );

    expect(await listRows()).toMatchObject([{ state: 'closed', workedH: 8 }]);
  });

  test('is rejected when the close locks the employee first', async () => {
    const { company, createTerminalClient, departure, listRows } = await createOpenShift();
    const terminalClient = await createTerminalClient(await company.addDevice());

    const response = await raceWrites(
      company,
      transaction =>
        closeMonth(transaction, { month: '2026-05', centreId: null, acceptWarnings: true }),
      () => terminalClient.post('/records', { records: [departure] }),
    );

    expect(response.json().results).toMatchObject([
      { status: 'rejected', error: { code: 'monthClosed' } },
    ]);
    expect(await listRows()).toMatchObject([{ state: 'closed', workedH: 0 }]);
  });
});
