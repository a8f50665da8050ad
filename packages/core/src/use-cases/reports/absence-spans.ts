import { groupBy, sortBy, uniq, uniqBy } from 'es-toolkit';
import type { Absence } from '../../model/absence';
import { toInstant } from '../../model/primitives';
import { hasCommonDate, type DateRange } from '../../timesheet/date-range';
import { addDays, DAY_MS, getLocalDate, toEpochMs } from '../../timesheet/local-time';
import { compareRecords } from '../../timesheet/timesheet-record';
import type { CompanyContext } from '../context';

export type AbsenceSpan = Pick<
  Absence,
  'employeeId' | 'interruptionTypeId' | 'startDate' | 'endDate' | 'isHalfDay'
>;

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

/** Starts a whole-day span a day earlier when the employee left on that interruption then. */
async function includePunchedStarts(
  { company: { timezone }, repositories }: CompanyContext,
  spans: AbsenceSpan[],
): Promise<AbsenceSpan[]> {
  const starts = spans.map(({ employeeId, startDate }) => ({
    employeeId,
    at: toInstant(toEpochMs(startDate, '00:00', timezone)),
  }));
  const records = (await repositories.records.listNear(starts, DAY_MS)).sort(compareRecords);
  const recordsByEmployeeId = groupBy(records, record => record.employeeId);
  return spans.map(span => {
    const previousDate = addDays(span.startDate, -1);
    const lastRecord = (recordsByEmployeeId[span.employeeId] ?? [])
      .filter(({ type }) => type !== 'departure')
      .filter(({ at }) => getLocalDate(Date.parse(at), timezone) === previousDate)
      .at(-1);
    const isPunched =
      lastRecord?.type === 'interruptionStart' &&
      lastRecord.interruptionTypeId === span.interruptionTypeId;
    return isPunched && !span.isHalfDay ? { ...span, startDate: previousDate } : span;
  });
}

/**
 * Returns, by employee id, the absences that overlap `range`. Consecutive whole-day absences of one
 * type are joined, so an illness that was entered month by month keeps its real first day.
 */
export async function loadAbsenceSpans(
  context: CompanyContext,
  employeeIds: string[],
  { startDate, endDate }: DateRange,
): Promise<Record<string, AbsenceSpan[]>> {
  const { repositories } = context;
  const range = { startDate, endDate: addDays(endDate, 1) };
  const nearbyAbsences = await repositories.absences.list({ employeeIds, range });
  const openingAbsences = nearbyAbsences.filter(absence => absence.startDate <= startDate);
  const history = await repositories.absences.list({
    employeeIds: uniq(openingAbsences.map(absence => absence.employeeId)),
  });
  const absences = uniqBy([...nearbyAbsences, ...history], absence => absence.id).filter(
    absence => !absence.deleted,
  );
  const joinedSpans = Object.values(groupBy(absences, absence => absence.employeeId))
    .flatMap(joinAbsences)
    .filter(span => hasCommonDate(span, range));
  const spans = await includePunchedStarts(context, joinedSpans);
  return groupBy(
    spans.filter(span => span.startDate <= endDate),
    span => span.employeeId,
  );
}
