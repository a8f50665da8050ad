import { difference } from 'es-toolkit';
import type { ItemList } from '../../api/common';
import type { MonthOverviewItem, MonthQuery } from '../../api/months';
import { sortBySurname } from '../../text';
import { getMonthCentreId } from '../../timesheet/employment';
import { calculateMonthSummary } from '../../timesheet/month-sheet';
import { canManageCentre, requireManager } from '../access';
import { requireCentre } from '../catalogs/centres';
import type { UseCaseContext } from '../context';
import { loadOpenEmployees } from './month-members';
import { mapMonthInputs } from './month-sheets';
import { toSummaryView } from './month-view';

/** Lists the month of each employee in the caller's centres, by surname. */
export async function listMonthOverview(
  context: UseCaseContext,
  { month, centre }: MonthQuery,
): Promise<ItemList<MonthOverviewItem>> {
  const user = requireManager(context.caller);
  if (centre !== undefined) {
    await requireCentre(context, centre);
  }
  const isCentreIncluded = (centreId: string): boolean =>
    (centre === undefined || centreId === centre) && canManageCentre(user, centreId);

  const [employeeNames, closedSummaries] = await Promise.all([
    context.repositories.employees.listNames(),
    context.repositories.closedMonths.listSummaries({ months: [month] }),
  ]);
  const unclosedIds = difference(
    employeeNames.map(employee => employee.id),
    closedSummaries.map(summary => summary.employeeId),
  );
  const unclosedEmployees = await context.repositories.employees.list({ ids: unclosedIds });
  const includedEmployees = unclosedEmployees.filter(employee =>
    isCentreIncluded(getMonthCentreId(employee, month)),
  );
  const openEmployees = await loadOpenEmployees(context, includedEmployees, month, closedSummaries);
  const summaries = [
    ...closedSummaries.filter(summary => isCentreIncluded(summary.centreId)),
    ...(await mapMonthInputs(context, openEmployees, month, calculateMonthSummary)),
  ];

  const summariesByEmployeeId = new Map(summaries.map(summary => [summary.employeeId, summary]));
  const items = employeeNames.flatMap(({ id, name, personalNo, photoRef }) => {
    const summary = summariesByEmployeeId.get(id);
    return summary
      ? { name, personalNo, photoRef, ...toSummaryView(summary, user.role === 'admin') }
      : [];
  });
  return { items: sortBySurname(items) };
}
