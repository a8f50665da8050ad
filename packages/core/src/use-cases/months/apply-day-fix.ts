import type { DayFixRequest, EditStep } from '../../api/day-fixes';
import type { EmployeeMonth } from '../../api/months';
import { DomainError } from '../../errors';
import { getMonthOfDate } from '../../timesheet/local-time';
import { createAbsence, editAbsence, requireAbsence } from '../absences/absence-edits';
import { requireManager } from '../access';
import { runInTransaction, type UseCaseContext } from '../context';
import { lockEmployee } from '../employees/employee-lookups';
import { addManualRecord, editRecord, requireRecord } from '../records/record-edits';
import { getEmployeeMonth } from './employee-month';
import { requireEditRights } from './month-access';

function requireOwner(item: { id: string; employeeId: string }, employeeId: string): void {
  if (item.employeeId !== employeeId) {
    throw new DomainError('notFound', `employee "${employeeId}" has no item "${item.id}"`);
  }
}

async function applyStep(
  context: UseCaseContext,
  employeeId: string,
  step: EditStep,
  reason: string,
): Promise<unknown> {
  switch (step.kind) {
    case 'addRecord':
      return addManualRecord(context, { ...step, employeeId, reason });
    case 'addAbsence':
      return createAbsence(context, { ...step, employeeId, reason });
    case 'editRecord':
      requireOwner(await requireRecord(context, step.id), employeeId);
      return editRecord(context, step.id, { ...step, reason });
    case 'editAbsence':
      requireOwner(await requireAbsence(context, step.id), employeeId);
      return editAbsence(context, step.id, { ...step, reason });
  }
}

/**
 * Applies all steps or none, and returns the month. Throws `staleEdit` when the day no longer has
 * the flag, so that two supervisors cannot both add the same departure.
 */
export async function applyDayFix(
  context: UseCaseContext,
  employeeId: string,
  { date, flag, steps, reason }: DayFixRequest,
): Promise<EmployeeMonth> {
  const user = requireManager(context.caller);
  const month = getMonthOfDate(date);
  return runInTransaction(context, async transaction => {
    requireEditRights(user, await lockEmployee(transaction, employeeId), [month]);
    const { days } = await getEmployeeMonth(transaction, employeeId, month);
    if (!days.some(day => day.date === date && day.flags.includes(flag))) {
      throw new DomainError('staleEdit', `day ${date} no longer has the flag ${flag}`);
    }
    for (const step of steps) {
      await applyStep(transaction, employeeId, step, reason);
    }
    return getEmployeeMonth(transaction, employeeId, month);
  });
}
