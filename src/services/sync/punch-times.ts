import { toInstant } from '@tapsheet/core/model/primitives';
import { MINUTE_MS } from '@tapsheet/core/timesheet/local-time';
import type { SyncContext } from './sync-context';

/** A smaller error keeps the time that the employee saw under "Saved". */
const CLOCK_TOLERANCE_MS = MINUTE_MS;

/** Whether a download would let `correctPunchTimes` check a waiting punch. */
export function needsServerTime({ clock, queue }: SyncContext): boolean {
  const { bootCount } = clock.getAnchor();
  return (
    !clock.isVerified() &&
    queue.listEntries('pending').some(entry => entry.clockAnchor?.bootCount === bootCount)
  );
}

/** Moves the waiting punches of the current boot by the error that the device's clock had. */
export function correctPunchTimes({ clock, queue }: SyncContext): void {
  if (!clock.isVerified()) {
    return;
  }
  const { bootCount, bootTimeMs } = clock.getAnchor();
  for (const { punch, clockAnchor } of queue.listEntries('pending')) {
    if (clockAnchor?.bootCount === bootCount) {
      const errorMs = Math.round(clockAnchor.bootTimeMs - bootTimeMs);
      const at =
        Math.abs(errorMs) < CLOCK_TOLERANCE_MS
          ? punch.at
          : toInstant(Date.parse(punch.at) - errorMs);
      queue.updateEntry(punch.id, () => ({ punch: { ...punch, at }, clockAnchor: undefined }));
    }
  }
}
