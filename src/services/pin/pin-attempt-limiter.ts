import { MINUTE_MS } from '@tapsheet/core/timesheet/local-time';
import type { Services } from '../services';
import { readJson, writeJson } from '../storage/json-values';

const ATTEMPTS_KEY = 'pin-attempts';
const MAX_ATTEMPT_COUNT = 5;
const LOCKOUT_DURATION_MS = 5 * MINUTE_MS;

interface PinAttempts {
  failedAttemptCount: number;
  /** `endMs` is on the monotonic clock of that boot, which a user cannot set. */
  lockout: { bootCount: number; endMs: number } | null;
}

const NO_ATTEMPTS: PinAttempts = { failedAttemptCount: 0, lockout: null };

export interface PinAttemptLimiter {
  /** 0 when there is no lockout. */
  getRemainingLockoutMs(): number;
  getRemainingAttemptCount(): number;
  /** During a lockout, resolves false even for the correct `pin`. */
  verifyPin(pin: string, pinHash: string): Promise<boolean>;
}

export function createPinAttemptLimiter({
  storage,
  systemClock,
  pinHasher,
  crashReporter,
}: Pick<Services, 'storage' | 'systemClock' | 'pinHasher' | 'crashReporter'>): PinAttemptLimiter {
  const store = storage.openStore('settings');
  const bootCount = systemClock.getBootCount();
  let attempts = readJson<PinAttempts>(store, ATTEMPTS_KEY) ?? NO_ATTEMPTS;

  // With full storage the limit holds in memory, and the correct PIN still unlocks the device.
  function saveAttempts(nextAttempts: PinAttempts): void {
    attempts = nextAttempts;
    try {
      writeJson(store, ATTEMPTS_KEY, attempts);
      store.flushToDisk().catch(crashReporter.reportError);
    } catch (error) {
      crashReporter.reportError(error);
    }
  }

  function startLockout(): void {
    const endMs = systemClock.getElapsedRealtimeMs() + LOCKOUT_DURATION_MS;
    saveAttempts({ failedAttemptCount: 0, lockout: { bootCount, endMs } });
  }

  function getRemainingLockoutMs(): number {
    return Math.max(0, (attempts.lockout?.endMs ?? 0) - systemClock.getElapsedRealtimeMs());
  }

  async function verifyPin(pin: string, pinHash: string): Promise<boolean> {
    if (getRemainingLockoutMs() > 0) {
      return false;
    }
    const isCorrect = await pinHasher.verifyPin(pin, pinHash);
    const failedAttemptCount = isCorrect ? 0 : attempts.failedAttemptCount + 1;
    if (failedAttemptCount < MAX_ATTEMPT_COUNT) {
      saveAttempts({ failedAttemptCount, lockout: null });
    } else {
      startLockout();
    }
    return isCorrect;
  }

  // A reboot resets the monotonic clock, so the elapsed part of the lockout is unknown.
  if (attempts.lockout && attempts.lockout.bootCount !== bootCount) {
    startLockout();
  }

  return {
    getRemainingLockoutMs,
    getRemainingAttemptCount: () => MAX_ATTEMPT_COUNT - attempts.failedAttemptCount,
    verifyPin,
  };
}
