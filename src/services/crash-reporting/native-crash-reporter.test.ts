import * as Sentry from '@sentry/react-native';
import { createNativeCrashReporter } from './native-crash-reporter';

jest.mock('@sentry/react-native', () => ({ init: jest.fn(), captureException: jest.fn() }));

const DSN = 'https://key@sentry.example/1';

beforeEach(() => jest.clearAllMocks());

test.each([undefined, ''])('does not use Sentry when the DSN is %p', dsn => {
  createNativeCrashReporter(dsn, '1.0.0').reportError(new Error('failed'));

  expect(Sentry.init).not.toHaveBeenCalled();
  expect(Sentry.captureException).not.toHaveBeenCalled();
});

test('passes a reported error to Sentry', () => {
  const error = new Error('failed');

  createNativeCrashReporter(DSN, '1.0.0').reportError(error);

  expect(Sentry.captureException).toHaveBeenCalledWith(error);
});

test('turns off the channels that bypass beforeSend', () => {
  createNativeCrashReporter(DSN, '1.0.0');

  expect(Sentry.init).toHaveBeenCalledWith(
    expect.objectContaining({
      enableNative: false,
      enableAutoSessionTracking: false,
      sendClientReports: false,
    }),
  );
});

test('keeps only the type and code locations of an error', () => {
  createNativeCrashReporter(DSN, '1.0.0');
  const [{ beforeSend }] = jest.mocked(Sentry.init).mock.lastCall;
  const frame = { filename: 'app:///index.android.bundle', lineno: 1, colno: 420 };
  const frames = [{ ...frame, vars: { name: 'Jana' } }, { filename: '/photos/jana.jpg' }];

  const event = beforeSend({
    event_id: 'a1',
    message: 'Jana',
    user: { email: 'jana@example.com' },
    extra: { lat: 50.08 },
    contexts: { device: { name: 'Jana' } },
    breadcrumbs: [{ message: 'Jana' }],
    exception: { values: [{ type: 'TypeError', value: 'Jana', stacktrace: { frames } }] },
  });

  expect(event).toEqual({
    event_id: 'a1',
    exception: { values: [{ type: 'TypeError', stacktrace: { frames: [frame] } }] },
  });
});
