import { difference, keyBy } from 'es-toolkit';
import type { MonthScope } from '../../api/payroll';
import type { Employee } from '../../model/employee';
import type { MonthSummary } from '../../model/month';
import { getMonthCentreId } from '../../timesheet/employment';
import { requireCentre } from '../catalogs/centres';
import type { CompanyContext } from '../context';
import { loadOpenEmployees } from '../months/month-members';

interface ScopeMembers {
  /** Everyone in the scope, whether their month is open or closed. */
  employees: Employee[];
  openEmployees: Employee[];
  closedSummaries: MonthSummary[];
  /** The employees of the scope's centres whose month is closed, or who are not in the month. */
  otherEmployees: Employee[];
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
  // A closed month stays in the centre in which it was closed.
  const centreEmployees = (await repositories.employees.list()).filter(employee =>
    isInCentre(summaryByEmployeeId[employee.id]?.centreId ?? getMonthCentreId(employee, month)),
  );
  const closedEmployees = centreEmployees.filter(employee => employee.id in summaryByEmployeeId);
  const openEmployees = await loadOpenEmployees(context, centreEmployees, month, summaries);
  return {
    employees: [...closedEmployees, ...openEmployees],
    openEmployees,
    closedSummaries: summaries.filter(summary => isInCentre(summary.centreId)),
    otherEmployees: difference(centreEmployees, openEmployees),
  };
}
