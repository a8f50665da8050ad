import { noop } from 'es-toolkit';
import { useImperativeHandle, type ReactElement } from 'react';
import { Image, StyleSheet, View } from 'react-native';
import Svg, { Circle, Path, Rect } from 'react-native-svg';
import type { CameraPreview } from '../../src/services/camera/camera';
import type { PositionMapProps } from '../../src/services/map/position-map';
import type { DeviceState } from './device-state';
import type { FakeFileSystem } from './fake-file-system';
import { SAMPLE_PHOTO, SAMPLE_PHOTO_URI } from './sample-photo';

export function createFakeCameraPreview(state: DeviceState, files: FakeFileSystem): CameraPreview {
  async function takePhoto(): Promise<string> {
    return state.isCameraResponsive
      ? files.createTemporaryFile(SAMPLE_PHOTO).uri
      : new Promise(noop);
  }

  return function FakeCameraPreview({ ref, style }) {
    useImperativeHandle(ref, () => ({ takePhoto }));
    return (
      <View testID="camera-preview" style={style}>
        <Image source={{ uri: SAMPLE_PHOTO_URI }} style={StyleSheet.absoluteFill} />
      </View>
    );
  };
}

export function FakePositionMap({ color, style }: PositionMapProps): ReactElement {
  return (
    <View style={style}>
      <Svg width="100%" height="100%" viewBox="0 0 320 200" preserveAspectRatio="xMidYMid slice">
        <Rect width={320} height={200} fill="#E8EAED" />
        <Path d="M0 170C80 120 120 220 320 150" stroke="#A8D4F0" strokeWidth={16} fill="none" />
        <Path d="M0 60L320 80M90 0L110 200M240 0L210 200" stroke="#FFFFFF" strokeWidth={9} />
        <Circle cx={160} cy={100} r={34} fill={color} opacity={0.25} />
        <Circle cx={160} cy={100} r={8} fill={color} stroke="#FFFFFF" strokeWidth={3} />
      </Svg>
    </View>
  );
}
