import type { ReactElement } from 'react';
import Svg, { Path, Rect } from 'react-native-svg';
import { useColors } from '../../themes/theme-context';

export function Logo({ size }: { size: number }): ReactElement {
  const colors = useColors();
  return (
    <Svg width={size} height={size} viewBox="0 0 96 96">
      <Rect width={96} height={96} rx={26} fill={colors.primary} />
      <Path
        d="M21 35a40 40 0 0 1 54 0M31.5 46.5a24.5 24.5 0 0 1 33 0M36 64l9 9 16-17"
        fill="none"
        stroke={colors.onPrimary}
        strokeWidth={7}
        strokeLinecap="round"
        strokeLinejoin="round"
      />
    </Svg>
  );
}
