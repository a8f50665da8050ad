import { keyBy, uniq } from 'es-toolkit';
import type { MonthLogEntry, MonthScope } from '../../api/payroll';
import { requireFound } from '../../errors';
import type { MonthEvent } from '../../model/month-event';
import { requireUser } from '../access';
import { getNowInstant, type CompanyContext, type UseCaseContext } from '../context';

export async function logMonthEvent(
  context: UseCaseContext,
  { month, centreId }: MonthScope,
  action: MonthEvent['action'],
): Promise<MonthEvent> {
  const userId = requireUser(context.caller).id;
  const event = {
    id: context.createId(),
    month,
    centreId,
    action,
    userId,
    at: getNowInstant(context),
  };
  await context.repositories.monthEvents.insert([event]);
  return event;
}

/** Newest first. A centre's log includes the events of the whole company. */
export async function loadMonthLog(
  { repositories }: CompanyContext,
  scope: MonthScope,
): Promise<MonthLogEntry[]> {
  const events = (await repositories.monthEvents.list(scope.month)).filter(
    ({ centreId }) => scope.centreId === null || centreId === null || centreId === scope.centreId,
  );
  const users = await repositories.users.list({ ids: uniq(events.map(event => event.userId)) });
  const usersById = keyBy(users, user => user.id);
  const centres = await repositories.centres.list();
  return events.reverse().map(event => ({
    ...event,
    userName: requireFound(usersById[event.userId], 'user', event.userId).name,
    centreName: centres.find(centre => centre.id === event.centreId)?.name ?? null,
  }));
}
