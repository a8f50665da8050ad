import type { ItemList } from '../../api/common';
import type { MonthOverviewItem, MonthQuery } from '../../api/months';
import { sortBySurname } from '../../text';
import { canManageCentre, requireManager } from '../access';
import { requireCentre } from '../catalogs/centres';
import type { UseCaseContext } from '../context';
import { loadMonthSummaries } from './month-sheets';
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
  const employees = await context.repositories.employees.list();
  const summaries = await loadMonthSummaries(
    context,
    employees,
    month,
    centreId => (centre === undefined || centreId === centre) && canManageCentre(user, centreId),
  );
  const summariesByEmployeeId = new Map(summaries.map(summary => [summary.employeeId, summary]));
  const items = employees.flatMap(({ id, name, personalNo, photoRef }) => {
    const summary = summariesByEmployeeId.get(id);
    return summary
      ? { name, personalNo, photoRef, ...toSummaryView(summary, user.role === 'admin') }
      : [];
  });
  return { items: sortBySurname(items) };
}
