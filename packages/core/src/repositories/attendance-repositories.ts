import type { Absence } from '../model/absence';
import type { EditLog } from '../model/edit-log';
import type { Photo } from '../model/photo';
import type { AttendanceRecord, RejectedRecord } from '../model/record';
import type { DateRange } from '../timesheet/date-range';
import type { TimeRange } from '../timesheet/local-time';
import type { TimesheetRecord } from '../timesheet/timesheet-record';

export interface RecordFilter {
  ids?: string[];
  employeeIds?: string[];
  range?: TimeRange;
  updatedAfter?: string;
}

export type PunchTime = Pick<AttendanceRecord, 'employeeId' | 'at'>;

export interface ConflictQuery {
  ids: string[];
  punches: PunchTime[];
  marginMs: number;
  months: string[];
}

export interface Conflicts {
  /** The `ids` that name a record, deleted or not. */
  storedIds: string[];
  /** The `ids` that name a rejected record. */
  rejectedIds: string[];
  /** Whether `listNear(punches, marginMs)` has a result. */
  hasNearbyRecords: boolean;
  /** Whether any of `months` is closed for the employee of any of `punches`. */
  hasClosedMonths: boolean;
}

export interface RecordRepository {
  /** Ascending by `at`. Includes deleted records. */
  list(filter: RecordFilter): Promise<AttendanceRecord[]>;
  /** The fields that counting needs, by employee id, in any order and without deleted records. */
  listForTimesheets(
    employeeIds: string[],
    range: TimeRange,
  ): Promise<Map<string, TimesheetRecord[]>>;
  /**
   * The records of each punch's employee at most `marginMs` before or after it, each once, in any
   * order and without deleted records.
   */
  listNear(punches: PunchTime[], marginMs: number): Promise<AttendanceRecord[]>;
  /**
   * The records in `range` that have a flag or satisfy `isLateUpload`, without deleted and
   * confirmed ones.
   */
  listSuspicious(range: TimeRange): Promise<AttendanceRecord[]>;
  /** Finds, in one round trip, the stored data that may prevent storing a batch. */
  findConflicts(query: ConflictQuery): Promise<Conflicts>;
  /** Fails when an id already exists. */
  insert(records: AttendanceRecord[]): Promise<void>;
  update(record: AttendanceRecord): Promise<void>;
}

export interface RejectedRecordRepository {
  list(filter: { ids?: string[]; states?: RejectedRecord['state'][] }): Promise<RejectedRecord[]>;
  save(rejectedRecords: RejectedRecord[]): Promise<void>;
}

export interface AbsenceRepository {
  /** Ascending by `startDate`. Includes deleted absences. `range` matches any overlap. */
  list(filter: {
    ids?: string[];
    employeeIds?: string[];
    range?: DateRange;
    updatedAfter?: string;
  }): Promise<Absence[]>;
  save(absences: Absence[]): Promise<void>;
}

export interface EditLogRepository {
  /** The logs of the given records and absences, in the order of insertion. */
  list(recordOrAbsenceIds: string[]): Promise<EditLog[]>;
  insert(editLogs: EditLog[]): Promise<void>;
}

export interface PhotoRepository {
  find(id: string): Promise<Photo | undefined>;
  insert(photo: Photo): Promise<void>;
  /** Clear the `photoRef` that refers to the photo first. */
  remove(id: string): Promise<void>;
}
