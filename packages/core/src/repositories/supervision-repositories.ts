import type { ApprovalRequest, ApprovalState } from '../model/approval-request';
import type { AttentionReview } from '../model/attention-review';
import type { BalanceAdjustment } from '../model/balance-adjustment';
import type { AttendanceRecord } from '../model/record';
import type { DateRange } from '../timesheet/date-range';
import type { TimeRange } from '../timesheet/local-time';

export interface ApprovalRequestRepository {
  /** Ascending by `createdAt`. */
  list(filter: {
    ids?: string[];
    employeeIds?: string[];
    states?: ApprovalState[];
  }): Promise<ApprovalRequest[]>;
  save(requests: ApprovalRequest[]): Promise<void>;
}

export interface AttentionReviewRepository {
  list(range: DateRange): Promise<AttentionReview[]>;
  /** Upserts by `itemKey`. */
  save(reviews: AttentionReview[]): Promise<void>;
  remove(itemKeys: string[]): Promise<void>;
  /**
   * The records in `range` that have a flag or satisfy `isLateUpload`, without deleted and
   * confirmed ones.
   */
  listSuspiciousRecords(range: TimeRange): Promise<AttendanceRecord[]>;
}

export interface BalanceAdjustmentRepository {
  /** Ascending by `at`. */
  list(employeeId: string): Promise<BalanceAdjustment[]>;
  insert(adjustments: BalanceAdjustment[]): Promise<void>;
}
