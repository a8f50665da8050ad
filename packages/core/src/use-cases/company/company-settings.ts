import { isEqual } from 'es-toolkit';
import type { CompanyChanges } from '../../api/company';
import type { Company } from '../../model/company';
import { requireAdmin, requireUser } from '../access';
import { runWithCompanyLock } from '../company-lock';
import { getNowInstant, type CompanyContext, type UseCaseContext } from '../context';
import { applyEmployeeChanges } from '../employees/employee-changes';

async function applyAutomaticBreak(
  context: CompanyContext,
  hasAutomaticBreak: boolean,
  validFrom: string,
): Promise<void> {
  const { employees } = context.repositories;
  const currentEmployees = (await employees.list()).filter(({ archivedAt }) => archivedAt === null);
  const lockedEmployees = await employees.lock(currentEmployees.map(employee => employee.id));
  await employees.save(
    lockedEmployees.flatMap(employee => {
      const changedEmployee = applyEmployeeChanges(employee, { hasAutomaticBreak }, validFrom);
      return isEqual(changedEmployee, employee)
        ? []
        : [{ ...changedEmployee, updatedAt: getNowInstant(context) }];
    }),
  );
}

export async function getCompany(context: UseCaseContext): Promise<Company> {
  requireUser(context.caller);
  return context.company;
}

export async function updateCompany(
  context: UseCaseContext,
  { automaticBreakFrom, ...changes }: CompanyChanges,
): Promise<Company> {
  requireAdmin(context.caller);
  return runWithCompanyLock(context, async transaction => {
    const { repositories } = transaction;
    const company = { ...(await repositories.company.get()), ...changes };
    await repositories.company.save(company);
    if (automaticBreakFrom) {
      await applyAutomaticBreak(
        transaction,
        company.defaultHasAutomaticBreak ?? false,
        automaticBreakFrom,
      );
    }
    return company;
  });
}
