interface SyncLoopOptions {
  /** `signal` aborts when the loop stops. */
  runTask(signal: AbortSignal): Promise<void>;
  onFailure(error: unknown, failureCount: number): void;
  /** The delay after `failureCount` consecutive failures; undefined schedules no next run. */
  getDelayMs(failureCount: number): number | undefined;
}

/** Repeats a task, and never runs it twice at the same time. */
interface SyncLoop {
  startLoop(): void;
  stopLoop(): void;
  /** Resolves after a run that began after this call, or at once while the loop is stopped. */
  runNow(): Promise<void>;
  /** Like `runNow`, but does not skip the delay that follows a failure. */
  runUnlessFailing(): void;
}

export function createSyncLoop({ runTask, onFailure, getDelayMs }: SyncLoopOptions): SyncLoop {
  let controller: AbortController | undefined;
  let timer: ReturnType<typeof setTimeout> | undefined;
  let activeRun: Promise<void> | undefined;
  let queuedRun: Promise<void> | undefined;
  let failureCount = 0;

  async function runOnce(signal: AbortSignal): Promise<void> {
    clearTimeout(timer);
    try {
      await runTask(signal);
      failureCount = 0;
    } catch (error) {
      failureCount += 1;
      if (!signal.aborted) {
        onFailure(error, failureCount);
      }
    }
    const delayMs = getDelayMs(failureCount);
    if (!signal.aborted && delayMs !== undefined) {
      timer = setTimeout(runNow, delayMs);
    }
  }

  async function runNow(): Promise<void> {
    if (activeRun) {
      queuedRun ??= activeRun.then(() => {
        queuedRun = undefined;
        return runNow();
      });
      await queuedRun;
    } else if (controller) {
      activeRun = runOnce(controller.signal).finally(() => {
        activeRun = undefined;
      });
      await activeRun;
    }
  }

  return {
    startLoop: () => {
      controller = new AbortController();
      void runNow();
    },
    stopLoop: () => {
      controller?.abort();
      controller = undefined;
      clearTimeout(timer);
    },
    runNow,
    runUnlessFailing: () => {
      if (failureCount === 0) {
        void runNow();
      }
    },
  };
}
