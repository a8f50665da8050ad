import NetInfo from '@react-native-community/netinfo';
import { createEmitter } from '../subscription';
import type { NetworkMonitor } from './network-monitor';

export function createNativeNetworkMonitor(): NetworkMonitor {
  const connectionChanges = createEmitter<boolean>();
  // An unknown state counts as connected, so that it never blocks an upload.
  let isConnected = true;

  // The default reachability probe would contact a Google host.
  NetInfo.configure({ reachabilityShouldRun: () => false });
  NetInfo.addEventListener(state => {
    const wasConnected = isConnected;
    isConnected = state.isConnected ?? true;
    if (isConnected !== wasConnected) {
      connectionChanges.emit(isConnected);
    }
  });

  return { isConnected: () => isConnected, subscribeToConnection: connectionChanges.subscribe };
}
