import { groupBy, uniq } from 'es-toolkit';
import type { Employee } from '../../model/employee';
import type { AttendanceRecord } from '../../model/record';
import type { Conflicts, PunchTime } from '../../repositories/attendance-repositories';
import { PAIRING_MARGIN_MS } from '../../timesheet/closed-month-guard';
import { DUPLICATE_WINDOW_MS, findDuplicateRecord } from '../../timesheet/duplicates';
import { isSameAction } from '../../timesheet/next-actions';
import { toTimesheetRecords } from '../../timesheet/timesheet-record';
import type { CompanyContext } from '../context';
import { listReachableMonths, loadClosedMonths, requireOpenMonths } from '../records/closed-months';

/** The stored records and closed months around a batch of punches. */
interface PunchHistory {
  isDuplicate(punch: AttendanceRecord): boolean;
  /** Throws `monthClosed`. */
  requireOpenMonth(punch: AttendanceRecord, employee: Employee): void;
  /** Makes the checks of later punches treat `punch` as stored. */
  addPunch(punch: AttendanceRecord): void;
}

function listInstantsMs(punches: PunchTime[]): number[] {
  return punches.map(punch => Date.parse(punch.at));
}

/** Lock the employees of `punches` first. */
export function findPunchConflicts(
  { company, repositories }: CompanyContext,
  punches: PunchTime[],
  ids: string[] = [],
): Promise<Conflicts> {
  const months = listReachableMonths(listInstantsMs(punches), company.timezone);
  return repositories.records.findConflicts({
    ids,
    punches,
    marginMs: DUPLICATE_WINDOW_MS,
    months,
  });
}

/** Loads what `findPunchConflicts` found, which for most punches is nothing. */
export async function loadPunchHistory(
  context: CompanyContext,
  punches: AttendanceRecord[],
  { hasClosedMonths, hasNearbyRecords }: Conflicts,
): Promise<PunchHistory> {
  const employeeIds = uniq(punches.map(punch => punch.employeeId));
  const closedMonthsByEmployeeId = hasClosedMonths
    ? await loadClosedMonths(context, employeeIds, listInstantsMs(punches))
    : {};
  const marginMs = hasClosedMonths ? PAIRING_MARGIN_MS : DUPLICATE_WINDOW_MS;
  const storedRecords =
    hasClosedMonths || hasNearbyRecords
      ? await context.repositories.records.listNear(punches, marginMs)
      : [];
  const recordsByEmployeeId = groupBy(storedRecords, record => record.employeeId);
  const punchesByEmployeeId = groupBy(punches, punch => punch.employeeId);

  function getRecords({ employeeId }: AttendanceRecord): AttendanceRecord[] {
    return (recordsByEmployeeId[employeeId] ??= []);
  }

  return {
    isDuplicate: punch => {
      if (!findDuplicateRecord(punch, getRecords(punch))) {
        return false;
      }
      // A punch of the batch that is not stored yet may still lie between the two.
      const otherActions = (punchesByEmployeeId[punch.employeeId] ?? []).filter(
        other => !isSameAction(other, punch),
      );
      return findDuplicateRecord(punch, [...getRecords(punch), ...otherActions]) !== undefined;
    },

    requireOpenMonth: (punch, { id, terms }) => {
      const closedMonths = closedMonthsByEmployeeId[id];
      if (closedMonths) {
        requireOpenMonths(closedMonths, {
          recordsBefore: toTimesheetRecords(getRecords(punch)),
          recordsAfter: toTimesheetRecords([...getRecords(punch), punch]),
          changedInstantsMs: [Date.parse(punch.at)],
          timezone: context.company.timezone,
          terms,
          nowMs: context.clock.getNowMs(),
        });
      }
    },

    addPunch: punch => getRecords(punch).push(punch),
  };
}
