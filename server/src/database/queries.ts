import { chunk } from 'es-toolkit';
import {
  sql,
  type Expression,
  type Insertable,
  type Kysely,
  type RawBuilder,
  type SqlBool,
} from 'kysely';
import { escapeIdentifier } from 'pg';
import { rethrowConstraintError } from './constraint-errors';
import type { CompanyRowByTable, Tables } from './tables';

/** Bounds the memory of one statement, and how long serializing it blocks other requests. */
const MAX_ROWS_PER_STATEMENT = 500;

/** A pool or a transaction, and the company to which every query is limited. */
export interface CompanyScope {
  db: Kysely<Tables>;
  companyId: string;
}

type TableName = keyof CompanyRowByTable;
type NewRow<Name extends TableName> = Insertable<CompanyRowByTable[Name]>;
type ConflictClauseBuilder = (columns: string[]) => RawBuilder<unknown>;

/** Matches the rows whose `column` is one of `values`, or every row when `values` is omitted. */
export function matchAnyOf(column: string, values: string[] | undefined): Expression<SqlBool> {
  return values === undefined ? sql`true` : sql`${sql.ref(column)} = any(${values})`;
}

export function matchUpdatedAfter(instant: string | undefined): Expression<SqlBool> {
  return instant === undefined ? sql`true` : sql`"updatedAt" > ${instant}`;
}

// One raw node, because Kysely builds, freezes and visits several nodes for each `sql.ref`.
export function joinColumns(columns: string[], prefix = ''): RawBuilder<unknown> {
  return sql.raw(columns.map(column => prefix + escapeIdentifier(column)).join(', '));
}

// The rows travel as one JSON parameter, which is faster than a parameter per value. Every row must
// have the fields of the first.
async function executeInsert(
  { db, companyId }: CompanyScope,
  tableName: TableName,
  rows: object[],
  buildConflictClause: ConflictClauseBuilder,
): Promise<void> {
  const [firstRow] = rows;
  if (!firstRow) {
    return;
  }
  const columns = Object.keys(firstRow);
  const table = sql.table(tableName);
  await sql`
    insert into ${table} ("companyId", ${joinColumns(columns)})
    select ${companyId}, ${joinColumns(columns)}
    from json_populate_recordset(null::${table}, ${JSON.stringify(rows)})
    ${buildConflictClause(columns)}
  `
    .execute(db)
    .catch(rethrowConstraintError);
}

/** Writes all `rows` or none. */
function writeRows(
  scope: CompanyScope,
  tableName: TableName,
  rows: object[],
  buildConflictClause: ConflictClauseBuilder,
): Promise<void> {
  if (rows.length <= MAX_ROWS_PER_STATEMENT) {
    return executeInsert(scope, tableName, rows, buildConflictClause);
  }
  return runInTransaction(scope, async transaction => {
    for (const batch of chunk(rows, MAX_ROWS_PER_STATEMENT)) {
      await executeInsert(transaction, tableName, batch, buildConflictClause);
    }
  });
}

export function insertRows<Name extends TableName>(
  scope: CompanyScope,
  tableName: Name,
  rows: NewRow<Name>[],
): Promise<void> {
  return writeRows(scope, tableName, rows, () => sql``);
}

export function upsertRows<Name extends TableName>(
  scope: CompanyScope,
  tableName: Name,
  rows: NewRow<Name>[],
  keyColumn = 'id',
): Promise<void> {
  return writeRows(
    scope,
    tableName,
    rows,
    columns => sql`
      on conflict ("companyId", ${sql.ref(keyColumn)})
      do update set (${joinColumns(columns)}) = row(${joinColumns(columns, 'excluded.')})
    `,
  );
}

/** Runs `work` in a new transaction, or in the one that `scope` already is. */
export function runInTransaction<Result>(
  scope: CompanyScope,
  work: (transaction: CompanyScope) => Promise<Result>,
): Promise<Result> {
  return scope.db.isTransaction
    ? work(scope)
    : scope.db.transaction().execute(db => work({ ...scope, db }));
}
