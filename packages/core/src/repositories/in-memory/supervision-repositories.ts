import { sortBy } from 'es-toolkit';
import { includesDate } from '../../timesheet/date-range';
import type {
  ApprovalRequestRepository,
  AttentionReviewRepository,
  BalanceAdjustmentRepository,
} from '../supervision-repositories';
import { matchAnyOf } from './filters';
import { putRowsById, type TableProvider } from './tables';

export function createApprovalRequestRepository(
  getTable: TableProvider,
): ApprovalRequestRepository {
  const table = getTable('approvalRequests');
  return {
    list: async ({ ids, employeeIds, states }) =>
      sortBy(table.listRows(), ['createdAt'])
        .filter(matchAnyOf('id', ids))
        .filter(matchAnyOf('employeeId', employeeIds))
        .filter(matchAnyOf('state', states)),
    save: async requests => putRowsById(table, requests),
  };
}

export function createAttentionReviewRepository(
  getTable: TableProvider,
): AttentionReviewRepository {
  const table = getTable('attentionReviews');
  return {
    list: async range => table.listRows().filter(({ date }) => includesDate(range, date)),
    save: async reviews => reviews.forEach(review => table.putRow(review.itemKey, review)),
    remove: async itemKeys => itemKeys.forEach(itemKey => table.removeRow(itemKey)),
  };
}

export function createBalanceAdjustmentRepository(
  getTable: TableProvider,
): BalanceAdjustmentRepository {
  const table = getTable('balanceAdjustments');
  return {
    list: async employeeId =>
      sortBy(table.listRows(), ['at']).filter(adjustment => adjustment.employeeId === employeeId),
    insert: async adjustments => putRowsById(table, adjustments),
  };
}
