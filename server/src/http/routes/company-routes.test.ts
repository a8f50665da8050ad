import { setUpSuiteDatabase } from '../../testing/suite-database';
import { createTestServer } from '../../testing/test-server';

const UNKNOWN_ID = '00000000-0000-4000-8000-000000000000';

const suite = setUpSuiteDatabase();
let server;

beforeEach(async () => {
  server = await createTestServer({ database: suite.database });
});

test('returns changed company settings', async () => {
  await server.adminClient.patch('/company', {
    trackingStartDate: '2026-06-08',
    defaultGpsOn: true,
  });

  const response = await server.adminClient.get('/company');

  expect(response.json()).toMatchObject({ trackingStartDate: '2026-06-08', defaultGpsOn: true });
});

test.each([{ timezone: 'UTC' }, { erpCompanyCode: 'other' }, { id: UNKNOWN_ID }])(
  'ignores the server-side setting %j',
  async changes => {
    const response = await server.adminClient.patch('/company', changes);

    expect(response.json()).toEqual(server.company.settings);
  },
);

test('accepts automaticBreakFrom in a company without employees', async () => {
  const changes = { defaultHasAutomaticBreak: true, automaticBreakFrom: '2026-06-01' };

  const response = await server.adminClient.patch('/company', changes);

  expect(response.json().defaultHasAutomaticBreak).toBe(true);
});

test('lists no set-up step once the checklist is hidden', async () => {
  await server.adminClient.patch('/company', { isChecklistHidden: true });

  const response = await server.adminClient.get('/company/overview');

  expect(response.json().remainingSetupSteps).toEqual([]);
});
