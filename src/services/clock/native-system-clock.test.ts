import { nativeSystemClock } from './native-system-clock';

jest.mock('../../specs/NativeSystem', () => ({
  NativeSystem: { getElapsedRealtimeMs: () => 5000, getBootCount: () => 7 },
}));

test('reads the wall time from the device clock', () => {
  jest.useFakeTimers({ now: 1_780_000_000_000 });

  expect(nativeSystemClock.getWallTimeMs()).toBe(1_780_000_000_000);
});

test('reads the elapsed time and the boot count from the native module', () => {
  expect(nativeSystemClock.getElapsedRealtimeMs()).toBe(5000);
  expect(nativeSystemClock.getBootCount()).toBe(7);
});
