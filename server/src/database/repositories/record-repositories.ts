import { toInstant } from '@tapsheet/core/model/primitives';
import { attendanceRecordSchema, type AttendanceRecord } from '@tapsheet/core/model/record';
import type {
  RecordRepository,
  RejectedRecordRepository,
  TimeRange,
} from '@tapsheet/core/repositories/attendance-repositories';
import type { TimesheetRecord } from '@tapsheet/core/timesheet/timesheet-record';
import { sql, type Expression, type SqlBool } from 'kysely';
import {
  insertRows,
  matchAnyOf,
  matchUpdatedAfter,
  upsertRows,
  type CompanyScope,
} from '../queries';

const RECORD_COLUMNS = attendanceRecordSchema.omit({ syncState: true }).keyof().options;
export const RECORD_SELECTION = [...RECORD_COLUMNS, sql.lit('synced' as const).as('syncState')];

export function matchTimeRange(range: TimeRange | undefined): Expression<SqlBool> {
  return range
    ? sql`at >= ${toInstant(range.fromMs)} and at < ${toInstant(range.toMs)}`
    : sql`true`;
}

export function createRecordRepository(scope: CompanyScope): RecordRepository {
  const { db, companyId } = scope;
  return {
    list: ({ ids, employeeIds, range, updatedAfter }) =>
      db
        .selectFrom('records')
        .select(RECORD_SELECTION)
        .where('companyId', '=', companyId)
        .where(matchAnyOf('id', ids))
        .where(matchAnyOf('employeeId', employeeIds))
        .where(matchTimeRange(range))
        .where(matchUpdatedAfter(updatedAfter))
        .orderBy('at')
        .execute(),

    listForTimesheets: async (employeeIds, range) => {
      const { rows } = await sql<{ employeeId: string; records: TimesheetRecord[] }>`
        select "employeeId", json_agg(json_build_object(
          'type', type,
          'atMs', round(date_part('epoch', at) * 1000),
          'interruptionTypeId', "interruptionTypeId",
          'jobId', "jobId",
          'isConfirmed', "isConfirmed"
        )) as records
        from records
        where "companyId" = ${companyId} and not deleted
          and ${matchAnyOf('employeeId', employeeIds)} and ${matchTimeRange(range)}
        group by "employeeId"
      `.execute(db);
      return new Map(rows.map(row => [row.employeeId, row.records]));
    },

    listNear: async (punches, marginMs) => {
      const margin = sql`${`${marginMs} milliseconds`}::interval`;
      const { rows } = await sql<AttendanceRecord>`
        select distinct on (id) ${sql.join(RECORD_COLUMNS.map(sql.ref))}, 'synced' as "syncState"
        from unnest(
          ${punches.map(punch => punch.employeeId)}::uuid[],
          ${punches.map(punch => punch.at)}::timestamptz[]
        ) as punch ("punchEmployeeId", "punchAt")
        join records on "employeeId" = "punchEmployeeId"
          and at between "punchAt" - ${margin} and "punchAt" + ${margin}
        where "companyId" = ${companyId} and not deleted
      `.execute(db);
      return rows;
    },

    insert: records =>
      insertRows(
        scope,
        'records',
        records.map(({ syncState, ...row }) => row),
      ),
    update: ({ syncState, ...row }) => upsertRows(scope, 'records', [row]),
  };
}

export function createRejectedRecordRepository(scope: CompanyScope): RejectedRecordRepository {
  return {
    list: ({ ids, states }) =>
      scope.db
        .selectFrom('rejected_records')
        .select(['id', 'record', 'errorCode', 'state'])
        .where('companyId', '=', scope.companyId)
        .where(matchAnyOf('id', ids))
        .where(matchAnyOf('state', states))
        .execute(),
    save: rejectedRecords => upsertRows(scope, 'rejected_records', rejectedRecords),
  };
}
