import { setUpSuiteDatabase } from '../../testing/suite-database';
import { DATABASE_IMPLEMENTATIONS } from '../../testing/test-database';
import { createTestServer } from '../../testing/test-server';

const ACCOUNT = { email: 'new@example.com', password: 'temporary-password', role: 'supervisor' };

/** Each request refers to an entity of the company that `ids` comes from. */
const REQUESTS_WITH_IDS = {
  'POST /employees': (client, { centreId }) =>
    client.post('/employees', { personalNo: '1', name: 'A', hourlyRate: 1, centreId }),
  'PATCH /employees/:id': (client, ids) =>
    client.patch(`/employees/${ids.employeeId}`, { hourlyRate: 999 }),
  'DELETE /employees/:id': (client, ids) => client.delete(`/employees/${ids.employeeId}`),
  'GET /employees/:id/archive-proposal': (client, ids) =>
    client.get(`/employees/${ids.employeeId}/archive-proposal`),
  'DELETE /employees/:id/photo': (client, ids) =>
    client.delete(`/employees/${ids.employeeId}/photo`),
  'POST /chips': (client, { employeeId }) => client.post('/chips', { uid: '04FFEE', employeeId }),
  'DELETE /chips/:uid': (client, ids) => client.delete(`/chips/${ids.chipUid}`),
  'POST /users with employeeId': (client, { employeeId }) =>
    client.post('/users', { ...ACCOUNT, employeeId }),
  'POST /users with centreIds': (client, ids) =>
    client.post('/users', { ...ACCOUNT, centreIds: [ids.centreId] }),
  'PATCH /users/:id': (client, ids) => client.patch(`/users/${ids.userId}`, { role: 'admin' }),
  'DELETE /users/:id': (client, ids) => client.delete(`/users/${ids.userId}`),
};

describe.each(DATABASE_IMPLEMENTATIONS)('%s', (_, createDatabase) => {
  const suite = setUpSuiteDatabase(createDatabase);
  let ids;
  let supervisorClient;
  let terminalClient;
  let otherCompanyClient;

  beforeAll(async () => {
    const { company, ...server } = await createTestServer({ database: suite.database });
    const { id: centreId } = await company.addCentre();
    const { id: employeeId } = await company.addEmployee({ centreId });
    const { uid: chipUid } = await company.addChip({ employeeId });
    const supervisor = await company.addUser({
      role: 'supervisor',
      centreIds: [centreId],
      canEdit: true,
    });
    ids = { centreId, employeeId, chipUid, userId: supervisor.id };
    supervisorClient = await server.createUserClient(supervisor);
    terminalClient = await server.createTerminalClient(await company.addDevice());
    otherCompanyClient = (await createTestServer({ database: suite.database })).adminClient;
  });

  test.each(Object.entries(REQUESTS_WITH_IDS))(
    '%s answers a supervisor with 403',
    async (_, sendRequest) => {
      const response = await sendRequest(supervisorClient, ids);

      expect(response.statusCode).toBe(403);
    },
  );

  test.each(Object.entries(REQUESTS_WITH_IDS))(
    '%s answers another company with 404',
    async (_, sendRequest) => {
      const response = await sendRequest(otherCompanyClient, ids);

      expect(response.statusCode).toBe(404);
    },
  );

  test('GET /employees/:id answers another company with 404', async () => {
    const response = await otherCompanyClient.get(`/employees/${ids.employeeId}`);

    expect(response.statusCode).toBe(404);
  });

  test.each(['/chips', '/users'])('GET %s answers a supervisor with 403', async url => {
    expect((await supervisorClient.get(url)).statusCode).toBe(403);
  });

  test('GET /employees answers a terminal with 403', async () => {
    expect((await terminalClient.get('/employees')).statusCode).toBe(403);
  });
});
