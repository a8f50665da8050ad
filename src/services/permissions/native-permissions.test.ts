import { checkMultiple, requestMultiple } from 'react-native-permissions';
import { nativePermissions } from './native-permissions';

jest.mock('react-native-permissions', () => jest.requireActual('react-native-permissions/mock'));

const FINE_LOCATION = 'android.permission.ACCESS_FINE_LOCATION';
const COARSE_LOCATION = 'android.permission.ACCESS_COARSE_LOCATION';

test('requests fine and coarse location together', async () => {
  await nativePermissions.requestPermission('location');

  expect(requestMultiple).toHaveBeenLastCalledWith([FINE_LOCATION, COARSE_LOCATION]);
});

test.each([
  ['blocked', 'granted', 'granted'],
  ['denied', 'denied', 'denied'],
  ['blocked', 'blocked', 'blocked'],
  ['unavailable', 'unavailable', 'blocked'],
])('maps fine %s and coarse %s to %s', async (fineStatus, coarseStatus, expectedStatus) => {
  jest
    .mocked(requestMultiple)
    .mockResolvedValueOnce({ [FINE_LOCATION]: fineStatus, [COARSE_LOCATION]: coarseStatus });

  expect(await nativePermissions.requestPermission('location')).toBe(expectedStatus);
});

test.each([
  ['granted', true],
  ['denied', false],
])('reports a %s camera permission as %s', async (status, expectedResult) => {
  jest.mocked(checkMultiple).mockResolvedValueOnce({ 'android.permission.CAMERA': status });

  expect(await nativePermissions.hasPermission('camera')).toBe(expectedResult);
});
