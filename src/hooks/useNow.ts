import { getLocalDate, MINUTE_MS } from '@tapsheet/core/timesheet/local-time';
import { useSyncExternalStore } from 'react';
import { useRuntime } from './useRuntime';
import { useSession } from './useSession';

const TICK_INTERVAL_MS = 1000;

function subscribeToTicks(onTick: () => void): () => void {
  const timer = setInterval(onTick, TICK_INTERVAL_MS);
  return () => clearInterval(timer);
}

/** The trusted time at this render. The component re-renders each `intervalMs`, on the boundary. */
export function useNowMs(intervalMs = MINUTE_MS): number {
  const { clock } = useRuntime();
  useSyncExternalStore(subscribeToTicks, () => Math.floor(clock.getNowMs() / intervalMs));
  return clock.getNowMs();
}

/** Today's `YYYY-MM-DD` in the company timezone. The component re-renders at midnight. */
export function useToday(): string {
  const { clock } = useRuntime();
  const { timezone } = useSession().company;
  return useSyncExternalStore(subscribeToTicks, () => getLocalDate(clock.getNowMs(), timezone));
}
