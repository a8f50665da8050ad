import type { ReactElement, Ref } from 'react';
import { StyleSheet } from 'react-native';
import { useServices } from '../../hooks/useRuntime';
import type { CameraHandle } from '../../services/camera/camera';
import { ErrorBoundary } from '../feedback/ErrorBoundary';

/** Fills its parent. A camera view that throws leaves `ref` empty and does not block the punch. */
export function CheckPhotoPreview({ ref }: { ref: Ref<CameraHandle> }): ReactElement {
  const { CameraPreview, crashReporter } = useServices();
  return (
    <ErrorBoundary onError={crashReporter.reportError}>
      <CameraPreview ref={ref} style={StyleSheet.absoluteFill} />
    </ErrorBoundary>
  );
}
