import { approvalRequestSchema } from '@tapsheet/core/model/approval-request';
import { attentionReviewSchema, MAX_UPLOAD_DELAY_MS } from '@tapsheet/core/model/attention-review';
import { balanceAdjustmentSchema } from '@tapsheet/core/model/balance-adjustment';
import type {
  ApprovalRequestRepository,
  AttentionReviewRepository,
  BalanceAdjustmentRepository,
} from '@tapsheet/core/repositories/supervision-repositories';
import { sql } from 'kysely';
import { insertRows, matchAnyOf, upsertRows, type CompanyScope } from '../queries';
import { matchTimeRange, RECORD_SELECTION } from './record-repositories';

const REVIEW_COLUMNS = attentionReviewSchema.keyof().options;
const ADJUSTMENT_COLUMNS = balanceAdjustmentSchema.keyof().options;

const SUSPICIOUS_RECORD_CONDITION = sql<boolean>`not deleted and not "isConfirmed" and (
  flags <> '{}'
  or (source = 'mobile' and "receivedAt" - at > ${MAX_UPLOAD_DELAY_MS} * interval '1 millisecond')
)`;

export function createApprovalRequestRepository(scope: CompanyScope): ApprovalRequestRepository {
  return {
    list: async ({ ids, employeeIds, states }) => {
      const rows = await scope.db
        .selectFrom('approval_requests')
        .selectAll()
        .where('companyId', '=', scope.companyId)
        .where(matchAnyOf('id', ids))
        .where(matchAnyOf('employeeId', employeeIds))
        .where(matchAnyOf('state', states))
        .orderBy('createdAt')
        .execute();
      // Parsing drops the columns of the other kind of request.
      return rows.map(row => approvalRequestSchema.parse(row));
    },
    save: async requests => {
      // The two kinds have different fields, so they cannot share a batch.
      for (const request of requests) {
        await upsertRows(scope, 'approval_requests', [request]);
      }
    },
  };
}

export function createAttentionReviewRepository(scope: CompanyScope): AttentionReviewRepository {
  return {
    list: ({ startDate, endDate }) =>
      scope.db
        .selectFrom('attention_reviews')
        .select(REVIEW_COLUMNS)
        .where('companyId', '=', scope.companyId)
        .where('date', '>=', startDate)
        .where('date', '<=', endDate)
        .execute(),
    save: reviews => upsertRows(scope, 'attention_reviews', reviews, 'itemKey'),
    remove: async itemKeys => {
      await scope.db
        .deleteFrom('attention_reviews')
        .where('companyId', '=', scope.companyId)
        .where(matchAnyOf('itemKey', itemKeys))
        .execute();
    },
    listSuspiciousRecords: range =>
      scope.db
        .selectFrom('records')
        .select(RECORD_SELECTION)
        .where('companyId', '=', scope.companyId)
        .where(matchTimeRange(range))
        .where(SUSPICIOUS_RECORD_CONDITION)
        .execute(),
  };
}

export function createBalanceAdjustmentRepository(
  scope: CompanyScope,
): BalanceAdjustmentRepository {
  return {
    list: employeeId =>
      scope.db
        .selectFrom('balance_adjustments')
        .select(ADJUSTMENT_COLUMNS)
        .where('companyId', '=', scope.companyId)
        .where('employeeId', '=', employeeId)
        .orderBy('at')
        .execute(),
    insert: adjustments => insertRows(scope, 'balance_adjustments', adjustments),
  };
}
