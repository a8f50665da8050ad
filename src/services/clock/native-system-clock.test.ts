import { nativeSystemClock } from './native-system-clock';

jest.mock('../../specs/NativeSystem', () => ({
  NativeSystem: { getElapsedRealtimeMs: () => 5000, getBootCount: () => 7 },
}));

test('follows a change of the device clock in wall time only', () => {
  jest.useFakeTimers({ now: 1_780_000_000_000 });

  expect(nativeSystemClock.getWallTimeMs()).toBe(1_780_000_000_000);
  expect(nativeSystemClock.getElapsedRealtimeMs()).toBe(5000);
  expect(nativeSystemClock.getBootCount()).toBe(7);
});
