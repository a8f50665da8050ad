import type { PropsWithChildren, ReactElement } from 'react';
import { ScrollView, StyleSheet, type StyleProp, type ViewStyle } from 'react-native';
import { spacing } from '../../themes/tokens';
import { usePullToRefresh, type RefreshHandler } from './usePullToRefresh';

interface ScrollContentProps extends PropsWithChildren {
  onRefresh?: RefreshHandler;
  contentStyle?: StyleProp<ViewStyle>;
}

/** The scrolling body of a screen, with the screen margins and a gap between children. */
export function ScrollContent({
  onRefresh,
  contentStyle,
  children,
}: ScrollContentProps): ReactElement {
  const refreshControl = usePullToRefresh(onRefresh);
  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      refreshControl={refreshControl}
      contentContainerStyle={[styles.content, contentStyle]}
    >
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, gap: spacing.md, padding: spacing.lg, paddingTop: spacing.xs },
});
