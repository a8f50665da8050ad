import { difference, pick, uniq, uniqBy } from 'es-toolkit';
import {
  syncRecordSchema,
  type SyncData,
  type SyncEmployee,
  type SyncRecord,
} from '../../api/sync';
import type { Chip } from '../../model/chip';
import type { AttendanceRecord } from '../../model/record';
import { addDays, getLocalDate, toEpochMs } from '../../timesheet/local-time';
import { getToday, type UseCaseContext } from '../context';
import { listSyncEmployees, type SyncScope } from './sync-scope';

/** Reaches Friday's missing departure from the Tuesday after a long weekend. */
const RECORD_HISTORY_DAYS = 4;
/** Keeps today's figures right on a device that stays offline. */
const ABSENCE_LOOKAHEAD_DAYS = 7;
const SYNC_RECORD_FIELDS = syncRecordSchema.keyof().options;

type TimeContext = Pick<UseCaseContext, 'clock' | 'company'>;
type EmployeeData = Pick<SyncData, 'employees' | 'chips' | 'records' | 'absences' | 'roster'>;

function toSyncRecord(record: AttendanceRecord): SyncRecord {
  return pick(record, SYNC_RECORD_FIELDS);
}

function getDayStartMs({ clock, company: { timezone } }: TimeContext, dayOffset: number): number {
  return toEpochMs(addDays(getLocalDate(clock.getNowMs(), timezone), dayOffset), '00:00', timezone);
}

export function getRecordsStartMs(context: TimeContext): number {
  return getDayStartMs(context, -RECORD_HISTORY_DAYS);
}

/** Records before yesterday are sent only for an employee who has no later ones. */
async function loadAttendance(
  context: UseCaseContext,
  employeeIds: string[],
): Promise<Pick<SyncData, 'records' | 'absences'>> {
  if (employeeIds.length === 0) {
    return { records: [], absences: [] };
  }
  const { records, absences } = context.repositories;
  const today = getToday(context);
  const yesterdayMs = getDayStartMs(context, -1);
  const latestRecords = await records.list({
    employeeIds,
    range: { fromMs: yesterdayMs, toMs: getDayStartMs(context, 2) },
  });
  const coveredIds = latestRecords.map(record => record.employeeId);
  const earlierRecords = await records.list({
    employeeIds: difference(employeeIds, coveredIds),
    range: { fromMs: getRecordsStartMs(context), toMs: yesterdayMs },
  });
  return {
    records: [...earlierRecords, ...latestRecords].map(toSyncRecord),
    absences: await absences.list({
      employeeIds,
      range: { startDate: addDays(today, -1), endDate: addDays(today, ABSENCE_LOOKAHEAD_DAYS) },
    }),
  };
}

function isOnRoster(scope: SyncScope, employee: SyncEmployee): boolean {
  return !employee.archived && scope.includesEmployee(employee);
}

async function listChips(
  { repositories }: UseCaseContext,
  scope: SyncScope,
  filter: { employeeIds?: string[]; updatedAfter?: string },
): Promise<Chip[]> {
  return scope.includesChips && filter.employeeIds?.length !== 0
    ? repositories.chips.list(filter)
    : [];
}

async function loadRoster(
  context: UseCaseContext,
  scope: SyncScope,
): Promise<Pick<SyncData, 'employees' | 'chips' | 'roster'>> {
  const allEmployees = await listSyncEmployees(context, { ids: scope.employeeIds });
  const employees = allEmployees.filter(employee => isOnRoster(scope, employee));
  const employeeIds = new Set(employees.map(({ id }) => id));
  const allChips = await listChips(context, scope, {});
  const chips = allChips.filter(chip => chip.active && employeeIds.has(chip.employeeId));
  const roster = { employeeIds: [...employeeIds], chipUids: chips.map(({ uid }) => uid) };
  return { employees, chips, roster };
}

export async function loadEmployeeSnapshot(
  context: UseCaseContext,
  scope: SyncScope,
): Promise<EmployeeData> {
  const rosterData = await loadRoster(context, scope);
  const employeeIds = rosterData.employees.map(({ id }) => id);
  return { ...rosterData, ...(await loadAttendance(context, employeeIds)) };
}

export async function loadEmployeeChanges(
  context: UseCaseContext,
  scope: SyncScope,
  updatedAfter: string,
): Promise<EmployeeData> {
  const filter = { employeeIds: scope.employeeIds, updatedAfter };
  const records = await context.repositories.records.list(filter);
  const absences = await context.repositories.absences.list(filter);
  const chips = await listChips(context, scope, filter);
  const employees = await listSyncEmployees(context, { ids: scope.employeeIds, updatedAfter });

  const ownerIds = uniq([...records, ...absences, ...chips].map(row => row.employeeId));
  const owners = ownerIds.length === 0 ? [] : await listSyncEmployees(context, { ids: ownerIds });
  const rosterIds = new Set(
    [...employees, ...owners].filter(employee => isOnRoster(scope, employee)).map(({ id }) => id),
  );
  const isRosterRow = (row: { employeeId: string }): boolean => rosterIds.has(row.employeeId);

  // A changed employee may be new to the device, so their unchanged rows are sent too.
  const changedIds = employees.map(({ id }) => id).filter(id => rosterIds.has(id));
  const attendance = await loadAttendance(context, changedIds);
  const ownedChips = await listChips(context, scope, { employeeIds: changedIds });
  const hasRemovals = changedIds.length < employees.length || !chips.every(isRosterRow);

  return {
    employees: employees.filter(scope.includesEmployee),
    chips: uniqBy([...ownedChips, ...chips.filter(isRosterRow)], ({ uid }) => uid),
    records: uniqBy(
      [...attendance.records, ...records.filter(isRosterRow).map(toSyncRecord)],
      ({ id }) => id,
    ),
    absences: uniqBy([...attendance.absences, ...absences.filter(isRosterRow)], ({ id }) => id),
    roster: hasRemovals ? (await loadRoster(context, scope)).roster : null,
  };
}
