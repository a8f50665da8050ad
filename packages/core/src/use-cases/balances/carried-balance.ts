import { keyBy, sumBy, uniq } from 'es-toolkit';
import type { BalanceAdjustmentInput, BalanceMonth, CarriedBalance } from '../../api/balances';
import { DomainError } from '../../errors';
import type { BalanceAdjustment } from '../../model/balance-adjustment';
import type { MonthSummary } from '../../model/month';
import { getMonthCentreId } from '../../timesheet/employment';
import { getMonthOfDate, HOUR_MINUTES } from '../../timesheet/local-time';
import { canReadAttendance, requireAdmin, requireUser } from '../access';
import { getNowInstant, getToday, type CompanyContext, type UseCaseContext } from '../context';
import { requireEmployee } from '../employees/employee-views';

type NamedAdjustment = BalanceMonth['adjustments'][number];

async function loadAdjustments(
  { repositories }: CompanyContext,
  employeeId: string,
): Promise<NamedAdjustment[]> {
  const adjustments = await repositories.balanceAdjustments.list(employeeId);
  const users = await repositories.users.list({ ids: adjustments.map(({ userId }) => userId) });
  const usersById = keyBy(users, user => user.id);
  return adjustments.map(adjustment => ({
    ...adjustment,
    userName: usersById[adjustment.userId]?.name ?? '',
  }));
}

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
    carriedMinutes += Math.round(((closedBalanceH ?? 0) + excusedH) * HOUR_MINUTES);
    carriedMinutes += sumBy(adjustments, adjustment => adjustment.minutes);
    const carriedH = carriedMinutes / HOUR_MINUTES;
    return { month, closedBalanceH, excusedH, adjustments, carriedH };
  });
}

export async function getCarriedBalance(
  context: UseCaseContext,
  employeeId: string,
): Promise<CarriedBalance> {
  const user = requireUser(context.caller);
  const employee = await requireEmployee(context, employeeId);
  const centreId = getMonthCentreId(employee, getMonthOfDate(getToday(context)));
  if (!canReadAttendance(user, employeeId, centreId)) {
    throw new DomainError(
      'forbidden',
      `user "${user.id}" may not read the balance of employee "${employeeId}"`,
    );
  }
  const months = accumulateMonths(
    await context.repositories.closedMonths.listSummaries({ employeeIds: [employeeId] }),
    await loadAdjustments(context, employeeId),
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
