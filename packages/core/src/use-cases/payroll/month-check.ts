import { groupBy, pick, uniq } from 'es-toolkit';
import type { MonthFinding } from '../../api/payroll';
import type { Device } from '../../model/device';
import { getTermOnDate, isEmployedOnDate, type Employee } from '../../model/employee';
import type { MonthSheet } from '../../model/month';
import type { RejectedRecord } from '../../model/record';
import { hasCommonDate } from '../../timesheet/date-range';
import { getMonthCentreId } from '../../timesheet/employment';
import {
  addDays,
  getLocalDate,
  getLocalMonth,
  getMonthDateRange,
  MINUTE_MS,
  toEpochMs,
} from '../../timesheet/local-time';
import { OVERNIGHT_SHIFT_MINUTES } from '../../timesheet/pairing';
import { isCentreOfDevice } from '../access';
import { getFindingKey, listDayFindings, type DayFindingKind } from '../attention/findings';
import { getToday, type CompanyContext } from '../context';
import { isOfflineTerminal } from '../devices/devices';

const OVERNIGHT_SHIFT_MS = OVERNIGHT_SHIFT_MINUTES * MINUTE_MS;
/** A review settles these kinds. A flag is reported even then, because it leaves time uncounted. */
const REVIEWABLE_KINDS: DayFindingKind[] = ['emptyWorkday', 'shiftTooLong'];

async function loadDayFindings(
  context: CompanyContext,
  month: string,
  sheets: MonthSheet[],
): Promise<MonthFinding[]> {
  const today = getToday(context);
  const reviews = await context.repositories.attentionReviews.list(getMonthDateRange(month));
  const reviewedKeys = new Set(reviews.map(review => review.itemKey));
  return sheets
    .flatMap(sheet => listDayFindings(sheet, today))
    .filter(
      finding =>
        !REVIEWABLE_KINDS.includes(finding.kind) || !reviewedKeys.has(getFindingKey(finding)),
    );
}

/** Such time is paid and has no fund, so it points to a wrong first or last day. */
function listEmploymentFindings(employees: Employee[], sheets: MonthSheet[]): MonthFinding[] {
  const sheetsByEmployeeId = new Map(sheets.map(sheet => [sheet.summary.employeeId, sheet]));
  return employees.flatMap(employee =>
    (sheetsByEmployeeId.get(employee.id)?.days ?? [])
      .filter(({ date, workedH }) => workedH > 0 && !isEmployedOnDate(employee, date))
      .map(({ date }) => ({ kind: 'outsideEmployment', employeeId: employee.id, date })),
  );
}

async function loadRequestFindings(
  { company, repositories }: CompanyContext,
  month: string,
  employees: Employee[],
): Promise<MonthFinding[]> {
  const monthRange = getMonthDateRange(month);
  const employeeIds = employees.map(employee => employee.id);
  const requests = await repositories.approvalRequests.list({ employeeIds, states: ['open'] });
  return requests.flatMap(request => {
    const isAbsence = request.kind === 'absence';
    const date = isAbsence
      ? request.startDate
      : getLocalDate(Date.parse(request.at), company.timezone);
    const endDate = isAbsence ? request.endDate : date;
    return hasCommonDate({ startDate: date, endDate }, monthRange)
      ? [{ kind: 'openRequest', employeeId: request.employeeId, date, requestId: request.id }]
      : [];
  });
}

/** The instants whose months may lack the punch. */
function listCandidateInstants({ record, errorCode }: RejectedRecord): number[] {
  const atMs = Date.parse(record.at);
  if (errorCode === 'futureTime') {
    return [atMs, Date.parse(record.receivedAt)];
  }
  // Any punch but an arrival may continue a shift of the month before.
  return record.type === 'arrival' ? [atMs] : [atMs, atMs - OVERNIGHT_SHIFT_MS];
}

/**
 * Includes earlier months, because nobody returns to an exported month to look for late punches.
 */
export async function loadRejectionFindings(
  { company: { timezone }, repositories }: CompanyContext,
  month: string,
  employees: Employee[],
): Promise<MonthFinding[]> {
  const rejections = (await repositories.rejectedRecords.list({ states: ['open'] })).filter(
    rejection =>
      listCandidateInstants(rejection).some(epochMs => getLocalMonth(epochMs, timezone) <= month),
  );
  const rejectionsByEmployeeId = groupBy(rejections, ({ record }) => record.employeeId);
  return employees.flatMap(({ id, name }) =>
    (rejectionsByEmployeeId[id] ?? []).map(({ record }) => ({
      kind: 'rejectedRecord',
      employeeId: id,
      employeeName: name,
      date: getLocalDate(Date.parse(record.at), timezone),
      recordId: record.id,
    })),
  );
}

/** The month's closing midnight, or later while an overnight shift of its last day can run. */
function getLastPunchMs(month: string, employees: Employee[], timezone: string): number {
  const { endDate } = getMonthDateRange(month);
  const midnightMs = toEpochMs(addDays(endDate, 1), '00:00', timezone);
  return employees.some(({ terms }) => getTermOnDate(terms, endDate).hasOvernightShifts)
    ? midnightMs + OVERNIGHT_SHIFT_MS
    : midnightMs;
}

// A phone is seen only while its app is open, so only its reported queue counts.
function mayHoldPunches(device: Device, lastPunchMs: number, nowMs: number): boolean {
  const isSeenAfterMonth = device.lastSeen !== null && Date.parse(device.lastSeen) >= lastPunchMs;
  return device.pendingCount > 0 || (isOfflineTerminal(device, nowMs) && !isSeenAfterMonth);
}

/** A revoked device never reports again, so its last count concerns no later month. */
function isRevokedBefore({ revoked, lastSeen }: Device, month: string, timezone: string): boolean {
  return revoked && (lastSeen === null || getLocalMonth(Date.parse(lastSeen), timezone) < month);
}

async function loadDeviceFindings(
  { clock, company, repositories }: CompanyContext,
  month: string,
  employees: Employee[],
): Promise<MonthFinding[]> {
  const lastPunchMs = getLastPunchMs(month, employees, company.timezone);
  const centreIds = uniq(employees.map(employee => getMonthCentreId(employee, month)));
  const users = await repositories.users.list({ employeeIds: employees.map(({ id }) => id) });
  const userIds = new Set(users.map(user => user.id));
  return (await repositories.devices.list())
    .filter(device => !isRevokedBefore(device, month, company.timezone))
    .filter(device => mayHoldPunches(device, lastPunchMs, clock.getNowMs()))
    .filter(device =>
      device.userId === null
        ? centreIds.some(centreId => isCentreOfDevice(device, centreId))
        : userIds.has(device.userId),
    )
    .map(device => ({
      kind: 'unsyncedDevice',
      device: pick(device, ['id', 'name', 'lastSeen', 'pendingCount']),
    }));
}

function listMonthBoundFindings(
  { clock, company: { timezone, trackingStartDate } }: CompanyContext,
  month: string,
  employees: Employee[],
): MonthFinding[] {
  const findings: MonthFinding[] = [];
  if (trackingStartDate !== null && trackingStartDate > getMonthDateRange(month).startDate) {
    findings.push({ kind: 'partialMonth', trackingStartDate });
  }
  if (clock.getNowMs() < getLastPunchMs(month, employees, timezone)) {
    findings.push({ kind: 'unfinishedMonth' });
  }
  return findings;
}

/** Lists the reasons why the open `sheets` of `employees` may be wrong or incomplete. */
export async function loadOpenMonthFindings(
  context: CompanyContext,
  month: string,
  employees: Employee[],
  sheets: MonthSheet[],
): Promise<MonthFinding[]> {
  if (employees.length === 0) {
    return [];
  }
  return [
    ...(await loadDayFindings(context, month, sheets)),
    ...listEmploymentFindings(employees, sheets),
    ...(await loadRejectionFindings(context, month, employees)),
    ...(await loadRequestFindings(context, month, employees)),
    ...(await loadDeviceFindings(context, month, employees)),
    ...listMonthBoundFindings(context, month, employees),
  ];
}
