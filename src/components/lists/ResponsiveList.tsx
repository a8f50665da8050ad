import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useIsTablet } from '../../hooks/useIsTablet';
import { Card } from '../layout/Card';
import type { RefreshHandler } from '../layout/usePullToRefresh';
import { CardGrid } from './CardGrid';
import { CardList, type CardListProps } from './CardList';

/** Rows in one card on a phone, and a card for each row in two columns on a tablet. */
export function ResponsiveList<Item>({
  renderRow,
  ...listProps
}: CardListProps<Item> & { onRefresh: RefreshHandler }): ReactElement {
  const isTablet = useIsTablet();
  if (!isTablet) {
    return <CardList {...listProps} renderRow={renderRow} />;
  }
  return (
    <CardGrid
      {...listProps}
      renderCard={item => (
        <Card isFlush style={styles.card}>
          {renderRow(item)}
        </Card>
      )}
    />
  );
}

const styles = StyleSheet.create({
  card: { flexGrow: 1, justifyContent: 'center' },
});
