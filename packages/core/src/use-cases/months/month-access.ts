import { DomainError } from '../../errors';
import type { Employee } from '../../model/employee';
import type { User } from '../../model/user';
import { getMonthCentreId } from '../../timesheet/employment';
import { canReadAttendance, requireUser } from '../access';
import type { UseCaseContext } from '../context';
import { requireEmployee } from '../employees/employee-views';

export function canReadMonth(user: User, employee: Employee, month: string): boolean {
  return canReadAttendance(user, employee.id, getMonthCentreId(employee, month));
}

/** Throws `forbidden` unless the caller may read at least one of the employee's `months`. */
export async function requireReadRights(
  context: UseCaseContext,
  employeeId: string,
  months: string[],
): Promise<void> {
  const user = requireUser(context.caller);
  const employee = await requireEmployee(context, employeeId);
  if (!months.some(month => canReadMonth(user, employee, month))) {
    throw new DomainError(
      'forbidden',
      `user "${user.id}" may not read the attendance of employee "${employeeId}"`,
    );
  }
}
