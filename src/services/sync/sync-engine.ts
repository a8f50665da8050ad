import type { SyncEmployee, SyncRecord } from '@tapsheet/core/api/sync';
import type { Centre, InterruptionType, Job } from '@tapsheet/core/model/catalog';
import type { Device } from '@tapsheet/core/model/device';
import type { PunchAction } from '@tapsheet/core/timesheet/next-actions';
import type { PunchState } from '@tapsheet/core/timesheet/punch-state';
import type { TodayFigures } from '@tapsheet/core/timesheet/today';
import type { FailureCode } from '../api/api-failure';
import type { Unsubscribe } from '../subscription';

export type PunchSettings = Pick<Device, 'photoOn' | 'gpsOn' | 'jobRequired'>;

/** Includes inactive and deleted items, to which records may still refer. */
export interface Catalogs {
  centres: Centre[];
  interruptionTypes: InterruptionType[];
  jobs: Job[];
}

/** One employee at the current time, from the cache and the queue together. */
export interface EmployeeAttendance {
  employee: SyncEmployee;
  centre: Centre | undefined;
  state: PunchState;
  today: TodayFigures;
  /** The records that count towards `today.date`, in time order. */
  todayRecords: SyncRecord[];
  /** The punch of the last 60 s, for "Arrival already saved at 08:00". */
  recentPunch: SyncRecord | undefined;
}

export interface PunchRequest {
  employeeId: string;
  /** `changeJob` needs `jobId`. */
  action: PunchAction | 'changeJob';
  jobId?: string | null;
  /** `CameraHandle.takePhoto`. With `photoOn`, omitting it flags the record `missingPhoto`. */
  takePhoto?: () => Promise<string>;
}

export interface PunchOutcome {
  /** For `duplicate` nothing was stored, and `record` is the earlier punch. */
  status: 'saved' | 'duplicate';
  record: SyncRecord;
}

/** A punch that has not fully reached the server. */
export interface QueueItem {
  record: SyncRecord;
  /** The record is on the server, and only its check photo is not. */
  isUploaded: boolean;
  /** Null while the punch is pending. */
  failureCode: FailureCode | null;
}

export interface SyncStatus {
  /** False until the first download; no chip or employee is known before it. */
  hasData: boolean;
  pendingCount: number;
  /** Includes `unreadableCount`. */
  failedCount: number;
  /** `pendingCount` plus `failedCount`. */
  unsentCount: number;
  /** Stored punches that are damaged and cannot be sent. */
  unreadableCount: number;
  /** Why the last download failed; null after a success. */
  downloadFailureCode: FailureCode | null;
}

/** The offline-first punching of one caller. Reads are synchronous and never use the network. */
export interface SyncEngine {
  /** Starts uploading and polling, and returns the function that stops both. */
  startSync(): Unsubscribe;
  /** Uploads and downloads without waiting for the next poll or retry. Never rejects. */
  syncNow(): Promise<void>;
  /** `listener` is called whenever the result of a read may have changed. */
  subscribe(listener: () => void): Unsubscribe;
  /** Increases before each call of the listeners. */
  getRevision(): number;
  /** Returns the same object until a field changes. */
  getStatus(): SyncStatus;
  /** The trusted time of the last download; null before the first. */
  getLastSyncMs(): number | null;
  getPunchSettings(): PunchSettings;
  /** The same object until a download replaces the cache's company entry. */
  getCatalogs(): Catalogs;
  /** Accepts a UID in any notation. Returns undefined for an unknown or deactivated chip. */
  findEmployeeByChip(uid: string): SyncEmployee | undefined;
  findEmployee(employeeId: string): SyncEmployee | undefined;
  getAttendance(employeeId: string): EmployeeAttendance | undefined;
  /** Active jobs whose `centreId` is null or the employee's, sorted by most recent use. */
  listJobChoices(employeeId: string): Job[];
  /** The recent and the queued records, in time order and without deleted ones. */
  listRecords(employeeId: string): SyncRecord[];
  /**
   * Stores the records of one press, then takes the photo (at most 2 s). Resolves once "Saved" may
   * be shown, without waiting for the network or the position. Rejects when nothing was stored.
   */
  savePunch(request: PunchRequest): Promise<PunchOutcome>;
  /** Failed items first, then pending ones, each in time order. */
  listQueueItems(): QueueItem[];
  retryFailedItems(ids: string[]): Promise<void>;
  removeUnreadableItems(): void;
}
