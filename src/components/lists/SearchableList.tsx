import { filterByQuery } from '@tapsheet/core/text';
import { useState, type ComponentProps, type ReactElement } from 'react';
import { MAX_ITEM_COUNT_WITHOUT_SEARCH } from '../../hooks/useSearch';
import type { ButtonProps } from '../buttons/Button';
import { FloatingButton } from '../buttons/FloatingButton';
import { EmptyState } from '../feedback/EmptyState';
import { NoSearchResult } from '../feedback/NoSearchResult';
import { SearchField } from '../inputs/SearchField';
import type { RefreshHandler } from '../layout/usePullToRefresh';
import { ResponsiveList } from './ResponsiveList';

interface SearchableListProps<Item> {
  items: Item[];
  getKey: (item: Item) => string;
  getSearchText: (item: Item) => string;
  renderRow: (item: Item) => ReactElement;
  emptyState: ComponentProps<typeof EmptyState>;
  /** The floating button, or the button of the empty state. */
  addAction: ButtonProps;
  onRefresh: RefreshHandler;
}

/** A list with an add button. It gains a search field once it is long. */
export function SearchableList<Item>({
  items,
  getSearchText,
  emptyState,
  addAction,
  ...listProps
}: SearchableListProps<Item>): ReactElement {
  const [query, setQuery] = useState('');
  const hasSearch = items.length > MAX_ITEM_COUNT_WITHOUT_SEARCH || query !== '';
  return (
    <>
      <ResponsiveList
        {...listProps}
        items={filterByQuery(items, query, getSearchText)}
        header={hasSearch && <SearchField query={query} onChange={setQuery} />}
        emptyState={
          query ? (
            <NoSearchResult query={query} />
          ) : (
            <EmptyState {...emptyState} action={addAction} />
          )
        }
        hasFloatingButton
      />
      {items.length > 0 && <FloatingButton {...addAction} />}
    </>
  );
}
