import { createTestServer } from '../testing/test-server';
import { sendRequest } from './testing/route-requests';

async function postRawCentre(payload) {
  const { app, adminClient } = await createTestServer();
  const headers = { 'content-type': 'application/json' };
  return sendRequest(app, adminClient, 'POST /centres', { headers, payload });
}

test('answers malformed JSON with invalidInput', async () => {
  const response = await postRawCentre('{"code":');

  expect([response.statusCode, response.json().error.code]).toEqual([400, 'invalidInput']);
});

test('answers a JSON body over 1 MiB with payloadTooLarge', async () => {
  const response = await postRawCentre(JSON.stringify({ name: 'x'.repeat(1024 * 1024) }));

  expect([response.statusCode, response.json().error.code]).toEqual([413, 'payloadTooLarge']);
});

test('names the parameter and the value of invalid input', async () => {
  const { adminClient } = await createTestServer();

  const response = await adminClient.delete('/centres/42');

  expect(response.json().error.message).toBe('id: must match a UUID, received "42"');
});

test('answers an unknown route with notFound', async () => {
  const { anonymousClient } = await createTestServer();

  const response = await anonymousClient.get('/unknown');

  expect([response.statusCode, response.json().error.code]).toEqual([404, 'notFound']);
});

test('hides the cause of an unexpected error from the client', async () => {
  const { company, adminClient } = await createTestServer();
  jest.spyOn(company.database.auth, 'findSession').mockRejectedValue(new Error('secret'));

  const response = await adminClient.get('/centres');

  expect(response.json().error).toEqual({
    code: 'internalError',
    message: 'unexpected error; the server log has the cause',
  });
});
