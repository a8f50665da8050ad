import { useWindowDimensions } from 'react-native';

/** Fits the totals, the steps, one failed employee and both buttons. */
const FULL_LAYOUT_MIN_HEIGHT = 780;

export function useIsShortWindow(): boolean {
  const { height, fontScale } = useWindowDimensions();
  return height < FULL_LAYOUT_MIN_HEIGHT * fontScale;
}
