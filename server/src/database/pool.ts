import { Pool, TypeOverrides, types } from 'pg';

const CONNECTION_TIMEOUT_MS = 5_000;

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
    types: createTypeParsers(),
  });
  // Without these listeners, a connection that PostgreSQL closes would crash the process.
  pool.on('error', onConnectionError);
  pool.on('connect', client => client.on('error', onConnectionError));
  return pool;
}
