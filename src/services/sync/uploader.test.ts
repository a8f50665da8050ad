import { range } from 'es-toolkit';
import {
  dropResponse,
  respondAsCaptivePortal,
  respondWith,
  respondWithError,
  timeOut,
} from '../../testing/http-faults';
import { ARRIVAL, createSyncHarness, DEPARTURE } from './testing/sync-harness';

let harness;
let team;
let device;

beforeEach(async () => {
  harness = await createSyncHarness();
  team = harness.team;
  device = harness.createDevice();
  await device.signInAsTerminal(await team.addDevice({ photoOn: true }));
});

const listBatches = () =>
  device.listRequests('/records').map(({ data }) => JSON.parse(data).records);

async function savePunchesOffline(actions) {
  await device.changeState({ isConnected: false });
  for (const action of actions) {
    await device.savePunch(action);
  }
}

describe('records', () => {
  test('are uploaded in time order when the network returns', async () => {
    await savePunchesOffline([ARRIVAL, DEPARTURE, ARRIVAL]);

    await device.changeState({ isConnected: true });

    expect(listBatches()).toMatchObject([[ARRIVAL, DEPARTURE, ARRIVAL]]);
  });

  test('are uploaded in batches of 500', async () => {
    await savePunchesOffline(range(501).map(index => (index % 2 === 0 ? ARRIVAL : DEPARTURE)));

    await device.changeState({ isConnected: true });

    expect(listBatches().map(batch => batch.length)).toEqual([500, 1]);
  });

  test('are removed from the store once they are synced', async () => {
    await device.savePunch(ARRIVAL);

    expect(device.openStore('queue').getAllKeys()).toEqual([]);
  });

  test.each([
    ['a timeout', timeOut],
    ['401', respondWithError(401, 'unauthorized')],
    ['a required password change', respondWithError(403, 'passwordChangeRequired')],
    ['408', respondWith(408, '')],
    ['429', respondWithError(429, 'tooManyAttempts')],
    ['500', respondWithError(500, 'internalError')],
    ["a proxy's 404", respondWith(404, 'Not Found')],
    ["a captive portal's 200", respondAsCaptivePortal],
    ['a 200 without their results', respondWith(200, { results: [] })],
  ])('stay pending after %s', async (_, fault) => {
    device.failRequests('/records', fault);

    await device.savePunch(ARRIVAL);

    expect(device.engine.getStatus()).toMatchObject({ pendingCount: 1, failedCount: 0 });
  });

  test('are stored once when the response is lost', async () => {
    device.failRequests('/records', dropResponse);
    await device.savePunch(ARRIVAL);
    device.clearFaults();

    await harness.advanceSeconds(2);

    expect(device.engine.getStatus().pendingCount).toBe(0);
    expect(await team.listRecords()).toHaveLength(1);
  });

  test('are retried with a delay that doubles up to a minute', async () => {
    const randomSpy = jest.spyOn(Math, 'random').mockReturnValue(0.999);
    device.failRequests('/records', respondWithError(500, 'internalError'));
    const startMs = Date.now();

    await device.savePunch(ARRIVAL);
    await harness.advanceSeconds(182);

    randomSpy.mockRestore();
    const offsets = device.listRequests('/records').map(({ atMs }) => (atMs - startMs) / 1000);
    expect(offsets).toEqual([0, 2, 6, 14, 30, 62, 122, 182]);
  });

  test('of a refused batch are resent singly, so only the invalid one fails', async () => {
    await savePunchesOffline([ARRIVAL, DEPARTURE, ARRIVAL]);
    device.setFaults(({ data }) =>
      data?.includes('departure') ? respondWithError(422, 'invalidInput') : undefined,
    );

    await device.changeState({ isConnected: true });

    expect(device.engine.listQueueItems()).toMatchObject([
      { record: DEPARTURE, failureCode: 'invalidInput' },
    ]);
  });

  test('are removed from the store even when storage is full', async () => {
    await savePunchesOffline([ARRIVAL]);

    await device.changeState({ isConnected: true, isStorageFull: true });

    expect(device.openStore('queue').getAllKeys()).toEqual([]);
    expect(await team.listRecords()).toHaveLength(1);
  });
});

describe('a photo', () => {
  const savePunchWithPhoto = () => device.savePunch(ARRIVAL, { takePhoto: device.takePhoto });

  test('is uploaded after its record and deleted from the device', async () => {
    await savePunchWithPhoto();

    expect(await team.listRecords()).toMatchObject([{ photoRef: expect.any(String), flags: [] }]);
    expect(device.files.bytesByUri.size).toBe(0);
  });

  test.each([
    ['a timeout', timeOut],
    ["a captive portal's 200", respondAsCaptivePortal],
  ])('keeps its punch pending after %s', async (_, fault) => {
    device.failRequests('/photo', fault);

    await savePunchWithPhoto();

    expect(device.engine.listQueueItems()).toMatchObject([{ isUploaded: true, failureCode: null }]);
  });

  test('that keeps failing does not delay a later punch', async () => {
    device.failRequests('/photo', timeOut);
    await savePunchWithPhoto();

    await device.savePunch(DEPARTURE);

    expect(await team.listRecords()).toMatchObject([ARRIVAL, DEPARTURE]);
  });

  test('is dropped when its punch duplicates that of another device', async () => {
    await team.addPunch('06-15 12:00', 'arrival');

    await savePunchWithPhoto();

    expect(device.engine.listQueueItems()).toEqual([]);
    expect(device.files.bytesByUri.size).toBe(0);
  });

  test('that the server cannot read fails its punch until Retry', async () => {
    device.failRequests('/photo', respondWithError(422, 'invalidPhoto'));
    await savePunchWithPhoto();
    const itemsBeforeRetry = device.engine.listQueueItems();

    await device.retryFailedItems();

    expect(itemsBeforeRetry).toMatchObject([{ failureCode: 'invalidPhoto' }]);
    expect(device.engine.listQueueItems()).toEqual([]);
  });
});
