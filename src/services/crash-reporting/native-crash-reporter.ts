import * as Sentry from '@sentry/react-native';
import { noop, pick } from 'es-toolkit';
import type { CrashReporter } from './crash-reporter';

/** Omits the message, which can quote a name, an e-mail address or a position. */
function redactException({ type, stacktrace }: Sentry.Exception): Sentry.Exception {
  const frames = stacktrace?.frames
    // The stack parser can mistake a line of the message for a frame without a line number.
    ?.filter(frame => frame.lineno !== undefined)
    .map(frame => pick(frame, ['filename', 'function', 'lineno', 'colno', 'in_app']));
  return { type, stacktrace: { frames } };
}

function redactEvent(event: Sentry.ErrorEvent): Sentry.ErrorEvent {
  return {
    ...pick(event, [
      'type',
      'event_id',
      'timestamp',
      'level',
      'platform',
      'release',
      'environment',
      'sdk',
      'debug_meta',
    ]),
    exception: { values: event.exception?.values?.map(redactException) },
  };
}

export function createNativeCrashReporter(
  dsn: string | undefined,
  appVersion: string,
): CrashReporter {
  if (!dsn) {
    return { reportError: noop };
  }
  Sentry.init({
    dsn,
    release: `tapsheet@${appVersion}`,
    // Native events bypass beforeSend and are cached while offline.
    enableNative: false,
    enableAutoSessionTracking: false,
    sendClientReports: false,
    sendDefaultPii: false,
    // A breadcrumb can quote personal data from a log line, a request URL or a pressed label.
    maxBreadcrumbs: 0,
    beforeSend: redactEvent,
  });
  return { reportError: error => Sentry.captureException(error) };
}
