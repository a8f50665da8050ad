import Geolocation from '@react-native-community/geolocation';
import { check } from 'react-native-permissions';
import { createNativeLocationProvider } from './native-location-provider';

jest.mock('react-native-permissions', () => jest.requireActual('react-native-permissions/mock'));
jest.mock('@react-native-community/geolocation', () => ({
  setRNConfiguration: jest.fn(),
  watchPosition: jest.fn(() => 1000),
  clearWatch: jest.fn(),
}));
jest.useFakeTimers();

const FIX = { coords: { latitude: 50.08, longitude: 14.42, accuracy: 12 }, mocked: true };
const EXPECTED_POSITION = { lat: 50.08, lon: 14.42, accuracyM: 12, isMocked: true };

async function requestPosition(provider = createNativeLocationProvider()) {
  const controller = new AbortController();
  const result = provider.getPosition(controller.signal);
  await jest.advanceTimersByTimeAsync(0);
  const [emitFix, emitError, options] = jest.mocked(Geolocation.watchPosition).mock.lastCall ?? [];
  return { result, controller, emitFix, emitError, options };
}

beforeEach(() => {
  jest.clearAllMocks();
  jest.clearAllTimers();
  jest.mocked(check).mockResolvedValue('granted');
});

test('resolves with the first fix and ends the watch', async () => {
  const { result, emitFix } = await requestPosition();

  emitFix(FIX);

  expect(await result).toEqual(EXPECTED_POSITION);
  expect(Geolocation.clearWatch).toHaveBeenCalledWith(1000);
});

test('ends the watch without a position after 10 seconds', async () => {
  const { result } = await requestPosition();

  jest.advanceTimersByTime(10_000);

  expect(await result).toBeUndefined();
  expect(Geolocation.clearWatch).toHaveBeenCalledWith(1000);
});

test('ends the watch without a position when the signal aborts', async () => {
  const { result, controller } = await requestPosition();

  controller.abort();

  expect(await result).toBeUndefined();
  expect(Geolocation.clearWatch).toHaveBeenCalledWith(1000);
});

test('starts no watch without permission', async () => {
  jest.mocked(check).mockResolvedValue('denied');

  const { result } = await requestPosition();

  expect(await result).toBeUndefined();
  expect(Geolocation.watchPosition).not.toHaveBeenCalled();
});

test.each([
  ['android.permission.ACCESS_FINE_LOCATION', true],
  ['android.permission.ACCESS_COARSE_LOCATION', false],
])(
  'with %s asks for a fresh fix with enableHighAccuracy %s',
  async (permission, enableHighAccuracy) => {
    jest
      .mocked(check)
      .mockImplementation(async name => (name === permission ? 'granted' : 'denied'));

    const { options } = await requestPosition();

    expect(options).toMatchObject({ enableHighAccuracy, maximumAge: 0, distanceFilter: 0 });
  },
);

test('keeps waiting when the position is temporarily unavailable', async () => {
  const { result, emitFix, emitError } = await requestPosition();

  emitError({ code: 2, PERMISSION_DENIED: 1, POSITION_UNAVAILABLE: 2 });
  emitFix(FIX);

  expect(await result).toEqual(EXPECTED_POSITION);
});

test('starts one watch for overlapping requests', async () => {
  const provider = createNativeLocationProvider();

  await requestPosition(provider);
  await requestPosition(provider);

  expect(Geolocation.watchPosition).toHaveBeenCalledTimes(1);
});

test('keeps the watch for a later request when an earlier one aborts', async () => {
  const provider = createNativeLocationProvider();
  const firstRequest = await requestPosition(provider);
  await requestPosition(provider);

  firstRequest.controller.abort();

  expect(Geolocation.clearWatch).not.toHaveBeenCalled();
});

test('resolves a later request with the fix after an earlier one aborted', async () => {
  const provider = createNativeLocationProvider();
  const firstRequest = await requestPosition(provider);
  const secondRequest = await requestPosition(provider);
  firstRequest.controller.abort();

  secondRequest.emitFix(FIX);

  expect(await secondRequest.result).toEqual(EXPECTED_POSITION);
});
