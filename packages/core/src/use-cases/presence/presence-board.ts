import { pick } from 'es-toolkit';
import type { ItemList } from '../../api/common';
import type { PresenceItem } from '../../api/presence';
import { getTermOnDate, isEmployedOnDate } from '../../model/employee';
import { toInstant } from '../../model/primitives';
import { sortBySurname } from '../../text';
import { PAIRING_MARGIN_MS } from '../../timesheet/closed-month-guard';
import { getPunchState } from '../../timesheet/punch-state';
import { canManageCentre, requireManager } from '../access';
import { getToday, type CompanyContext, type UseCaseContext } from '../context';

async function loadAbsencesByEmployeeId(
  { repositories }: CompanyContext,
  date: string,
): Promise<Map<string, PresenceItem['absence']>> {
  const absences = await repositories.absences.list({ range: { startDate: date, endDate: date } });
  return new Map(
    absences
      .filter(absence => !absence.deleted)
      .map(absence => [
        absence.employeeId,
        pick(absence, ['interruptionTypeId', 'startDate', 'endDate', 'isHalfDay']),
      ]),
  );
}

function redactItem({ employeeId, name, photoRef, centreId, state }: PresenceItem): PresenceItem {
  return {
    employeeId,
    name,
    photoRef,
    centreId,
    isManaged: false,
    state: state === 'in' ? 'in' : 'out',
    since: null,
    interruptionTypeId: null,
    absence: null,
  };
}

/** Lists everyone who is employed today, by surname. */
export async function listPresence(context: UseCaseContext): Promise<ItemList<PresenceItem>> {
  const user = requireManager(context.caller);
  const { repositories, company, clock } = context;
  const nowMs = clock.getNowMs();
  const today = getToday(context);
  const employees = (await repositories.employees.list()).filter(
    employee => employee.archivedAt === null && isEmployedOnDate(employee, today),
  );
  const recordsByEmployeeId = await repositories.records.listForTimesheets(
    employees.map(employee => employee.id),
    { fromMs: nowMs - PAIRING_MARGIN_MS, toMs: nowMs + PAIRING_MARGIN_MS },
  );
  const absencesByEmployeeId = await loadAbsencesByEmployeeId(context, today);

  const items = sortBySurname(employees).map(({ id, name, photoRef, terms }): PresenceItem => {
    const { centreId, hasOvernightShifts } = getTermOnDate(terms, today);
    const { presence, sinceMs, interruptionTypeId } = getPunchState({
      records: recordsByEmployeeId.get(id) ?? [],
      timezone: company.timezone,
      hasOvernightShifts,
      nowMs,
    });
    return {
      employeeId: id,
      name,
      photoRef,
      centreId,
      isManaged: true,
      state: presence,
      since: sinceMs === null ? null : toInstant(sinceMs),
      interruptionTypeId,
      absence: absencesByEmployeeId.get(id) ?? null,
    };
  });
  return {
    items: items.map(item => (canManageCentre(user, item.centreId) ? item : redactItem(item))),
  };
}
