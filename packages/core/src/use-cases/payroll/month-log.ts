import type { MonthLogEntry, MonthScope } from '../../api/payroll';
import type { MonthEvent } from '../../model/month-event';
import { requireUser } from '../access';
import { getNowInstant, type CompanyContext, type UseCaseContext } from '../context';
import { addUserNames } from '../users/user-names';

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
  context: CompanyContext,
  scope: MonthScope,
): Promise<MonthLogEntry[]> {
  const { repositories } = context;
  const events = (await repositories.monthEvents.list(scope.month)).filter(
    ({ centreId }) => scope.centreId === null || centreId === null || centreId === scope.centreId,
  );
  const namedEvents = await addUserNames(context, events);
  const centres = await repositories.centres.list();
  return namedEvents.reverse().map(event => ({
    ...event,
    centreName: centres.find(centre => centre.id === event.centreId)?.name ?? null,
  }));
}
