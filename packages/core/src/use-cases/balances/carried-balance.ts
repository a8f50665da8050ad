import { sumBy, uniq } from 'es-toolkit';
import type { BalanceAdjustmentInput, BalanceMonth, CarriedBalance } from '../../api/balances';
import type { BalanceAdjustment } from '../../model/balance-adjustment';
import type { MonthSummary } from '../../model/month';
import { getMonthOfDate, toHours, toMinutes } from '../../timesheet/local-time';
import { requireAdmin } from '../access';
import { getNowInstant, getToday, type UseCaseContext } from '../context';
import { requireEmployee } from '../employees/employee-lookups';
import { requireReadableEmployee } from '../months/month-access';
import { addUserNames } from '../users/user-names';

type NamedAdjustment = BalanceMonth['adjustments'][number];

/** Returns the months in ascending order. The total is summed in integer minutes. */
function accumulateMonths(
  closedSummaries: MonthSummary[],
  allAdjustments: NamedAdjustment[],
): BalanceMonth[] {
  const months = uniq([...closedSummaries, ...allAdjustments].map(({ month }) => month)).sort();
  let carriedMinutes = 0;
  return months.map(month => {
    const summary = closedSummaries.find(candidate => candidate.month === month);
    const adjustments = allAdjustments.filter(adjustment => adjustment.month === month);
    const closedBalanceH = summary?.balanceH ?? null;
    const excusedH = summary?.excusedAbsenceH ?? 0;
    carriedMinutes += toMinutes((closedBalanceH ?? 0) + excusedH);
    carriedMinutes += sumBy(adjustments, adjustment => adjustment.minutes);
    return { month, closedBalanceH, excusedH, adjustments, carriedH: toHours(carriedMinutes) };
  });
}

export async function getCarriedBalance(
  context: UseCaseContext,
  employeeId: string,
): Promise<CarriedBalance> {
  const currentMonth = getMonthOfDate(getToday(context));
  const employee = await requireReadableEmployee(context, employeeId, [currentMonth]);
  const { balanceAdjustments, closedMonths } = context.repositories;
  const months = accumulateMonths(
    await closedMonths.listSummaries({ employeeIds: [employeeId] }),
    await addUserNames(context, await balanceAdjustments.list(employeeId)),
  ).reverse();
  return { employeeName: employee.name, carriedH: months[0]?.carriedH ?? 0, months };
}

/** Adjustments are permanent; a wrong one is offset by another. */
export async function adjustBalance(
  context: UseCaseContext,
  employeeId: string,
  { month, minutes, reason }: BalanceAdjustmentInput,
): Promise<BalanceAdjustment> {
  const user = requireAdmin(context.caller);
  await requireEmployee(context, employeeId);
  const adjustment = {
    id: context.createId(),
    employeeId,
    month,
    minutes,
    reason,
    userId: user.id,
    at: getNowInstant(context),
  };
  await context.repositories.balanceAdjustments.insert([adjustment]);
  return adjustment;
}
