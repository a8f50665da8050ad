import { clamp } from 'es-toolkit';
import { useWindowDimensions } from 'react-native';

const REFERENCE_SHORT_SIDE = 640;
const MIN_SCALE = 0.62;
const MAX_SCALE = 1.3;

interface TerminalLayout {
  isLandscape: boolean;
  /** Converts a size on a tablet whose short side is 640 dp to this window. */
  scaleSize(size: number): number;
}

export function useTerminalLayout(): TerminalLayout {
  const { width, height } = useWindowDimensions();
  const scale = clamp(Math.min(width, height) / REFERENCE_SHORT_SIDE, MIN_SCALE, MAX_SCALE);
  return { isLandscape: width > height, scaleSize: size => Math.round(size * scale) };
}
