import { filterByQuery } from '@tapsheet/core/text';
import { useMemo, useState } from 'react';

interface Search<Item> {
  query: string;
  setQuery: (query: string) => void;
  matches: Item[];
}

/** Filters a long list by typed text. `items` and `getText` must be stable. */
export function useSearch<Item>(items: Item[], getText: (item: Item) => string): Search<Item> {
  const [query, setQuery] = useState('');
  const matches = useMemo(() => filterByQuery(items, query, getText), [items, query, getText]);
  return { query, setQuery, matches };
}
