import NfcManager from 'react-native-nfc-manager';
import { createEmitter } from '../subscription';
import { createNativeNfcReader } from './native-nfc-reader';

jest.mock('react-native-nfc-manager', () => ({
  __esModule: true,
  default: {
    isSupported: jest.fn(),
    isEnabled: jest.fn(),
    start: jest.fn(),
    registerTagEvent: jest.fn(),
    unregisterTagEvent: jest.fn(),
    setEventListener: jest.fn(),
  },
  NfcEvents: { DiscoverTag: 'NfcManagerDiscoverTag', StateChanged: 'NfcManagerStateChanged' },
  NfcAdapter: {
    FLAG_READER_NFC_A: 0x1,
    FLAG_READER_NFC_B: 0x2,
    FLAG_READER_NFC_F: 0x4,
    FLAG_READER_NFC_V: 0x8,
    FLAG_READER_SKIP_NDEF_CHECK: 0x80,
  },
}));

const manager = jest.mocked(NfcManager);
const flushPromises = () => new Promise(setImmediate);

function emitEvent(name, payload) {
  new Map(manager.setEventListener.mock.calls).get(name)(payload);
}

async function startReader() {
  const foregroundChanges = createEmitter<boolean>();
  const reportError = jest.fn();
  const onChip = jest.fn();
  const onStatus = jest.fn();
  const reader = createNativeNfcReader(
    { isInForeground: () => true, subscribeToForeground: foregroundChanges.subscribe },
    { reportError },
  );
  const unsubscribe = reader.subscribeToChips(onChip);
  reader.subscribeToStatus(onStatus);
  await flushPromises();
  return { reader, foregroundChanges, reportError, onChip, onStatus, unsubscribe };
}

beforeEach(() => {
  jest.resetAllMocks();
  manager.isSupported.mockResolvedValue(true);
  manager.isEnabled.mockResolvedValue(true);
});

test('registers reader mode for NFC A, B, F and V without an NDEF check', async () => {
  await startReader();

  expect(manager.registerTagEvent.mock.calls).toEqual([
    [{ isReaderModeEnabled: true, readerModeFlags: 0x8f }],
  ]);
});

test.each([
  [false, false, 'unsupported'],
  [true, false, 'disabled'],
  [true, true, 'enabled'],
])('maps isSupported %s and isEnabled %s to %s', async (isSupported, isEnabled, expectedStatus) => {
  manager.isSupported.mockResolvedValue(isSupported);
  manager.isEnabled.mockResolvedValue(isEnabled);
  const { reader } = await startReader();

  expect(await reader.getStatus()).toBe(expectedStatus);
});

test('does not start the library on a device without NFC', async () => {
  manager.isSupported.mockResolvedValue(false);

  await startReader();

  expect(manager.start).not.toHaveBeenCalled();
});

test.each([
  ['NfcA', '04a1b2', '04A1B2'],
  ['NfcV', '78563412000104E0', 'E004010012345678'],
])('reports the %s id %s as %s', async (technology, id, expectedUid) => {
  const { onChip } = await startReader();

  emitEvent('NfcManagerDiscoverTag', { id, techTypes: [`android.nfc.tech.${technology}`] });

  expect(onChip.mock.calls).toEqual([[expectedUid]]);
});

test('stops reading when the last listener unsubscribes', async () => {
  const { unsubscribe } = await startReader();
  jest.clearAllMocks();

  unsubscribe();
  await flushPromises();

  expect(manager.unregisterTagEvent).toHaveBeenCalledTimes(1);
  expect(manager.registerTagEvent).not.toHaveBeenCalled();
});

test('keeps reading while a second listener subscribes and unsubscribes', async () => {
  const { reader } = await startReader();
  jest.clearAllMocks();

  const unsubscribe = reader.subscribeToChips(jest.fn());
  unsubscribe();
  await flushPromises();

  expect(manager.unregisterTagEvent).not.toHaveBeenCalled();
});

test('ends registered when one listener immediately replaces another', async () => {
  const { reader, unsubscribe } = await startReader();

  unsubscribe();
  reader.subscribeToChips(jest.fn());
  await flushPromises();

  expect(manager.registerTagEvent.mock.invocationCallOrder.at(-1)).toBeGreaterThan(
    manager.unregisterTagEvent.mock.invocationCallOrder.at(-1),
  );
});

test('registers again when NFC is turned on', async () => {
  await startReader();

  emitEvent('NfcManagerStateChanged', { state: 'on' });
  await flushPromises();

  expect(manager.registerTagEvent).toHaveBeenCalledTimes(2);
});

test('reports only the final state when NFC is turned off', async () => {
  const { onStatus } = await startReader();

  emitEvent('NfcManagerStateChanged', { state: 'turning_off' });
  emitEvent('NfcManagerStateChanged', { state: 'off' });

  expect(onStatus.mock.calls).toEqual([['disabled']]);
});

test('registers again when the app returns to the foreground', async () => {
  const { foregroundChanges } = await startReader();

  foregroundChanges.emit(true);
  await flushPromises();

  expect(manager.registerTagEvent).toHaveBeenCalledTimes(2);
});

test('restarts after an earlier restart failed', async () => {
  manager.start.mockRejectedValueOnce(new Error('fail to get current activity'));
  const { reader, reportError } = await startReader();

  await reader.restartReading();

  expect(reportError).toHaveBeenCalledTimes(1);
  expect(manager.registerTagEvent).toHaveBeenCalledTimes(1);
});
