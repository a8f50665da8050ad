import { runAdminStatement } from './test-database';
import { waitUntil } from './wait-until';

/** Resolves once `expectedCount` statements in the suite's database wait for a lock. */
export function waitForBlockedStatements({ pool }, expectedCount) {
  return waitUntil(async () => {
    const { rowCount } = await pool.query(
      "select from pg_stat_activity where datname = current_database() and wait_event_type = 'Lock'",
    );
    return rowCount === expectedCount;
  });
}

export function setConnectionsAllowed({ databaseName }, isAllowed) {
  return runAdminStatement(`alter database ${databaseName} allow_connections ${isAllowed}`);
}
