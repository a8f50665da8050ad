import { DomainError } from '../../errors';
import type { AbsenceSnapshot } from '../../model/edit-log';
import type { Employee } from '../../model/employee';
import { findOverlappingAbsence } from '../../timesheet/absence-overlap';
import type { DateRange } from '../../timesheet/date-range';
import { requireInterruptionType } from '../catalogs/interruption-types';
import type { CompanyContext } from '../context';
import { createMonthClosedError } from '../records/closed-months';
import { listChangedMonths } from './absence-changes';

/** `id` is absent while the absence is only proposed. */
type AbsenceCandidate = AbsenceSnapshot & { id?: string };

function validateDates(employee: Employee, { startDate, endDate }: DateRange): void {
  if (endDate < startDate) {
    throw new DomainError('invalidDateRange', `endDate ${endDate} precedes startDate ${startDate}`);
  }
  const { id, employedFrom, employedUntil } = employee;
  const isBeforeEmployment = employedFrom !== null && endDate < employedFrom;
  const isAfterEmployment = employedUntil !== null && employedUntil < startDate;
  if (isBeforeEmployment || isAfterEmployment) {
    throw new DomainError(
      'outsideEmployment',
      `employee "${id}" is not employed from ${startDate} to ${endDate}`,
    );
  }
}

async function requireActiveType(context: CompanyContext, id: string): Promise<void> {
  const type = await requireInterruptionType(context, id);
  if (!type.active) {
    throw new DomainError('inactiveItem', `interruption type "${id}" is inactive`);
  }
}

async function requireNoOverlap(
  { repositories }: CompanyContext,
  employeeId: string,
  absence: AbsenceCandidate,
): Promise<void> {
  const absences = await repositories.absences.list({ employeeIds: [employeeId], range: absence });
  const overlap = findOverlappingAbsence(absence, absences);
  if (overlap !== undefined) {
    const { id, startDate, endDate } = overlap;
    throw new DomainError(
      'absenceOverlap',
      `dates overlap absence "${id}" from ${startDate} to ${endDate}`,
      { absenceId: id, startDate, endDate },
    );
  }
}

/** Checks everything but rights, and writes nothing. `previous` is null for a new absence. */
export async function validateAbsence(
  context: CompanyContext,
  employee: Employee,
  absence: AbsenceCandidate,
  previous: AbsenceSnapshot | null,
): Promise<void> {
  const hasNewDates =
    absence.startDate !== previous?.startDate || absence.endDate !== previous.endDate;
  if (hasNewDates) {
    validateDates(employee, absence);
  }
  if (absence.interruptionTypeId !== previous?.interruptionTypeId) {
    await requireActiveType(context, absence.interruptionTypeId);
  }
  const [closedSummary] = await context.repositories.closedMonths.listSummaries({
    employeeIds: [employee.id],
    months: listChangedMonths(previous, absence),
  });
  if (closedSummary !== undefined) {
    throw createMonthClosedError(closedSummary.month);
  }
  await requireNoOverlap(context, employee.id, absence);
}
