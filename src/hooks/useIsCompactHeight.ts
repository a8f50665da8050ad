import { useWindowDimensions } from 'react-native';
import { sizes } from '../themes/tokens';

/** True on a phone in landscape and in half of a split screen. */
export function useIsCompactHeight(): boolean {
  return useWindowDimensions().height < sizes.regularMinHeight;
}
