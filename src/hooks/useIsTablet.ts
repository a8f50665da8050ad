import { useWindowDimensions } from 'react-native';
import { sizes } from '../themes/tokens';

export function useIsTablet(): boolean {
  return useWindowDimensions().width >= sizes.tabletMinWidth;
}
