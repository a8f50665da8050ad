import { DomainError, type ErrorCode } from '@tapsheet/core/errors';
import { DatabaseError } from 'pg';

const VIOLATION_BY_CONSTRAINT: Record<string, { code: ErrorCode; field: string }> = {
  centres_code_unique: { code: 'codeInUse', field: 'code' },
  jobs_code_unique: { code: 'codeInUse', field: 'code' },
  interruption_types_code_unique: { code: 'codeInUse', field: 'code' },
  employees_personal_no_unique: { code: 'personalNoInUse', field: 'personalNo' },
  users_email_unique: { code: 'emailInUse', field: 'email' },
  users_employee_unique: { code: 'employeeHasUser', field: 'employeeId' },
};

/** Rethrows `error`, as a DomainError when it is the violation of a known unique constraint. */
export function rethrowConstraintError(error: unknown): never {
  if (error instanceof DatabaseError) {
    const violation = VIOLATION_BY_CONSTRAINT[error.constraint ?? ''];
    if (violation) {
      throw new DomainError(violation.code, `${violation.field} must be unique. ${error.detail}`);
    }
  }
  throw error;
}
