import { sql, type Kysely } from 'kysely';

export async function up(db: Kysely<unknown>): Promise<void> {
  await sql`
    create table approval_requests (
      "companyId" uuid not null,
      id uuid not null,
      "employeeId" uuid not null,
      kind text not null check (kind in ('absence', 'correction')),
      "interruptionTypeId" uuid,
      "startDate" date,
      "endDate" date check ("endDate" >= "startDate"),
      "isHalfDay" boolean,
      "recordId" uuid,
      type text,
      at timestamptz,
      deleted boolean check (not deleted or "recordId" is not null),
      reason text not null check (reason <> ''),
      state text not null check (state in ('open', 'approved', 'rejected', 'cancelled')),
      "createdAt" timestamptz not null,
      "decidedAt" timestamptz,
      "decidedByUserId" uuid,
      "decisionNote" text,
      primary key ("companyId", id),
      foreign key ("companyId", "employeeId") references employees,
      foreign key ("companyId", "interruptionTypeId") references interruption_types,
      foreign key ("companyId", "recordId") references records,
      foreign key ("companyId", "decidedByUserId") references users,
      check (
        kind <> 'absence' or num_nulls("interruptionTypeId", "startDate", "endDate", "isHalfDay") = 0
      ),
      check (kind <> 'correction' or num_nulls(type, at, deleted) = 0)
    );
    create index on approval_requests ("companyId", state);
    create index on approval_requests ("employeeId");

    create table attention_reviews (
      "companyId" uuid not null,
      "itemKey" text not null,
      "employeeId" uuid not null,
      date date not null,
      "userId" uuid not null,
      at timestamptz not null,
      primary key ("companyId", "itemKey"),
      foreign key ("companyId", "employeeId") references employees,
      foreign key ("companyId", "userId") references users
    );
    create index on attention_reviews ("companyId", date);
    create index on records ("companyId", at) where flags <> '{}' or source = 'mobile';

    create table balance_adjustments (
      "companyId" uuid not null,
      id uuid not null,
      "employeeId" uuid not null,
      month year_month not null,
      minutes integer not null,
      reason text not null check (reason <> ''),
      "userId" uuid not null,
      at timestamptz not null,
      primary key ("companyId", id),
      foreign key ("companyId", "employeeId") references employees,
      foreign key ("companyId", "userId") references users
    );
    create index on balance_adjustments ("employeeId");
  `.execute(db);
}
