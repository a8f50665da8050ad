import type { ComponentType } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';

export interface PositionMapProps {
  lat: number;
  lon: number;
  accuracyM: number | null;
  /** A `#RRGGBB` colour for the pin and the accuracy circle. */
  color: string;
  style?: StyleProp<ViewStyle>;
}

/** A view-only map with one pin. */
export type PositionMap = ComponentType<PositionMapProps>;
