import { createTestServer } from '../testing/test-server';

test('forbids caching a JSON response', async () => {
  const { adminClient } = await createTestServer();

  const response = await adminClient.get('/employees');

  expect(response).toMatchObject({ statusCode: 200, headers: { 'cache-control': 'no-store' } });
});
