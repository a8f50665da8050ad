import { partition } from 'es-toolkit';
import type { Employee } from '../../model/employee';
import type { MonthSummary } from '../../model/month';
import type { MonthEvent } from '../../model/month-event';
import { getMonthCentreId, isEmployedInMonth } from '../../timesheet/employment';
import { getMonthOfDate } from '../../timesheet/local-time';
import { buildMonthCalendar } from '../../timesheet/month-calendar';
import { createPairingRules, pairRecords } from '../../timesheet/pairing';
import type { CompanyContext } from '../context';

function isCentreClosed(events: MonthEvent[], centreId: string): boolean {
  const lastEvent = events
    .filter(({ action }) => action === 'close' || action === 'reopen')
    .filter(event => event.centreId === null || event.centreId === centreId)
    .at(-1);
  return lastEvent?.action === 'close';
}

/** Returns those of `employees` who have a shift, an interruption or an absence in `month`. */
async function loadAttendingEmployees(
  { clock, company, repositories }: CompanyContext,
  employees: Employee[],
  month: string,
): Promise<Employee[]> {
  if (employees.length === 0) {
    return [];
  }
  const calendar = buildMonthCalendar({ ...company, month, overrides: [] });
  const employeeIds = employees.map(employee => employee.id);
  const absences = await repositories.absences.list({ employeeIds, range: calendar });
  const recordsByEmployeeId = await repositories.records.listForTimesheets(
    employeeIds,
    calendar.recordRange,
  );

  function hasPeriod({ id, terms }: Employee): boolean {
    const settings = { timezone: company.timezone, terms, nowMs: clock.getNowMs() };
    const { periods } = pairRecords(
      recordsByEmployeeId.get(id) ?? [],
      createPairingRules(settings),
    );
    return periods.some(period => getMonthOfDate(period.date) === month);
  }

  function hasAbsence(employee: Employee): boolean {
    return (
      isEmployedInMonth(employee, month) &&
      absences.some(({ employeeId, deleted }) => employeeId === employee.id && !deleted)
    );
  }

  return employees.filter(employee => hasPeriod(employee) || hasAbsence(employee));
}

/**
 * Returns, in their order, those of `employees` who are in `month` and have none of its
 * `closedSummaries`. Employment puts someone in a month only until their centre is closed, so a
 * later hire does not reopen it. Attendance always does, so that no worked hour misses payroll.
 */
export async function loadOpenEmployees(
  context: CompanyContext,
  employees: Employee[],
  month: string,
  closedSummaries: MonthSummary[],
): Promise<Employee[]> {
  const closedIds = new Set(closedSummaries.map(summary => summary.employeeId));
  const events = await context.repositories.monthEvents.list(month);
  const [scheduledEmployees, otherEmployees] = partition(
    employees.filter(employee => !closedIds.has(employee.id)),
    employee =>
      isEmployedInMonth(employee, month) &&
      !isCentreClosed(events, getMonthCentreId(employee, month)),
  );
  const openEmployees = new Set([
    ...scheduledEmployees,
    ...(await loadAttendingEmployees(context, otherEmployees, month)),
  ]);
  return employees.filter(employee => openEmployees.has(employee));
}
