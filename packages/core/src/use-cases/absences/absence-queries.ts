import { keyBy } from 'es-toolkit';
import type { AbsenceQuery } from '../../api/absences';
import type { ItemList } from '../../api/common';
import type { Absence } from '../../model/absence';
import { getMonthDateRange } from '../../timesheet/local-time';
import { requireUser } from '../access';
import type { UseCaseContext } from '../context';
import { requireEmployee } from '../employees/employee-lookups';
import { canReadMonth, requireReadableEmployee } from '../months/month-access';
import { listAbsenceMonths } from './absence-changes';
import { requireAbsence } from './absence-edits';

/** Lists the absences that the caller may read, by `startDate` and without deleted ones. */
export async function listAbsences(
  context: UseCaseContext,
  { employeeId, month }: AbsenceQuery,
): Promise<ItemList<Absence>> {
  const user = requireUser(context.caller);
  const employees =
    employeeId === undefined
      ? await context.repositories.employees.list()
      : [await requireEmployee(context, employeeId)];
  const employeesById = keyBy(employees, employee => employee.id);
  const absences = await context.repositories.absences.list({
    employeeIds: Object.keys(employeesById),
    range: month === undefined ? undefined : getMonthDateRange(month),
  });

  function canReadAbsence(absence: Absence): boolean {
    const employee = employeesById[absence.employeeId];
    return (
      employee !== undefined &&
      listAbsenceMonths(absence).some(absenceMonth => canReadMonth(user, employee, absenceMonth))
    );
  }

  return { items: absences.filter(absence => !absence.deleted && canReadAbsence(absence)) };
}

export async function getAbsence(context: UseCaseContext, id: string): Promise<Absence> {
  const absence = await requireAbsence(context, id);
  await requireReadableEmployee(context, absence.employeeId, listAbsenceMonths(absence));
  return absence;
}
