import type { Employee } from '@tapsheet/core/model/employee';
import { filterByQuery } from '@tapsheet/core/text';
import { useMemo, useState } from 'react';

export const MAX_ITEM_COUNT_WITHOUT_SEARCH = 8;

interface Search<Item> {
  query: string;
  setQuery: (query: string) => void;
  matches: Item[];
}

export function getEmployeeSearchText({
  name,
  personalNo,
}: Pick<Employee, 'name' | 'personalNo'>): string {
  return `${name} ${personalNo}`;
}

/** Filters a long list by typed text. `items` and `getText` must be stable. */
export function useSearch<Item>(items: Item[], getText: (item: Item) => string): Search<Item> {
  const [query, setQuery] = useState('');
  const matches = useMemo(() => filterByQuery(items, query, getText), [items, query, getText]);
  return { query, setQuery, matches };
}
