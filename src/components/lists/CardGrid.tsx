import { chunk } from 'es-toolkit';
import type { ReactElement, ReactNode } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';
import { useIsTablet } from '../../hooks/useIsTablet';
import { spacing } from '../../themes/tokens';
import { FLOATING_BUTTON_CLEARANCE } from '../buttons/FloatingButton';
import { usePullToRefresh, type RefreshHandler } from '../layout/usePullToRefresh';

const CELL_PADDING = spacing.md / 2;

interface CardGridProps<Item> {
  items: Item[];
  getKey: (item: Item) => string;
  renderCard: (item: Item) => ReactElement;
  header?: ReactNode;
  footer?: ReactNode;
  emptyState?: ReactElement;
  onRefresh?: RefreshHandler;
  hasFloatingButton?: boolean;
}

/** A virtualized list of separate cards, in two columns on a tablet. */
export function CardGrid<Item>({
  items,
  getKey,
  renderCard,
  header,
  footer,
  emptyState,
  onRefresh,
  hasFloatingButton,
}: CardGridProps<Item>): ReactElement {
  const columnCount = useIsTablet() ? 2 : 1;
  const refreshControl = usePullToRefresh(onRefresh);
  // `numColumns` would need a remount on rotation, which drops the state of `header` and `footer`.
  const rows = chunk(items, columnCount);
  return (
    <FlatList
      data={rows}
      keyExtractor={row => row.map(getKey).join()}
      renderItem={({ item: row }) => (
        <View style={styles.row}>
          {row.map(item => (
            <View key={getKey(item)} style={[styles.cell, { width: `${100 / columnCount}%` }]}>
              {renderCard(item)}
            </View>
          ))}
        </View>
      )}
      ListHeaderComponent={header ? <View style={styles.cell}>{header}</View> : null}
      ListFooterComponent={footer ? <View style={styles.cell}>{footer}</View> : null}
      ListEmptyComponent={emptyState}
      refreshControl={refreshControl}
      windowSize={7}
      // Android detaches a clipped cell, which closes its sheet and blurs its search field.
      removeClippedSubviews={false}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={[styles.content, hasFloatingButton && styles.floatingButtonClearance]}
    />
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, padding: spacing.lg - CELL_PADDING, paddingTop: 0 },
  floatingButtonClearance: { paddingBottom: FLOATING_BUTTON_CLEARANCE },
  row: { flexDirection: 'row' },
  cell: { gap: spacing.md, padding: CELL_PADDING },
});
