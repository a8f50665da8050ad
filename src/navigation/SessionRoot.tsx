import type { ReactElement } from 'react';
import { useOptionalSession } from '../hooks/useSession';
import { useSessionMonitor } from '../hooks/useSessionMonitor';
import { RootNavigator } from './RootNavigator';
import { SyncProvider } from './SyncProvider';

/** Everything that belongs to one caller, or to nobody. It is remounted when the caller changes. */
export function SessionRoot(): ReactElement {
  const session = useOptionalSession();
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
