import { render } from '@testing-library/react-native';
import { createRef } from 'react';
import { VisionCamera } from 'react-native-vision-camera';
import type { CameraHandle } from './camera';
import { NativeCameraPreview } from './native-camera-preview';

jest.mock('react-native-vision-camera', () => ({
  CommonResolutions: { VGA_4_3: { width: 480, height: 640 } },
  NativePreviewView: () => null,
  useOrientation: () => 'left',
  usePreviewOutput: () => ({}),
  VisionCamera: { createCameraSession: jest.fn(), createPhotoOutput: options => ({ options }) },
}));

function flushPromises() {
  return new Promise(setImmediate);
}

function createFakeSession() {
  return {
    addOnErrorListener: jest.fn(),
    addOnInterruptionEndedListener: jest.fn(),
    addOnInterruptionStartedListener: jest.fn(),
    addOnStartedListener: jest.fn(),
    configure: jest.fn(),
    dispose: jest.fn(),
    start: jest.fn(),
  };
}

function emitEvent(addListener, payload?) {
  addListener.mock.lastCall[0](payload);
}

async function renderPreview(session = createFakeSession()) {
  jest.mocked(VisionCamera.createCameraSession).mockResolvedValueOnce(session);
  const ref = createRef<CameraHandle>();
  const { unmount } = render(<NativeCameraPreview ref={ref} />);
  await flushPromises();
  const photoOutput = session.configure.mock.lastCall?.[0][0].outputs[1].output ?? {};
  photoOutput.capturePhotoToFile = jest.fn(async () => ({ filePath: '/cache/capture.jpg' }));
  return { handle: ref.current, session, photoOutput, unmount };
}

test('starts the front camera', async () => {
  const { session } = await renderPreview();

  expect(session.configure).toHaveBeenCalledWith([expect.objectContaining({ input: 'front' })]);
  expect(session.start).toHaveBeenCalledTimes(1);
});

test('configures a small JPEG in the orientation of the interface', async () => {
  const { photoOutput } = await renderPreview();

  expect(photoOutput).toMatchObject({
    options: {
      targetResolution: { width: 480, height: 640 },
      containerFormat: 'jpeg',
      quality: 0.7,
    },
    outputOrientation: 'left',
  });
});

test('does not capture before the camera has started', async () => {
  const { handle, photoOutput } = await renderPreview();

  await Promise.race([handle.takePhoto(), flushPromises()]);

  expect(photoOutput.capturePhotoToFile).not.toHaveBeenCalled();
});

test('resolves with a file URI once the camera starts', async () => {
  const { handle, session } = await renderPreview();
  const result = handle.takePhoto();

  emitEvent(session.addOnStartedListener);

  expect(await result).toBe('file:///cache/capture.jpg');
});

test('does not capture during an interruption', async () => {
  const { handle, session, photoOutput } = await renderPreview();
  emitEvent(session.addOnStartedListener);
  emitEvent(session.addOnInterruptionStartedListener, 'unknown');

  await Promise.race([handle.takePhoto(), flushPromises()]);

  expect(photoOutput.capturePhotoToFile).not.toHaveBeenCalled();
});

test('rejects when the running camera has failed', async () => {
  const { handle, session } = await renderPreview();

  emitEvent(session.addOnErrorListener, new Error('Camera disabled'));

  await expect(handle.takePhoto()).rejects.toThrow('Camera disabled');
});

test('rejects when the session cannot be configured', async () => {
  const session = createFakeSession();
  session.configure.mockRejectedValue(new Error('No front camera'));

  const { handle } = await renderPreview(session);

  await expect(handle.takePhoto()).rejects.toThrow('No front camera');
});

test('rejects a waiting capture when the preview unmounts', async () => {
  const { handle, unmount } = await renderPreview();
  const result = handle.takePhoto();

  unmount();

  await expect(result).rejects.toThrow('The camera session was closed');
});

test('disposes the session when the preview unmounts', async () => {
  const { session, unmount } = await renderPreview();

  unmount();
  await flushPromises();

  expect(session.dispose).toHaveBeenCalledTimes(1);
});

test('disposes a session that was still starting before it configures the next one', async () => {
  const firstSession = createFakeSession();
  let resolveStart;
  firstSession.start.mockReturnValue(new Promise(resolve => (resolveStart = resolve)));
  (await renderPreview(firstSession)).unmount();
  const { session: secondSession } = await renderPreview();

  resolveStart();
  await flushPromises();

  expect(firstSession.dispose.mock.invocationCallOrder[0]).toBeLessThan(
    secondSession.configure.mock.invocationCallOrder[0],
  );
});

test('reuses the photo output in the next preview', async () => {
  const firstPreview = await renderPreview();
  firstPreview.unmount();

  const secondPreview = await renderPreview();

  expect(secondPreview.photoOutput).toBe(firstPreview.photoOutput);
});
