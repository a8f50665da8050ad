import type { ReactElement } from 'react';
import { useSessionMonitor } from '../hooks/useSessionMonitor';
import { RootNavigator } from './RootNavigator';

/** Everything that belongs to one caller, or to nobody. It is remounted when the caller changes. */
export function SessionRoot(): ReactElement {
  useSessionMonitor();
  return <RootNavigator />;
}
