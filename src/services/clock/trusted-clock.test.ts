import { createFakeStorage } from '../../../dev/fakes/fake-storage';
import { createTrustedClock } from './trusted-clock';

let state;
let store;

beforeEach(() => {
  state = { wallTimeMs: 5_000, elapsedMs: 100, bootCount: 1, isStorageFull: false };
  store = createFakeStorage({}, state).openStore('settings');
});

function createClock() {
  const systemClock = {
    getWallTimeMs: () => state.wallTimeMs,
    getElapsedRealtimeMs: () => state.elapsedMs,
    getBootCount: () => state.bootCount,
  };
  return createTrustedClock(systemClock, store);
}

function createAnchoredClock() {
  const clock = createClock();
  clock.anchorToServerTime(90_000, 0);
  return clock;
}

const readClock = clock => ({ nowMs: clock.getNowMs(), isVerified: clock.isVerified() });

test('uses the unverified wall clock before the first sync', () => {
  expect(readClock(createClock())).toEqual({ nowMs: 5_000, isVerified: false });
});

test('follows elapsed time and ignores the wall clock once anchored', () => {
  const clock = createAnchoredClock();

  Object.assign(state, { wallTimeMs: 0, elapsedMs: 600 });

  expect(readClock(clock)).toEqual({ nowMs: 90_500, isVerified: true });
});

test('keeps the anchor across a restart of the app', () => {
  createAnchoredClock();

  expect(readClock(createClock())).toEqual({ nowMs: 90_000, isVerified: true });
});

test('discards the anchor after a reboot', () => {
  createAnchoredClock();

  state.bootCount = 2;

  expect(readClock(createClock())).toEqual({ nowMs: 5_000, isVerified: false });
});

test.each([
  ['does not move for a slow response that agrees with it', 80_000, 14_000, 90_000],
  ['moves forward to the time of the response', 95_000, 200, 95_000],
  ['moves back to the latest time that the response allows', 80_000, 200, 80_200],
])('%s', (_, serverTimeMs, roundTripMs, expectedMs) => {
  const clock = createAnchoredClock();

  clock.anchorToServerTime(serverTimeMs, roundTripMs);

  expect(clock.getNowMs()).toBe(expectedMs);
});

test('anchors when storage is full', () => {
  state.isStorageFull = true;

  expect(readClock(createAnchoredClock())).toEqual({ nowMs: 90_000, isVerified: true });
});
