import { Pool, TypeOverrides, types } from 'pg';

const CONNECTION_TIMEOUT_MS = 5_000;
/** TCP probes end a query that waits for a database host which lost power. */
const KEEP_ALIVE_DELAY_MS = 10_000;
/** Releases the employee locks of a server whose host lost power in mid-transaction. */
const IDLE_TRANSACTION_TIMEOUT_MS = 60_000;

// The model keeps dates and instants as strings, so the process's timezone cannot shift them.
function createTypeParsers(): TypeOverrides {
  const parsers = new TypeOverrides();
  parsers.setTypeParser(types.builtins.DATE, date => date);
  parsers.setTypeParser(types.builtins.TIMESTAMPTZ, instant => new Date(instant).toISOString());
  return parsers;
}

export function createPool(databaseUrl: string, onConnectionError: (error: Error) => void): Pool {
  const pool = new Pool({
    connectionString: databaseUrl,
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
    keepAlive: true,
    keepAliveInitialDelayMillis: KEEP_ALIVE_DELAY_MS,
    idle_in_transaction_session_timeout: IDLE_TRANSACTION_TIMEOUT_MS,
    types: createTypeParsers(),
  });
  // Without these listeners, a connection that PostgreSQL closes would crash the process.
  pool.on('error', onConnectionError);
  pool.on('connect', client => client.on('error', onConnectionError));
  return pool;
}
