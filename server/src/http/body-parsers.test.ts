import { createTestServer } from '../testing/test-server';
import { sendRequest } from './testing/route-requests';

let server;

beforeAll(async () => {
  server = await createTestServer();
});

function postReopen(contentType, payload) {
  return sendRequest(server.app, server.adminClient, 'POST /months/2026-05/reopen', {
    headers: { 'content-type': contentType },
    payload,
  });
}

test.each(['application/json', 'text/plain', 'application/x-www-form-urlencoded'])(
  'treats an empty %s body as absent',
  async contentType => {
    expect((await postReopen(contentType, '')).statusCode).toBe(200);
  },
);

test.each(['text/plain', 'application/x-www-form-urlencoded', 'multipart/form-data; boundary=a'])(
  'refuses a %s body on a JSON route instead of ignoring it',
  async contentType => {
    const response = await postReopen(contentType, 'centreId=1');

    expect(response.json().error).toEqual({
      code: 'invalidInput',
      message: 'content-type must be application/json',
    });
  },
);

test.each([
  ['18 levels', '['.repeat(18) + ']'.repeat(18)],
  ['25,001 values', JSON.stringify(new Array(25_000).fill(0))],
])('refuses JSON with %s before validation', async (_, payload) => {
  expect((await postReopen('application/json', payload)).statusCode).toBe(413);
});
