import { AppState } from 'react-native';
import { nativeAppLifecycle } from './native-app-lifecycle';

test('reports only the active state as foreground', () => {
  const listener = jest.fn();
  nativeAppLifecycle.subscribeToForeground(listener);
  const [, emitState] = jest.mocked(AppState.addEventListener).mock.lastCall;

  emitState('background');
  emitState('active');

  expect(listener.mock.calls).toEqual([[false], [true]]);
});

test('removes the AppState subscription on unsubscribe', () => {
  const remove = jest.fn();
  jest.mocked(AppState.addEventListener).mockReturnValueOnce({ remove });
  const unsubscribe = nativeAppLifecycle.subscribeToForeground(jest.fn());

  unsubscribe();

  expect(remove).toHaveBeenCalledTimes(1);
});
