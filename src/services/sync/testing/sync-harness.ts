import { createInMemoryDatabase } from '@tapsheet/core/repositories/in-memory/database';
import { addPunchTeam } from '@tapsheet/core/use-cases/punches/testing/punch-team';
import { noop } from 'es-toolkit';
import { createFakeDevice } from '../../../../dev/fakes/fake-device';
import { SAMPLE_PHOTO } from '../../../../dev/fakes/sample-photo';
import { createFakeTimerServer, SERVER_URL } from '../../../testing/fake-timer-server';
import { createInjectAdapter } from '../../../testing/inject-adapter';
import { createRuntime } from '../../runtime';
import { getCallerId } from '../../session/session';
import { createSyncEngine } from '../create-sync-engine';

export const ARRIVAL = { type: 'arrival', interruptionTypeId: null };
export const DEPARTURE = { type: 'departure', interruptionTypeId: null };

/** A fake device that runs the sync engine without React. `engine` is that of the last start. */
function createSyncDevice({ server, team, sendRequest, waitUntilIdle }) {
  let selectFault = noop;
  let stopSync = noop;
  let session;
  const requests = [];
  const fakeDevice = createFakeDevice({
    serverUrl: SERVER_URL,
    httpAdapter: config => {
      requests.push({ url: config.url, data: config.data, atMs: Date.now() });
      return (selectFault(config) ?? sendRequest)(config, sendRequest);
    },
  });

  async function restartApp() {
    stopSync();
    const runtime = createRuntime(fakeDevice.services);
    runtime.sessionExpiryEvents.subscribe(device.onSessionExpired);
    device.engine = createSyncEngine(runtime, session, {
      onUploaded: noop,
      onSettingsChanged: noop,
    });
    stopSync = device.engine.startSync();
    await waitUntilIdle();
  }

  async function signIn(caller, { tokens }) {
    stopSync();
    session = { caller, company: team.settings, serverUrl: SERVER_URL };
    await createRuntime(fakeDevice.services).tokenStore.setTokens(getCallerId(caller), tokens);
    await restartApp();
  }

  const device = {
    ...fakeDevice,
    engine: undefined,
    onSessionExpired: jest.fn(),
    restartApp,
    signInAsTerminal: async (terminal = team.terminal) =>
      signIn({ kind: 'terminal', device: terminal }, await server.createTerminalClient(terminal)),
    signInAsUser: async (user = team.employeeUser) =>
      signIn({ kind: 'user', user }, await server.createUserClient(user)),
    /** `selector` returns the fault for a request, or undefined to let it through. */
    setFaults: selector => {
      selectFault = selector;
    },
    clearFaults: () => device.setFaults(noop),
    failRequests: (urlSuffix, fault) =>
      device.setFaults(({ url }) => (url.endsWith(urlSuffix) ? fault : undefined)),
    listRequests: url => requests.filter(request => request.url === url),
    openStore: fakeDevice.services.storage.openStore,
    takePhoto: async () => fakeDevice.files.createTemporaryFile(SAMPLE_PHOTO).uri,
    changeState: async changes => {
      fakeDevice.updateState(changes);
      await waitUntilIdle();
    },
    savePunch: async (action, request = {}) => {
      const outcome = await device.engine.savePunch({
        employeeId: team.employee.id,
        action,
        ...request,
      });
      await waitUntilIdle();
      return outcome;
    },
    getAttendance: () => device.engine.getAttendance(team.employee.id),
    retryFailedItems: () =>
      device.engine.retryFailedItems(device.engine.listQueueItems().map(item => item.record.id)),
  };
  return device;
}

/** Starts an in-memory server with a punch team, under fake timers that both sides share. */
export async function createSyncHarness(settings = {}) {
  const rowsByCompanyId = new Map();
  const database = createInMemoryDatabase({ rowsByCompanyId });
  const server = await createFakeTimerServer({ settings, database });
  const team = await addPunchTeam(server.company);
  const injectRequest = createInjectAdapter(server.app);
  let activeRequestCount = 0;

  function sendRequest(config) {
    activeRequestCount += 1;
    return injectRequest(config).finally(() => {
      activeRequestCount -= 1;
    });
  }

  async function waitUntilIdle() {
    do {
      await new Promise(resolve => setImmediate(resolve));
    } while (activeRequestCount > 0);
  }

  return {
    team,
    waitUntilIdle,
    /** Acts as a restore from a backup that was taken before the first punch. */
    eraseRecords: () => rowsByCompanyId.get(team.settings.id).records.clear(),
    createDevice: () => createSyncDevice({ server, team, sendRequest, waitUntilIdle }),
    /** Advances by whole seconds, and lets the requests of each second finish. */
    advanceSeconds: async secondCount => {
      for (let index = 0; index < secondCount; index += 1) {
        jest.advanceTimersByTime(1000);
        await waitUntilIdle();
      }
    },
  };
}
