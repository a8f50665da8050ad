import { chunk } from 'es-toolkit';
import type { ItemList } from '../../api/common';
import type { MonthOverviewItem, MonthQuery } from '../../api/months';
import type { Employee } from '../../model/employee';
import type { MonthSummary } from '../../model/month';
import { sortBySurname } from '../../text';
import { getMonthCentreId } from '../../timesheet/employment';
import { calculateMonthSummary } from '../../timesheet/month-sheet';
import { canManageCentre, requireManager } from '../access';
import { requireCentre } from '../catalogs/centres';
import type { CompanyContext, UseCaseContext } from '../context';
import { listOpenEmployees, loadMonthInputs } from './month-sheets';
import { toSummaryView } from './month-view';

/** Each batch occupies a database connection. */
const MAX_BATCH_COUNT = 4;
const MIN_BATCH_LENGTH = 100;

/** Works in batches, so that one is counted while the database still reads the others. */
async function calculateOpenSummaries(
  context: CompanyContext,
  employees: Employee[],
  month: string,
): Promise<MonthSummary[]> {
  const batchLength = Math.max(MIN_BATCH_LENGTH, Math.ceil(employees.length / MAX_BATCH_COUNT));
  const batches = await Promise.all(
    chunk(employees, batchLength).map(async batch => {
      const inputs = await loadMonthInputs(context, batch, month);
      return inputs.map(input => calculateMonthSummary(input));
    }),
  );
  return batches.flat();
}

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

  const [employees, closedSummaries] = await Promise.all([
    context.repositories.employees.list(),
    context.repositories.closedMonths.listSummaries({ months: [month] }),
  ]);
  const openEmployees = listOpenEmployees(employees, month, closedSummaries).filter(employee =>
    isCentreIncluded(getMonthCentreId(employee, month)),
  );
  const summaries = [
    ...closedSummaries.filter(summary => isCentreIncluded(summary.centreId)),
    ...(await calculateOpenSummaries(context, openEmployees, month)),
  ];

  const summariesByEmployeeId = new Map(summaries.map(summary => [summary.employeeId, summary]));
  const items = employees.flatMap(({ id, name, personalNo, photoRef }) => {
    const summary = summariesByEmployeeId.get(id);
    return summary
      ? { name, personalNo, photoRef, ...toSummaryView(summary, user.role === 'admin') }
      : [];
  });
  return { items: sortBySurname(items) };
}
