import { createTestServer } from '../testing/test-server';

test.each(['/employees', '/months/2026-05/report?format=money-s3'])(
  'forbids caching the response to %s',
  async url => {
    const { adminClient } = await createTestServer();

    const response = await adminClient.get(url);

    expect(response).toMatchObject({ statusCode: 200, headers: { 'cache-control': 'no-store' } });
  },
);
