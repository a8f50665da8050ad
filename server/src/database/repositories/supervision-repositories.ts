import { approvalRequestSchema } from '@tapsheet/core/model/approval-request';
import { attentionReviewSchema } from '@tapsheet/core/model/attention-review';
import { balanceAdjustmentSchema } from '@tapsheet/core/model/balance-adjustment';
import type {
  ApprovalRequestRepository,
  AttentionReviewRepository,
  BalanceAdjustmentRepository,
} from '@tapsheet/core/repositories/supervision-repositories';
import { insertRows, matchAnyOf, upsertRows, type CompanyScope } from '../queries';

const REVIEW_COLUMNS = attentionReviewSchema.keyof().options;
const ADJUSTMENT_COLUMNS = balanceAdjustmentSchema.keyof().options;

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
