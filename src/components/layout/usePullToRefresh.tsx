import type { ReactElement } from 'react';
import { RefreshControl, type RefreshControlProps } from 'react-native';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { useColors } from '../../themes/theme-context';

export type RefreshHandler = () => PromiseLike<unknown>;

/** Returns a `refreshControl` that spins until the promise of `onRefresh` settles. */
export function usePullToRefresh(
  onRefresh: RefreshHandler | undefined,
): ReactElement<RefreshControlProps> | undefined {
  const colors = useColors();
  const refreshAction = useAsyncAction(async () => onRefresh?.());
  return (
    onRefresh && (
      <RefreshControl
        refreshing={refreshAction.isRunning}
        onRefresh={refreshAction.runAction}
        colors={[colors.toneText.success]}
        progressBackgroundColor={colors.raisedSurface}
      />
    )
  );
}
