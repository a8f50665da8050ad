import { DatabaseError } from 'pg';

// Connection exception, deadlock, insufficient resources, operator intervention, and a write to a
// standby after a failover.
const TRANSIENT_SQLSTATE_PATTERN = /^(08|40|53|57|25006)/;
const NETWORK_CODE_PATTERN = /^E(CONN|HOST|NET|NOTFOUND|AI_AGAIN|PIPE|TIMEDOUT)/;
// `pg` gives its own connection errors no code.
const DRIVER_MESSAGE_PATTERN = /^(Connection terminated|timeout exceeded|Client has encountered)/;

/** Whether `error` says that PostgreSQL cannot serve the request now, so a retry may succeed. */
export function isDatabaseOutage(error: NodeJS.ErrnoException): boolean {
  const { code = '', message, syscall } = error;
  if (error instanceof DatabaseError) {
    return error.severity === 'FATAL' || TRANSIENT_SQLSTATE_PATTERN.test(code);
  }
  return (
    syscall === 'connect' || NETWORK_CODE_PATTERN.test(code) || DRIVER_MESSAGE_PATTERN.test(message)
  );
}
