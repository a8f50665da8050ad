import { DAY_MS } from '@tapsheet/core/timesheet/local-time';
import { revokeDevice } from '@tapsheet/core/use-cases/devices/devices';
import {
  applyRejectedRecord,
  dismissRejectedRecord,
} from '@tapsheet/core/use-cases/punches/rejected-records';
import { range } from 'es-toolkit';
import {
  dropResponse,
  respondAsCaptivePortal,
  respondWithError,
  timeOut,
} from '../../testing/http-faults';
import { saveManagedPhone } from './phone-identity';
import { ARRIVAL, createSyncHarness } from './testing/sync-harness';

let harness;
let team;
let device;

beforeEach(async () => {
  harness = await createSyncHarness({ defaultJobRequired: true });
  team = harness.team;
  device = harness.createDevice();
  await team.addChip({ uid: '04A1B2', employeeId: team.employee.id });
});

const findChipHolderName = () => device.engine.findEmployeeByChip('04:a1:b2')?.name;

async function listPhones() {
  return (await team.repositories.devices.list()).filter(({ mode }) => mode === 'mobile');
}

describe('a terminal', () => {
  beforeEach(() => device.signInAsTerminal());

  test("receives another device's punch within 15 s", async () => {
    const phone = harness.createDevice();
    await phone.signInAsUser();

    await phone.savePunch(ARRIVAL);
    await harness.advanceSeconds(15);

    expect(device.getAttendance().state.presence).toBe('in');
  });

  test('finds a chip after an offline reboot', async () => {
    await device.changeState({ isConnected: false, bootCount: 2 });

    await device.restartApp();

    expect(findChipHolderName()).toBe('Jana Nováková');
  });

  test("keeps an employee's state after an offline reboot", async () => {
    await device.savePunch(ARRIVAL);
    await device.changeState({ isConnected: false, bootCount: 2 });

    await device.restartApp();

    expect(device.getAttendance().state.presence).toBe('in');
  });

  test('keeps an uploaded punch in the state while downloads fail', async () => {
    device.failRequests('/sync/changes', timeOut);

    await device.savePunch(ARRIVAL);

    expect(device.getAttendance().todayRecords).toMatchObject([{ syncState: 'synced' }]);
  });

  test('keeps its cache when a captive portal answers', async () => {
    device.setFaults(() => respondAsCaptivePortal);

    await device.restartApp();

    expect(device.engine.getStatus().downloadFailureCode).toBe('unexpectedResponse');
    expect(findChipHolderName()).toBe('Jana Nováková');
  });

  test('removes a deactivated chip', async () => {
    const updatedAt = new Date().toISOString();
    await team.addChip({ uid: '04A1B2', employeeId: team.employee.id, active: false, updatedAt });

    await device.engine.syncNow();

    expect(findChipHolderName()).toBeUndefined();
  });

  test('removes every key of an employee who left its centres', async () => {
    await team.transferEmployee('2026-06-01');

    await device.engine.syncNow();

    expect(device.openStore('cache').getAllKeys()).toEqual(['company', 'sync-time']);
  });

  test('removes records that are five days old', async () => {
    await device.savePunch(ARRIVAL);
    jest.setSystemTime(Date.now() + 5 * DAY_MS);

    await device.engine.syncNow();

    expect(device.engine.listRecords(team.employee.id)).toEqual([]);
  });

  test('stores no more after 60 days of punches with photos than after 8', async () => {
    async function punchDaily(dayCount) {
      for (let dayIndex = 0; dayIndex < dayCount; dayIndex += 1) {
        jest.setSystemTime(Date.now() + DAY_MS);
        await device.savePunch(ARRIVAL, { takePhoto: device.takePhoto });
        await device.engine.syncNow();
      }
      return JSON.stringify([device.storedValues, [...device.files.bytesByUri.keys()]]).length;
    }
    await device.signInAsTerminal(await team.addDevice({ photoOn: true }));
    const initialLength = await punchDaily(8);

    const finalLength = await punchDaily(52);

    expect(finalLength).toBe(initialLength);
  });

  test('caches a snapshot that is written in several chunks', async () => {
    const uids = range(450).map(index => `04${1000 + index}`);
    for (const uid of uids) {
      await team.addChip({ uid, employeeId: (await team.addColleague()).id });
    }

    await device.restartApp();
    await harness.advanceSeconds(4);

    expect(uids.filter(uid => !device.engine.findEmployeeByChip(uid))).toEqual([]);
  });

  test('does not notify listeners of a poll without changes', async () => {
    const listener = jest.fn();
    device.engine.subscribe(listener);

    await harness.advanceSeconds(30);

    expect(listener).not.toHaveBeenCalled();
  });

  test.each(['company', 'employee/', 'chip/'])(
    'repairs a corrupt %s key at start',
    async prefix => {
      const store = device.openStore('cache');
      store.setString(
        store.getAllKeys().find(key => key.startsWith(prefix)),
        '{"broken',
      );

      await device.restartApp();

      expect(findChipHolderName()).toBe('Jana Nováková');
    },
  );

  test('repairs a corrupt entry at the poll after a read found it', async () => {
    device.openStore('cache').setString(`employee/${team.employee.id}`, '[]');
    const nameBeforePoll = findChipHolderName();

    await harness.advanceSeconds(10);

    expect([nameBeforePoll, findChipHolderName()]).toEqual([undefined, 'Jana Nováková']);
  });

  test('receives the changes that it could not store while storage was full', async () => {
    await device.changeState({ isStorageFull: true });
    await team.addPunch('06-15 12:00', 'arrival');
    await harness.advanceSeconds(120);

    await device.changeState({ isStorageFull: false });
    await harness.advanceSeconds(10);

    expect(device.getAttendance().state.presence).toBe('in');
  });

  test('reports its pending punches and lock level', async () => {
    device.failRequests('/records', timeOut);
    await device.changeState({ lockLevel: 'pinned' });
    await device.savePunch(ARRIVAL);

    await harness.advanceSeconds(10);

    const devices = await team.repositories.devices.list();
    expect(devices).toMatchObject([{ pendingCount: 1, lockLevel: 'pinned' }]);
  });

  test('reports a failed punch of which the server has no copy as pending', async () => {
    device.failRequests('/records', respondWithError(422, 'invalidInput'));

    await device.savePunch(ARRIVAL);

    expect(await team.repositories.devices.list()).toMatchObject([{ pendingCount: 1 }]);
  });

  test.each([
    ['applied', applyRejectedRecord],
    ['dismissed', dismissRejectedRecord],
  ])('removes a failed punch that an administrator has %s', async (_, decideRejection) => {
    await team.closeMonth('2026-06');
    const { record } = await device.savePunch(ARRIVAL);
    await team.repositories.closedMonths.remove('2026-06', [team.employee.id]);
    await decideRejection(team.adminContext, record.id);

    await harness.advanceSeconds(10);

    expect(device.engine.getStatus().failedCount).toBe(0);
  });
});

describe('a phone', () => {
  test('registers itself once, even when the response is lost', async () => {
    device.failRequests('/sync/phones', dropResponse);

    await device.signInAsUser();
    await device.signInAsUser();

    expect(await listPhones()).toMatchObject([{ userId: team.employeeUser.id, jobRequired: true }]);
  });

  test('that an administrator set up uses its own punch settings', async () => {
    const phone = await team.addDevice({ mode: 'mobile', gpsOn: true });
    saveManagedPhone(device.openStore('settings'), team.settings.id, phone);

    await device.signInAsUser();

    expect(device.engine.getPunchSettings()).toMatchObject({ gpsOn: true, jobRequired: false });
  });

  test('that an administrator set up signs its user out when it is revoked', async () => {
    const phone = await team.addDevice({ mode: 'mobile' });
    saveManagedPhone(device.openStore('settings'), team.settings.id, phone);
    await device.signInAsUser();

    await revokeDevice(team.adminContext, phone.id);
    await harness.advanceSeconds(30);

    expect(device.onSessionExpired).toHaveBeenCalledWith(team.employeeUser.id);
  });

  test('that was revoked registers anew at the next sign-in', async () => {
    await device.signInAsUser();
    await revokeDevice(team.adminContext, (await listPhones())[0].id);

    await device.signInAsUser();

    expect(await listPhones()).toMatchObject([{ revoked: true }, { revoked: false }]);
    expect(device.onSessionExpired).not.toHaveBeenCalled();
  });

  test('does not poll in the background', async () => {
    await device.signInAsUser();

    await device.changeState({ isInForeground: false });
    await harness.advanceSeconds(60);

    expect(device.listRequests('/sync/changes')).toEqual([]);
  });
});
