import { DomainError } from '../../errors';
import type { Employee } from '../../model/employee';
import type { User } from '../../model/user';
import { getMonthCentreId } from '../../timesheet/employment';
import { canEditCentre, canReadAttendance, requireUser } from '../access';
import type { UseCaseContext } from '../context';
import { requireEmployee } from '../employees/employee-lookups';

export function canReadMonth(user: User, employee: Employee, month: string): boolean {
  return canReadAttendance(user, employee.id, getMonthCentreId(employee, month));
}

/** Throws `forbidden` unless the caller may read at least one of the employee's `months`. */
export async function requireReadableEmployee(
  context: UseCaseContext,
  employeeId: string,
  months: string[],
): Promise<Employee> {
  const user = requireUser(context.caller);
  const employee = await requireEmployee(context, employeeId);
  if (!months.some(month => canReadMonth(user, employee, month))) {
    throw new DomainError(
      'forbidden',
      `user "${user.id}" may not read the attendance of employee "${employeeId}"`,
    );
  }
  return employee;
}

/** Rights follow the centre that each month belongs to, so a transfer moves whole months. */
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
