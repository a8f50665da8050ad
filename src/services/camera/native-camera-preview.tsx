import { once } from 'es-toolkit';
import { useEffect, useImperativeHandle, useState, type ReactElement } from 'react';
import {
  CommonResolutions,
  NativePreviewView,
  useOrientation,
  usePreviewOutput,
  VisionCamera,
} from 'react-native-vision-camera';
import type { CameraPreviewProps } from './camera';
import { createCameraReadiness } from './native-camera-readiness';
import { openCameraSession } from './native-camera-session';

// One per process, because each photo output allocates a sound pool that it never releases.
const getPhotoOutput = once(() =>
  VisionCamera.createPhotoOutput({
    targetResolution: CommonResolutions.VGA_4_3,
    containerFormat: 'jpeg',
    quality: 0.7,
    qualityPrioritization: 'balanced',
  }),
);

export function NativeCameraPreview({ ref, style }: CameraPreviewProps): ReactElement {
  const [readiness] = useState(createCameraReadiness);
  const previewOutput = usePreviewOutput();
  const orientation = useOrientation('interface') ?? 'up';

  useEffect(() => {
    previewOutput.outputOrientation = orientation;
    getPhotoOutput().outputOrientation = orientation;
  }, [previewOutput, orientation]);

  useEffect(
    () => openCameraSession([previewOutput, getPhotoOutput()], readiness),
    [previewOutput, readiness],
  );

  useImperativeHandle(
    ref,
    () => ({
      takePhoto: async () => {
        await readiness.waitUntilRunning();
        const photo = await getPhotoOutput().capturePhotoToFile({ enableShutterSound: false }, {});
        return `file://${photo.filePath}`;
      },
    }),
    [readiness],
  );

  return (
    <NativePreviewView
      previewOutput={previewOutput}
      // The default SurfaceView ignores the rounded clipping of its parent.
      implementationMode="compatible"
      resizeMode="cover"
      style={style}
    />
  );
}
