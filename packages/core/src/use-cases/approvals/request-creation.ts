import { pick } from 'es-toolkit';
import type {
  AbsenceChange,
  CorrectionChange,
  RequestedChange,
  RequestEffect,
  RequestInput,
} from '../../api/approvals';
import type { RecordChanges } from '../../api/record-edits';
import { DomainError } from '../../errors';
import type { ApprovalRequest } from '../../model/approval-request';
import type { Employee } from '../../model/employee';
import { findOverlappingAbsence } from '../../timesheet/absence-overlap';
import { addDays } from '../../timesheet/local-time';
import { validateAbsence } from '../absences/absence-validation';
import { requireOwnEmployeeId } from '../access';
import {
  getNowInstant,
  runInTransaction,
  type CompanyContext,
  type UseCaseContext,
} from '../context';
import { lockEmployee, requireEmployee } from '../employees/employee-lookups';
import { requireOpenMonthsForEdit } from '../records/closed-months';
import { requireCurrentVersion } from '../records/edit-version';
import { applyRecordChanges, buildManualRecord } from '../records/record-changes';
import { requireRecord } from '../records/record-edits';
import { validateRecord } from '../records/record-validation';
import { calculateEffect, loadEffectInputs, type Proposal } from './request-effects';

/** Bounds the months that the inbox counts for one request. */
const MAX_REQUEST_DAYS = 366;

async function validateAbsenceChange(
  context: CompanyContext,
  employee: Employee,
  change: AbsenceChange,
): Promise<Proposal> {
  const { startDate, endDate } = change;
  if (endDate >= addDays(startDate, MAX_REQUEST_DAYS)) {
    throw new DomainError(
      'requestTooLong',
      `a request must cover at most ${MAX_REQUEST_DAYS} days, received ${startDate} to ${endDate}`,
    );
  }
  await validateAbsence(context, employee, { ...change, deleted: false }, null);
  return { change, employee, currentRecord: null };
}

/** Returns the edit that `change` makes to the record that it names. */
export function toRecordChanges(change: CorrectionChange): Omit<RecordChanges, 'reason'> {
  return change.deleted ? { deleted: true } : pick(change, ['type', 'at', 'interruptionTypeId']);
}

async function validateCorrectionChange(
  context: CompanyContext,
  employee: Employee,
  change: CorrectionChange,
): Promise<Proposal> {
  const before = change.recordId === null ? null : await requireRecord(context, change.recordId);
  if (before !== null) {
    if (before.employeeId !== employee.id) {
      throw new DomainError('forbidden', `record "${before.id}" belongs to another employee`);
    }
    requireCurrentVersion(before, {});
  } else if (change.deleted) {
    throw new DomainError('invalidInput', 'recordId is required when deleted is true');
  }
  const now = getNowInstant(context);
  const after = before
    ? applyRecordChanges(before, toRecordChanges(change), now)
    : buildManualRecord({ ...change, id: context.createId(), employeeId: employee.id }, now);
  await requireOpenMonthsForEdit(context, { employee, before, after });
  await validateRecord(context, employee, after, before);
  const { type, at, interruptionTypeId } = after;
  return { change: { ...change, type, at, interruptionTypeId }, employee, currentRecord: before };
}

/** Applies the checks of the edit that an approval would make now. */
function validateChange(
  context: CompanyContext,
  employee: Employee,
  change: RequestedChange,
): Promise<Proposal> {
  return change.kind === 'absence'
    ? validateAbsenceChange(context, employee, change)
    : validateCorrectionChange(context, employee, change);
}

function findConflictingRequest(
  change: RequestedChange,
  openRequests: ApprovalRequest[],
): ApprovalRequest | undefined {
  if (change.kind === 'absence') {
    const absenceRequests = openRequests.filter(request => request.kind === 'absence');
    return findOverlappingAbsence(change, absenceRequests);
  }
  return openRequests
    .filter(request => request.kind === 'correction')
    .find(
      ({ recordId, type, at }) =>
        (recordId !== null && recordId === change.recordId) ||
        (type === change.type && at === change.at),
    );
}

/** Returns what the caller's request would do to their hours. Writes nothing. */
export async function previewRequest(
  context: UseCaseContext,
  change: RequestedChange,
): Promise<RequestEffect> {
  const employee = await requireEmployee(context, requireOwnEmployeeId(context.caller));
  const proposal = await validateChange(context, employee, change);
  return calculateEffect(proposal, await loadEffectInputs(context, [proposal]));
}

export function createRequest(
  context: UseCaseContext,
  input: RequestInput,
): Promise<ApprovalRequest> {
  return runInTransaction(context, async transaction => {
    const { approvalRequests } = transaction.repositories;
    const employee = await lockEmployee(transaction, requireOwnEmployeeId(context.caller));
    const { change } = await validateChange(transaction, employee, input);
    const conflictingRequest = findConflictingRequest(
      change,
      await approvalRequests.list({ employeeIds: [employee.id], states: ['open'] }),
    );
    if (conflictingRequest !== undefined) {
      throw new DomainError(
        'requestAlreadyOpen',
        `open request "${conflictingRequest.id}" covers the same record or days`,
      );
    }
    const request: ApprovalRequest = {
      ...change,
      id: context.createId(),
      employeeId: employee.id,
      reason: input.reason,
      state: 'open',
      createdAt: getNowInstant(context),
      decidedAt: null,
      decidedByUserId: null,
      decisionNote: null,
    };
    await approvalRequests.save([request]);
    return request;
  });
}
