import type { PropsWithChildren, ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import { useColors } from '../../themes/theme-context';
import { sizes, spacing } from '../../themes/tokens';
import { ScreenHeader, type ScreenHeaderProps } from './ScreenHeader';

interface ScreenProps extends PropsWithChildren, Partial<ScreenHeaderProps> {
  /** Uses a tablet's width. Without it the content keeps the width of a form. */
  isWide?: boolean;
  /** Buttons that stay below the scrolling content. */
  footer?: ReactNode;
}

/** The container of every screen. A screen without `title` draws its own header. */
export function Screen({
  title,
  subtitle,
  actions,
  isWide,
  footer,
  children,
}: ScreenProps): ReactElement {
  const colors = useColors();
  return (
    <SafeAreaView style={[styles.fill, { backgroundColor: colors.background }]}>
      <View style={[styles.column, { maxWidth: isWide ? sizes.wideMaxWidth : sizes.formMaxWidth }]}>
        {title !== undefined && (
          <ScreenHeader title={title} subtitle={subtitle} actions={actions} />
        )}
        <View style={styles.fill}>{children}</View>
        {footer && <View style={styles.footer}>{footer}</View>}
      </View>
    </SafeAreaView>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  column: { flex: 1, width: '100%', alignSelf: 'center' },
  footer: {
    width: '100%',
    maxWidth: sizes.formMaxWidth,
    alignSelf: 'center',
    gap: spacing.md,
    padding: spacing.lg,
    paddingTop: spacing.sm,
  },
});
