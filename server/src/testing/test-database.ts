import { randomUUID } from 'node:crypto';
import { Client } from 'pg';
import { connectDatabase } from '../database/connect';

const SERVER_URL =
  process.env.DATABASE_URL || 'postgres://postgres:postgres@localhost:5432/postgres';

export async function runAdminStatement(statement: string, connectionString = SERVER_URL) {
  const client = new Client({ connectionString, connectionTimeoutMillis: 10_000 });
  await client.connect();
  try {
    await client.query(statement);
  } finally {
    await client.end();
  }
}

/** Creates a database without tables on the PostgreSQL server at DATABASE_URL. */
export async function createEmptyDatabase() {
  const databaseName = `tapsheet_test_${randomUUID().replaceAll('-', '')}`;
  await runAdminStatement(`create database ${databaseName} template template0 encoding 'UTF8'`);
  const url = new URL(SERVER_URL);
  url.pathname = databaseName;
  return {
    databaseName,
    databaseUrl: url.href,
    dropDatabase: () => runAdminStatement(`drop database ${databaseName}`),
  };
}

/** Creates a migrated database of its own. */
export async function createTestDatabase() {
  const emptyDatabase = await createEmptyDatabase();
  const connection = await connectDatabase(emptyDatabase.databaseUrl);
  return {
    ...emptyDatabase,
    ...connection,
    dropDatabase: async () => {
      await connection.pool.end();
      await emptyDatabase.dropDatabase();
    },
  };
}
