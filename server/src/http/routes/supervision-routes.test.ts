import { addTestTeam } from '@tapsheet/core/testing/test-team';
import { range } from 'es-toolkit';
import { setUpSuiteDatabase } from '../../testing/suite-database';
import { createTestServer } from '../../testing/test-server';

const CORRECTION = {
  kind: 'correction',
  type: 'departure',
  at: '2026-06-01T16:00:00+02:00',
  reason: 'Forgot to punch',
};

const suite = setUpSuiteDatabase();
let team;
let adminClient;
let employeeClient;

beforeEach(async () => {
  const server = await createTestServer({ database: suite.database });
  team = await addTestTeam(server.company);
  adminClient = server.adminClient;
  employeeClient = await server.createUserClient(team.employeeUser);
});

async function createRequestUrl(input = CORRECTION) {
  const response = await employeeClient.post('/approval-requests', input);
  return `/approval-requests/${response.json().id}`;
}

async function listConcurrentStatuses(sendRequest) {
  const responses = await Promise.all(range(5).map(sendRequest));
  return responses.map(response => response.statusCode).sort();
}

test('answers GET /presence with the state of each employee', async () => {
  await team.addPunch('06-15 07:00', 'arrival');

  const response = await adminClient.get('/presence');

  expect(response.json().items).toMatchObject([{ employeeId: team.employee.id, state: 'in' }]);
});

test('opens one request for concurrent identical submissions', async () => {
  const statuses = await listConcurrentStatuses(() =>
    employeeClient.post('/approval-requests', CORRECTION),
  );

  expect(statuses).toEqual([201, 409, 409, 409, 409]);
});

test('adds one record for concurrent approvals', async () => {
  const url = await createRequestUrl();

  const statuses = await listConcurrentStatuses(() => adminClient.post(`${url}/approve`));

  expect(statuses).toEqual([200, 409, 409, 409, 409]);
  expect(await team.repositories.records.list({})).toHaveLength(1);
});

test('accepts one of concurrent approvals and cancellations', async () => {
  const url = await createRequestUrl();

  const statuses = await listConcurrentStatuses(index =>
    index % 2 === 0 ? adminClient.post(`${url}/approve`) : employeeClient.post(`${url}/cancel`),
  );

  expect(statuses).toEqual([200, 409, 409, 409, 409]);
});

test('lists a requested absence in the inbox with its hours', async () => {
  await createRequestUrl({
    kind: 'absence',
    interruptionTypeId: team.types.HOLIDAY.id,
    startDate: '2026-07-02',
    endDate: '2026-07-07',
    reason: 'Family trip',
  });

  const response = await adminClient.get('/approval-requests/inbox');

  expect(response.json().items).toMatchObject([{ effect: { after: { absenceH: 24 } } }]);
});

test('rejects a request without a body', async () => {
  const response = await adminClient.post(`${await createRequestUrl()}/reject`);

  expect(response.json()).toMatchObject({ state: 'rejected', decisionNote: null });
});

test('leaves nine of ten empty working days open after one is reviewed', async () => {
  const getList = async () => (await adminClient.get('/attention-items?month=2026-06')).json();
  const itemKeys = [(await getList()).items[0].key];

  await adminClient.patch('/attention-items', { month: '2026-06', itemKeys, isReviewed: true });

  expect((await getList()).openCount).toBe(9);
});

describe('balance adjustments', () => {
  const postAdjustment = overrides =>
    adminClient.post(`/employees/${team.employee.id}/balance-adjustments`, {
      month: '2026-06',
      minutes: -90,
      reason: 'Paid out',
      ...overrides,
    });

  test('count in the balance that the employee reads', async () => {
    await postAdjustment();

    const response = await employeeClient.get(`/employees/${team.employee.id}/balance`);

    expect(response.json().carriedH).toBe(-1.5);
  });

  test.each([{ minutes: 0 }, { minutes: 1.5 }, { reason: ' ' }])(
    'are refused with %j',
    async fields => {
      expect((await postAdjustment(fields)).statusCode).toBe(400);
    },
  );
});
