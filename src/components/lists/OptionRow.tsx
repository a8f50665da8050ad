import Circle from 'lucide-react-native/icons/circle';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Square from 'lucide-react-native/icons/square';
import SquareCheck from 'lucide-react-native/icons/square-check';
import type { ReactElement } from 'react';
import { useColors } from '../../themes/theme-context';
import { sizes } from '../../themes/tokens';
import { ListRow, type ListRowProps } from './ListRow';

interface OptionRowProps extends Pick<ListRowProps, 'title' | 'subtitle' | 'leading'> {
  isSelected: boolean;
  /** Draws a checkbox instead of a radio button. */
  isMultiple?: boolean;
  onPress: () => void;
}

export function OptionRow({ isSelected, isMultiple, ...rowProps }: OptionRowProps): ReactElement {
  const colors = useColors();
  const [SelectedIcon, UnselectedIcon] = isMultiple ? [SquareCheck, Square] : [CircleCheck, Circle];
  const Icon = isSelected ? SelectedIcon : UnselectedIcon;
  return (
    <ListRow
      {...rowProps}
      role={isMultiple ? 'checkbox' : 'radio'}
      aria-checked={isSelected}
      trailing={
        <Icon size={sizes.icon} color={colors.toneText[isSelected ? 'success' : 'neutral']} />
      }
    />
  );
}
