import { createTestCompany, TEST_PASSWORD } from '@tapsheet/core/testing/test-company';
import { createSessionService } from '../auth/session-service';
import { buildApp } from '../http/build-app';

export const TEST_SERVER_CONFIG = {
  JWT_SECRET: 'test-secret-with-at-least-32-characters',
  LOG_LEVEL: 'silent',
  TRUST_PROXY: 'loopback',
};

/** Builds the HTTP app over a test company. `options` are those of `createTestCompany`. */
export async function createTestServer({ registerPlugins = undefined, ...options } = {}) {
  const company = await createTestCompany(options);
  const { database, host } = company;
  const app = await buildApp({ database, host, config: TEST_SERVER_CONFIG, registerPlugins });
  const sessions = createSessionService(database, host, app.jwt);

  /**
   * Each method resolves with Fastify's injected response: `statusCode`, `json()`, `rawPayload`.
   */
  function createClient(tokens) {
    const headers = tokens ? { authorization: `Bearer ${tokens.accessToken}` } : {};
    const createMethod =
      method =>
      (url, payload = undefined) =>
        app.inject({ method, url, payload, headers });
    return {
      tokens,
      get: createMethod('GET'),
      post: createMethod('POST'),
      put: createMethod('PUT'),
      patch: createMethod('PATCH'),
      delete: createMethod('DELETE'),
      postFile: (url, field, content) => {
        const payload = new FormData();
        payload.append(field, new Blob([content]), 'upload');
        return app.inject({ method: 'POST', url, payload, headers });
      },
    };
  }
  const createUserClient = async user => createClient(await sessions.startUserSession(user));

  return {
    app,
    company,
    createClient,
    createUserClient,
    createTerminalClient: async (device, companyId = company.settings.id) =>
      createClient(await sessions.startTerminalSession(companyId, device.id)),
    anonymousClient: createClient(undefined),
    adminClient: await createUserClient(company.admin),
    adminCredentials: { email: company.admin.email, password: TEST_PASSWORD },
  };
}
