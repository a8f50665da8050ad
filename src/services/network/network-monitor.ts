import type { Unsubscribe } from '../subscription';

/** Reports the device's link only. A connected device may still fail to reach the server. */
export interface NetworkMonitor {
  isConnected(): boolean;
  subscribeToConnection(listener: (isConnected: boolean) => void): Unsubscribe;
}
