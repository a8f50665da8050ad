import { groupBy } from 'es-toolkit';
import type { Employee } from '../../model/employee';
import type { MonthSheet, MonthSummary } from '../../model/month';
import { isEmployedInMonth } from '../../timesheet/employment';
import { buildMonthCalendar, type MonthCalendar } from '../../timesheet/month-calendar';
import { calculateMonthSheet, type MonthInput } from '../../timesheet/month-sheet';
import type { CompanyContext } from '../context';

// These loaders check no access and return wages. Their callers do both.

export async function loadMonthCalendar(
  { company, repositories }: CompanyContext,
  month: string,
): Promise<MonthCalendar> {
  const { timezone, trackingStartDate } = company;
  const overrides = await repositories.calendar.list();
  return buildMonthCalendar({ month, timezone, trackingStartDate, overrides });
}

/** Loads what `calculateMonthSheet` needs, in the order of `employees`. */
export async function loadMonthInputs(
  context: CompanyContext,
  employees: Employee[],
  month: string,
): Promise<MonthInput[]> {
  if (employees.length === 0) {
    return [];
  }
  const { repositories, clock } = context;
  const employeeIds = employees.map(employee => employee.id);
  const calendar = await loadMonthCalendar(context, month);
  const interruptionTypes = await repositories.interruptionTypes.list();
  const recordsByEmployeeId = await repositories.records.listForTimesheets(
    employeeIds,
    calendar.recordRange,
  );
  const absences = await repositories.absences.list({ employeeIds, range: calendar });
  const absencesByEmployeeId = groupBy(absences, absence => absence.employeeId);
  const nowMs = clock.getNowMs();
  return employees.map(employee => ({
    calendar,
    employee,
    interruptionTypes,
    records: recordsByEmployeeId.get(employee.id) ?? [],
    absences: absencesByEmployeeId[employee.id] ?? [],
    nowMs,
  }));
}

/** Returns the employees who are in `month` and have none of its `closedSummaries`. */
export function listOpenEmployees(
  employees: Employee[],
  month: string,
  closedSummaries: MonthSummary[],
): Employee[] {
  const closedEmployeeIds = new Set(closedSummaries.map(summary => summary.employeeId));
  return employees.filter(
    employee => !closedEmployeeIds.has(employee.id) && isEmployedInMonth(employee, month),
  );
}

/** Returns a sheet, stored or calculated, for each of `employees` who is in the month. */
export async function loadMonthSheets(
  context: CompanyContext,
  employees: Employee[],
  month: string,
): Promise<MonthSheet[]> {
  const employeeIds = employees.map(employee => employee.id);
  const closedSheets = await context.repositories.closedMonths.listSheets({
    months: [month],
    employeeIds,
  });
  const closedSummaries = closedSheets.map(sheet => sheet.summary);
  const openEmployees = listOpenEmployees(employees, month, closedSummaries);
  const openInputs = await loadMonthInputs(context, openEmployees, month);
  return [...closedSheets, ...openInputs.map(input => calculateMonthSheet(input))];
}
