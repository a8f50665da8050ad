import { groupBy, mapValues, sortBy, uniq, uniqBy } from 'es-toolkit';
import type { Absence } from '../../model/absence';
import type { DateRange } from '../../repositories/attendance-repositories';
import { addDays } from '../../timesheet/local-time';
import type { CompanyContext } from '../context';

export type AbsenceSpan = Pick<
  Absence,
  'interruptionTypeId' | 'startDate' | 'endDate' | 'isHalfDay'
>;

export function coversDay(
  { startDate, endDate }: AbsenceSpan,
  { date }: { date: string },
): boolean {
  return startDate <= date && date <= endDate;
}

function isContinuedBy(span: AbsenceSpan, absence: Absence): boolean {
  return (
    span.interruptionTypeId === absence.interruptionTypeId &&
    !span.isHalfDay &&
    !absence.isHalfDay &&
    addDays(span.endDate, 1) === absence.startDate
  );
}

function joinAbsences(absences: Absence[]): AbsenceSpan[] {
  const spans: AbsenceSpan[] = [];
  for (const absence of sortBy(absences, ['startDate'])) {
    const lastSpan = spans.at(-1);
    if (lastSpan && isContinuedBy(lastSpan, absence)) {
      lastSpan.endDate = absence.endDate;
    } else {
      spans.push({ ...absence });
    }
  }
  return spans;
}

/**
 * Returns, by employee id, the absences that overlap `range`. Consecutive whole-day absences of one
 * type are joined, so an illness that was entered month by month keeps its real first day.
 */
export async function loadAbsenceSpans(
  { repositories }: CompanyContext,
  employeeIds: string[],
  { startDate, endDate }: DateRange,
): Promise<Record<string, AbsenceSpan[]>> {
  const range = { startDate, endDate: addDays(endDate, 1) };
  const nearbyAbsences = await repositories.absences.list({ employeeIds, range });
  const openingAbsences = nearbyAbsences.filter(absence => absence.startDate <= startDate);
  const history = await repositories.absences.list({
    employeeIds: uniq(openingAbsences.map(absence => absence.employeeId)),
  });
  const absences = uniqBy([...nearbyAbsences, ...history], absence => absence.id).filter(
    absence => !absence.deleted,
  );
  return mapValues(
    groupBy(absences, absence => absence.employeeId),
    group =>
      joinAbsences(group).filter(span => span.startDate <= endDate && startDate <= span.endDate),
  );
}
