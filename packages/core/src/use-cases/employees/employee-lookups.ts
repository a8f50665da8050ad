import { keyBy, uniq } from 'es-toolkit';
import { DomainError, requireFound } from '../../errors';
import type { Employee } from '../../model/employee';
import type { CompanyContext } from '../context';

export async function requireEmployee(
  { repositories }: CompanyContext,
  id: string,
): Promise<Employee> {
  const [employee] = await repositories.employees.list({ ids: [id] });
  return requireFound(employee, 'employee', id);
}

export async function requireUnarchivedEmployee(
  context: CompanyContext,
  id: string,
): Promise<Employee> {
  const employee = await requireEmployee(context, id);
  if (employee.archivedAt !== null) {
    throw new DomainError('employeeArchived', `employee "${id}" is archived`);
  }
  return employee;
}

/** Locks the employee until `transaction` ends. */
export async function lockEmployee(transaction: CompanyContext, id: string): Promise<Employee> {
  const [employee] = await transaction.repositories.employees.lock([id]);
  return requireFound(employee, 'employee', id);
}

/** Loads the employees that `rows` refer to in one query, and returns a lookup by id. */
export async function loadEmployeeLookup(
  { repositories }: CompanyContext,
  rows: { employeeId: string }[],
): Promise<(id: string) => Employee> {
  const ids = uniq(rows.map(row => row.employeeId));
  const employeesById = keyBy(await repositories.employees.list({ ids }), employee => employee.id);
  return id => requireFound(employeesById[id], 'employee', id);
}
