import { keyBy } from 'es-toolkit';
import type { MonthScope } from '../../api/payroll';
import type { Employee } from '../../model/employee';
import type { MonthSummary } from '../../model/month';
import { getMonthCentreId, isEmployedInMonth } from '../../timesheet/employment';
import { requireCentre } from '../catalogs/centres';
import type { CompanyContext } from '../context';

export interface ScopeMembers {
  /** Everyone in the scope, whether their month is open or closed. */
  employees: Employee[];
  openEmployees: Employee[];
  closedSummaries: MonthSummary[];
}

export async function loadScopeMembers(
  context: CompanyContext,
  { month, centreId }: MonthScope,
): Promise<ScopeMembers> {
  if (centreId !== null) {
    await requireCentre(context, centreId);
  }
  const { repositories } = context;
  const isInCentre = (id: string): boolean => centreId === null || id === centreId;
  const summaries = await repositories.closedMonths.listSummaries({ months: [month] });
  const summaryByEmployeeId = keyBy(summaries, summary => summary.employeeId);
  const employees = (await repositories.employees.list()).filter(employee => {
    // A closed month stays in the centre in which it was closed.
    const summary = summaryByEmployeeId[employee.id];
    return summary
      ? isInCentre(summary.centreId)
      : isEmployedInMonth(employee, month) && isInCentre(getMonthCentreId(employee, month));
  });
  return {
    employees,
    openEmployees: employees.filter(employee => !summaryByEmployeeId[employee.id]),
    closedSummaries: summaries.filter(summary => isInCentre(summary.centreId)),
  };
}
