import type { Unsubscribe } from '../subscription';

export interface AppLifecycle {
  isInForeground(): boolean;
  subscribeToForeground(listener: (isInForeground: boolean) => void): Unsubscribe;
}
