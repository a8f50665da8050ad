import type { ItemList } from '../../api/common';
import type { RejectedRecordView } from '../../api/records';
import { DomainError, requireFound } from '../../errors';
import type { Employee } from '../../model/employee';
import type { AttendanceRecord, RejectedRecord } from '../../model/record';
import { compareRecords } from '../../timesheet/timesheet-record';
import { requireAdmin } from '../access';
import { getNowInstant, runInTransaction, type UseCaseContext } from '../context';
import { loadEmployeeLookup, lockEmployee } from '../employees/employee-lookups';
import { findPunchConflicts, loadPunchHistory } from './punch-history';
import { requirePastTime } from './punch-validator';

/** The rejected punches that await a decision, in time order. */
export async function listRejectedRecords(
  context: UseCaseContext,
): Promise<ItemList<RejectedRecordView>> {
  requireAdmin(context.caller);
  const rejections = await context.repositories.rejectedRecords.list({ states: ['open'] });
  const records = rejections.map(rejection => rejection.record);
  const getEmployee = await loadEmployeeLookup(context, records);
  const items = rejections.map(rejection => ({
    ...rejection,
    employeeName: getEmployee(rejection.record.employeeId).name,
  }));
  return { items: items.sort((a, b) => compareRecords(a.record, b.record)) };
}

async function requireRejection(context: UseCaseContext, id: string): Promise<RejectedRecord> {
  const [rejection] = await context.repositories.rejectedRecords.list({ ids: [id] });
  return requireFound(rejection, 'rejected record', id);
}

async function storeRejectedPunch(
  transaction: UseCaseContext,
  employee: Employee,
  punch: AttendanceRecord,
): Promise<void> {
  const conflicts = await findPunchConflicts(transaction, [punch]);
  const history = await loadPunchHistory(transaction, [punch], conflicts);
  const [storedRecord] = await transaction.repositories.records.list({ ids: [punch.id] });
  if (storedRecord || history.isDuplicate(punch)) {
    return;
  }
  requirePastTime(punch, transaction.clock.getNowMs());
  history.requireOpenMonth(punch, employee);
  const updatedAt = getNowInstant(transaction);
  await transaction.repositories.records.insert([{ ...punch, updatedAt }]);
}

async function decideRejection(
  context: UseCaseContext,
  id: string,
  state: 'applied' | 'dismissed',
): Promise<RejectedRecord> {
  requireAdmin(context.caller);
  const { employeeId } = (await requireRejection(context, id)).record;
  return runInTransaction(context, async transaction => {
    const employee = await lockEmployee(transaction, employeeId);
    // A retry or another decision may have committed during the wait for the lock.
    const rejection = await requireRejection(transaction, id);
    if (rejection.state === state) {
      return rejection;
    }
    if (rejection.state !== 'open') {
      throw new DomainError('staleEdit', `rejected record "${id}" is already ${rejection.state}`);
    }
    if (state === 'applied') {
      await storeRejectedPunch(transaction, employee, rejection.record);
    }
    const decidedRejection = { ...rejection, state };
    await transaction.repositories.rejectedRecords.save([decidedRejection]);
    return decidedRejection;
  });
}

/** Overrides `employeeArchived`. A closed month must be reopened, and a future time must pass. */
export function applyRejectedRecord(context: UseCaseContext, id: string): Promise<RejectedRecord> {
  return decideRejection(context, id, 'applied');
}

export function dismissRejectedRecord(
  context: UseCaseContext,
  id: string,
): Promise<RejectedRecord> {
  return decideRejection(context, id, 'dismissed');
}
