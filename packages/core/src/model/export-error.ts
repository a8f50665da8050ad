const EXPORT_ERROR_CODES = [
  'unknownPersonalNo',
  'duplicatePersonalNo',
  'noEmployment',
  'noWageComponent',
  'duplicateWageComponent',
  'readBackMismatch',
  'wrongCredentials',
  'writeApiDisabled',
  'accessDenied',
  'unknownCompany',
  'quotaExceeded',
  'timeout',
  'unreachable',
  'unexpectedResponse',
  'notConfigured',
  'internalError',
] as const;

export type ExportErrorCode = (typeof EXPORT_ERROR_CODES)[number];

/** Builds the `exportError` of a known cause. The app translates `code`; `message` is technical. */
export function formatExportError(code: ExportErrorCode, message: string): string {
  return `${code}: ${message}`;
}

/** Returns undefined for a refusal, whose `exportError` is the business system's own text. */
export function findExportErrorCode(exportError: string): ExportErrorCode | undefined {
  return EXPORT_ERROR_CODES.find(code => exportError.startsWith(formatExportError(code, '')));
}
