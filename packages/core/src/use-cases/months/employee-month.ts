import { compact, omit, uniq } from 'es-toolkit';
import type { CalculationInput, EmployeeMonth, MonthView, RecordView } from '../../api/months';
import { requireFound } from '../../errors';
import { mapTerms, type Employee } from '../../model/employee';
import type { MonthSheet } from '../../model/month';
import type { User } from '../../model/user';
import { getMonthCentreId, isEmployedInMonth } from '../../timesheet/employment';
import { addMonths, getMonthOfDate } from '../../timesheet/local-time';
import { buildMonthCalendar, type MonthCalendar } from '../../timesheet/month-calendar';
import { calculateMonthSheet } from '../../timesheet/month-sheet';
import { toTimesheetRecords } from '../../timesheet/timesheet-record';
import {
  canEditCentre,
  canReadAttendance,
  canReadWage,
  requireManager,
  requireUser,
} from '../access';
import type { CompanyContext, UseCaseContext } from '../context';
import { requireEmployee } from '../employees/employee-lookups';
import { canReadMonth } from './month-access';
import { loadOpenEmployees } from './month-members';
import { distributeRecords, toSummaryView } from './month-view';

interface MonthRequest {
  user: User;
  employee: Employee;
  month: string;
  closedSheet: MonthSheet | undefined;
}

async function loadRecordViews(
  { repositories }: CompanyContext,
  employeeId: string,
  { recordRange }: MonthCalendar,
): Promise<RecordView[]> {
  const records = await repositories.records.list({
    employeeIds: [employeeId],
    range: recordRange,
  });
  const deviceIds = uniq(compact(records.map(record => record.deviceId)));
  const devices = await repositories.devices.list({ ids: deviceIds });
  const editLogs = await repositories.editLogs.list(records.map(record => record.id));
  const latestReasons = new Map(editLogs.map(log => [log.recordId, log.reason]));
  return records.map(record => ({
    ...record,
    deviceName: devices.find(device => device.id === record.deviceId)?.name,
    editReason: latestReasons.get(record.id),
  }));
}

function toCalculationEmployee(user: User, employee: Employee): CalculationInput['employee'] {
  const { id, employedFrom, employedUntil } = employee;
  const terms = canReadWage(user, id)
    ? employee.terms
    : mapTerms(employee.terms, term => omit(term, ['hourlyRate']));
  return { id, employedFrom, employedUntil, terms };
}

/** A month that was closed without the employee counts as one before their employment. */
async function resolveEmployment(
  context: CompanyContext,
  { employee, month, closedSheet }: MonthRequest,
): Promise<Employee> {
  if (closedSheet !== undefined || !isEmployedInMonth(employee, month)) {
    return employee;
  }
  const [openEmployee] = await loadOpenEmployees(context, [employee], month, []);
  return openEmployee ?? { ...employee, employedFrom: `${addMonths(month, 1)}-01` };
}

async function loadMonthView(
  context: CompanyContext,
  request: MonthRequest,
): Promise<Omit<MonthView, 'employee' | 'canEdit'>> {
  const { user, month, closedSheet } = request;
  const employee = await resolveEmployment(context, request);
  const { repositories } = context;
  const { timezone, trackingStartDate } = context.company;
  const nowMs = context.clock.getNowMs();
  const calendarSettings = {
    timezone,
    trackingStartDate,
    overrides: await repositories.calendar.list(),
  };
  const calendar = buildMonthCalendar({ ...calendarSettings, month });
  const interruptionTypes = await repositories.interruptionTypes.list();
  const absences = await repositories.absences.list({
    employeeIds: [employee.id],
    range: calendar,
  });
  const recordViews = await loadRecordViews(context, employee.id, calendar);
  const records = toTimesheetRecords(recordViews);
  const sheet =
    closedSheet ??
    calculateMonthSheet({ calendar, employee, interruptionTypes, records, absences, nowMs });
  const pairingSettings = { timezone, terms: employee.terms, nowMs };
  const { days, adjacentDays } = distributeRecords(sheet.days, recordViews, pairingSettings);
  const jobIds = [...Object.keys(sheet.summary.jobH), ...recordViews.map(record => record.jobId)];

  return {
    summary: toSummaryView(sheet.summary, canReadWage(user, employee.id)),
    days,
    jobs: await repositories.jobs.list({ ids: uniq(compact(jobIds)) }),
    calculationInput: {
      ...calendarSettings,
      employee: toCalculationEmployee(user, employee),
      interruptionTypes,
      absences,
      adjacentRecords: adjacentDays
        .filter(day => canReadMonth(user, employee, getMonthOfDate(day.date)))
        .flatMap(day => day.records),
    },
  };
}

/** For an employee of another centre, a supervisor gets only the name and the centre. */
export async function getEmployeeMonth(
  context: UseCaseContext,
  employeeId: string,
  month: string,
): Promise<EmployeeMonth> {
  const { caller, repositories } = context;
  const user = requireUser(caller);
  const employee = await requireEmployee(context, employeeId);
  if (user.employeeId !== employeeId) {
    requireManager(caller);
  }
  const [closedSheet] = await repositories.closedMonths.listSheets({
    months: [month],
    employeeIds: [employeeId],
  });
  const centreId = closedSheet?.summary.centreId ?? getMonthCentreId(employee, month);
  const [centre] = await repositories.centres.list({ ids: [centreId] });
  const centreName = requireFound(centre, 'centre', centreId).name;
  const identity = { id: employeeId, name: employee.name, photoRef: employee.photoRef, centreName };
  if (!canReadAttendance(user, employeeId, centreId)) {
    return { employee: identity, canEdit: false, summary: null, days: [] };
  }
  return {
    employee: identity,
    canEdit: closedSheet === undefined && canEditCentre(user, centreId),
    ...(await loadMonthView(context, { user, employee, month, closedSheet })),
  };
}
