import { uniq } from 'es-toolkit';
import { createTestServer } from '../testing/test-server';
import { ROUTE_TABLE } from './testing/route-table';

let operations;

beforeAll(async () => {
  const { anonymousClient } = await createTestServer();
  const { paths } = (await anonymousClient.get('/openapi.json')).json();
  operations = Object.entries(paths).flatMap(([path, operationByMethod]) =>
    Object.entries(operationByMethod).map(([method, operation]) => ({
      route: `${method.toUpperCase()} ${path.replace(/{(\w+)}/g, ':$1')}`,
      ...operation,
    })),
  );
});

function listRoutes(isIncluded) {
  return operations
    .filter(isIncluded)
    .map(({ route }) => route)
    .sort();
}

test('documents each route with its success status and the error response', () => {
  const expectedEntries = uniq(ROUTE_TABLE.map(row => `${row.route} ${row.successStatus},default`));

  const entries = operations.map(({ route, responses }) => `${route} ${Object.keys(responses)}`);

  expect(entries.sort()).toEqual(expectedEntries.sort());
});

test('marks the routes that need no token', () => {
  expect(listRoutes(({ security }) => security?.length === 0)).toEqual([
    'GET /health',
    'GET /openapi.json',
    'POST /auth/login',
    'POST /auth/refresh',
  ]);
});

test('documents the multipart body of each upload', () => {
  expect(listRoutes(({ requestBody }) => requestBody?.content['multipart/form-data'])).toEqual([
    'POST /employees/:id/photo',
    'POST /employees/import',
    'POST /records/:id/photo',
  ]);
});

test('documents the required fields of a record', () => {
  const { requestBody } = operations.find(({ route }) => route === 'POST /records');

  const { records } = requestBody.content['application/json'].schema.properties;

  expect(records.items.required).toEqual(['id', 'employeeId', 'type', 'at', 'source']);
});
