import { chunk, groupBy, limitAsync } from 'es-toolkit';
import type { Employee } from '../../model/employee';
import type { MonthSheet } from '../../model/month';
import type { MonthInput } from '../../timesheet/counted-days';
import { buildMonthCalendar, type MonthCalendar } from '../../timesheet/month-calendar';
import { calculateMonthSheet } from '../../timesheet/month-sheet';
import type { CompanyContext } from '../context';
import { loadOpenEmployees } from './month-members';

const EMPLOYEE_BATCH_SIZE = 125;
/** Each running batch occupies a database connection. */
const CONCURRENT_BATCH_COUNT = 3;

type SharedInput = Pick<MonthInput, 'calendar' | 'interruptionTypes' | 'nowMs'>;

// These loaders check no access, and their results include wages.

export async function loadMonthCalendar(
  { company, repositories }: CompanyContext,
  month: string,
): Promise<MonthCalendar> {
  const { timezone, trackingStartDate } = company;
  const overrides = await repositories.calendar.list();
  return buildMonthCalendar({ month, timezone, trackingStartDate, overrides });
}

async function loadBatchInputs(
  { repositories }: CompanyContext,
  employees: Employee[],
  { calendar, interruptionTypes, nowMs }: SharedInput,
): Promise<MonthInput[]> {
  const employeeIds = employees.map(employee => employee.id);
  const absences = await repositories.absences.list({ employeeIds, range: calendar });
  const absencesByEmployeeId = groupBy(absences, absence => absence.employeeId);
  const recordsByEmployeeId = await repositories.records.listForTimesheets(
    employeeIds,
    calendar.recordRange,
  );
  return employees.map(employee => ({
    calendar,
    employee,
    interruptionTypes,
    records: recordsByEmployeeId.get(employee.id) ?? [],
    absences: absencesByEmployeeId[employee.id] ?? [],
    nowMs,
  }));
}

/**
 * Applies `mapInput` to the month of each of `employees`, and keeps their order. One batch is
 * counted while the database reads the next ones, and other requests are served in between.
 */
export async function mapMonthInputs<Result>(
  context: CompanyContext,
  employees: Employee[],
  month: string,
  mapInput: (input: MonthInput) => Result,
): Promise<Result[]> {
  if (employees.length === 0) {
    return [];
  }
  const sharedInput = {
    calendar: await loadMonthCalendar(context, month),
    interruptionTypes: await context.repositories.interruptionTypes.list(),
    nowMs: context.clock.getNowMs(),
  };
  const mapBatch = limitAsync(async (batch: Employee[]) => {
    const inputs = await loadBatchInputs(context, batch, sharedInput);
    return inputs.map(input => mapInput(input));
  }, CONCURRENT_BATCH_COUNT);
  const batchResults = chunk(employees, EMPLOYEE_BATCH_SIZE).map(batch => mapBatch(batch));
  // A failed batch must not end the caller's transaction while other batches still use it.
  await Promise.allSettled(batchResults);
  return (await Promise.all(batchResults)).flat();
}

/** Loads what `calculateMonthSheet` needs, in the order of `employees`. */
export function loadMonthInputs(
  context: CompanyContext,
  employees: Employee[],
  month: string,
): Promise<MonthInput[]> {
  return mapMonthInputs(context, employees, month, input => input);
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
  const openEmployees = await loadOpenEmployees(context, employees, month, closedSummaries);
  const openSheets = await mapMonthInputs(context, openEmployees, month, calculateMonthSheet);
  return [...closedSheets, ...openSheets];
}
