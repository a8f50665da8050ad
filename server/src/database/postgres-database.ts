import type { Database } from '@tapsheet/core/repositories/database';
import type { Repositories } from '@tapsheet/core/repositories/repositories';
import { Kysely, PostgresDialect, sql } from 'kysely';
import type { Pool } from 'pg';
import { migrateToLatest } from './migrate';
import { runInTransaction, type CompanyScope } from './queries';
import {
  createAbsenceRepository,
  createEditLogRepository,
  createPhotoRepository,
} from './repositories/attendance-repositories';
import { createAuthRepository } from './repositories/auth-repository';
import { createCatalogRepositories } from './repositories/catalog-repositories';
import {
  createCalendarRepository,
  createCompanyRepository,
  createDeviceRepository,
} from './repositories/company-repositories';
import {
  createChipRepository,
  createEmployeeRepository,
} from './repositories/employee-repositories';
import {
  createClosedMonthRepository,
  createMonthEventRepository,
} from './repositories/payroll-repositories';
import {
  createRecordRepository,
  createRejectedRecordRepository,
} from './repositories/record-repositories';
import { createRetentionRepository } from './repositories/retention-repository';
import {
  createApprovalRequestRepository,
  createAttentionReviewRepository,
  createBalanceAdjustmentRepository,
} from './repositories/supervision-repositories';
import { createSessionRepository, createUserRepository } from './repositories/user-repositories';
import type { Tables } from './tables';

function createRepositories(scope: CompanyScope): Repositories {
  const { centres, jobs, interruptionTypes } = createCatalogRepositories(scope);
  return {
    centres,
    jobs,
    interruptionTypes,
    company: createCompanyRepository(scope),
    calendar: createCalendarRepository(scope),
    devices: createDeviceRepository(scope),
    employees: createEmployeeRepository(scope),
    chips: createChipRepository(scope),
    users: createUserRepository(scope),
    sessions: createSessionRepository(scope),
    records: createRecordRepository(scope),
    rejectedRecords: createRejectedRecordRepository(scope),
    absences: createAbsenceRepository(scope),
    editLogs: createEditLogRepository(scope),
    photos: createPhotoRepository(scope),
    retention: createRetentionRepository(scope),
    closedMonths: createClosedMonthRepository(scope),
    monthEvents: createMonthEventRepository(scope),
    approvalRequests: createApprovalRequestRepository(scope),
    attentionReviews: createAttentionReviewRepository(scope),
    balanceAdjustments: createBalanceAdjustmentRepository(scope),
    runInTransaction: work =>
      runInTransaction(scope, transaction => work(createRepositories(transaction))),
  };
}

/** Migrates the database behind `pool` and returns it. The caller ends the pool. */
export async function openPostgresDatabase(pool: Pool): Promise<Database> {
  const db = new Kysely<Tables>({ dialect: new PostgresDialect({ pool }) });
  await migrateToLatest(db);
  return {
    auth: createAuthRepository(db, pool),
    getRepositories: companyId => createRepositories({ db, companyId }),
    listCompanies: () => db.selectFrom('companies').selectAll().execute(),
    checkConnection: async () => {
      await sql`select 1`.execute(db);
    },
  };
}
