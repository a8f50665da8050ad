import { setUpSuiteDatabase } from '../../testing/suite-database';
import { createTestServer } from '../../testing/test-server';

const suite = setUpSuiteDatabase();
let server;

beforeEach(async () => {
  server = await createTestServer({ database: suite.database });
});

test('lists an added company day', async () => {
  await server.adminClient.put('/calendar/2026-12-31', { isHoliday: true, name: 'Silvestr' });

  const response = await server.adminClient.get('/calendar');

  expect(response.json().items).toEqual([
    { date: '2026-12-31', isHoliday: true, name: 'Silvestr' },
  ]);
});

test('refuses a calendar date that does not exist', async () => {
  const response = await server.adminClient.put('/calendar/2026-02-30', { isHoliday: true });

  expect(response.statusCode).toBe(400);
});
