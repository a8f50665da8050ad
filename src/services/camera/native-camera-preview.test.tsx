import { render } from '@testing-library/react-native';
import { createRef } from 'react';
import { Camera, usePhotoOutput } from 'react-native-vision-camera';
import type { CameraHandle } from './camera';
import { NativeCameraPreview } from './native-camera-preview';

jest.mock('react-native-vision-camera', () => ({
  Camera: jest.fn(),
  CommonResolutions: { VGA_4_3: { width: 480, height: 640 } },
  usePhotoOutput: jest.fn(),
}));

function renderPreview() {
  const capturePhotoToFile = jest.fn(async () => ({ filePath: '/cache/capture.jpg' }));
  jest.mocked(usePhotoOutput).mockReturnValue({ capturePhotoToFile });
  const ref = createRef<CameraHandle>();
  const { unmount } = render(<NativeCameraPreview ref={ref} />);
  const [cameraProps] = jest.mocked(Camera).mock.lastCall;
  return { handle: ref.current, cameraProps, capturePhotoToFile, unmount };
}

test('opens the front camera for a small JPEG', () => {
  const { cameraProps } = renderPreview();

  expect(cameraProps).toMatchObject({ device: 'front', isActive: true });
  expect(usePhotoOutput).toHaveBeenCalledWith({
    targetResolution: { width: 480, height: 640 },
    containerFormat: 'jpeg',
    quality: 0.7,
  });
});

test('does not capture before the camera has started', async () => {
  const { handle, capturePhotoToFile } = renderPreview();

  await Promise.race([handle.takePhoto(), new Promise(setImmediate)]);

  expect(capturePhotoToFile).not.toHaveBeenCalled();
});

test('resolves with a file URI once the camera starts', async () => {
  const { handle, cameraProps } = renderPreview();
  const result = handle.takePhoto();

  cameraProps.onStarted();

  expect(await result).toBe('file:///cache/capture.jpg');
});

test('does not capture during an interruption', async () => {
  const { handle, cameraProps, capturePhotoToFile } = renderPreview();
  cameraProps.onStarted();
  cameraProps.onInterruptionStarted('unknown');

  await Promise.race([handle.takePhoto(), new Promise(setImmediate)]);

  expect(capturePhotoToFile).not.toHaveBeenCalled();
});

test('rejects when the camera has failed', async () => {
  const { handle, cameraProps } = renderPreview();

  cameraProps.onError(new Error('No front camera'));

  await expect(handle.takePhoto()).rejects.toThrow('No front camera');
});

test('rejects a waiting capture when the preview unmounts', async () => {
  const { handle, unmount } = renderPreview();
  const result = handle.takePhoto();

  unmount();

  await expect(result).rejects.toThrow('unmounted');
});
