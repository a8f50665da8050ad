import { addTestTeam } from '@tapsheet/core/testing/test-team';
import { setUpSuiteDatabase } from '../testing/suite-database';
import { createTestServer } from '../testing/test-server';

const suite = setUpSuiteDatabase();
let server;
let team;

beforeEach(async () => {
  server = await createTestServer({ database: suite.database });
  team = await addTestTeam(server.company);
});

/** Returns the statuses of a read, an upload and a token refresh. */
async function getSessionStatuses(client) {
  const responses = await Promise.all([
    client.get('/sync/bootstrap'),
    client.post('/records', { records: [] }),
    server.anonymousClient.post('/auth/refresh', client.tokens),
  ]);
  return responses.map(response => response.statusCode);
}

test('refuses the unexpired tokens of a revoked terminal', async () => {
  const device = await team.addDevice();
  const client = await server.createTerminalClient(device);
  expect(await getSessionStatuses(client)).toEqual([200, 200, 200]);

  await server.adminClient.delete(`/devices/${device.id}`);

  expect(await getSessionStatuses(client)).toEqual([401, 401, 401]);
});

test.each(['users', 'employees', 'devices'])(
  "refuses a user's unexpired tokens after DELETE of their entry in /%s",
  async resource => {
    const phone = await team.addDevice({ mode: 'mobile', userId: team.employeeUser.id });
    const { id } = { users: team.employeeUser, employees: team.employee, devices: phone }[resource];
    const client = await server.createUserClient(team.employeeUser);
    expect(await getSessionStatuses(client)).toEqual([200, 200, 200]);

    await server.adminClient.delete(`/${resource}/${id}`);

    expect(await getSessionStatuses(client)).toEqual([401, 401, 401]);
  },
);

test("applies a supervisor's reduced rights to an unexpired token", async () => {
  const record = await team.addPunch('06-12 08:00', 'arrival');
  const client = await server.createUserClient(team.supervisor);
  await server.adminClient.patch(`/users/${team.supervisor.id}`, { canEdit: false });

  const response = await client.patch(`/records/${record.id}`, { reason: 'Oprava' });

  expect(response.statusCode).toBe(403);
});
