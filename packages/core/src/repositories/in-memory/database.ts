import { Mutex } from 'es-toolkit';
import type { Database } from '../database';
import type { Repositories } from '../repositories';
import {
  createAbsenceRepository,
  createEditLogRepository,
  createPhotoRepository,
  createRecordRepository,
  createRejectedRecordRepository,
} from './attendance-repositories';
import { createAuthRepository, listCredentials } from './auth-repository';
import { createCatalogRepositories } from './catalog-repositories';
import { createCompanyRepositories } from './company-repositories';
import { createClosedMonthRepository, createMonthEventRepository } from './payroll-repositories';
import {
  createChipRepository,
  createEmployeeRepository,
  createSessionRepository,
  createUserRepository,
} from './people-repositories';
import { createRetentionRepository } from './retention-repository';
import {
  createApprovalRequestRepository,
  createAttentionReviewRepository,
  createBalanceAdjustmentRepository,
} from './supervision-repositories';
import { createTableProvider, type CompanyRows, type RowWrite } from './tables';

interface InMemoryDatabaseOptions {
  /** The database reads and writes this map in place. */
  rowsByCompanyId?: Map<string, CompanyRows>;
  /** Called with the writes of each commit. If it throws, the transaction is rolled back. */
  onCommit?: (writes: RowWrite[]) => void;
}

export function createInMemoryDatabase({
  rowsByCompanyId = new Map(),
  onCommit,
}: InMemoryDatabaseOptions = {}): Database {
  const transactionMutex = new Mutex();

  function createRepositories(
    companyId: string,
    onWrite: (write: RowWrite) => void,
  ): Omit<Repositories, 'runInTransaction'> {
    const companyRows = rowsByCompanyId.get(companyId) ?? {};
    rowsByCompanyId.set(companyId, companyRows);
    const getTable = createTableProvider(companyRows, onWrite);
    return {
      ...createCompanyRepositories(getTable, companyId),
      ...createCatalogRepositories(getTable),
      employees: createEmployeeRepository(getTable),
      chips: createChipRepository(getTable),
      users: createUserRepository(getTable, () =>
        listCredentials(rowsByCompanyId).map(({ user }) => user),
      ),
      sessions: createSessionRepository(getTable),
      records: createRecordRepository(getTable),
      rejectedRecords: createRejectedRecordRepository(getTable),
      absences: createAbsenceRepository(getTable),
      editLogs: createEditLogRepository(getTable),
      photos: createPhotoRepository(getTable),
      retention: createRetentionRepository(getTable),
      closedMonths: createClosedMonthRepository(getTable),
      monthEvents: createMonthEventRepository(getTable),
      approvalRequests: createApprovalRequestRepository(getTable),
      attentionReviews: createAttentionReviewRepository(getTable),
      balanceAdjustments: createBalanceAdjustmentRepository(getTable),
    };
  }

  async function runInTransaction<Result>(
    companyId: string,
    work: (repositories: Repositories) => Promise<Result>,
  ): Promise<Result> {
    const writes: RowWrite[] = [];
    const repositories: Repositories = {
      ...createRepositories(companyId, write => writes.push(write)),
      runInTransaction: nestedWork => nestedWork(repositories),
    };
    await transactionMutex.acquire();
    try {
      const result = await work(repositories);
      onCommit?.(writes);
      return result;
    } catch (error) {
      writes.reverse().forEach(write => write.undo());
      throw error;
    } finally {
      transactionMutex.release();
    }
  }

  return {
    auth: createAuthRepository(rowsByCompanyId),
    getRepositories: companyId => ({
      ...createRepositories(companyId, write => onCommit?.([write])),
      runInTransaction: work => runInTransaction(companyId, work),
    }),
    listCompanies: async () =>
      [...rowsByCompanyId].flatMap(([companyId, rows]) => rows.company?.get(companyId) ?? []),
    checkConnection: async () => undefined,
  };
}
