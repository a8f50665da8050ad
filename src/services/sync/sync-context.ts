import type { SyncData } from '@tapsheet/core/api/sync';
import type { SyncApi } from '../api/sync-api';
import type { TrustedClock } from '../clock/trusted-clock';
import type { Services } from '../services';
import type { AppSession } from '../session/session';
import type { OfflineCache } from './offline-cache';
import type { PunchQueue } from './punch-queue';
import type { SentLog } from './sent-log';

/** What the parts of one caller's sync engine share. */
export interface SyncContext {
  /** As it was when the engine was created. The cache has the current company and device. */
  session: AppSession;
  api: SyncApi;
  services: Services;
  clock: TrustedClock;
  queue: PunchQueue;
  sentLog: SentLog;
  cache: OfflineCache;
  /** The punches whose upload waits for a photo or a position. A restart ends the wait. */
  incompleteIds: Set<string>;
  notifyListeners(): void;
  /** Called when an upload has changed the server's attendance data. */
  onUploaded(): void;
  /** Called when a download may have changed the company or the settings of the device. */
  onSettingsChanged(data: Pick<SyncData, 'company' | 'device'>): void;
  onDeviceRevoked(): void;
}
