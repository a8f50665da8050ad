import { useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Touchable } from '../../../components/buttons/Touchable';
import { Sheet, type SheetProps } from '../../../components/sheets/Sheet';
import { radius, sizes } from '../../../themes/tokens';

interface SheetButtonProps extends Omit<SheetProps, 'onClose'> {
  label: string;
  thumbnail: ReactNode;
}

/** A small button that opens `children` in a sheet. */
export function SheetButton({ label, thumbnail, ...sheetProps }: SheetButtonProps): ReactElement {
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <Touchable label={label} onPress={() => setIsOpen(true)} style={styles.button}>
        {thumbnail}
      </Touchable>
      {isOpen && <Sheet {...sheetProps} onClose={() => setIsOpen(false)} />}
    </>
  );
}

const styles = StyleSheet.create({
  button: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.card,
  },
});
