import { DomainError, requireFound } from '../../errors';
import type { Employee } from '../../model/employee';
import type { User } from '../../model/user';
import { getMonthCentreId } from '../../timesheet/employment';
import { canEditCentre } from '../access';
import type { CompanyContext } from '../context';

/** Locks the employee until `transaction` ends. */
export async function lockEmployee(transaction: CompanyContext, id: string): Promise<Employee> {
  const [employee] = await transaction.repositories.employees.lock([id]);
  return requireFound(employee, 'employee', id);
}

/** Rights follow the centre that each month belongs to, so a transfer hands over whole months. */
export function requireEditRights(user: User, employee: Employee, months: readonly string[]): void {
  const refusedMonth = months.find(
    month => !canEditCentre(user, getMonthCentreId(employee, month)),
  );
  if (refusedMonth !== undefined) {
    throw new DomainError(
      'forbidden',
      `user "${user.id}" has no edit rights for employee "${employee.id}" in ${refusedMonth}`,
    );
  }
}

/** Throws `staleEdit` when `changes` is for an older version, or overlooks a deletion. */
export function requireCurrentVersion(
  stored: { id: string; version: number; deleted: boolean },
  changes: { version?: number; deleted?: boolean },
): void {
  if (changes.version !== undefined && changes.version !== stored.version) {
    throw new DomainError(
      'staleEdit',
      `version of "${stored.id}" is ${stored.version}, received ${changes.version}`,
    );
  }
  if (stored.deleted && changes.deleted !== false) {
    throw new DomainError('staleEdit', `"${stored.id}" is deleted; deleted: false restores it`);
  }
}
