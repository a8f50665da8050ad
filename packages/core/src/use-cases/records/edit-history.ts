import { uniq } from 'es-toolkit';
import type { ItemList } from '../../api/common';
import type { EditLogView } from '../../api/record-edits';
import { requireFound } from '../../errors';
import { getLocalMonth } from '../../timesheet/local-time';
import { getAbsence } from '../absences/absence-queries';
import type { CompanyContext, UseCaseContext } from '../context';
import { requireReadRights } from '../months/month-access';
import { requireRecord } from './record-edits';

async function listEdits(
  { repositories }: CompanyContext,
  recordOrAbsenceId: string,
): Promise<ItemList<EditLogView>> {
  const logs = await repositories.editLogs.list([recordOrAbsenceId]);
  const users = await repositories.users.list({ ids: uniq(logs.map(log => log.userId)) });
  const namesById = new Map(users.map(user => [user.id, user.name]));
  return {
    items: logs.map(log => ({
      ...log,
      userName: requireFound(namesById.get(log.userId), 'user', log.userId),
    })),
  };
}

/** Oldest first. */
export async function listRecordEdits(
  context: UseCaseContext,
  id: string,
): Promise<ItemList<EditLogView>> {
  const { employeeId, at } = await requireRecord(context, id);
  const month = getLocalMonth(Date.parse(at), context.company.timezone);
  await requireReadRights(context, employeeId, [month]);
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
