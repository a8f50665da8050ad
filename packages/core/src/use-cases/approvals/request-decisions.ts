import type { RejectionInput } from '../../api/approvals';
import { DomainError, requireFound } from '../../errors';
import type { ApprovalRequest } from '../../model/approval-request';
import type { Employee } from '../../model/employee';
import { createAbsence } from '../absences/absence-edits';
import { requireManager, requireUser } from '../access';
import {
  getNowInstant,
  runInTransaction,
  type CompanyContext,
  type UseCaseContext,
} from '../context';
import { lockEmployee } from '../employees/employee-lookups';
import { addManualRecord, editRecord } from '../records/record-edits';
import { toRecordChanges } from './request-creation';
import { findRefusalCode, listChangeCentreIds } from './request-rights';

async function requireRequest(
  { repositories }: CompanyContext,
  id: string,
): Promise<ApprovalRequest> {
  const [request] = await repositories.approvalRequests.list({ ids: [id] });
  return requireFound(request, 'approval request', id);
}

/** The employee's lock serializes decisions, so the request is read again once it is held. */
async function lockRequest(
  transaction: CompanyContext,
  id: string,
): Promise<{ request: ApprovalRequest; employee: Employee }> {
  const { employeeId } = await requireRequest(transaction, id);
  const employee = await lockEmployee(transaction, employeeId);
  return { request: await requireRequest(transaction, id), employee };
}

async function lockRequestForDecision(
  transaction: UseCaseContext,
  id: string,
): Promise<ApprovalRequest> {
  const user = requireManager(transaction.caller);
  const { request, employee } = await lockRequest(transaction, id);
  const centreIds = listChangeCentreIds(request, employee, transaction.company.timezone);
  const refusalCode = await findRefusalCode(transaction, employee.id, centreIds);
  if (refusalCode !== null) {
    throw new DomainError(refusalCode, `user "${user.id}" may not decide request "${id}"`);
  }
  return request;
}

async function closeRequest(
  transaction: UseCaseContext,
  request: ApprovalRequest,
  decision: Pick<ApprovalRequest, 'state' | 'decisionNote'>,
): Promise<ApprovalRequest> {
  if (request.state !== 'open') {
    throw new DomainError(
      'requestAlreadyDecided',
      `state of request "${request.id}" must be open, received ${request.state}`,
    );
  }
  const closedRequest = {
    ...request,
    ...decision,
    decidedAt: getNowInstant(transaction),
    decidedByUserId: requireUser(transaction.caller).id,
  };
  await transaction.repositories.approvalRequests.save([closedRequest]);
  return closedRequest;
}

function applyRequest(transaction: UseCaseContext, request: ApprovalRequest): Promise<unknown> {
  if (request.kind === 'absence') {
    return createAbsence(transaction, request);
  }
  const { employeeId, type, at, interruptionTypeId, reason } = request;
  return request.recordId === null
    ? addManualRecord(transaction, { employeeId, type, at, interruptionTypeId, reason })
    : editRecord(transaction, request.recordId, { ...toRecordChanges(request), reason });
}

/**
 * Makes the audited edit in the caller's name. When the edit is refused, the request stays open.
 */
export function approveRequest(context: UseCaseContext, id: string): Promise<ApprovalRequest> {
  return runInTransaction(context, async transaction => {
    const request = await closeRequest(transaction, await lockRequestForDecision(transaction, id), {
      state: 'approved',
      decisionNote: null,
    });
    await applyRequest(transaction, request);
    return request;
  });
}

export function rejectRequest(
  context: UseCaseContext,
  id: string,
  { note }: RejectionInput,
): Promise<ApprovalRequest> {
  return runInTransaction(context, async transaction => {
    const request = await lockRequestForDecision(transaction, id);
    return closeRequest(transaction, request, { state: 'rejected', decisionNote: note ?? null });
  });
}

export function cancelRequest(context: UseCaseContext, id: string): Promise<ApprovalRequest> {
  return runInTransaction(context, async transaction => {
    const user = requireUser(transaction.caller);
    const { request } = await lockRequest(transaction, id);
    if (request.employeeId !== user.employeeId) {
      throw new DomainError('forbidden', `user "${user.id}" did not make request "${id}"`);
    }
    return closeRequest(transaction, request, { state: 'cancelled', decisionNote: null });
  });
}
