import { AxiosError } from 'axios';

// A fault handles a request in place of the server. `sendRequest` passes it on to the server.

export async function timeOut(config) {
  throw new AxiosError('timeout exceeded', AxiosError.ECONNABORTED, config);
}

export async function dropResponse(config, sendRequest) {
  await sendRequest(config);
  return timeOut(config);
}

export function respondWith(status, data) {
  return async config => {
    const response = { status, data, headers: {}, config };
    if (status === 200) {
      return response;
    }
    throw new AxiosError(`status ${status}`, undefined, config, undefined, response);
  };
}

export function respondWithError(status, code) {
  return respondWith(status, { error: { code } });
}

export const respondAsCaptivePortal = respondWith(200, '<html>Sign in to the Wi-Fi</html>');
