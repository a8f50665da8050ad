import { createTestServer } from '../testing/test-server';
import { sendRequest } from './testing/route-requests';

test('forbids caching a JSON response', async () => {
  const server = await createTestServer();

  const response = await sendRequest(server.app, server.adminClient, 'GET /employees', {});

  expect(response).toMatchObject({ statusCode: 200, headers: { 'cache-control': 'no-store' } });
});
