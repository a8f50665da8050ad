import { randomBytes } from 'node:crypto';
import { TEST_PASSWORD } from '@tapsheet/core/testing/test-company';
import { DAY_MS, MINUTE_MS } from '@tapsheet/core/timesheet/local-time';
import { describeEachDatabase } from '../../testing/describe-contract';
import { createTestServer } from '../../testing/test-server';

describeEachDatabase(suite => {
  let server;

  beforeEach(async () => {
    server = await createTestServer({ database: suite.database });
  });

  const postLogin = overrides =>
    server.anonymousClient.post('/auth/login', { ...server.adminCredentials, ...overrides });
  const postRefresh = ({ tokens }) => server.anonymousClient.post('/auth/refresh', tokens);
  const postPasswordChange = (client, currentPassword = TEST_PASSWORD) =>
    client.post('/auth/password', { currentPassword, newPassword: 'another-password' });

  async function failLogins(attemptCount) {
    for (let index = 0; index < attemptCount; index += 1) {
      await postLogin({ password: 'wrong' });
    }
  }

  test('signs in with an e-mail in any case', async () => {
    const response = await postLogin({ email: ` ${server.company.admin.email.toUpperCase()} ` });

    expect(response.json()).toEqual({
      accessToken: expect.any(String),
      refreshToken: expect.any(String),
      user: server.company.admin,
      company: server.company.settings,
    });
  });

  test.each([{ password: 'wrong' }, { email: 'unknown@example.com' }])(
    'refuses a login with %j',
    async overrides => {
      const response = await postLogin(overrides);

      expect([response.statusCode, response.json().error.code]).toEqual([
        401,
        'invalidCredentials',
      ]);
    },
  );

  test('throttles an account after ten failed logins', async () => {
    await failLogins(10);

    expect((await postLogin({})).statusCode).toBe(429);
  });

  test('lets a colleague at the same address sign in while an account is throttled', async () => {
    const colleague = await server.company.addUser({ role: 'supervisor' });
    await failLogins(11);

    expect((await postLogin({ email: colleague.email })).statusCode).toBe(200);
  });

  test('signs in when a proxy forwards a long text as the address', async () => {
    const response = await server.app.inject({
      method: 'POST',
      url: '/auth/login',
      headers: { 'x-forwarded-for': randomBytes(4_000).toString('hex') },
      payload: server.adminCredentials,
    });

    expect(response.statusCode).toBe(200);
  });

  test('ends the throttling after 15 minutes', async () => {
    await failLogins(11);
    server.company.clock.advanceTime(15 * MINUTE_MS);

    expect((await postLogin({})).statusCode).toBe(200);
  });

  test('accepts a refresh token again when the first response was lost', async () => {
    await postRefresh(server.adminClient);

    const tokens = (await postRefresh(server.adminClient)).json();

    expect((await server.createClient(tokens).get('/auth/profile')).statusCode).toBe(200);
  });

  test('refuses a refresh token with a wrong secret', async () => {
    const refreshToken = `${server.adminClient.tokens.refreshToken}x`;

    expect((await postRefresh({ tokens: { refreshToken } })).statusCode).toBe(401);
  });

  test('ends a user session after 90 idle days', async () => {
    server.company.clock.advanceTime(90 * DAY_MS);

    expect((await postRefresh(server.adminClient)).statusCode).toBe(401);
  });

  test('extends a user session on each refresh', async () => {
    server.company.clock.advanceTime(60 * DAY_MS);
    await postRefresh(server.adminClient);
    server.company.clock.advanceTime(60 * DAY_MS);

    expect((await postRefresh(server.adminClient)).statusCode).toBe(200);
  });

  test('keeps a terminal session through an idle year', async () => {
    const terminalClient = await server.createTerminalClient(await server.company.addDevice());
    server.company.clock.advanceTime(365 * DAY_MS);

    expect((await postRefresh(terminalClient)).statusCode).toBe(200);
  });

  test('refuses the refresh token of a revoked terminal', async () => {
    const terminalClient = await server.createTerminalClient(
      await server.company.addDevice({ revoked: true }),
    );

    expect((await postRefresh(terminalClient)).statusCode).toBe(401);
  });

  test('refuses an unexpired access token after logout', async () => {
    await server.adminClient.post('/auth/logout');

    expect((await server.adminClient.get('/auth/profile')).statusCode).toBe(401);
  });

  test('ends other sessions when the password changes', async () => {
    const otherClient = await server.createUserClient(server.company.admin);

    await postPasswordChange(server.adminClient);

    expect((await otherClient.get('/auth/profile')).statusCode).toBe(401);
  });

  test('refuses a password change with a wrong current password', async () => {
    const response = await postPasswordChange(server.adminClient, 'wrong');

    expect(response.json().error.code).toBe('wrongPassword');
  });

  test('throttles a password change after ten wrong current passwords', async () => {
    for (let index = 0; index < 10; index += 1) {
      await postPasswordChange(server.adminClient, 'wrong');
    }

    expect((await postPasswordChange(server.adminClient)).statusCode).toBe(429);
  });

  test('refuses other routes while the password is temporary', async () => {
    const user = await server.company.addUser({ role: 'admin', mustChangePassword: true });
    const client = await server.createUserClient(user);

    expect((await client.get('/centres')).json().error.code).toBe('passwordChangeRequired');
  });

  test('opens other routes once the temporary password is changed', async () => {
    const user = await server.company.addUser({ role: 'admin', mustChangePassword: true });

    const response = await postPasswordChange(await server.createUserClient(user));

    expect((await server.createClient(response.json()).get('/centres')).statusCode).toBe(200);
  });
});
