import { setUpSuiteDatabase } from '../../testing/suite-database';
import { createTestServer } from '../../testing/test-server';

const ITEM_INPUT = { code: 'MON', name: 'Montáž' };

const suite = setUpSuiteDatabase();

describe.each(['/centres', '/jobs', '/interruption-types'])('%s', path => {
  let server;
  let itemPath;

  beforeEach(async () => {
    server = await createTestServer({ database: suite.database });
    itemPath = `${path}/${(await server.adminClient.post(path, ITEM_INPUT)).json().id}`;
  });

  const listNames = async () =>
    (await server.adminClient.get(path)).json().items.map(item => item.name);

  test('lists a renamed item', async () => {
    await server.adminClient.patch(itemPath, { name: 'Servis' });

    expect(await listNames()).toContain('Servis');
  });

  test('refuses a code in use in another letter case', async () => {
    const response = await server.adminClient.post(path, { ...ITEM_INPUT, code: 'mon' });

    expect(response.json().error.code).toBe('codeInUse');
  });

  test('frees the code of a deleted item', async () => {
    await server.adminClient.delete(itemPath);

    const response = await server.adminClient.post(path, ITEM_INPUT);

    expect(response.statusCode).toBe(201);
  });
});
