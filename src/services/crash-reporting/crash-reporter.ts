export interface CrashReporter {
  /** Reports the error's type and stack, and no personal data. Never throws. */
  reportError(error: unknown): void;
}
