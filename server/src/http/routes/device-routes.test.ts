import { describeEachDatabase } from '../../testing/describe-contract';
import { createTestServer } from '../../testing/test-server';

const TERMINAL_INPUT = { name: 'Vrátnice', mode: 'terminal', adminPinHash: 'hash-1' };

describeEachDatabase(suite => {
  let server;

  beforeEach(async () => {
    server = await createTestServer({ database: suite.database });
  });

  const postDevice = overrides =>
    server.adminClient.post('/devices', { ...TERMINAL_INPUT, ...overrides });
  const getRefreshStatus = async ({ refreshToken }) =>
    (await server.anonymousClient.post('/auth/refresh', { refreshToken })).statusCode;

  test("gives a terminal a session without the administrator's rights", async () => {
    const terminalClient = server.createClient((await postDevice()).json());

    const response = await terminalClient.get('/devices');

    expect(response.json().error.code).toBe('forbidden');
  });

  test('revokes a terminal that signs out', async () => {
    const terminalClient = server.createClient((await postDevice()).json());

    await terminalClient.post('/auth/logout');

    expect(await server.company.repositories.devices.list()).toMatchObject([{ revoked: true }]);
  });

  test('revokes the terminal replacedDeviceId and clears its pendingCount', async () => {
    const { id } = await server.company.addDevice({ pendingCount: 3 });

    await postDevice({ replacedDeviceId: id });

    expect(await server.company.repositories.devices.list({ ids: [id] })).toMatchObject([
      { revoked: true, pendingCount: 0 },
    ]);
  });

  test('gives a phone no tokens', async () => {
    const response = await postDevice({ mode: 'mobile', adminPinHash: undefined });

    expect(response.statusCode).toBe(201);
    expect(Object.keys(response.json())).toEqual(['device']);
  });

  test('refuses a terminal without adminPinHash', async () => {
    const response = await postDevice({ adminPinHash: undefined });

    expect(response.json().error.code).toBe('invalidInput');
  });

  test('lists a device without its PIN hash', async () => {
    await postDevice();

    const response = await server.adminClient.get('/devices');

    expect(response.json().items).toMatchObject([{ name: 'Vrátnice', isOffline: false }]);
    expect(response.body).not.toContain('hash-1');
  });

  test('keeps the PIN hash that a change omits', async () => {
    const { device } = (await postDevice()).json();

    await server.adminClient.patch(`/devices/${device.id}`, { photoOn: true });

    expect(await server.company.repositories.devices.list()).toMatchObject([
      { photoOn: true, adminPinHash: 'hash-1' },
    ]);
  });

  test("refuses to clear a terminal's PIN hash", async () => {
    const { id } = await server.company.addDevice();

    const response = await server.adminClient.patch(`/devices/${id}`, { adminPinHash: null });

    expect(response.json().error.code).toBe('invalidInput');
  });

  test('ends the session of a revoked terminal', async () => {
    const registration = (await postDevice()).json();

    await server.adminClient.delete(`/devices/${registration.device.id}`);

    expect(await getRefreshStatus(registration)).toBe(401);
  });

  test('keeps a device revoked despite a concurrent change of settings', async () => {
    const path = `/devices/${(await server.company.addDevice()).id}`;

    await Promise.all([
      server.adminClient.delete(path),
      server.adminClient.patch(path, { name: 'Brána' }),
    ]);

    expect(await server.company.repositories.devices.list()).toMatchObject([{ revoked: true }]);
  });

  test.each([
    ['signs out the user of a phone on revocation', false, 401],
    ['keeps a later session when a phone is revoked again', true, 200],
  ])('%s', async (_name, revoked, expectedStatus) => {
    const user = await server.company.addUser({ role: 'supervisor' });
    const phone = await server.company.addDevice({ mode: 'mobile', userId: user.id, revoked });
    const { tokens } = await server.createUserClient(user);

    await server.adminClient.delete(`/devices/${phone.id}`);

    expect(await getRefreshStatus(tokens)).toBe(expectedStatus);
  });
});
