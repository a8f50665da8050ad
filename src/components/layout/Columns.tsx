import { Children, type PropsWithChildren, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useIsTablet } from '../../hooks/useIsTablet';
import { spacing } from '../../themes/tokens';

/** Sets its children side by side on a tablet and one below another on a phone. */
export function Columns({ children }: PropsWithChildren): ReactElement {
  const isTablet = useIsTablet();
  return (
    <View style={[styles.stack, isTablet && styles.row]}>
      {Children.map(
        children,
        child => child && <View style={[styles.stack, isTablet && styles.column]}>{child}</View>,
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  stack: { gap: spacing.md },
  row: { flexDirection: 'row', alignItems: 'flex-start' },
  column: { flex: 1 },
});
