import { random } from 'es-toolkit';
import { toApiFailure, type FailureCode } from '../api/api-failure';
import type { Unsubscribe } from '../subscription';
import { downloadChanges } from './downloader';
import { correctPunchTimes, needsServerTime } from './punch-times';
import type { SyncContext } from './sync-context';
import { createSyncLoop } from './sync-loop';
import { uploadPhotos, uploadPunches } from './uploader';

/** Lets a terminal know another device's punch within 15 s. */
const TERMINAL_POLL_INTERVAL_MS = 10_000;
const PHONE_POLL_INTERVAL_MS = 30_000;
const BASE_BACKOFF_MS = 1000;
const MAX_BACKOFF_MS = 60_000;

/** Decides when the queue is uploaded and when changes are downloaded. */
interface SyncScheduler {
  startSync(): Unsubscribe;
  syncNow(): Promise<void>;
  /** Uploads at once, except during a backoff. */
  requestUpload(): void;
  getDownloadFailureCode(): FailureCode | null;
}

// The jitter keeps the devices of a company from retrying simultaneously after a server restart.
function getBackoffMs(failureCount: number): number | undefined {
  const backoffMs = Math.min(BASE_BACKOFF_MS * 2 ** failureCount, MAX_BACKOFF_MS);
  return failureCount === 0 ? undefined : backoffMs * random(0.75, 1);
}

export function createSyncScheduler(context: SyncContext): SyncScheduler {
  const { appLifecycle, crashReporter, network } = context.services;
  const isTerminal = context.session.caller.kind === 'terminal';
  let downloadFailureCode: FailureCode | null = null;

  function reportAppError(error: unknown, failureCount: number): void {
    if (failureCount === 1 && toApiFailure(error).code === 'appError') {
      crashReporter.reportError(error);
    }
  }

  function setDownloadFailureCode(code: FailureCode | null): void {
    if (code !== downloadFailureCode) {
      downloadFailureCode = code;
      context.notifyListeners();
    }
  }

  const punchLoop = createSyncLoop({
    runTask: async signal => {
      if (needsServerTime(context)) {
        await downloadLoop.runNow();
      }
      correctPunchTimes(context);
      // The batches before a failed one may have photos.
      const punchCount = await uploadPunches(context, signal).finally(photoLoop.runUnlessFailing);
      if (punchCount > 0) {
        void downloadLoop.runNow();
      }
    },
    onFailure: reportAppError,
    getDelayMs: getBackoffMs,
  });

  // A separate loop, so that a slow or failing photo never delays a punch.
  const photoLoop = createSyncLoop({
    runTask: signal => uploadPhotos(context, signal),
    onFailure: reportAppError,
    getDelayMs: getBackoffMs,
  });

  const downloadLoop = createSyncLoop({
    runTask: async signal => {
      if (!appLifecycle.isInForeground()) {
        return;
      }
      const hasLostRecords = await downloadChanges(context, signal);
      // The server answers again, so the rest of each backoff is skipped.
      if (downloadFailureCode !== null) {
        void punchLoop.runNow();
        void photoLoop.runNow();
      }
      if (hasLostRecords) {
        void punchLoop.runNow();
      }
      // A failed punch that an administrator has applied may still have its photo.
      photoLoop.runUnlessFailing();
      setDownloadFailureCode(null);
    },
    onFailure: (error, failureCount) => {
      reportAppError(error, failureCount);
      setDownloadFailureCode(toApiFailure(error).code);
    },
    getDelayMs: failureCount =>
      isTerminal || failureCount > 0 ? TERMINAL_POLL_INTERVAL_MS : PHONE_POLL_INTERVAL_MS,
  });

  // `downloadLoop` starts first, because the first run of `punchLoop` may wait for it.
  const loops = [downloadLoop, punchLoop, photoLoop];

  async function syncNow(): Promise<void> {
    await Promise.all(loops.map(loop => loop.runNow()));
  }

  function syncIfAvailable(isAvailable: boolean): void {
    if (isAvailable) {
      void syncNow();
    }
  }

  return {
    startSync: () => {
      loops.forEach(loop => loop.startLoop());
      const stopFunctions = [
        ...loops.map(loop => loop.stopLoop),
        network.subscribeToConnection(syncIfAvailable),
        appLifecycle.subscribeToForeground(syncIfAvailable),
      ];
      return () => stopFunctions.forEach(stopFunction => stopFunction());
    },
    syncNow,
    requestUpload: punchLoop.runUnlessFailing,
    getDownloadFailureCode: () => downloadFailureCode,
  };
}
