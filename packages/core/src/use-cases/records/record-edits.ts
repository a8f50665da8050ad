import type { ManualRecordInput, RecordChanges } from '../../api/record-edits';
import { requireFound } from '../../errors';
import { recordSnapshotSchema } from '../../model/edit-log';
import type { Employee } from '../../model/employee';
import type { AttendanceRecord } from '../../model/record';
import { getLocalMonth } from '../../timesheet/local-time';
import { requireManager } from '../access';
import {
  getNowInstant,
  runInTransaction,
  type CompanyContext,
  type UseCaseContext,
} from '../context';
import { lockEmployee } from '../employees/employee-lookups';
import { requireEditRights } from '../months/month-access';
import { requireOpenMonthsForEdit, type RecordEdit } from './closed-months';
import { requireCurrentVersion } from './edit-version';
import { applyRecordChanges, buildManualRecord } from './record-changes';
import { validateRecord } from './record-validation';

interface RecordWrite extends RecordEdit {
  reason: string;
}

export async function requireRecord(
  { repositories }: CompanyContext,
  id: string,
): Promise<AttendanceRecord> {
  const [record] = await repositories.records.list({ ids: [id] });
  return requireFound(record, 'record', id);
}

function requireRecordRights(
  context: UseCaseContext,
  employee: Employee,
  instants: string[],
): void {
  const months = instants.map(at => getLocalMonth(Date.parse(at), context.company.timezone));
  requireEditRights(requireManager(context.caller), employee, months);
}

/** Every refusal precedes the first write, so an enclosing transaction can continue after one. */
async function saveRecord(context: UseCaseContext, write: RecordWrite): Promise<AttendanceRecord> {
  const { records, editLogs } = context.repositories;
  const { employee, before, after, reason } = write;
  await requireOpenMonthsForEdit(context, write);
  await validateRecord(context, employee, after, before);
  await (before === null ? records.insert([after]) : records.update(after));
  await editLogs.insert([
    {
      id: context.createId(),
      recordId: after.id,
      absenceId: null,
      userId: requireManager(context.caller).id,
      before: before && recordSnapshotSchema.parse(before),
      after: recordSnapshotSchema.parse(after),
      reason,
      at: after.updatedAt,
    },
  ]);
  return after;
}

export async function addManualRecord(
  context: UseCaseContext,
  input: ManualRecordInput,
): Promise<AttendanceRecord> {
  requireManager(context.caller);
  return runInTransaction(context, async transaction => {
    const employee = await lockEmployee(transaction, input.employeeId);
    requireRecordRights(transaction, employee, [input.at]);
    const id = input.id ?? transaction.createId();
    const after = buildManualRecord({ ...input, id }, getNowInstant(transaction));
    return saveRecord(transaction, { employee, before: null, after, reason: input.reason });
  });
}

/** Changes, deletes or restores a record. A `reason` alone confirms it. */
export async function editRecord(
  context: UseCaseContext,
  id: string,
  changes: RecordChanges,
): Promise<AttendanceRecord> {
  requireManager(context.caller);
  const { employeeId } = await requireRecord(context, id);
  return runInTransaction(context, async transaction => {
    const employee = await lockEmployee(transaction, employeeId);
    // Another edit may have committed while this one waited for the lock.
    const before = await requireRecord(transaction, id);
    const after = applyRecordChanges(before, changes, getNowInstant(transaction));
    requireRecordRights(transaction, employee, [before.at, after.at]);
    requireCurrentVersion(before, changes);
    return saveRecord(transaction, { employee, before, after, reason: changes.reason });
  });
}
