import { randomUUID } from 'node:crypto';

/** A Monday in Europe/Prague. */
export const TEST_NOW = '2026-06-15T12:00:00+02:00';

/** Host services with a frozen clock, a reversible password hash and a recording export queue. */
export function createTestHost(now = TEST_NOW) {
  let nowMs = Date.parse(now);
  const tasks = [];
  return {
    clock: {
      getNowMs: () => nowMs,
      setTime: instant => {
        nowMs = Date.parse(instant);
      },
      advanceTime: durationMs => {
        nowMs += durationMs;
      },
    },
    createId: randomUUID,
    passwordHasher: {
      hashPassword: async password => `plain:${password}`,
      verifyPassword: async (password, passwordHash) => passwordHash === `plain:${password}`,
    },
    exportQueue: {
      hasBusinessSystem: true,
      tasks,
      enqueueExport: async task => {
        tasks.push(task);
      },
    },
  };
}
