import { groupBy } from 'es-toolkit';
import type { Employee } from '../../model/employee';
import type { MonthSheet, MonthSummary } from '../../model/month';
import { getMonthCentreId, isEmployedInMonth } from '../../timesheet/employment';
import { buildMonthCalendar, type MonthCalendar } from '../../timesheet/month-calendar';
import {
  calculateMonthSheet,
  calculateMonthSummary,
  type MonthInput,
} from '../../timesheet/month-sheet';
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

function loadOpenInputs(
  context: CompanyContext,
  employees: Employee[],
  month: string,
  closedSummaries: MonthSummary[],
): Promise<MonthInput[]> {
  const closedEmployeeIds = new Set(closedSummaries.map(summary => summary.employeeId));
  const openEmployees = employees.filter(
    employee => !closedEmployeeIds.has(employee.id) && isEmployedInMonth(employee, month),
  );
  return loadMonthInputs(context, openEmployees, month);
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
  const openInputs = await loadOpenInputs(context, employees, month, closedSummaries);
  return [...closedSheets, ...openInputs.map(input => calculateMonthSheet(input))];
}

/** Like `loadMonthSheets`, without the stored days and without calculating excluded centres. */
export async function loadMonthSummaries(
  context: CompanyContext,
  employees: Employee[],
  month: string,
  isCentreIncluded: (centreId: string) => boolean = () => true,
): Promise<MonthSummary[]> {
  const employeeIds = employees.map(employee => employee.id);
  const closedSummaries = await context.repositories.closedMonths.listSummaries({
    months: [month],
    employeeIds,
  });
  const includedEmployees = employees.filter(employee =>
    isCentreIncluded(getMonthCentreId(employee, month)),
  );
  const openInputs = await loadOpenInputs(context, includedEmployees, month, closedSummaries);
  return [
    ...closedSummaries.filter(summary => isCentreIncluded(summary.centreId)),
    ...openInputs.map(input => calculateMonthSummary(input)),
  ];
}
