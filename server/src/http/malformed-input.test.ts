import fc from 'fast-check';
import { setUpSuiteDatabase } from '../testing/suite-database';
import { createTestServer } from '../testing/test-server';
import { mutateRequest } from './testing/malformed-requests';
import { createRouteFixture } from './testing/route-fixture';
import { sendRequest } from './testing/route-requests';
import { ROUTE_TABLE } from './testing/route-table';

const suite = setUpSuiteDatabase();
let server;

beforeAll(async () => {
  server = await createTestServer({ database: suite.database });
});

test.each(ROUTE_TABLE)('$route answers malformed input without a server error', async row => {
  const fixture = await createRouteFixture(server);
  const client = await fixture.createClient(row.policy.admin === 'allowed' ? 'admin' : 'employee');
  const { body, file } = row.buildRequest(fixture);

  await fc.assert(
    fc.asyncProperty(fc.gen(), async generate => {
      const request = generate(mutateRequest, row.buildRequest(fixture));

      const response = await sendRequest(server.app, client, row.route, request);

      expect(response.statusCode).toBeLessThan(500);
    }),
    { seed: ROUTE_TABLE.indexOf(row), numRuns: body || file ? 60 : 15, endOnFailure: true },
  );
});
