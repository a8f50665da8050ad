import { AxiosError } from 'axios';
import { createFakeSecureStorage } from '../../../dev/fakes/fake-storage';
import { createTokenStore } from '../session/token-store';
import { toApiFailure } from './api-failure';
import { createHttpClient } from './http-client';

const SUCCESS = { status: 200, data: { items: [] } };
const UNAUTHORIZED = { status: 401, data: { error: { code: 'unauthorized' } } };
const PORTAL_PAGE = { status: 200, data: '<html>Sign in to the Wi-Fi</html>' };
const REFRESHED = { status: 200, data: { accessToken: 'new', refreshToken: 'refresh' } };

/** Answers requests with `replies` in order. A string is the code of a transport error. */
async function createClient(replies) {
  const adapter = jest.fn(async config => {
    const reply = replies.shift();
    if (typeof reply === 'string') {
      throw new AxiosError('failed', reply, config);
    }
    if (reply.status >= 400) {
      throw new AxiosError('refused', undefined, config, undefined, { ...reply });
    }
    return { ...reply };
  });
  const tokenStore = createTokenStore(createFakeSecureStorage({}, {}));
  await tokenStore.setTokens('caller', { accessToken: 'old', refreshToken: 'refresh' });
  const listeners = { onReachabilityChange: jest.fn(), onSessionExpired: jest.fn() };
  const http = createHttpClient({
    serverUrl: 'https://tapsheet.test',
    callerId: 'caller',
    adapter,
    tokenStore,
    trackReachability: () => listeners.onReachabilityChange,
    onSessionExpired: listeners.onSessionExpired,
  });
  return {
    adapter,
    tokenStore,
    ...listeners,
    sendRequest: () => http.get('/centres').catch(toApiFailure),
  };
}

test('repeats a request with a refreshed token after a 401', async () => {
  const { adapter, sendRequest } = await createClient([UNAUTHORIZED, REFRESHED, SUCCESS]);

  await sendRequest();

  expect(adapter.mock.calls.map(([{ url, headers }]) => [url, headers.Authorization])).toEqual([
    ['/centres', 'Bearer old'],
    ['/auth/refresh', undefined],
    ['/centres', 'Bearer new'],
  ]);
});

test.each([
  ['the refresh is refused', [UNAUTHORIZED, UNAUTHORIZED]],
  ['the refreshed token is refused', [UNAUTHORIZED, REFRESHED, UNAUTHORIZED]],
])('ends the session when %s', async (_, replies) => {
  const { onSessionExpired, sendRequest } = await createClient(replies);

  await sendRequest();

  expect(onSessionExpired).toHaveBeenCalledTimes(1);
});

test.each([
  ['the refresh response is lost', [UNAUTHORIZED, AxiosError.ERR_NETWORK]],
  ['a proxy answers 401', [{ status: 401, data: '<html></html>' }]],
])('keeps the session when %s', async (_, replies) => {
  const { onSessionExpired, sendRequest } = await createClient(replies);

  await sendRequest();

  expect(onSessionExpired).not.toHaveBeenCalled();
});

test("sends nothing once the caller's tokens are removed", async () => {
  const { adapter, tokenStore, sendRequest } = await createClient([SUCCESS]);
  await tokenStore.setTokens('other', { accessToken: 'other', refreshToken: 'other' });
  await tokenStore.removeTokens('caller');

  await sendRequest();

  expect(adapter).not.toHaveBeenCalled();
});

test("refuses a captive portal's page as a response body", async () => {
  const { sendRequest } = await createClient([PORTAL_PAGE]);

  expect(await sendRequest()).toEqual({ code: 'unexpectedResponse', status: 200 });
});

test('gives each request a timeout of 15 s', async () => {
  const { adapter, sendRequest } = await createClient([SUCCESS]);

  await sendRequest();

  expect(adapter.mock.calls[0][0].timeout).toBe(15_000);
});

test.each([
  AxiosError.ERR_NETWORK,
  AxiosError.ECONNABORTED,
  { status: 502, data: 'Bad Gateway' },
  PORTAL_PAGE,
  { ...PORTAL_PAGE, status: 403 },
])('reports the server as unreachable after %j', async reply => {
  const { onReachabilityChange, sendRequest } = await createClient([reply]);

  await sendRequest();

  expect(onReachabilityChange).toHaveBeenLastCalledWith(false);
});
