import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import MapView, { Circle, Marker } from 'react-native-maps';
import type { PositionMapProps } from './position-map';

const METERS_PER_LATITUDE_DEGREE = 111_320;
const MIN_SPAN_M = 400;
const SPAN_TO_ACCURACY_RATIO = 3;
const FILL_ALPHA_HEX = '33';

export function NativePositionMap({
  lat,
  lon,
  accuracyM,
  color,
  style,
}: PositionMapProps): ReactElement {
  const center = { latitude: lat, longitude: lon };
  const spanM = Math.max(MIN_SPAN_M, (accuracyM ?? 0) * SPAN_TO_ACCURACY_RATIO);
  const spanDegrees = spanM / METERS_PER_LATITUDE_DEGREE;

  // Touches are blocked because a tap on a lite-mode map opens the Google Maps app.
  return (
    <View pointerEvents="none" style={style}>
      <MapView
        liteMode
        toolbarEnabled={false}
        region={{ ...center, latitudeDelta: spanDegrees, longitudeDelta: spanDegrees }}
        style={StyleSheet.absoluteFill}
      >
        <Marker coordinate={center} pinColor={color} />
        {accuracyM !== null && (
          <Circle
            center={center}
            radius={accuracyM}
            strokeColor={color}
            fillColor={`${color}${FILL_ALPHA_HEX}`}
          />
        )}
      </MapView>
    </View>
  );
}
