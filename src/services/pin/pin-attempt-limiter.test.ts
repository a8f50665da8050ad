import { createFakeDevice } from '../../../dev/fakes/fake-device';
import { createPinAttemptLimiter } from './pin-attempt-limiter';

const PIN_HASH = 'plain:1234';

async function createLimiterAfterFailures(failureCount, initialState = {}) {
  const device = createFakeDevice({ serverUrl: '', httpAdapter: jest.fn(), initialState });
  const limiter = createPinAttemptLimiter(device.services);
  for (let index = 0; index < failureCount; index += 1) {
    await limiter.verifyPin('0000', PIN_HASH);
  }
  return { device, limiter };
}

beforeEach(() => jest.useFakeTimers());

test('resets the attempts when the correct PIN follows four wrong ones', async () => {
  const { limiter } = await createLimiterAfterFailures(4);

  expect(await limiter.verifyPin('1234', PIN_HASH)).toBe(true);
  expect(limiter.getRemainingAttemptCount()).toBe(5);
});

test.each([
  [false, 299_999],
  [true, 300_000],
])('resolves %s for the correct PIN %i ms after the fifth wrong one', async (expected, delayMs) => {
  const { limiter } = await createLimiterAfterFailures(5);

  jest.advanceTimersByTime(delayMs);

  expect(await limiter.verifyPin('1234', PIN_HASH)).toBe(expected);
});

test('keeps the failed attempts across a restart', async () => {
  const { device } = await createLimiterAfterFailures(4);

  const restartedLimiter = createPinAttemptLimiter(device.services);

  expect(restartedLimiter.getRemainingAttemptCount()).toBe(1);
});

test('keeps the lockout when the wall clock moves forward', async () => {
  const { device, limiter } = await createLimiterAfterFailures(5);

  device.updateState({ wallClockOffsetMs: 3_600_000 });

  expect(limiter.getRemainingLockoutMs()).toBe(300_000);
});

test('restarts the lockout after a reboot', async () => {
  const { device } = await createLimiterAfterFailures(5);
  jest.advanceTimersByTime(60_000);

  device.updateState({ bootCount: 2 });

  expect(createPinAttemptLimiter(device.services).getRemainingLockoutMs()).toBe(300_000);
});

test('locks out when the storage is full', async () => {
  const { limiter } = await createLimiterAfterFailures(5, { isStorageFull: true });

  expect(limiter.getRemainingLockoutMs()).toBe(300_000);
});
