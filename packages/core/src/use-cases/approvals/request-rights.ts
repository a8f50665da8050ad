import type { InboxItem, RequestedChange } from '../../api/approvals';
import type { Employee } from '../../model/employee';
import type { User } from '../../model/user';
import { getMonthCentreId } from '../../timesheet/employment';
import { getLocalMonth } from '../../timesheet/local-time';
import { listAbsenceMonths } from '../absences/absence-changes';
import { canEditCentre, requireManager } from '../access';
import type { UseCaseContext } from '../context';

/** Returns the centre of each month that `change` writes to. */
export function listChangeCentreIds(
  change: RequestedChange,
  employee: Employee,
  timezone: string,
): string[] {
  const months =
    change.kind === 'absence'
      ? listAbsenceMonths(change)
      : [getLocalMonth(Date.parse(change.at), timezone)];
  return months.map(month => getMonthCentreId(employee, month));
}

function canEditCentres(user: User, centreIds: string[]): boolean {
  return user.active && centreIds.every(centreId => canEditCentre(user, centreId));
}

/**
 * Returns why the caller cannot decide a request of `employeeId` that concerns `centreIds`, or
 * null. An administrator decides their own only when no other user can.
 */
export async function findRefusalCode(
  { caller, repositories }: UseCaseContext,
  employeeId: string,
  centreIds: string[],
): Promise<InboxItem['refusalCode']> {
  const user = requireManager(caller);
  if (user.employeeId !== employeeId) {
    return canEditCentres(user, centreIds) ? null : 'forbidden';
  }
  if (user.role !== 'admin') {
    return 'ownRequest';
  }
  const otherUsers = (await repositories.users.list()).filter(({ id }) => id !== user.id);
  return otherUsers.some(other => canEditCentres(other, centreIds)) ? 'ownRequest' : null;
}
