import { filterByQuery } from '@tapsheet/core/text';
import { useDeferredValue, useMemo, useState } from 'react';

interface Search<Item> {
  query: string;
  setQuery: (query: string) => void;
  matches: Item[];
}

/** Filters a long list without delaying the typed text. `items` and `getText` must be stable. */
export function useSearch<Item>(items: Item[], getText: (item: Item) => string): Search<Item> {
  const [query, setQuery] = useState('');
  const deferredQuery = useDeferredValue(query);
  const matches = useMemo(
    () => filterByQuery(items, deferredQuery, getText),
    [items, deferredQuery, getText],
  );
  return { query, setQuery, matches };
}
