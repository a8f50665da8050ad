import type { AbsenceChanges, AbsenceInput } from '../../api/absences';
import { requireFound } from '../../errors';
import type { Absence } from '../../model/absence';
import { absenceSnapshotSchema } from '../../model/edit-log';
import type { Employee } from '../../model/employee';
import type { User } from '../../model/user';
import { getMonthOfDate } from '../../timesheet/local-time';
import { requireManager } from '../access';
import {
  getNowInstant,
  runInTransaction,
  type CompanyContext,
  type UseCaseContext,
} from '../context';
import { lockEmployee } from '../employees/employee-lookups';
import { requireEditRights } from '../months/month-access';
import { requireCurrentVersion } from '../records/edit-version';
import { applyAbsenceChanges, buildNewAbsence, listChangedMonths } from './absence-changes';
import { validateAbsence } from './absence-validation';

interface AbsenceWrite {
  user: User;
  employee: Employee;
  /** Null for a new absence. */
  before: Absence | null;
  after: Absence;
  reason: string;
}

export async function requireAbsence(
  { repositories }: CompanyContext,
  id: string,
): Promise<Absence> {
  const [absence] = await repositories.absences.list({ ids: [id] });
  return requireFound(absence, 'absence', id);
}

function requireAbsenceRights({ user, employee, before, after }: AbsenceWrite): void {
  const months = listChangedMonths(before, after);
  // A write that changes no day still adds to the edit log.
  requireEditRights(user, employee, months.length > 0 ? months : [getMonthOfDate(after.endDate)]);
}

async function saveAbsence(context: CompanyContext, write: AbsenceWrite): Promise<Absence> {
  const { user, employee, before, after, reason } = write;
  await validateAbsence(context, employee, after, before);
  await context.repositories.absences.save([after]);
  await context.repositories.editLogs.insert([
    {
      id: context.createId(),
      recordId: null,
      absenceId: after.id,
      userId: user.id,
      before: before && absenceSnapshotSchema.parse(before),
      after: absenceSnapshotSchema.parse(after),
      reason,
      at: after.updatedAt,
    },
  ]);
  return after;
}

export async function createAbsence(
  context: UseCaseContext,
  input: AbsenceInput,
): Promise<Absence> {
  const user = requireManager(context.caller);
  return runInTransaction(context, async transaction => {
    const employee = await lockEmployee(transaction, input.employeeId);
    const after = buildNewAbsence({ ...input, id: context.createId() }, getNowInstant(context));
    const write = { user, employee, before: null, after, reason: input.reason };
    requireAbsenceRights(write);
    return saveAbsence(transaction, write);
  });
}

/** Changes, deletes or restores an absence. */
export async function editAbsence(
  context: UseCaseContext,
  id: string,
  changes: AbsenceChanges,
): Promise<Absence> {
  const user = requireManager(context.caller);
  const { employeeId } = await requireAbsence(context, id);
  return runInTransaction(context, async transaction => {
    const employee = await lockEmployee(transaction, employeeId);
    // Another edit may have committed while this one waited for the lock.
    const before = await requireAbsence(transaction, id);
    const after = applyAbsenceChanges(before, changes, getNowInstant(context));
    const write = { user, employee, before, after, reason: changes.reason };
    requireAbsenceRights(write);
    requireCurrentVersion(before, changes);
    return saveAbsence(transaction, write);
  });
}
