import { createTestHost, TEST_NOW } from '@tapsheet/core/testing/test-host';
import { createTestServer } from '@tapsheet/server/testing/test-server';
import { act, renderAsync, screen } from '@testing-library/react-native';
import { App } from '../../App';
import { createFakeDevice } from '../../dev/fakes/fake-device';
import { registerDevPlugins } from '../../dev/server/fault-switch';
import { sessionStarted } from '../redux/reducers/session-reducer';
import { createAppStore } from '../redux/store';
import { createRuntime } from '../services/runtime';
import { getCallerId } from '../services/session/session';
import { createInjectAdapter } from './inject-adapter';

const SERVER_URL = 'https://tapsheet.test';

async function storeSession(services, session, tokens) {
  const runtime = createRuntime(services);
  const { store, persistor } = createAppStore(runtime);
  await new Promise(resolve => persistor.subscribe(resolve));
  await runtime.tokenStore.setTokens(getCallerId(session.caller), tokens);
  store.dispatch(sessionStarted(session));
  await persistor.flush();
}

/**
 * Connects a fake device to an in-memory server with an empty company, under fake timers that
 * start at `now`. Arrange data through `company`, then start the real App with a `launch` function.
 */
export async function createTestApp({ now = TEST_NOW, deviceState = {}, settings = {} } = {}) {
  jest.useFakeTimers({
    now: Date.parse(now),
    doNotFake: ['nextTick', 'queueMicrotask', 'setImmediate', 'clearImmediate'],
  });
  const faultSwitch = { fault: 'none' };
  const server = await createTestServer({
    host: { ...createTestHost(), clock: { getNowMs: () => Date.now() } },
    settings,
    registerPlugins: app => registerDevPlugins(app, faultSwitch),
  });
  await server.app.ready();
  const { company } = server;
  const httpAdapter = jest.fn(createInjectAdapter(server.app));
  const device = createFakeDevice({
    serverUrl: SERVER_URL,
    httpAdapter,
    initialState: deviceState,
  });

  async function launchApp() {
    await renderAsync(<App services={device.services} />);
  }

  async function launchAsCaller(caller, { tokens }) {
    await storeSession(
      device.services,
      { caller, company: company.settings, serverUrl: SERVER_URL },
      tokens,
    );
    await launchApp();
  }

  return {
    server,
    company,
    device,
    faultSwitch,
    /** A Jest mock that records the requests that left the device. */
    httpAdapter,
    launchApp,
    launchAsUser: async user =>
      launchAsCaller({ kind: 'user', user }, await server.createUserClient(user)),
    launchAsTerminal: async terminal =>
      launchAsCaller(
        { kind: 'terminal', device: terminal },
        await server.createTerminalClient(terminal),
      ),
    /** Simulates process death: only what the device has stored remains. */
    restartApp: async () => {
      await act(() => jest.advanceTimersByTimeAsync(10));
      await screen.unmountAsync();
      await launchApp();
    },
    /** A request that uses a worker thread takes real time, which fake timers do not wait for. */
    waitForResponses: () =>
      act(() => Promise.allSettled(httpAdapter.mock.results.map(result => result.value))),
    tapChip: uid => act(async () => device.tapChip(uid)),
    updateDevice: changes => act(async () => device.updateState(changes)),
  };
}
