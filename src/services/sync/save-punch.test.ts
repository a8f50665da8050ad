import { HOUR_MS } from '@tapsheet/core/timesheet/local-time';
import { delay } from 'es-toolkit';
import { ARRIVAL, createSyncHarness, DEPARTURE } from './testing/sync-harness';

let harness;
let team;
let device;

beforeEach(async () => {
  harness = await createSyncHarness();
  team = harness.team;
  device = harness.createDevice();
});

const startTerminal = async (settings = {}) =>
  device.signInAsTerminal(await team.addDevice(settings));

async function startDoctorVisit() {
  const interruptionTypeId = team.types.DOCTOR.id;
  await team.addPunch('06-15 07:00', 'interruptionStart', { interruptionTypeId });
  return { type: 'interruptionEnd', interruptionTypeId };
}

describe('a press', () => {
  test('that repeats the last one within 60 s returns the earlier punch', async () => {
    await startTerminal();
    await device.savePunch(ARRIVAL);
    await harness.advanceSeconds(30);

    const outcome = await device.savePunch(ARRIVAL);

    expect(outcome).toMatchObject({
      status: 'duplicate',
      record: { at: '2026-06-15T10:00:00.000Z' },
    });
  });

  test('that ends an interruption outside a shift adds an arrival on a terminal', async () => {
    const endAction = await startDoctorVisit();
    await startTerminal();

    await device.savePunch(endAction);

    expect((await team.listRecords()).slice(1)).toMatchObject([endAction, ARRIVAL]);
  });

  test('that ends an interruption outside a shift adds no arrival on a phone', async () => {
    const endAction = await startDoctorVisit();
    await device.signInAsUser();

    await device.savePunch(endAction);

    expect((await team.listRecords()).slice(1)).toMatchObject([endAction]);
  });

  test('that repeats an end with its arrival is a duplicate', async () => {
    const endAction = await startDoctorVisit();
    await startTerminal();
    await device.savePunch(endAction);

    expect((await device.savePunch(endAction)).status).toBe('duplicate');
  });

  test('that changes the job keeps the shift running', async () => {
    const { id: jobId } = await team.addJob();
    await team.addPunch('06-15 08:00', 'arrival');
    await device.signInAsUser();

    await device.savePunch('changeJob', { jobId });

    expect(device.getAttendance().state).toMatchObject({
      presence: 'in',
      jobId,
      sinceMs: Date.parse('2026-06-15T08:00:00+02:00'),
    });
  });

  test('that repeats a job change is a duplicate', async () => {
    const { id: jobId } = await team.addJob();
    await team.addPunch('06-15 08:00', 'arrival');
    await device.signInAsUser();
    await device.savePunch('changeJob', { jobId });

    expect((await device.savePunch('changeJob', { jobId })).status).toBe('duplicate');
  });

  test('sorts after the punch of a device whose clock is slightly ahead', async () => {
    await team.sendRecords([team.buildPunch('06-15 12:00:05')]);
    await startTerminal();

    const { record } = await device.savePunch(DEPARTURE);

    expect(record.at).toBe('2026-06-15T10:00:05.001Z');
  });

  test('resolves only after the queue is flushed to disk', async () => {
    device.openStore('queue').flushToDisk = () => delay(2000);
    await startTerminal();
    const startMs = Date.now();

    const durationMs = device.savePunch(ARRIVAL).then(() => Date.now() - startMs);
    await harness.advanceSeconds(2);

    expect(await durationMs).toBe(2000);
  });

  test('rejects and changes nothing when storage is full', async () => {
    await startTerminal();
    await device.changeState({ isStorageFull: true });

    await expect(device.savePunch(ARRIVAL)).rejects.toThrow('storage is full');

    expect(device.getAttendance().state.presence).toBe('out');
  });
});

describe('the time', () => {
  test("is the server's when the device's clock is wrong", async () => {
    await device.changeState({ wallClockOffsetMs: -HOUR_MS });
    await startTerminal();

    await device.savePunch(ARRIVAL);

    expect(await team.listRecords()).toMatchObject([{ at: '2026-06-15T10:00:00.000Z', flags: [] }]);
  });

  test('is flagged as unverified after an offline reboot', async () => {
    await startTerminal();
    await device.changeState({ isConnected: false, bootCount: 2 });
    await device.restartApp();

    await device.savePunch(ARRIVAL);
    await device.changeState({ isConnected: true });

    expect(await team.listRecords()).toMatchObject([{ flags: ['unverifiedTime'] }]);
  });

  test.each([-50 * 365 * 24, 2])(
    'is corrected when the clock was off by %i h after an offline reboot',
    async offsetHours => {
      await startTerminal();
      const wallClockOffsetMs = offsetHours * HOUR_MS;
      await device.changeState({ isConnected: false, bootCount: 2, wallClockOffsetMs });
      await device.restartApp();
      await device.savePunch(ARRIVAL);

      await device.changeState({ isConnected: true });

      expect(await team.listRecords()).toMatchObject([{ at: '2026-06-15T10:00:00.000Z' }]);
    },
  );
});

describe('the photo', () => {
  beforeEach(() => startTerminal({ photoOn: true }));

  test.each([
    ['is denied', undefined],
    ['fails', () => Promise.reject(new Error('camera is in use'))],
  ])('is flagged as missing when the camera %s', async (_, takePhoto) => {
    await device.savePunch(ARRIVAL, { takePhoto });

    expect(await team.listRecords()).toMatchObject([{ flags: ['missingPhoto'] }]);
  });

  test('is flagged as missing and deleted when it takes over 2 s', async () => {
    void device.savePunch(ARRIVAL, { takePhoto: () => delay(2500).then(device.takePhoto) });

    await harness.advanceSeconds(3);

    expect(await team.listRecords()).toMatchObject([{ flags: ['missingPhoto'], photoRef: null }]);
    expect(device.files.bytesByUri.size).toBe(0);
  });
});

describe('the position', () => {
  beforeEach(() => startTerminal({ gpsOn: true }));

  test('is uploaded with a flag when it is mocked', async () => {
    await device.changeState({ position: { lat: 50, lon: 14, accuracyM: 5, isMocked: true } });

    await device.savePunch(ARRIVAL);

    expect(await team.listRecords()).toMatchObject([
      { lat: 50, lon: 14, flags: ['mockedPosition'] },
    ]);
  });

  test('is omitted when the permission is denied', async () => {
    await device.changeState({ locationPermission: 'denied' });

    await device.savePunch(ARRIVAL);

    expect(await team.listRecords()).toMatchObject([{ lat: null }]);
  });

  describe('without a fix', () => {
    beforeEach(async () => {
      await device.changeState({ position: null });
      await device.savePunch(ARRIVAL);
    });

    test('delays the upload', async () => {
      await harness.advanceSeconds(9);

      expect(await team.listRecords()).toEqual([]);
    });

    test.each([
      ['10 s', () => harness.advanceSeconds(10)],
      ['leaving the foreground', () => device.changeState({ isInForeground: false })],
      ['a restart', () => device.restartApp()],
    ])('is omitted after %s', async (_, endWait) => {
      await endWait();

      expect(await team.listRecords()).toMatchObject([{ lat: null }]);
    });
  });
});
