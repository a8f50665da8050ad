import type { ComponentType, Ref } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';

export interface CameraHandle {
  /** Waits until the camera has started, then resolves with the URI of a temporary JPEG. */
  takePhoto(): Promise<string>;
}

export interface CameraPreviewProps {
  ref: Ref<CameraHandle>;
  style?: StyleProp<ViewStyle>;
}

/** The front camera is open exactly while this view is mounted. Needs the camera permission. */
export type CameraPreview = ComponentType<CameraPreviewProps>;
