import { randomUUID } from 'node:crypto';
import { setUpSuiteDatabase } from '../../testing/suite-database';
import { createTestServer } from '../../testing/test-server';

const suite = setUpSuiteDatabase();
let adminClient;

beforeEach(async () => {
  const server = await createTestServer({ database: suite.database });
  await server.company.addEmployee();
  adminClient = server.adminClient;
});

test('answers 409 to a close with findings and no body', async () => {
  const response = await adminClient.post('/months/2026-05/close');

  expect(response.statusCode).toBe(409);
  expect(response.json().error.code).toBe('warningsNotAccepted');
});

test('reports an employee as pending once the export has started', async () => {
  await adminClient.post('/months/2026-05/close', { acceptWarnings: true });

  await adminClient.post('/months/2026-05/export');

  const response = await adminClient.get('/months/2026-05/export');
  expect(response.json()).toEqual({ pendingCount: 1, exportedCount: 0, failedCount: 0 });
});

test.each([
  ['an invalid month', '2026-13', {}, 400],
  ['a misspelt centreId', '2026-05', { centre: randomUUID() }, 400],
  ['an unknown centre', '2026-05', { centreId: randomUUID() }, 404],
])('refuses to close %s', async (_, month, body, expectedStatus) => {
  const response = await adminClient.post(`/months/${month}/close`, {
    acceptWarnings: true,
    ...body,
  });

  expect(response.statusCode).toBe(expectedStatus);
});
