import { DAY_MS } from '@tapsheet/core/timesheet/local-time';
import { ARRIVAL, createSyncHarness, DEPARTURE } from './testing/sync-harness';

let harness;
let device;

beforeEach(async () => {
  harness = await createSyncHarness();
  device = harness.createDevice();
  await device.signInAsTerminal();
  await device.savePunch(ARRIVAL);
});

async function listStoredTypes() {
  return (await harness.team.listRecords()).map(record => record.type);
}

test('resends a synced punch that a restore of the database lost', async () => {
  harness.eraseRecords();

  await harness.advanceSeconds(10);

  expect(await listStoredTypes()).toEqual(['arrival']);
});

test('resends a lost punch after a restart and the upload of a later punch', async () => {
  await device.changeState({ isConnected: false });
  await device.savePunch(DEPARTURE);
  harness.eraseRecords();
  await device.restartApp();

  await device.changeState({ isConnected: true });

  expect(await listStoredTypes()).toEqual(['arrival', 'departure']);
});

test('resends nothing while the server has the punch', async () => {
  await device.restartApp();

  await harness.advanceSeconds(10);

  expect(device.listRequests('/records')).toHaveLength(1);
});

test('keeps no copy of a punch for longer than seven days', async () => {
  jest.setSystemTime(Date.now() + 7 * DAY_MS + 1);

  await device.restartApp();

  expect(device.openStore('sent').getAllKeys()).toEqual([expect.stringMatching(/last-stored-id$/)]);
});
