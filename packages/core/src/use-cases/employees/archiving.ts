import type { ArchiveProposal } from '../../api/employees';
import { getTermOnDate, type Employee } from '../../model/employee';
import { addDays } from '../../timesheet/local-time';
import { groupRecordsByDay } from '../../timesheet/record-days';
import { requireAdmin } from '../access';
import { deactivateChips } from '../chips/chips';
import { getToday, type CompanyContext, type UseCaseContext } from '../context';
import { deactivateUser } from '../users/user-changes';
import { applyEmployeeChanges } from './employee-changes';
import { requireEmployee } from './employee-lookups';

async function findLastAttendanceDate(
  { clock, company, repositories }: CompanyContext,
  employee: Employee,
): Promise<string | null> {
  const records = await repositories.records.list({ employeeIds: [employee.id] });
  const absences = await repositories.absences.list({ employeeIds: [employee.id] });
  const settings = { timezone: company.timezone, terms: employee.terms, nowMs: clock.getNowMs() };
  const dates = [
    ...groupRecordsByDay(records, settings).keys(),
    ...absences.filter(absence => !absence.deleted).map(absence => absence.endDate),
  ];
  return dates.sort().at(-1) ?? null;
}

/** Keeps an `employedUntil` that has passed, and never proposes a day before `employedFrom`. */
export async function proposeLastDay(
  context: CompanyContext,
  employee: Employee,
): Promise<ArchiveProposal> {
  const { employedFrom, employedUntil } = employee;
  const today = getToday(context);
  const lastAttendanceDate = await findLastAttendanceDate(context, employee);
  if (employedUntil !== null && employedUntil <= today) {
    return { employedUntil, lastAttendanceDate };
  }
  const lastDate = lastAttendanceDate ?? today;
  const isBeforeStart = employedFrom !== null && lastDate < employedFrom;
  return { employedUntil: isBeforeStart ? employedFrom : lastDate, lastAttendanceDate };
}

export async function getArchiveProposal(
  context: UseCaseContext,
  id: string,
): Promise<ArchiveProposal> {
  requireAdmin(context.caller);
  return proposeLastDay(context, await requireEmployee(context, id));
}

/** Deactivates the employee's user and chips. The caller holds `company.lock`. */
export async function revokeEmployeeAccess(context: CompanyContext, id: string): Promise<void> {
  const users = await context.repositories.users.list({ employeeIds: [id] });
  const activeUser = users.find(user => user.active);
  if (activeUser) {
    await deactivateUser(context, activeUser);
  }
  await deactivateChips(context, { employeeIds: [id] });
}

/** Reopens the employment. The days between its end and `returnDate` get no work weekdays. */
export function toRestoredEmployee(employee: Employee, returnDate: string | undefined): Employee {
  const restoredEmployee = { ...employee, archivedAt: null, employedUntil: null };
  const gapStartDate = employee.employedUntil && addDays(employee.employedUntil, 1);
  if (!gapStartDate || !returnDate || returnDate <= gapStartDate) {
    return restoredEmployee;
  }
  const { workWeekdays } = getTermOnDate(employee.terms, returnDate);
  const employeeWithGap = applyEmployeeChanges(
    restoredEmployee,
    { workWeekdays: [] },
    gapStartDate,
  );
  return applyEmployeeChanges(employeeWithGap, { workWeekdays }, returnDate);
}
