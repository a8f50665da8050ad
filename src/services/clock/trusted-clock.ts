import type { Clock } from '@tapsheet/core/use-cases/context';
import { attempt, clamp } from 'es-toolkit';
import { readJson, writeJson } from '../storage/json-values';
import type { KeyValueStore } from '../storage/storage';
import type { SystemClock } from './system-clock';

const ANCHOR_KEY = 'clock-anchor';

export interface ClockAnchor {
  bootCount: number;
  /** The clock's time at the moment the device booted. */
  bootTimeMs: number;
}

/** Follows the server's time, so that changing the device's clock does not move a punch. */
export interface TrustedClock extends Clock {
  /** False from a reboot until the next sync; the time is then the device's own. */
  isVerified(): boolean;
  /** Derived from the device's own time while the clock is not verified. */
  getAnchor(): ClockAnchor;
  /** `serverTimeMs` was read at some moment of a request that has just taken `roundTripMs`. */
  anchorToServerTime(serverTimeMs: number, roundTripMs: number): void;
}

export function createTrustedClock(systemClock: SystemClock, store: KeyValueStore): TrustedClock {
  const bootCount = systemClock.getBootCount();
  const storedAnchor = readJson<ClockAnchor>(store, ANCHOR_KEY);
  let anchor = storedAnchor?.bootCount === bootCount ? storedAnchor : undefined;

  function getNowMs(): number {
    return anchor
      ? Math.round(anchor.bootTimeMs + systemClock.getElapsedRealtimeMs())
      : systemClock.getWallTimeMs();
  }

  function getAnchor(): ClockAnchor {
    return anchor ?? { bootCount, bootTimeMs: getNowMs() - systemClock.getElapsedRealtimeMs() };
  }

  function anchorToServerTime(serverTimeMs: number, roundTripMs: number): void {
    // The clock moves only as far as the response proves it wrong, so a slow one adds no error.
    const nowMs = getNowMs();
    const correctedMs = clamp(nowMs, serverTimeMs, serverTimeMs + roundTripMs);
    if (!anchor || correctedMs !== nowMs) {
      anchor = { bootCount, bootTimeMs: correctedMs - systemClock.getElapsedRealtimeMs() };
      // On full storage the anchor still holds until the process ends.
      attempt(() => writeJson(store, ANCHOR_KEY, anchor));
    }
  }

  return { getNowMs, isVerified: () => anchor !== undefined, getAnchor, anchorToServerTime };
}
