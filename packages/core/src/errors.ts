/** Every error code of the API, with its HTTP status. The app has a translation for each. */
export const HTTP_STATUS_BY_ERROR_CODE = {
  invalidInput: 400,
  invalidCredentials: 401,
  unauthorized: 401,
  forbidden: 403,
  passwordChangeRequired: 403,
  ownRequest: 403,
  notFound: 404,
  absenceOverlap: 409,
  chipInUse: 409,
  codeInUse: 409,
  codeLocked: 409,
  emailInUse: 409,
  employeeArchived: 409,
  employeeHasUser: 409,
  exportInProgress: 409,
  lastAdministrator: 409,
  monthClosed: 409,
  monthNotClosed: 409,
  personalNoInUse: 409,
  requestAlreadyDecided: 409,
  requestAlreadyOpen: 409,
  staleEdit: 409,
  warningsNotAccepted: 409,
  payloadTooLarge: 413,
  tooManyRows: 413,
  duplicateColumn: 422,
  futureTime: 422,
  inactiveItem: 422,
  invalidDateRange: 422,
  invalidFile: 422,
  invalidPersonalNo: 422,
  invalidPhoto: 422,
  invalidRows: 422,
  missingHeader: 422,
  missingRows: 422,
  outsideEmployment: 422,
  passwordUnchanged: 422,
  randomChipUid: 422,
  requestTooLong: 422,
  reservedCode: 422,
  unavailableInDemo: 422,
  unclosedQuote: 422,
  wrongPassword: 422,
  tooManyAttempts: 429,
  internalError: 500,
  serviceUnavailable: 503,
} as const;

export type ErrorCode = keyof typeof HTTP_STATUS_BY_ERROR_CODE;
export type ErrorDetails = Record<string, unknown>;

/** A refusal. `message` is technical; the app shows the translation of `code`. */
export class DomainError extends Error {
  override readonly name = 'DomainError';
  readonly code: ErrorCode;
  readonly details: ErrorDetails | undefined;

  constructor(code: ErrorCode, message: string, details?: ErrorDetails) {
    super(message);
    this.code = code;
    this.details = details;
  }
}

export function requireFound<Entity>(
  entity: Entity | undefined,
  entityName: string,
  id: string,
): Entity {
  if (entity === undefined) {
    throw new DomainError('notFound', `${entityName} "${id}" does not exist`);
  }
  return entity;
}

/** Returns a caught DomainError, and rethrows any other error. */
export function requireDomainError(error: unknown): DomainError {
  if (error instanceof DomainError) {
    return error;
  }
  throw error;
}
