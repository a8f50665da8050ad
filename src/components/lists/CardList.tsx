import type { ReactElement, ReactNode } from 'react';
import { SectionList, StyleSheet, View } from 'react-native';
import { useColors } from '../../themes/theme-context';
import { radius, spacing } from '../../themes/tokens';
import { FLOATING_BUTTON_CLEARANCE } from '../buttons/FloatingButton';
import { Divider } from '../layout/Divider';
import { usePullToRefresh, type RefreshHandler } from '../layout/usePullToRefresh';

export interface CardListProps<Item> {
  items: Item[];
  getKey: (item: Item) => string;
  renderRow: (item: Item) => ReactElement;
  /** Scrolls with the rows. */
  header?: ReactNode;
  /** Stays in view above the rows. */
  columnHeadings?: ReactNode;
  footer?: ReactNode;
  emptyState?: ReactElement;
  onRefresh?: RefreshHandler;
  hasFloatingButton?: boolean;
}

/** A virtualized list whose rows form one card. */
export function CardList<Item>({
  items,
  getKey,
  renderRow,
  header,
  columnHeadings,
  footer,
  emptyState,
  onRefresh,
  hasFloatingButton,
}: CardListProps<Item>): ReactElement {
  const colors = useColors();
  const refreshControl = usePullToRefresh(onRefresh);
  return (
    <SectionList
      sections={items.length > 0 ? [{ data: items }] : []}
      stickySectionHeadersEnabled={Boolean(columnHeadings)}
      renderSectionHeader={() =>
        columnHeadings ? (
          <View style={[styles.columnHeadings, { backgroundColor: colors.background }]}>
            {columnHeadings}
          </View>
        ) : null
      }
      keyExtractor={getKey}
      renderItem={({ item, index }) => (
        <View
          style={[
            styles.row,
            { backgroundColor: colors.surface },
            index === 0 && styles.firstRow,
            index === items.length - 1 && styles.lastRow,
          ]}
        >
          {index > 0 && <Divider />}
          {renderRow(item)}
        </View>
      )}
      ListHeaderComponent={header ? <View style={styles.header}>{header}</View> : null}
      ListFooterComponent={footer ? <View style={styles.footer}>{footer}</View> : null}
      ListEmptyComponent={emptyState}
      refreshControl={refreshControl}
      initialNumToRender={14}
      windowSize={7}
      // Android detaches a clipped cell, which closes its sheet and blurs its search field.
      removeClippedSubviews={false}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={[styles.content, hasFloatingButton && styles.floatingButtonClearance]}
    />
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, padding: spacing.lg, paddingTop: spacing.xs },
  floatingButtonClearance: { paddingBottom: FLOATING_BUTTON_CLEARANCE },
  header: { gap: spacing.md, marginBottom: spacing.md },
  columnHeadings: { paddingHorizontal: spacing.lg, paddingVertical: spacing.sm },
  footer: { gap: spacing.md, marginTop: spacing.md },
  row: { overflow: 'hidden' },
  firstRow: { borderTopLeftRadius: radius.card, borderTopRightRadius: radius.card },
  lastRow: { borderBottomLeftRadius: radius.card, borderBottomRightRadius: radius.card },
});
