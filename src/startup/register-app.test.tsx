import { act, render, screen } from '@testing-library/react-native';
import { registerRootComponent } from 'expo';
import { Alert, Text } from 'react-native';
import BootSplash from 'react-native-bootsplash';
import { registerApp } from './register-app';

jest.mock('expo', () => ({ registerRootComponent: jest.fn() }));
jest.mock('react-native-bootsplash', () => ({ hide: jest.fn() }));
jest.mock('react-native-localize', () => ({ findBestLanguageTag: () => ({ languageTag: 'cs' }) }));
jest.useFakeTimers();

const SERVICES = { config: { appVersion: '1.2.3' } };
const alertSpy = jest.spyOn(Alert, 'alert');
const finishStartup = () => act(() => jest.advanceTimersByTimeAsync(10_000));

async function startApp(createServices) {
  registerApp(({ services }) => <Text>{services.config.appVersion}</Text>, createServices);
  const [Root] = jest.mocked(registerRootComponent).mock.lastCall;
  render(<Root />);
  await finishStartup();
  return Root;
}

beforeEach(() => jest.clearAllMocks());

test('passes the services to the app', async () => {
  await startApp(async () => SERVICES);

  expect(screen.getByText('1.2.3')).toBeOnTheScreen();
});

test('creates the services once when Android recreates the activity', async () => {
  const createServices = jest.fn().mockResolvedValue(SERVICES);
  const Root = await startApp(createServices);

  screen.unmount();
  render(<Root />);
  await finishStartup();

  expect(createServices).toHaveBeenCalledTimes(1);
});

test('recovers from a brief failure without a user', async () => {
  await startApp(
    jest.fn().mockRejectedValueOnce(new Error('Keystore is busy')).mockResolvedValue(SERVICES),
  );

  expect(screen.getByText('1.2.3')).toBeOnTheScreen();
});

test('replaces the splash screen with a message when the failure persists', async () => {
  await startApp(jest.fn().mockRejectedValue(new Error('Keystore is busy')));

  expect(BootSplash.hide).toHaveBeenCalled();
  expect(alertSpy.mock.lastCall[0]).toBe('Tapsheet se nepodařilo spustit');
});

test('starts when the user retries after the failure has ended', async () => {
  const createServices = jest.fn().mockRejectedValue(new Error('Keystore is busy'));
  await startApp(createServices);
  createServices.mockResolvedValue(SERVICES);
  const [, , [retryButton]] = alertSpy.mock.lastCall;

  retryButton.onPress();
  await finishStartup();

  expect(screen.getByText('1.2.3')).toBeOnTheScreen();
});
