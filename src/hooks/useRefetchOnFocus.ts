import { useEffect } from 'react';
import { useAppNavigation } from './useAppNavigation';

interface RefetchableQuery {
  /** True for a skipped query, whose `refetch` throws. */
  isUninitialized?: boolean;
  refetch(): unknown;
}

/** Reloads a query when the user returns to its screen, which stayed mounted under another. */
export function useRefetchOnFocus({ isUninitialized, refetch }: RefetchableQuery): void {
  const navigation = useAppNavigation();
  useEffect(
    () => (isUninitialized ? undefined : navigation.addListener('focus', () => refetch())),
    [navigation, isUninitialized, refetch],
  );
}
