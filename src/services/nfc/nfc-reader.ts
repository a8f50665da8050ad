import type { Unsubscribe } from '../subscription';

export type NfcStatus = 'unsupported' | 'disabled' | 'enabled';

export interface NfcReader {
  getStatus(): Promise<NfcStatus>;
  subscribeToStatus(listener: (status: NfcStatus) => void): Unsubscribe;
  /** Reads chips while at least one listener is subscribed. `uid` is normalized. */
  subscribeToChips(listener: (uid: string) => void): Unsubscribe;
  /** Call after the camera is released: an open camera disables NFC on many devices. */
  restartReading(): Promise<void>;
  openSettings(): Promise<void>;
}
