import NetInfo from '@react-native-community/netinfo';
import { createNativeNetworkMonitor } from './native-network-monitor';

jest.mock('@react-native-community/netinfo', () =>
  jest.requireActual('@react-native-community/netinfo/jest/netinfo-mock'),
);

function emitState(isConnected) {
  const [listener] = jest.mocked(NetInfo.addEventListener).mock.lastCall;
  listener({ isConnected, isInternetReachable: false });
}

test('turns the reachability probe off', () => {
  createNativeNetworkMonitor();

  expect(jest.mocked(NetInfo.configure).mock.lastCall[0].reachabilityShouldRun()).toBe(false);
});

test.each([
  [true, true],
  [null, true],
  [false, false],
])('maps the link state %s to %s regardless of internet access', (linkState, expectedResult) => {
  const monitor = createNativeNetworkMonitor();

  emitState(linkState);

  expect(monitor.isConnected()).toBe(expectedResult);
});

test('notifies only when the connection changes', () => {
  const listener = jest.fn();
  createNativeNetworkMonitor().subscribeToConnection(listener);

  [true, false, false, true, true].forEach(emitState);

  expect(listener.mock.calls).toEqual([[false], [true]]);
});
