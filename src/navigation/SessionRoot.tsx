import type { ReactElement } from 'react';
import { useProfileRefresh } from '../hooks/useProfileRefresh';
import { useOptionalSession } from '../hooks/useSession';
import { useSessionMonitor } from '../hooks/useSessionMonitor';
import { RootNavigator } from './RootNavigator';
import { SyncProvider } from './SyncProvider';

/** Everything that belongs to one caller, or to nobody. It is remounted when the caller changes. */
export function SessionRoot(): ReactElement {
  const session = useOptionalSession();
  useProfileRefresh();
  useSessionMonitor();
  if (!session) {
    return <RootNavigator />;
  }
  return (
    <SyncProvider session={session}>
      <RootNavigator />
    </SyncProvider>
  );
}
