import type { Server } from 'node:http';

const DRAIN_TIMEOUT_MS = 25_000;

/**
 * Call before `server.close()`, which ends only the connections that are idle at that moment and
 * would wait for the others without a limit.
 */
export function drainConnections(server: Server): void {
  if (!server.listening) {
    return;
  }
  server.keepAliveTimeout = 1;
  const timer = setTimeout(() => server.closeAllConnections(), DRAIN_TIMEOUT_MS);
  server.once('close', () => clearTimeout(timer));
}
