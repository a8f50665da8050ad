import { useState, type ReactElement } from 'react';
import { RefreshControl, type RefreshControlProps } from 'react-native';
import { useColors } from '../../themes/theme-context';

export type RefreshHandler = () => PromiseLike<unknown>;

/** Returns a `refreshControl` that spins until the promise of `onRefresh` settles. */
export function usePullToRefresh(
  onRefresh: RefreshHandler | undefined,
): ReactElement<RefreshControlProps> | undefined {
  const colors = useColors();
  const [isRefreshing, setIsRefreshing] = useState(false);

  async function handleRefresh(): Promise<void> {
    setIsRefreshing(true);
    try {
      await onRefresh?.();
    } finally {
      setIsRefreshing(false);
    }
  }

  return (
    onRefresh && (
      <RefreshControl
        refreshing={isRefreshing}
        onRefresh={handleRefresh}
        colors={[colors.toneText.success]}
        progressBackgroundColor={colors.raisedSurface}
      />
    )
  );
}
