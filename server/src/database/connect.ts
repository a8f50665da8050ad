import type { Database } from '@tapsheet/core/repositories/database';
import type { Pool } from 'pg';
import { createPool } from './pool';
import { openPostgresDatabase } from './postgres-database';

interface DatabaseConnection {
  database: Database;
  /** The caller ends the pool. */
  pool: Pool;
}

function logConnectionError(error: Error): void {
  console.error(`database connection lost: ${error.message}`);
}

/** Connects to `databaseUrl` and migrates it. Throws a one-line error when it is unreachable. */
export async function connectDatabase(databaseUrl: string): Promise<DatabaseConnection> {
  const pool = createPool(databaseUrl, logConnectionError);
  await pool.query('select 1').catch((error: NodeJS.ErrnoException) => {
    // A host with several addresses fails with an AggregateError, which has only a code.
    throw new Error(`cannot connect to PostgreSQL at DATABASE_URL: ${error.message || error.code}`);
  });
  return { database: await openPostgresDatabase(pool), pool };
}
