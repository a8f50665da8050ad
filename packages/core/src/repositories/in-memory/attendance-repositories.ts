import { groupBy, mapValues, sortBy } from 'es-toolkit';
import { isLateUpload } from '../../model/attention-review';
import { toInstant } from '../../model/primitives';
import type { AttendanceRecord } from '../../model/record';
import { hasCommonDate } from '../../timesheet/date-range';
import type { TimeRange } from '../../timesheet/local-time';
import { toTimesheetRecords } from '../../timesheet/timesheet-record';
import type {
  AbsenceRepository,
  EditLogRepository,
  PhotoRepository,
  PunchTime,
  RecordFilter,
  RecordRepository,
  RejectedRecordRepository,
} from '../attendance-repositories';
import { matchAnyOf, matchUpdatedAfter } from './filters';
import { createClosedMonthRepository } from './payroll-repositories';
import { putRowsById, type TableProvider } from './tables';

function matchTimeRange(range: TimeRange | undefined): (record: AttendanceRecord) => boolean {
  if (!range) {
    return () => true;
  }
  const startInstant = toInstant(range.fromMs);
  const endInstant = toInstant(range.toMs);
  return ({ at }) => startInstant <= at && at < endInstant;
}

export function createRecordRepository(getTable: TableProvider): RecordRepository {
  const table = getTable('records');

  function filterRecords({
    ids,
    employeeIds,
    range,
    updatedAfter,
  }: RecordFilter): AttendanceRecord[] {
    return table
      .listRows()
      .filter(matchAnyOf('id', ids))
      .filter(matchAnyOf('employeeId', employeeIds))
      .filter(matchTimeRange(range))
      .filter(matchUpdatedAfter(updatedAfter));
  }

  function filterNearbyRecords(punches: PunchTime[], marginMs: number): AttendanceRecord[] {
    const punchesByEmployeeId = groupBy(punches, punch => punch.employeeId);
    return filterRecords({ employeeIds: Object.keys(punchesByEmployeeId) }).filter(
      ({ employeeId, at, deleted }) =>
        !deleted &&
        punchesByEmployeeId[employeeId]?.some(
          punch => Math.abs(Date.parse(punch.at) - Date.parse(at)) <= marginMs,
        ),
    );
  }

  return {
    list: async filter => sortBy(filterRecords(filter), ['at']),
    listForTimesheets: async (employeeIds, range) => {
      const recordsByEmployeeId = groupBy(
        filterRecords({ employeeIds, range }),
        record => record.employeeId,
      );
      return new Map(Object.entries(mapValues(recordsByEmployeeId, toTimesheetRecords)));
    },
    listNear: async (punches, marginMs) => filterNearbyRecords(punches, marginMs),
    listSuspicious: async range =>
      filterRecords({ range })
        .filter(record => record.flags.length > 0 || isLateUpload(record))
        .filter(record => !record.deleted && !record.isConfirmed),
    findConflicts: async ({ ids, punches, marginMs, months }) => {
      const employeeIds = punches.map(punch => punch.employeeId);
      const closedMonths = createClosedMonthRepository(getTable);
      const closedSummaries = await closedMonths.listSummaries({ employeeIds, months });
      return {
        storedIds: ids.filter(id => table.getRow(id)),
        rejectedIds: ids.filter(id => getTable('rejectedRecords').getRow(id)),
        hasNearbyRecords: filterNearbyRecords(punches, marginMs).length > 0,
        hasClosedMonths: closedSummaries.length > 0,
      };
    },
    insert: async records => {
      const storedRecord = records.find(record => table.getRow(record.id));
      if (storedRecord) {
        throw new Error(`record "${storedRecord.id}" already exists`);
      }
      putRowsById(table, records);
    },
    update: async record => table.putRow(record.id, record),
  };
}

export function createRejectedRecordRepository(getTable: TableProvider): RejectedRecordRepository {
  const table = getTable('rejectedRecords');
  return {
    list: async ({ ids, states }) =>
      table.listRows().filter(matchAnyOf('id', ids)).filter(matchAnyOf('state', states)),
    save: async rejectedRecords => putRowsById(table, rejectedRecords),
  };
}

export function createAbsenceRepository(getTable: TableProvider): AbsenceRepository {
  const table = getTable('absences');
  return {
    list: async ({ ids, employeeIds, range, updatedAfter }) =>
      sortBy(table.listRows(), ['startDate'])
        .filter(matchAnyOf('id', ids))
        .filter(matchAnyOf('employeeId', employeeIds))
        .filter(matchUpdatedAfter(updatedAfter))
        .filter(absence => !range || hasCommonDate(absence, range)),
    save: async absences => putRowsById(table, absences),
  };
}

export function createEditLogRepository(getTable: TableProvider): EditLogRepository {
  const table = getTable('editLogs');
  return {
    list: async recordOrAbsenceIds => {
      const ids = new Set<string | null>(recordOrAbsenceIds);
      return table.listRows().filter(editLog => ids.has(editLog.recordId ?? editLog.absenceId));
    },
    insert: async editLogs => putRowsById(table, editLogs),
  };
}

export function createPhotoRepository(getTable: TableProvider): PhotoRepository {
  const table = getTable('photos');
  return {
    find: async id => table.getRow(id),
    insert: async photo => table.putRow(photo.id, photo),
    remove: async id => table.removeRow(id),
  };
}
