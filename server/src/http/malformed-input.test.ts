import { cloneDeep } from 'es-toolkit';
import { set } from 'es-toolkit/compat';
import fc from 'fast-check';
import { setUpSuiteDatabase } from '../testing/suite-database';
import { createTestServer } from '../testing/test-server';
import { listExtremeFields, mutateRequest } from './testing/malformed-requests';
import { createRouteFixture } from './testing/route-fixture';
import { sendRequest } from './testing/route-requests';
import { ROUTE_TABLE } from './testing/route-table';

const suite = setUpSuiteDatabase();
let server;

beforeAll(async () => {
  server = await createTestServer({ database: suite.database });
});

describe.each(ROUTE_TABLE)('$route', row => {
  let fixture;
  let client;

  beforeAll(async () => {
    fixture = await createRouteFixture(server);
    client = await fixture.createClient(row.policy.admin === 'allowed' ? 'admin' : 'employee');
  });

  const getStatus = async request =>
    (await sendRequest(server.app, client, row.route, request)).statusCode;

  test('answers extreme numbers and dates without a server error', async () => {
    const failedFields = [];

    for (const { path, value } of listExtremeFields(row.buildRequest(fixture).body)) {
      const request = set(cloneDeep(row.buildRequest(fixture)), `body.${path}`, value);
      if ((await getStatus(request)) >= 500) {
        failedFields.push({ path, value });
      }
    }

    expect(failedFields).toEqual([]);
  });

  test('answers malformed input without a server error', async () => {
    const { body, file } = row.buildRequest(fixture);

    await fc.assert(
      fc.asyncProperty(fc.gen(), async generate => {
        const request = generate(mutateRequest, row.buildRequest(fixture));

        expect(await getStatus(request)).toBeLessThan(500);
      }),
      { seed: ROUTE_TABLE.indexOf(row), numRuns: body || file ? 50 : 12, endOnFailure: true },
    );
  });
});
