import { Migrator, type Kysely } from 'kysely';
import * as company from './migrations/0001-company';
import * as accounts from './migrations/0002-accounts';
import * as attendance from './migrations/0003-attendance';
import * as payroll from './migrations/0004-payroll';
import * as supervision from './migrations/0005-supervision';
import type { Tables } from './tables';

// A released migration never changes. Append a new one instead.
const MIGRATIONS = {
  '0001-company': company,
  '0002-accounts': accounts,
  '0003-attendance': attendance,
  '0004-payroll': payroll,
  '0005-supervision': supervision,
};

/** Applies pending migrations in one transaction, under a lock that other processes wait for. */
export async function migrateToLatest(db: Kysely<Tables>): Promise<void> {
  const migrator = new Migrator({ db, provider: { getMigrations: async () => MIGRATIONS } });
  const { error } = await migrator.migrateToLatest();
  if (error) {
    throw error;
  }
}
