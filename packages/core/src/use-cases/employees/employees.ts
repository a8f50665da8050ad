import type { EmployeeChanges, EmployeeDetails, NewEmployee } from '../../api/employees';
import { DomainError } from '../../errors';
import type { Employee } from '../../model/employee';
import { requireAdmin } from '../access';
import { requireCentre } from '../catalogs/centres';
import { runWithCompanyLock } from '../company-lock';
import { getNowInstant, getToday, type CompanyContext, type UseCaseContext } from '../context';
import { renameLinkedUsers } from '../users/user-names';
import { createUser } from '../users/users';
import { proposeLastDay, revokeEmployeeAccess, toRestoredEmployee } from './archiving';
import { requireUnchangedClosedShifts } from './closed-shifts';
import { applyEmployeeChanges, buildNewEmployee, getDefaultValidFrom } from './employee-changes';
import { lockEmployee } from './employee-lookups';
import { toEmployeeDetails } from './employee-views';

export async function saveEmployee(
  context: CompanyContext,
  employee: Employee,
): Promise<EmployeeDetails> {
  const savedEmployee = { ...employee, updatedAt: getNowInstant(context) };
  await context.repositories.employees.save([savedEmployee]);
  return toEmployeeDetails(savedEmployee, getToday(context));
}

async function requireActiveCentre(context: CompanyContext, centreId: string): Promise<void> {
  const centre = await requireCentre(context, centreId);
  if (!centre.active) {
    throw new DomainError('inactiveItem', `centre "${centreId}" is inactive`);
  }
}

export async function createEmployee(
  context: UseCaseContext,
  { account, ...input }: NewEmployee,
): Promise<EmployeeDetails> {
  requireAdmin(context.caller);
  return runWithCompanyLock(context, async transaction => {
    await requireActiveCentre(transaction, input.centreId);
    const employee = await saveEmployee(transaction, buildNewEmployee(context, input));
    if (account) {
      await createUser(transaction, { ...account, employeeId: employee.id });
    }
    return employee;
  });
}

async function applyArchiveState(
  context: CompanyContext,
  employee: Employee,
  { archived, returnDate }: EmployeeChanges,
): Promise<Employee> {
  if (archived === true && employee.archivedAt === null) {
    await revokeEmployeeAccess(context, employee.id);
    const { employedUntil } = await proposeLastDay(context, employee);
    return { ...employee, employedUntil, archivedAt: getNowInstant(context) };
  }
  if (archived === false && employee.archivedAt !== null) {
    return toRestoredEmployee(employee, returnDate);
  }
  return employee;
}

export async function updateEmployee(
  context: UseCaseContext,
  id: string,
  changes: EmployeeChanges,
): Promise<EmployeeDetails> {
  requireAdmin(context.caller);
  const { centreId, validFrom = getDefaultValidFrom(getToday(context)) } = changes;

  return runWithCompanyLock(context, async transaction => {
    const storedEmployee = await lockEmployee(transaction, id);
    if (centreId !== undefined && !storedEmployee.terms.some(term => term.centreId === centreId)) {
      await requireActiveCentre(transaction, centreId);
    }
    const employee = applyEmployeeChanges(
      await applyArchiveState(transaction, storedEmployee, changes),
      changes,
      validFrom,
    );
    if (employee.archivedAt !== null && employee.employedUntil === null) {
      throw new DomainError('employeeArchived', `archived employee "${id}" requires employedUntil`);
    }
    await requireUnchangedClosedShifts(transaction, storedEmployee, employee);
    await renameLinkedUsers(transaction, [employee]);
    return saveEmployee(transaction, employee);
  });
}
