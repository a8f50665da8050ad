import { createTestHost, TEST_NOW } from '@tapsheet/core/testing/test-host';
import { createTestServer } from '@tapsheet/server/testing/test-server';

export const SERVER_URL = 'https://tapsheet.test';

/** Installs fake timers that start at `now`, and creates an in-memory server that follows them. */
export async function createFakeTimerServer({ now = TEST_NOW, ...serverOptions }) {
  jest.useFakeTimers({
    now: Date.parse(now),
    doNotFake: ['nextTick', 'queueMicrotask', 'setImmediate', 'clearImmediate'],
  });
  const host = { ...createTestHost(), clock: { getNowMs: () => Date.now() } };
  const server = await createTestServer({ ...serverOptions, host });
  await server.app.ready();
  return server;
}
