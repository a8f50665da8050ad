import type {
  InboxItem,
  RejectionInput,
  RequestedChange,
  RequestEffect,
  RequestInput,
  RequestQuery,
} from '@tapsheet/core/api/approvals';
import type {
  AttentionItem,
  AttentionList,
  AttentionReviewInput,
} from '@tapsheet/core/api/attention';
import type { BalanceAdjustmentInput, CarriedBalance } from '@tapsheet/core/api/balances';
import type { ItemList } from '@tapsheet/core/api/common';
import type { MonthQuery } from '@tapsheet/core/api/months';
import type { PresenceItem } from '@tapsheet/core/api/presence';
import type { ApprovalRequest } from '@tapsheet/core/model/approval-request';
import type { BalanceAdjustment } from '@tapsheet/core/model/balance-adjustment';
import type { HttpClient } from './http-client';

export interface SupervisionApi {
  listPresence(): Promise<ItemList<PresenceItem>>;
  listRequests(query: RequestQuery): Promise<ItemList<ApprovalRequest>>;
  listInboxItems(): Promise<ItemList<InboxItem>>;
  previewRequest(change: RequestedChange): Promise<RequestEffect>;
  createRequest(input: RequestInput): Promise<ApprovalRequest>;
  approveRequest(id: string): Promise<ApprovalRequest>;
  rejectRequest(id: string, input: RejectionInput): Promise<ApprovalRequest>;
  cancelRequest(id: string): Promise<ApprovalRequest>;
  listAttentionItems(query: MonthQuery): Promise<AttentionList>;
  reviewAttentionItems(input: AttentionReviewInput): Promise<ItemList<AttentionItem>>;
  getCarriedBalance(employeeId: string): Promise<CarriedBalance>;
  adjustBalance(employeeId: string, input: BalanceAdjustmentInput): Promise<BalanceAdjustment>;
}

export function createSupervisionHttpApi(http: HttpClient): SupervisionApi {
  return {
    listPresence: () => http.get('/presence'),
    listRequests: query => http.get('/approval-requests', query),
    listInboxItems: () => http.get('/approval-requests/inbox'),
    previewRequest: change => http.post('/approval-requests/preview', change),
    createRequest: input => http.post('/approval-requests', input),
    approveRequest: id => http.post(`/approval-requests/${id}/approve`),
    rejectRequest: (id, input) => http.post(`/approval-requests/${id}/reject`, input),
    cancelRequest: id => http.post(`/approval-requests/${id}/cancel`),
    listAttentionItems: query => http.get('/attention-items', query),
    reviewAttentionItems: input => http.patch('/attention-items', input),
    getCarriedBalance: employeeId => http.get(`/employees/${employeeId}/balance`),
    adjustBalance: (employeeId, input) =>
      http.post(`/employees/${employeeId}/balance-adjustments`, input),
  };
}
