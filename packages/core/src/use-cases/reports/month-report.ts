import { chunk } from 'es-toolkit';
import { DomainError } from '../../errors';
import type { CatalogItem, Centre, InterruptionType, Job } from '../../model/catalog';
import type { Employee } from '../../model/employee';
import type { MonthSheet } from '../../model/month';
import { sortBySurname } from '../../text';
import { getMonthCentreId } from '../../timesheet/employment';
import { getMonthDateRange } from '../../timesheet/local-time';
import type { MonthCalendar } from '../../timesheet/month-calendar';
import { canReadAttendance, canReadWage, requireAdmin, requireUser } from '../access';
import { requireCentre } from '../catalogs/centres';
import type { CompanyContext, UseCaseContext } from '../context';
import { requireEmployee } from '../employees/employee-lookups';
import { loadMonthCalendar, loadMonthSheets } from '../months/month-sheets';
import { loadAbsenceSpans, type AbsenceSpan } from './absence-spans';

/** Small enough that calculating one batch delays other requests by milliseconds. */
const EMPLOYEE_BATCH_SIZE = 100;

export interface ReportEntry extends MonthSheet {
  employee: Employee;
  absenceSpans: AbsenceSpan[];
}

/** What all entries of a report share. */
export interface ReportScope {
  companyName: string;
  calendar: MonthCalendar;
  createdAtMs: number;
  centresById: Map<string, Centre>;
  jobsById: Map<string, Job>;
  interruptionTypes: InterruptionType[];
  includesWage: boolean;
}

export interface MonthReport<Item> {
  scope: ReportScope;
  /** The centre's code or the employee's personal number. Empty for the whole company. */
  subjectCode: string;
  /** Whether the month of any employee in the report is open. */
  isPreliminary: boolean;
  items: Item[];
}

/** Reduces entries to what a file needs, so that only one batch of days is in memory. */
export type BatchMapper<Item> = (
  entries: ReportEntry[],
  scope: ReportScope,
) => Item[] | Promise<Item[]>;

function indexById<Item extends CatalogItem>(items: Item[]): Map<string, Item> {
  return new Map(items.map(item => [item.id, item]));
}

async function loadScope(
  context: CompanyContext,
  month: string,
  includesWage: boolean,
): Promise<ReportScope> {
  const { repositories } = context;
  return {
    companyName: context.company.name,
    calendar: await loadMonthCalendar(context, month),
    createdAtMs: context.clock.getNowMs(),
    centresById: indexById(await repositories.centres.list()),
    jobsById: indexById(await repositories.jobs.list()),
    interruptionTypes: await repositories.interruptionTypes.list(),
    includesWage,
  };
}

async function loadEntries(
  context: CompanyContext,
  employees: Employee[],
  month: string,
): Promise<ReportEntry[]> {
  const sheets = await loadMonthSheets(context, employees, month);
  const sheetsByEmployeeId = new Map(sheets.map(sheet => [sheet.summary.employeeId, sheet]));
  const employeeIds = [...sheetsByEmployeeId.keys()];
  const spansByEmployeeId = await loadAbsenceSpans(context, employeeIds, getMonthDateRange(month));
  return employees.flatMap(employee => {
    const sheet = sheetsByEmployeeId.get(employee.id);
    return sheet ? { ...sheet, employee, absenceSpans: spansByEmployeeId[employee.id] ?? [] } : [];
  });
}

/** Loads the month of the company or of one centre, in order of surname. */
export async function loadMonthReport<Item>(
  context: UseCaseContext,
  { month, centreId }: { month: string; centreId?: string },
  mapBatch: BatchMapper<Item>,
): Promise<MonthReport<Item>> {
  requireAdmin(context.caller);
  const subjectCode = centreId ? (await requireCentre(context, centreId)).code : '';
  const scope = await loadScope(context, month, true);
  const employees = sortBySurname(await context.repositories.employees.list());
  const report: MonthReport<Item> = { scope, subjectCode, isPreliminary: false, items: [] };
  for (const batch of chunk(employees, EMPLOYEE_BATCH_SIZE)) {
    const entries = (await loadEntries(context, batch, month)).filter(
      ({ summary }) => centreId === undefined || summary.centreId === centreId,
    );
    report.isPreliminary ||= entries.some(({ summary }) => summary.state === 'open');
    report.items.push(...(await mapBatch(entries, scope)));
  }
  return report;
}

/** Loads one employee's month for that employee, their supervisor or an administrator. */
export async function loadEmployeeReport<Item>(
  context: UseCaseContext,
  { month, employeeId }: { month: string; employeeId: string },
  mapBatch: BatchMapper<Item>,
): Promise<MonthReport<Item>> {
  const user = requireUser(context.caller);
  const employee = await requireEmployee(context, employeeId);
  const [entry] = await loadEntries(context, [employee], month);
  const centreId = entry?.summary.centreId ?? getMonthCentreId(employee, month);
  if (!canReadAttendance(user, employeeId, centreId)) {
    throw new DomainError('forbidden', `user "${user.id}" may not read employee "${employeeId}"`);
  }
  if (!entry) {
    throw new DomainError('outsideEmployment', `employee "${employeeId}" has no month ${month}`);
  }
  const scope = await loadScope(context, month, canReadWage(user, employeeId));
  return {
    scope,
    subjectCode: employee.personalNo,
    isPreliminary: entry.summary.state === 'open',
    items: await mapBatch([entry], scope),
  };
}
