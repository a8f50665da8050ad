import { HTTP_STATUS_BY_ERROR_CODE } from '@tapsheet/core/errors';
import { TEST_PASSWORD } from '@tapsheet/core/testing/test-company';
import { mapValues, memoize, uniq } from 'es-toolkit';
import { setUpSuiteDatabase } from '../testing/suite-database';
import { createTestServer } from '../testing/test-server';
import { createRouteFixture, HOURLY_RATE, PIN_HASH, POSITION, WAGE } from './testing/route-fixture';
import { sendRequest } from './testing/route-requests';
import { ROUTE_TABLE } from './testing/route-table';

const suite = setUpSuiteDatabase();
const schemaByRoute = {};
let server;
let readOnlyFixture;

beforeAll(async () => {
  server = await createTestServer({
    database: suite.database,
    registerPlugins: async app => {
      app.addHook('onRoute', ({ method, url, schema }) => {
        schemaByRoute[`${method} ${url}`] = schema;
      });
    },
  });
  const fixture = await createRouteFixture(server);
  readOnlyFixture = { ...fixture, createClient: memoize(fixture.createClient) };
});

/** A batch answers 200, so the refusal of its record stands for the status. */
function getStatus(response) {
  const error = response.body.startsWith('{"results"') && response.json().results[0].error;
  return error ? HTTP_STATUS_BY_ERROR_CODE[error.code] : response.statusCode;
}

/** Returns the texts that no answer to `caller` may contain. */
function listSecrets(caller, { employee, absence, approvalRequest, chip, record }) {
  const credentials = [TEST_PASSWORD, 'refreshTokenHash', PIN_HASH];
  const pay = [HOURLY_RATE, WAGE].map(amount => `:${amount}`);
  const position = [POSITION.lat, POSITION.lon].map(String);
  // An error message may repeat an id that the caller sent, so only JSON values count.
  const rows = [record.at, absence.id, approvalRequest.id, chip.uid].map(text => `:"${text}"`);
  const employeeData = [...pay, ...position, ...rows];
  const secretsByCaller = {
    anonymous: [...employeeData, employee.name],
    terminal: [...pay, ...position],
    colleague: [...employeeData, employee.name],
    employee: [],
    otherCentreSupervisor: employeeData,
    readOnlySupervisor: pay,
    otherCompanyAdmin: [...employeeData, employee.name],
    supervisor: pay,
    admin: [],
  };
  return [...credentials, ...secretsByCaller[caller]];
}

/** A write that succeeded may have used up its target, so the next caller gets a new fixture. */
async function callAsEachCaller({ route, policy, buildRequest }) {
  const isRead = route.startsWith('GET');
  const callByCaller = {};
  let fixture = isRead ? readOnlyFixture : undefined;
  for (const caller of Object.keys(policy)) {
    fixture ??= await createRouteFixture(server);
    const client = await fixture.createClient(caller);
    const response = await sendRequest(server.app, client, route, buildRequest(fixture));
    const status = getStatus(response);
    const isJson = String(response.headers['content-type']).startsWith('application/json');
    callByCaller[caller] = {
      status,
      isJson,
      body: response.body,
      secrets: listSecrets(caller, fixture),
    };
    if (!isRead && status < 300 && caller !== 'otherCompanyAdmin') {
      fixture = undefined;
    }
  }
  return callByCaller;
}

test('has a row for each route', () => {
  const tableRoutes = uniq(ROUTE_TABLE.map(row => row.route));

  expect(tableRoutes.sort()).toEqual(
    Object.keys(schemaByRoute)
      .filter(route => !route.startsWith('HEAD'))
      .sort(),
  );
});

describe.each(ROUTE_TABLE)('$route', row => {
  let callByCaller;

  beforeAll(async () => {
    callByCaller = await callAsEachCaller(row);
  });

  test('answers each caller with the expected status', () => {
    expect(mapValues(callByCaller, call => call.status)).toEqual(
      mapValues(row.policy, status => (status === 'allowed' ? row.successStatus : status)),
    );
  });

  test('answers with exactly the documented fields', () => {
    const { response } = schemaByRoute[row.route];
    const bodies = Object.values(callByCaller)
      .filter(({ status, isJson }) => status === row.successStatus && isJson)
      .map(({ body }) => JSON.parse(body));

    expect(bodies.map(body => response[row.successStatus].parse(body))).toEqual(bodies);
  });

  test('discloses nothing that the caller may not read', () => {
    const disclosures = Object.entries(callByCaller).flatMap(([caller, { body, secrets }]) =>
      secrets.filter(secret => body.includes(secret)).map(secret => `${caller}: ${secret}`),
    );

    expect(disclosures).toEqual([]);
  });
});

test('shows an administrator everything that is withheld from others, except credentials', async () => {
  const admin = await readOnlyFixture.createClient('admin');
  const readRows = ROUTE_TABLE.filter(({ route }) => route.startsWith('GET'));

  const responses = await Promise.all(
    readRows.map(row =>
      sendRequest(server.app, admin, row.route, row.buildRequest(readOnlyFixture)),
    ),
  );

  const text = responses.map(response => response.body).join();
  const unseenSecrets = listSecrets('anonymous', readOnlyFixture).filter(
    secret => !text.includes(secret),
  );
  expect(unseenSecrets).toEqual([TEST_PASSWORD, 'refreshTokenHash', PIN_HASH]);
});
