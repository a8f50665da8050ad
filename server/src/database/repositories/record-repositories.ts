import { MAX_UPLOAD_DELAY_MS } from '@tapsheet/core/model/attention-review';
import { toInstant } from '@tapsheet/core/model/primitives';
import { attendanceRecordSchema } from '@tapsheet/core/model/record';
import type {
  RecordRepository,
  RejectedRecordRepository,
} from '@tapsheet/core/repositories/attendance-repositories';
import type { TimeRange } from '@tapsheet/core/timesheet/local-time';
import type { TimesheetRecord } from '@tapsheet/core/timesheet/timesheet-record';
import { sql, type Expression, type SqlBool } from 'kysely';
import {
  insertRows,
  matchAnyOf,
  matchUpdatedAfter,
  upsertRows,
  type CompanyScope,
} from '../queries';
import { findConflicts, listNearbyRecords } from './punch-queries';

const RECORD_COLUMNS = attendanceRecordSchema.omit({ syncState: true }).keyof().options;
const RECORD_SELECTION = [...RECORD_COLUMNS, sql.lit('synced' as const).as('syncState')];

const SUSPICIOUS_RECORD_CONDITION = sql<boolean>`not deleted and not "isConfirmed" and (
  flags <> '{}'
  or (source = 'mobile' and "receivedAt" - at > ${MAX_UPLOAD_DELAY_MS} * interval '1 millisecond')
)`;

function matchTimeRange(range: TimeRange | undefined): Expression<SqlBool> {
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

/** Records of one employee that differ only in time. A month has a few such groups. */
interface RecordGroup extends Omit<TimesheetRecord, 'atMs'> {
  employeeId: string;
  instantsMs: number[];
}

function expandRecordGroups(groups: RecordGroup[]): Map<string, TimesheetRecord[]> {
  const recordsByEmployeeId = new Map<string, TimesheetRecord[]>();
  for (const { employeeId, type, instantsMs, interruptionTypeId, jobId, isConfirmed } of groups) {
    const records = recordsByEmployeeId.get(employeeId) ?? [];
    for (const atMs of instantsMs) {
      records.push({ type, atMs, interruptionTypeId, jobId, isConfirmed });
    }
    recordsByEmployeeId.set(employeeId, records);
  }
  return recordsByEmployeeId;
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
      const { rows } = await sql<RecordGroup>`
        select "employeeId", type, "interruptionTypeId", "jobId", "isConfirmed",
          to_json(array_agg((date_part('epoch', at) * 1000)::bigint)) as "instantsMs"
        from records
        where ${matchCompanyWithoutIndex(companyId)} and not deleted
          and ${matchAnyOf('employeeId', employeeIds)} and ${matchTimeRange(range)}
        group by "employeeId", type, "interruptionTypeId", "jobId", "isConfirmed"
      `.execute(db);
      return expandRecordGroups(rows);
    },

    listNear: (punches, marginMs) => listNearbyRecords(scope, punches, marginMs),
    listSuspicious: range =>
      db
        .selectFrom('records')
        .select(RECORD_SELECTION)
        .where('companyId', '=', companyId)
        .where(matchTimeRange(range))
        .where(SUSPICIOUS_RECORD_CONDITION)
        .execute(),

    findConflicts: query => findConflicts(scope, query),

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
