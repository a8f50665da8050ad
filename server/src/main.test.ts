import { randomUUID } from 'node:crypto';
import { postJson, runProgram, setUpServerProcesses } from './testing/server-process';
import { setUpSuiteDatabase } from './testing/suite-database';
import { createEmptyDatabase, runAdminStatement } from './testing/test-database';
import { TEST_SERVER_CONFIG } from './testing/test-server';
import { waitUntil } from './testing/wait-until';

const startServerProcess = setUpServerProcesses();
const suite = setUpSuiteDatabase(createEmptyDatabase);
let servers;

beforeAll(async () => {
  servers = await Promise.all([
    startServerProcess(suite.databaseUrl),
    startServerProcess(suite.databaseUrl),
  ]);
});

test('becomes healthy in two processes that migrate one database at the same time', async () => {
  const responses = await Promise.all(servers.map(({ origin }) => fetch(`${origin}/health`)));

  expect(responses.map(response => response.status)).toEqual([200, 200]);
});

test('stops with one line that names each missing setting', () => {
  const result = runProgram('main.ts', [], {});

  expect(result).toMatchObject({
    status: 1,
    stderr: 'Error: DATABASE_URL is required; JWT_SECRET is required\n',
  });
});

test('stops with one line when the database cannot be opened', () => {
  const DATABASE_URL = suite.databaseUrl.replace(suite.databaseName, 'tapsheet_missing');

  const result = runProgram('main.ts', [], { ...TEST_SERVER_CONFIG, DATABASE_URL });

  expect(result).toMatchObject({
    status: 1,
    stderr: expect.stringMatching(/^Error: cannot connect to PostgreSQL at DATABASE_URL: .+\n$/),
  });
});

describe('the log', () => {
  const credentials = { email: 'eva@example.com', password: 'secret-password' };
  let tokens;
  let log;

  const runStatement = statement => runAdminStatement(statement, suite.databaseUrl);

  beforeAll(async () => {
    const [server] = servers;
    runProgram('cli/create-company.ts', ['--name', 'Vltava', '--admin-email', credentials.email], {
      DATABASE_URL: suite.databaseUrl,
      ADMIN_PASSWORD: credentials.password,
    });
    tokens = (await postJson(server, '/auth/login', credentials)).body;
    const postAsAdmin = async (path, body) =>
      (await postJson(server, path, body, tokens.accessToken)).body;
    const centre = await postAsAdmin('/centres', { code: 'A', name: 'Výroba' });
    const employee = await postAsAdmin('/employees', {
      personalNo: '1',
      name: 'Eva',
      centreId: centre.id,
      hourlyRate: 200,
    });
    const record = { employeeId: employee.id, source: 'mobile', lat: 50.087654, lon: 14.421234 };
    const sendPunch = at =>
      postAsAdmin('/records', { records: [{ ...record, id: randomUUID(), type: 'arrival', at }] });

    await postAsAdmin('/auth/refresh', tokens);
    await postAsAdmin(`/auth/login?${new URLSearchParams(credentials)}`, {});
    await sendPunch('2025-01-06T07:00:00Z');
    // PostgreSQL quotes the row in the detail of the first error, and `lat` in the second's
    // message.
    await runStatement('alter table records add constraint fault check (lat is null) not valid');
    await sendPunch('2025-01-07T07:00:00Z');
    await runStatement(
      'alter table records drop constraint fault, add check (lat::text::int > 0) not valid',
    );
    await sendPunch('2025-01-08T07:00:00Z');
    await waitUntil(() => server.getLog().match(/request failed/g)?.length === 2);
    log = server.getLog();
  });

  test('names the SQLSTATE of each database error', () => {
    expect(log.match(/"code":"\w+"/g)).toEqual(['"code":"23514"', '"code":"22P02"']);
  });

  test('holds no password, token or position', () => {
    const secrets = [
      credentials.password,
      tokens.accessToken,
      tokens.refreshToken,
      '50.087654',
      '14.421234',
    ];

    expect(secrets.filter(secret => log.includes(secret))).toEqual([]);
  });
});
