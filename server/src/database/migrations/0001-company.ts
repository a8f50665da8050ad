import { sql, type Kysely } from 'kysely';

// Every key starts with "companyId", so a foreign key cannot point into another company.
// Columns carry the model's field names, so rows need no renaming.
export async function up(db: Kysely<unknown>): Promise<void> {
  await sql`
    create table companies (
      id uuid primary key,
      name text not null,
      timezone text not null,
      "erpCompanyCode" text,
      "trackingStartDate" date,
      "defaultPhotoOn" boolean not null,
      "defaultGpsOn" boolean not null,
      "defaultJobRequired" boolean not null,
      "defaultHasAutomaticBreak" boolean,
      "retentionDays" integer not null check ("retentionDays" > 0),
      "isChecklistHidden" boolean not null
    );

    create table calendar_overrides (
      "companyId" uuid not null references companies,
      date date not null,
      "isHoliday" boolean not null,
      name text,
      primary key ("companyId", date)
    );

    create table centres (
      "companyId" uuid not null references companies,
      id uuid not null,
      code text not null,
      name text not null,
      active boolean not null,
      deleted boolean not null check (not (deleted and active)),
      "updatedAt" timestamptz not null,
      primary key ("companyId", id)
    );
    create unique index centres_code_unique on centres ("companyId", lower(code)) where not deleted;

    create table jobs (
      "companyId" uuid not null references companies,
      id uuid not null,
      "centreId" uuid,
      code text not null,
      name text not null,
      active boolean not null,
      deleted boolean not null check (not (deleted and active)),
      "updatedAt" timestamptz not null,
      primary key ("companyId", id),
      foreign key ("companyId", "centreId") references centres
    );
    create unique index jobs_code_unique on jobs ("companyId", lower(code)) where not deleted;

    create table interruption_types (
      "companyId" uuid not null references companies,
      id uuid not null,
      code text not null,
      name text not null,
      paid boolean not null,
      "countsAsWork" boolean not null,
      "isExcused" boolean not null,
      "flexiCode" text,
      "moneyS3Type" integer,
      active boolean not null,
      deleted boolean not null check (not (deleted and active)),
      "updatedAt" timestamptz not null,
      primary key ("companyId", id),
      check (code <> 'TOIL' or not (paid or "countsAsWork"))
    );
    create unique index interruption_types_code_unique
      on interruption_types ("companyId", lower(code)) where not deleted;

    create table employees (
      "companyId" uuid not null references companies,
      id uuid not null,
      "personalNo" text not null,
      name text not null,
      "photoRef" uuid,
      "employedFrom" date,
      "employedUntil" date check ("employedUntil" >= "employedFrom"),
      "archivedAt" timestamptz,
      "updatedAt" timestamptz not null,
      primary key ("companyId", id),
      constraint employees_personal_no_unique unique ("companyId", "personalNo")
    );
    create index on employees ("companyId", "updatedAt");

    create table employment_terms (
      "companyId" uuid not null,
      "employeeId" uuid not null,
      "validFrom" date not null,
      "centreId" uuid not null,
      "hourlyRate" numeric(8, 2) not null check ("hourlyRate" >= 0),
      "dailyFundHours" double precision not null check ("dailyFundHours" between 0 and 24),
      "workWeekdays" integer[] not null check ("workWeekdays" <@ '{1,2,3,4,5,6,7}'),
      "hasOvernightShifts" boolean not null,
      "hasAutomaticBreak" boolean not null,
      primary key ("companyId", "employeeId", "validFrom"),
      foreign key ("companyId", "employeeId") references employees,
      foreign key ("companyId", "centreId") references centres
    );

    create table chips (
      "companyId" uuid not null,
      uid text not null check (uid ~ '^[0-9A-F]+$'),
      "employeeId" uuid not null,
      "enrolledAt" timestamptz not null,
      active boolean not null,
      "updatedAt" timestamptz not null,
      primary key ("companyId", uid),
      foreign key ("companyId", "employeeId") references employees
    );
    create index on chips ("companyId", "employeeId");
    create index on chips ("companyId", "updatedAt");
  `.execute(db);
}
