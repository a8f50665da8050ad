import { toInstant } from '@tapsheet/core/model/primitives';
import { attendanceRecordSchema, type AttendanceRecord } from '@tapsheet/core/model/record';
import type {
  RecordRepository,
  RejectedRecordRepository,
  TimeRange,
} from '@tapsheet/core/repositories/attendance-repositories';
import type { TimesheetRecord } from '@tapsheet/core/timesheet/timesheet-record';
import { omit } from 'es-toolkit';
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

/**
 * Matches the company with an operator that no index serves. A table without statistics would
 * otherwise be read through an index on "companyId", which spans the company's whole history.
 */
function matchCompanyWithoutIndex(companyId: string): Expression<SqlBool> {
  return sql`"companyId" is not distinct from ${companyId}`;
}

/** One employee's records as parallel arrays, which PostgreSQL builds twice as fast as objects. */
interface TimesheetColumns {
  employeeId: string;
  types: TimesheetRecord['type'][];
  instantsMs: number[];
  interruptionTypeIds: (string | null)[];
  jobIds: (string | null)[];
  confirmations: boolean[];
}

function zipTimesheetColumns(columns: TimesheetColumns): TimesheetRecord[] {
  return columns.types.map((type, index) => ({
    type,
    atMs: Number(columns.instantsMs[index]),
    interruptionTypeId: columns.interruptionTypeIds[index] ?? null,
    jobId: columns.jobIds[index] ?? null,
    isConfirmed: columns.confirmations[index] === true,
  }));
}

export function createRecordRepository(scope: CompanyScope): RecordRepository {
  const { db, companyId } = scope;
  return {
    list: ({ ids, employeeIds, range, updatedAfter }) =>
      db
        .selectFrom('records')
        .select(RECORD_SELECTION)
        .where(eb =>
          employeeIds && range
            ? matchCompanyWithoutIndex(companyId)
            : eb('companyId', '=', companyId),
        )
        .where(matchAnyOf('id', ids))
        .where(matchAnyOf('employeeId', employeeIds))
        .where(matchTimeRange(range))
        .where(matchUpdatedAfter(updatedAfter))
        .orderBy('at')
        .execute(),

    listForTimesheets: async (employeeIds, range) => {
      const { rows } = await sql<TimesheetColumns>`
        select "employeeId",
          to_json(array_agg(type)) as types,
          to_json(array_agg((date_part('epoch', at) * 1000)::bigint)) as "instantsMs",
          to_json(array_agg("interruptionTypeId")) as "interruptionTypeIds",
          to_json(array_agg("jobId")) as "jobIds",
          to_json(array_agg("isConfirmed")) as confirmations
        from records
        where ${matchCompanyWithoutIndex(companyId)} and not deleted
          and ${matchAnyOf('employeeId', employeeIds)} and ${matchTimeRange(range)}
        group by "employeeId"
      `.execute(db);
      return new Map(rows.map(row => [row.employeeId, zipTimesheetColumns(row)]));
    },

    // `offset 0` keeps this one index probe per punch. The planner would otherwise choose a hash
    // join for a large batch, and read the company's whole history.
    listNear: async (punches, marginMs) => {
      const margin = `${marginMs} milliseconds`;
      const { rows } = await sql<AttendanceRecord & { companyId: string }>`
        select distinct on (id) nearby.*, 'synced' as "syncState"
        from unnest(
          ${punches.map(punch => punch.employeeId)}::uuid[],
          ${punches.map(punch => punch.at)}::timestamptz[]
        ) as punch ("employeeId", at),
        lateral (
          select * from records
          where "employeeId" = punch."employeeId"
            and at between punch.at - ${margin}::interval and punch.at + ${margin}::interval
          offset 0
        ) as nearby
        where "companyId" = ${companyId} and not deleted
      `.execute(db);
      return rows.map(row => omit(row, ['companyId']));
    },

    findUsedIds: async ids => {
      const { rows } = await sql<{ id: string; isStored: true | null; isRejected: true | null }>`
        select id,
          (select true from records
            where "companyId" = ${companyId} and id = sent.id) as "isStored",
          (select true from rejected_records
            where "companyId" = ${companyId} and id = sent.id) as "isRejected"
        from unnest(${ids}::uuid[]) as sent (id)
      `.execute(db);
      return {
        storedIds: rows.filter(row => row.isStored).map(row => row.id),
        rejectedIds: rows.filter(row => row.isRejected).map(row => row.id),
      };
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
