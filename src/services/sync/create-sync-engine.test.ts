import { randomUUID } from 'node:crypto';
import { HOUR_MS } from '@tapsheet/core/timesheet/local-time';
import { revokeDevice } from '@tapsheet/core/use-cases/devices/devices';
import { noop } from 'es-toolkit';
import { createRuntime } from '../runtime';
import { createSyncEngine } from './create-sync-engine';
import { ARRIVAL, createSyncHarness, DEPARTURE } from './testing/sync-harness';

const CALLBACKS = { onUploaded: noop, onSettingsChanged: noop };

let harness;
let team;
let device;

beforeEach(async () => {
  harness = await createSyncHarness();
  team = harness.team;
  device = harness.createDevice();
});

describe('a pending punch', () => {
  async function savePunchOffline(signIn) {
    await signIn();
    await device.changeState({ isConnected: false });
    await device.savePunch(ARRIVAL);
  }

  test('is uploaded after a restart and the expiry of the access token', async () => {
    await savePunchOffline(device.signInAsTerminal);
    jest.setSystemTime(Date.now() + HOUR_MS);
    await device.restartApp();

    await device.changeState({ isConnected: true });

    expect(await team.listRecords()).toMatchObject([{ at: '2026-06-15T10:00:00.000Z' }]);
  });

  test("is not uploaded under another user's token", async () => {
    const { id: employeeId } = await team.addColleague();
    await savePunchOffline(device.signInAsUser);
    await device.signInAsUser(await team.addUser({ role: 'admin', employeeId }));

    await device.changeState({ isConnected: true });

    expect(device.listRequests('/records')).toEqual([]);
  });

  test('is uploaded when its employee signs in again after another user', async () => {
    await savePunchOffline(device.signInAsUser);
    await device.signInAsUser(await team.addUser({ employeeId: (await team.addColleague()).id }));
    await device.changeState({ isConnected: true });

    await device.signInAsUser();

    expect(await team.listRecords()).toMatchObject([{ employeeId: team.employee.id }]);
  });

  test("is hidden from another company's terminal", async () => {
    await savePunchOffline(device.signInAsTerminal);
    const session = {
      caller: { kind: 'terminal', device: { ...team.terminal, id: randomUUID() } },
      company: { ...team.settings, id: randomUUID() },
      serverUrl: 'https://tapsheet.test',
    };

    const engine = createSyncEngine(createRuntime(device.services), session, CALLBACKS);

    expect(engine.getStatus()).toMatchObject({ hasData: false, pendingCount: 0 });
  });

  test('of a revoked terminal is uploaded by its next registration', async () => {
    await savePunchOffline(device.signInAsTerminal);
    await revokeDevice(team.adminContext, team.terminal.id);
    const centreIds = [(await team.addCentre()).id];
    await device.signInAsTerminal(await team.addDevice({ centreIds }));

    await device.changeState({ isConnected: true });

    expect(await team.listRecords()).toMatchObject([{ deviceId: team.terminal.id }]);
  });
});

describe('in the demo', () => {
  let runtime;

  beforeEach(() => {
    runtime = createRuntime(device.services);
  });

  async function startRole(role) {
    const session = await runtime.demoSandbox.openSession(role);
    const engine = createSyncEngine(runtime, session, CALLBACKS);
    const stopSync = engine.startSync();
    await harness.waitUntilIdle();
    return { engine, stopSync, employeeId: session.caller.user?.employeeId };
  }

  async function savePunchWithoutFix() {
    const adminSession = await runtime.demoSandbox.openSession('admin');
    await runtime.createApiClient(adminSession).updateCompany({ defaultGpsOn: true });
    await device.changeState({ position: null });
    const { engine, stopSync, employeeId } = await startRole('employee');
    const { record } = await engine.savePunch({ employeeId, action: DEPARTURE });
    return { record, stopSync };
  }

  test('the next role sees a punch that was still waiting for its position', async () => {
    const { record, stopSync } = await savePunchWithoutFix();

    stopSync();
    const { engine } = await startRole('terminal');

    expect(engine.listRecords(record.employeeId).map(({ id }) => id)).toContain(record.id);
  });

  test('a waiting punch does not refill the stores after a wipe', async () => {
    const { stopSync } = await savePunchWithoutFix();

    runtime.demoSandbox.wipeData();
    stopSync();
    await device.changeState({ position: { lat: 50, lon: 14, accuracyM: 5, isMocked: false } });
    await harness.advanceSeconds(10);

    expect(Object.keys(device.storedValues).filter(key => key.startsWith('demo'))).toEqual([]);
  });

  test('the real queue, cache and clock stay untouched', async () => {
    await savePunchWithoutFix();

    expect(Object.keys(device.storedValues).filter(key => /^(queue|cache)/.test(key))).toEqual([]);
    expect(runtime.clock.isVerified()).toBe(false);
  });
});
