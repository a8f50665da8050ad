import type { ApprovalRequest, ApprovalState } from '../model/approval-request';
import type { AttentionReview } from '../model/attention-review';
import type { BalanceAdjustment } from '../model/balance-adjustment';
import type { DateRange } from '../timesheet/date-range';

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
}

export interface BalanceAdjustmentRepository {
  /** Ascending by `at`. */
  list(employeeId: string): Promise<BalanceAdjustment[]>;
  insert(adjustments: BalanceAdjustment[]): Promise<void>;
}
