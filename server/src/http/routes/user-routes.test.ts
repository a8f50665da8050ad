import { describeEachDatabase } from '../../testing/describe-contract';
import { createTestServer } from '../../testing/test-server';

describeEachDatabase(suite => {
  let server;
  let employee;

  beforeEach(async () => {
    server = await createTestServer({ database: suite.database });
    employee = await server.company.addEmployee({ name: 'Jana Nováková', personalNo: '00101' });
  });

  const getCredentials = () => ({
    email: `${employee.id}@example.com`,
    password: 'temporary-password',
  });
  const postUser = overrides =>
    server.adminClient.post('/users', {
      ...getCredentials(),
      role: 'employee',
      employeeId: employee.id,
      ...overrides,
    });
  const postLogin = overrides =>
    server.anonymousClient.post('/auth/login', { ...getCredentials(), ...overrides });
  const signIn = async () => server.createClient((await postLogin()).json());

  test('creates a user from only an e-mail, a password and a role', async () => {
    expect((await postUser({ employeeId: undefined })).statusCode).toBe(201);
  });

  test('refuses calls until a temporary password is changed', async () => {
    await postUser();
    const client = await signIn();

    const response = await client.get('/employees');

    expect(response.json().error.code).toBe('passwordChangeRequired');
  });

  test('accepts calls at once when mustChangePassword is false', async () => {
    await postUser({ mustChangePassword: false });
    const client = await signIn();

    const response = await client.get('/employees');

    expect(response.statusCode).toBe(200);
  });

  test("refuses a user for another company's employee", async () => {
    const { company: otherCompany } = await createTestServer({ database: suite.database });

    const response = await postUser({ employeeId: (await otherCompany.addEmployee()).id });

    expect(response.statusCode).toBe(404);
  });

  test('refuses a second user for one employee', async () => {
    await postUser();

    const response = await postUser({ email: `second.${employee.id}@example.com` });

    expect(response.json().error.code).toBe('employeeHasUser');
  });

  test('makes a reset password temporary', async () => {
    const { id } = (await postUser({ mustChangePassword: false })).json();

    await server.adminClient.patch(`/users/${id}`, { password: 'reset-password' });

    const response = await postLogin({ password: 'reset-password' });
    expect(response.json().user.mustChangePassword).toBe(true);
  });

  test("ends the user's sessions on a password reset", async () => {
    const { id } = (await postUser({ mustChangePassword: false })).json();
    const client = await signIn();

    await server.adminClient.patch(`/users/${id}`, { password: 'reset-password' });

    expect((await client.get('/employees')).statusCode).toBe(401);
  });

  test('refuses the login of a removed user', async () => {
    const { id } = (await postUser()).json();

    await server.adminClient.delete(`/users/${id}`);

    expect((await postLogin()).statusCode).toBe(401);
  });

  test('keeps one administrator when all are removed, demoted and archived concurrently', async () => {
    const { company } = server;
    const demotedUser = await company.addUser({ role: 'admin' });
    const archivedUser = await company.addUser({ role: 'admin', employeeId: employee.id });
    const [removedClient, demotedClient, archivedClient] = await Promise.all(
      [company.admin, demotedUser, archivedUser].map(server.createUserClient),
    );

    const responses = await Promise.all([
      removedClient.delete(`/users/${company.admin.id}`),
      demotedClient.patch(`/users/${demotedUser.id}`, { role: 'supervisor' }),
      archivedClient.delete(`/employees/${employee.id}`),
    ]);

    expect(responses.map(response => response.statusCode).sort()).toEqual([200, 200, 409]);
  });
});
