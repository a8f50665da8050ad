import { sql, type Kysely } from 'kysely';

export async function up(db: Kysely<unknown>): Promise<void> {
  await sql`
    create domain year_month as text check (value ~ '^[0-9]{4}-(0[1-9]|1[0-2])$');

    create table closed_months (
      "companyId" uuid not null,
      month year_month not null,
      "employeeId" uuid not null,
      state text not null check (state in ('closed', 'exported', 'exportFailed')),
      "exportError" text,
      "pendingExportId" uuid check ("pendingExportId" is null or state = 'closed'),
      figures json not null,
      days json not null,
      "typeSnapshots" json not null,
      primary key ("companyId", month, "employeeId"),
      foreign key ("companyId", "employeeId") references employees
    );
    create index on closed_months ("employeeId");
    create index on closed_months ("companyId", "pendingExportId", "employeeId")
      where "pendingExportId" is not null;

    create table month_events (
      "companyId" uuid not null,
      id uuid not null,
      "sequenceNumber" bigint generated always as identity,
      month year_month not null,
      "centreId" uuid,
      action text not null check (action in ('close', 'reopen', 'export', 'fileExport')),
      "userId" uuid not null,
      at timestamptz not null,
      primary key ("companyId", id),
      foreign key ("companyId", "centreId") references centres,
      foreign key ("companyId", "userId") references users
    );
  `.execute(db);
}
