import { VisionCamera, type CameraOutput, type CameraSession } from 'react-native-vision-camera';
import type { Unsubscribe } from '../subscription';
import type { CameraReadiness } from './native-camera-readiness';

// Disposing a session unbinds every camera, so it must finish before the next session starts.
let lastOperation = Promise.resolve();

/**
 * Opens the front camera until the returned function is called. The library's `Camera` component
 * never disposes its session, which on a terminal would leak one for each punch.
 */
export function openCameraSession(
  outputs: CameraOutput[],
  readiness: CameraReadiness,
): Unsubscribe {
  let session: CameraSession | undefined;

  async function startSession(): Promise<void> {
    session = await VisionCamera.createCameraSession(false);
    session.addOnStartedListener(readiness.markRunning);
    session.addOnInterruptionStartedListener(readiness.markStarting);
    session.addOnInterruptionEndedListener(readiness.markRunning);
    session.addOnErrorListener(readiness.markFailed);
    await session.configure([
      {
        input: 'front',
        outputs: outputs.map(output => ({ output, mirrorMode: 'auto' })),
        constraints: outputs.map(output => ({ resolutionBias: output })),
      },
    ]);
    await session.start();
  }

  readiness.markStarting();
  lastOperation = lastOperation.then(startSession).catch(readiness.markFailed);
  return () => {
    readiness.markFailed(new Error('The camera session was closed'));
    lastOperation = lastOperation.then(() => session?.dispose()).catch(readiness.markFailed);
  };
}
