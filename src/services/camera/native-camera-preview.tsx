import { useEffect, useImperativeHandle, useState, type ReactElement } from 'react';
import { Camera, CommonResolutions, usePhotoOutput } from 'react-native-vision-camera';
import type { CameraPreviewProps } from './camera';
import { createCameraReadiness } from './native-camera-readiness';

export function NativeCameraPreview({ ref, style }: CameraPreviewProps): ReactElement {
  const [readiness] = useState(createCameraReadiness);
  const photoOutput = usePhotoOutput({
    targetResolution: CommonResolutions.VGA_4_3,
    containerFormat: 'jpeg',
    quality: 0.7,
  });

  useEffect(() => {
    readiness.markStarting();
    return () => readiness.markFailed(new Error('The camera preview was unmounted'));
  }, [readiness]);

  useImperativeHandle(
    ref,
    () => ({
      takePhoto: async () => {
        await readiness.waitUntilRunning();
        const photo = await photoOutput.capturePhotoToFile({ enableShutterSound: false }, {});
        return `file://${photo.filePath}`;
      },
    }),
    [photoOutput, readiness],
  );

  return (
    <Camera
      isActive
      device="front"
      outputs={[photoOutput]}
      orientationSource="interface"
      // The default SurfaceView ignores the rounded clipping of its parent.
      implementationMode="compatible"
      resizeMode="cover"
      style={style}
      onStarted={readiness.markRunning}
      onInterruptionStarted={readiness.markStarting}
      onInterruptionEnded={readiness.markRunning}
      onError={readiness.markFailed}
    />
  );
}
