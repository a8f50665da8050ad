import type { ItemList } from '../../api/common';
import type { EditLogView } from '../../api/record-edits';
import { getLocalMonth } from '../../timesheet/local-time';
import { getAbsence } from '../absences/absence-queries';
import type { CompanyContext, UseCaseContext } from '../context';
import { requireReadableEmployee } from '../months/month-access';
import { addUserNames } from '../users/user-names';
import { requireRecord } from './record-edits';

async function listEdits(
  context: CompanyContext,
  recordOrAbsenceId: string,
): Promise<ItemList<EditLogView>> {
  const editLogs = await context.repositories.editLogs.list([recordOrAbsenceId]);
  return { items: await addUserNames(context, editLogs) };
}

/** Oldest first. */
export async function listRecordEdits(
  context: UseCaseContext,
  id: string,
): Promise<ItemList<EditLogView>> {
  const { employeeId, at } = await requireRecord(context, id);
  const month = getLocalMonth(Date.parse(at), context.company.timezone);
  await requireReadableEmployee(context, employeeId, [month]);
  return listEdits(context, id);
}

/** Oldest first. */
export async function listAbsenceEdits(
  context: UseCaseContext,
  id: string,
): Promise<ItemList<EditLogView>> {
  const absence = await getAbsence(context, id);
  return listEdits(context, absence.id);
}
