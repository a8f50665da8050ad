import { omit, pick } from 'es-toolkit';
import type { ItemList } from '../../api/common';
import type { EmployeeDetails, EmployeeView } from '../../api/employees';
import { getTermOnDate, type Employee } from '../../model/employee';
import type { User } from '../../model/user';
import { sortBySurname } from '../../text';
import { canReadWage, requireManager, requireOwnEmployeeId, requireUser } from '../access';
import { getToday, type UseCaseContext } from '../context';
import { requireEmployee } from './employee-lookups';

export function toEmployeeDetails(employee: Employee, today: string): EmployeeDetails {
  return {
    ...employee,
    ...omit(getTermOnDate(employee.terms, today), ['validFrom']),
    archived: employee.archivedAt !== null,
  };
}

function toEmployeeView(user: User, employee: Employee, today: string): EmployeeView {
  const details = toEmployeeDetails(employee, today);
  return canReadWage(user, employee.id)
    ? details
    : pick(details, ['id', 'personalNo', 'name', 'photoRef', 'centreId', 'archived']);
}

/** Includes archived employees. A user with the role `employee` gets only themself. */
export async function listEmployees(context: UseCaseContext): Promise<ItemList<EmployeeView>> {
  const user = requireUser(context.caller);
  const ids = user.role === 'employee' ? [requireOwnEmployeeId(context.caller)] : undefined;
  const employees = await context.repositories.employees.list({ ids });
  const today = getToday(context);
  return { items: sortBySurname(employees).map(employee => toEmployeeView(user, employee, today)) };
}

export async function getEmployee(context: UseCaseContext, id: string): Promise<EmployeeView> {
  const user = requireUser(context.caller);
  const employee = await requireEmployee(context, id);
  if (user.employeeId !== id) {
    requireManager(context.caller);
  }
  return toEmployeeView(user, employee, getToday(context));
}
