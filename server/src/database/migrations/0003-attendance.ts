import { sql, type Kysely } from 'kysely';

export async function up(db: Kysely<unknown>): Promise<void> {
  await sql`
    create table photos (
      "companyId" uuid not null,
      id uuid not null,
      "employeeId" uuid not null,
      kind text not null check (kind in ('profile', 'check')),
      content bytea not null,
      "takenAt" timestamptz not null,
      primary key ("companyId", id),
      foreign key ("companyId", "employeeId") references employees
    );
    alter table employees add foreign key ("companyId", "photoRef") references photos;

    create table records (
      "companyId" uuid not null,
      id uuid not null,
      "employeeId" uuid not null,
      type text not null
        check (type in ('arrival', 'departure', 'interruptionStart', 'interruptionEnd')),
      "interruptionTypeId" uuid,
      "jobId" uuid,
      at timestamptz not null,
      lat double precision check (lat between -90 and 90),
      lon double precision check (lon between -180 and 180),
      "accuracyM" double precision check ("accuracyM" >= 0),
      "photoRef" uuid,
      "deviceId" uuid,
      source text not null check (source in ('chip', 'mobile', 'manual')),
      deleted boolean not null,
      flags text[] not null,
      "isConfirmed" boolean not null,
      version integer not null check (version >= 1),
      "receivedAt" timestamptz not null,
      "updatedAt" timestamptz not null,
      primary key ("companyId", id),
      foreign key ("companyId", "employeeId") references employees,
      foreign key ("companyId", "interruptionTypeId") references interruption_types,
      foreign key ("companyId", "jobId") references jobs,
      foreign key ("companyId", "photoRef") references photos,
      foreign key ("companyId", "deviceId") references devices,
      check (type <> 'interruptionStart' or "interruptionTypeId" is not null),
      check ((lat is null) = (lon is null))
    );
    create index on records ("employeeId", at);
    create index on records ("companyId", "updatedAt");
    create index on records ("photoRef") where "photoRef" is not null;

    create table rejected_records (
      "companyId" uuid not null references companies,
      id uuid not null,
      record jsonb not null,
      "errorCode" text not null
        check ("errorCode" in ('monthClosed', 'employeeArchived', 'futureTime')),
      state text not null check (state in ('open', 'applied', 'dismissed')),
      primary key ("companyId", id)
    );

    create table absences (
      "companyId" uuid not null,
      id uuid not null,
      "employeeId" uuid not null,
      "interruptionTypeId" uuid not null,
      "startDate" date not null,
      "endDate" date not null check ("endDate" >= "startDate"),
      "isHalfDay" boolean not null,
      deleted boolean not null,
      version integer not null check (version >= 1),
      "updatedAt" timestamptz not null,
      primary key ("companyId", id),
      foreign key ("companyId", "employeeId") references employees,
      foreign key ("companyId", "interruptionTypeId") references interruption_types
    );
    create index on absences ("employeeId", "endDate");
    create index on absences ("companyId", "endDate");
    create index on absences ("companyId", "updatedAt");

    create table edit_logs (
      "companyId" uuid not null,
      id uuid not null,
      "sequenceNumber" bigint generated always as identity,
      "recordId" uuid,
      "absenceId" uuid,
      "userId" uuid not null,
      before jsonb,
      after jsonb not null,
      reason text not null check (reason <> ''),
      at timestamptz not null,
      primary key ("companyId", id),
      foreign key ("companyId", "recordId") references records,
      foreign key ("companyId", "absenceId") references absences,
      foreign key ("companyId", "userId") references users,
      check (num_nonnulls("recordId", "absenceId") = 1)
    );
    create index on edit_logs ("recordId");
    create index on edit_logs ("absenceId");
  `.execute(db);
}
