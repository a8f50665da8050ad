import type { Database } from '@tapsheet/core/repositories/database';
import { databaseConfigSchema, parseConfig } from '../config';
import { connectDatabase } from '../database/connect';

/** Runs `work` on the database at DATABASE_URL, then disconnects. */
export async function runWithDatabase(work: (database: Database) => Promise<void>): Promise<void> {
  const { DATABASE_URL } = parseConfig(databaseConfigSchema, process.env);
  const { database, pool } = await connectDatabase(DATABASE_URL);
  try {
    await work(database);
  } finally {
    await pool.end();
  }
}
