import { act, renderAsync, screen } from '@testing-library/react-native';
import { App } from '../../App';
import { createFakeDevice } from '../../dev/fakes/fake-device';
import { registerDevPlugins } from '../../dev/server/fault-switch';
import { sessionStarted } from '../redux/reducers/session-reducer';
import { createAppStore } from '../redux/store';
import { createRuntime } from '../services/runtime';
import { getCallerId } from '../services/session/session';
import { createFakeTimerServer, SERVER_URL } from './fake-timer-server';
import { createInjectAdapter } from './inject-adapter';
import { pressControl } from './user-actions';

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
export async function createTestApp({ now, deviceState = {}, settings = {} } = {}) {
  const faultSwitch = { fault: 'none' };
  const server = await createFakeTimerServer({
    now,
    settings,
    registerPlugins: app => registerDevPlugins(app, faultSwitch),
  });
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

  function updateDevice(changes) {
    return act(async () => device.updateState(changes));
  }

  async function pickValue(label, changes) {
    await updateDevice(changes);
    await pressControl(label);
  }

  return {
    server,
    company,
    device,
    faultSwitch,
    /** A Jest mock that records the requests that left the device. */
    httpAdapter,
    launchApp,
    /** The demo starts as its administrator. */
    launchDemo: async () => {
      await launchApp();
      await pressControl('Try demo');
    },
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
    updateDevice,
    pickDate: (label, pickedDate) => pickValue(label, { pickedDate }),
    pickTime: (label, pickedTime) => pickValue(label, { pickedTime }),
  };
}
