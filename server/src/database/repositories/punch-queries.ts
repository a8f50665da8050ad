import type { AttendanceRecord } from '@tapsheet/core/model/record';
import type {
  ConflictQuery,
  Conflicts,
  PunchTime,
} from '@tapsheet/core/repositories/attendance-repositories';
import { omit } from 'es-toolkit';
import { sql, type RawBuilder } from 'kysely';
import type { CompanyScope } from '../queries';

// Scalar subqueries and `offset 0` keep these at one index probe per punch. The planner would
// otherwise choose a hash join for a large batch, and read the company's whole history.

function selectNearbyRecords(
  companyId: string,
  punches: PunchTime[],
  marginMs: number,
): RawBuilder<unknown> {
  const margin = `${marginMs} milliseconds`;
  return sql`
    select nearby.*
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
  `;
}

export async function listNearbyRecords(
  { db, companyId }: CompanyScope,
  punches: PunchTime[],
  marginMs: number,
): Promise<AttendanceRecord[]> {
  const { rows } = await sql<AttendanceRecord & { companyId: string }>`
    select distinct on (id) *, 'synced' as "syncState"
    from (${selectNearbyRecords(companyId, punches, marginMs)}) as nearby
  `.execute(db);
  return rows.map(row => omit(row, ['companyId']));
}

export function findConflicts(
  { db, companyId }: CompanyScope,
  { ids, punches, marginMs, months }: ConflictQuery,
): Promise<Conflicts> {
  const selectUsedIds = (tableName: string): RawBuilder<string[]> => sql`array(
    select id from unnest(${ids}::uuid[]) as sent (id)
    where (select true from ${sql.table(tableName)} where "companyId" = ${companyId} and id = sent.id)
  )`;
  const nearbyRecords = selectNearbyRecords(companyId, punches, marginMs);
  const closedMonths = sql`
    select from closed_months
    where "companyId" = ${companyId} and month = any(${months})
      and "employeeId" = any(${punches.map(punch => punch.employeeId)})
  `;
  return db
    .selectNoFrom([
      selectUsedIds('records').as('storedIds'),
      selectUsedIds('rejected_records').as('rejectedIds'),
      sql<boolean>`exists (${nearbyRecords})`.as('hasNearbyRecords'),
      sql<boolean>`exists (${closedMonths})`.as('hasClosedMonths'),
    ])
    .executeTakeFirstOrThrow();
}
