import type { Clock } from '@tapsheet/core/use-cases/context';
import { readJson, writeJson } from '../storage/json-values';
import type { KeyValueStore } from '../storage/storage';
import type { SystemClock } from './system-clock';

const ANCHOR_KEY = 'clock-anchor';

interface ClockAnchor {
  bootCount: number;
  /** The server's time at the moment the device booted. */
  bootTimeMs: number;
}

/** Follows the server's time, so that changing the device's clock does not move a punch. */
export interface TrustedClock extends Clock {
  /** False from a reboot until the next sync; the time is then the device's own. */
  isVerified(): boolean;
  anchorToServerTime(serverTimeMs: number): void;
}

export function createTrustedClock(systemClock: SystemClock, store: KeyValueStore): TrustedClock {
  const bootCount = systemClock.getBootCount();
  const storedAnchor = readJson<ClockAnchor>(store, ANCHOR_KEY);
  let anchor = storedAnchor?.bootCount === bootCount ? storedAnchor : undefined;
  return {
    getNowMs: () =>
      anchor
        ? Math.round(anchor.bootTimeMs + systemClock.getElapsedRealtimeMs())
        : systemClock.getWallTimeMs(),
    isVerified: () => anchor !== undefined,
    anchorToServerTime: serverTimeMs => {
      anchor = { bootCount, bootTimeMs: serverTimeMs - systemClock.getElapsedRealtimeMs() };
      writeJson(store, ANCHOR_KEY, anchor);
    },
  };
}
