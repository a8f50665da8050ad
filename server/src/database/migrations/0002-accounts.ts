import { sql, type Kysely } from 'kysely';

export async function up(db: Kysely<unknown>): Promise<void> {
  await sql`
    create table users (
      "companyId" uuid not null references companies,
      id uuid not null,
      email text not null check (email = lower(email)),
      name text not null,
      "passwordHash" text not null,
      "employeeId" uuid,
      role text not null check (role in ('admin', 'supervisor', 'employee')),
      "centreIds" uuid[] not null,
      "canEdit" boolean not null,
      "mustChangePassword" boolean not null,
      active boolean not null,
      primary key ("companyId", id),
      foreign key ("companyId", "employeeId") references employees
    );
    create unique index users_email_unique on users (email) where active;
    create unique index users_employee_unique on users ("companyId", "employeeId") where active;

    create table devices (
      "companyId" uuid not null references companies,
      id uuid not null,
      name text not null,
      mode text not null check (mode in ('terminal', 'mobile')),
      "centreIds" uuid[] not null,
      "photoOn" boolean not null,
      "gpsOn" boolean not null,
      "jobRequired" boolean not null,
      "adminPinHash" text,
      "userId" uuid,
      revoked boolean not null,
      "lastSeen" timestamptz,
      "pendingCount" integer not null check ("pendingCount" >= 0),
      "lockLevel" text check ("lockLevel" in ('locked', 'pinned', 'none')),
      "appVersion" text,
      primary key ("companyId", id),
      foreign key ("companyId", "userId") references users,
      check (mode <> 'terminal' or "adminPinHash" is not null)
    );

    create table sessions (
      id uuid primary key,
      "companyId" uuid not null,
      "userId" uuid,
      "deviceId" uuid,
      "refreshTokenHash" text not null,
      "expiresAt" timestamptz,
      foreign key ("companyId", "userId") references users,
      foreign key ("companyId", "deviceId") references devices,
      check (num_nonnulls("userId", "deviceId") = 1)
    );
    create index on sessions ("userId");

    create table login_windows (
      key text primary key,
      "attemptCount" integer not null,
      "endsAt" timestamptz not null
    );
  `.execute(db);
}
