import { createFakeStorage } from '../../../dev/fakes/fake-storage';
import { openPunchQueue } from './punch-queue';

// The format that installed apps have on disk. Every later version must still read it.
const STORED_ENTRY =
  '{"punch":{"id":"a","employeeId":"e","type":"arrival","interruptionTypeId":null,"jobId":null,' +
  '"at":"2026-06-15T06:00:00.000Z","source":"chip","deviceId":"d","flags":[]},' +
  '"isUploaded":false,"photoUri":null,"failureCode":null}';

let store;

beforeEach(() => {
  store = createFakeStorage({}, {}).openStore('queue');
});

function buildEntry(id) {
  const entry = JSON.parse(STORED_ENTRY);
  return { ...entry, punch: { ...entry.punch, id } };
}

function failAfterFirstWrite() {
  store.setString = jest
    .fn(() => {
      throw new Error('storage is full');
    })
    .mockImplementationOnce(store.setString);
}

test('reads an entry in the released format', () => {
  store.setString('owner/a', STORED_ENTRY);

  expect(openPunchQueue(store, 'owner').listEntries('pending')).toEqual([buildEntry('a')]);
});

test("does not read another owner's entries", () => {
  openPunchQueue(store, 'owner-2').addEntries([buildEntry('a')]);

  expect(openPunchQueue(store, 'owner').countEntries('pending')).toBe(0);
});

test('keeps a failure when it is opened again', () => {
  const queue = openPunchQueue(store, 'owner');
  queue.addEntries([buildEntry('a')]);

  queue.updateEntry('a', () => ({ failureCode: 'monthClosed' }));

  const failedEntries = openPunchQueue(store, 'owner').listEntries('failed');
  expect(failedEntries).toMatchObject([{ failureCode: 'monthClosed' }]);
});

test('stores neither record of a press when the second write fails', () => {
  const queue = openPunchQueue(store, 'owner');
  failAfterFirstWrite();

  expect(() => queue.addEntries([buildEntry('a'), buildEntry('b')])).toThrow('storage is full');

  expect(store.getAllKeys()).toEqual([]);
});

test('keeps a replaced entry when a later write fails', () => {
  const queue = openPunchQueue(store, 'owner');
  queue.addEntries([buildEntry('b')]);
  failAfterFirstWrite();

  expect(() => queue.addEntries([buildEntry('a'), buildEntry('b')])).toThrow('storage is full');
  expect(store.getAllKeys()).toEqual(['owner/b']);
});

test.each(['{"punch":{"id"', '{"punch":7}'])('reports and keeps the unreadable entry %s', json => {
  store.setString('owner/a', json);

  const queue = openPunchQueue(store, 'owner');

  expect(queue.listUnreadableIds()).toEqual(['a']);
  expect(store.getString('owner/a')).toBe(json);
});

test.each([
  ['does not trim the file while an entry is pending', ['a'], 0],
  ['trims the file when the last pending entry is removed', ['a', 'b'], 1],
])('%s', (_, removedIds, expectedCallCount) => {
  store.trimFile = jest.fn();
  const queue = openPunchQueue(store, 'owner');
  queue.addEntries([buildEntry('a'), buildEntry('b')]);

  queue.removeEntries(removedIds);

  expect(store.trimFile).toHaveBeenCalledTimes(expectedCallCount);
});
