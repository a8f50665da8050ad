type CameraState = 'starting' | 'running' | Error;

export interface CameraReadiness {
  markStarting(): void;
  markRunning(): void;
  markFailed(error: Error): void;
  /** Rejects with the error that was passed to `markFailed`. */
  waitUntilRunning(): Promise<void>;
}

export function createCameraReadiness(): CameraReadiness {
  const stateWaiters: (() => void)[] = [];
  let state: CameraState = 'starting';

  function setState(nextState: CameraState): void {
    state = nextState;
    stateWaiters.splice(0).forEach(resolve => resolve());
  }

  return {
    markStarting: () => setState('starting'),
    markRunning: () => setState('running'),
    markFailed: setState,
    waitUntilRunning: async () => {
      while (state === 'starting') {
        await new Promise<void>(resolve => stateWaiters.push(resolve));
      }
      if (state !== 'running') {
        throw state;
      }
    },
  };
}
