import { compact, pick } from 'es-toolkit';
import type { InboxItem, RequestQuery } from '../../api/approvals';
import type { ItemList } from '../../api/common';
import type { ApprovalRequest } from '../../model/approval-request';
import type { Employee } from '../../model/employee';
import { canManageCentre, canReadAttendance, requireManager, requireUser } from '../access';
import type { CompanyContext, UseCaseContext } from '../context';
import { loadEmployeeLookup } from '../employees/employee-lookups';
import { listAbsentColleagues, loadPlannedAbsences } from './absent-colleagues';
import { calculateEffect, loadEffectInputs } from './request-effects';
import { findRefusalCode, listChangeCentreIds } from './request-rights';

interface RequestEntry {
  request: ApprovalRequest;
  employee: Employee;
  centreIds: string[];
}

async function loadEntries(
  context: CompanyContext,
  { employeeId, state }: RequestQuery,
): Promise<RequestEntry[]> {
  const requests = await context.repositories.approvalRequests.list({
    employeeIds: employeeId ? [employeeId] : undefined,
    states: state && [state],
  });
  const getEmployee = await loadEmployeeLookup(context, requests);
  return requests.map(request => {
    const employee = getEmployee(request.employeeId);
    const centreIds = listChangeCentreIds(request, employee, context.company.timezone);
    return { request, employee, centreIds };
  });
}

/** Lists the caller's own requests and those of their centres, newest first. */
export async function listRequests(
  context: UseCaseContext,
  query: RequestQuery,
): Promise<ItemList<ApprovalRequest>> {
  const user = requireUser(context.caller);
  const entries = (await loadEntries(context, query)).filter(({ employee, centreIds }) =>
    centreIds.some(centreId => canReadAttendance(user, employee.id, centreId)),
  );
  return { items: entries.map(entry => entry.request).reverse() };
}

function getRecordId({ request }: RequestEntry): string | null {
  return request.kind === 'correction' ? request.recordId : null;
}

/** Lists the open requests of the caller's centres, oldest first, with what a decision needs. */
export async function listInboxItems(context: UseCaseContext): Promise<ItemList<InboxItem>> {
  const user = requireManager(context.caller);
  const isManaged = (centreId: string): boolean => canManageCentre(user, centreId);
  const openEntries = await loadEntries(context, { state: 'open' });
  const entries = openEntries.filter(entry => entry.centreIds.some(isManaged));
  const records = await context.repositories.records.list({
    ids: compact(entries.map(getRecordId)),
  });
  const proposals = entries.map(entry => ({
    ...entry,
    change: entry.request,
    currentRecord: records.find(record => record.id === getRecordId(entry)) ?? null,
  }));
  const effectInputs = await loadEffectInputs(context, proposals);
  const plannedAbsences = await loadPlannedAbsences(
    context,
    entries.map(entry => entry.request),
  );

  const items: InboxItem[] = [];
  for (const proposal of proposals) {
    const { request, employee, centreIds, currentRecord } = proposal;
    items.push({
      request,
      employeeName: employee.name,
      photoRef: employee.photoRef,
      refusalCode: await findRefusalCode(context, employee.id, centreIds),
      currentRecord: currentRecord && pick(currentRecord, ['type', 'at', 'interruptionTypeId']),
      effect: calculateEffect(proposal, effectInputs),
      absentColleagues: listAbsentColleagues(request, centreIds.filter(isManaged), plannedAbsences),
    });
  }
  return { items };
}
