import { compact, isEqual, uniq } from 'es-toolkit';
import type { AbsenceChanges, AbsenceInput } from '../../api/absences';
import type { Absence } from '../../model/absence';
import type { AbsenceSnapshot } from '../../model/edit-log';
import type { DateRange } from '../../timesheet/date-range';
import { getMonthDateRange, getMonthOfDate, listMonths } from '../../timesheet/local-time';

export function buildNewAbsence(
  input: Omit<AbsenceInput, 'reason'> & { id: string },
  now: string,
): Absence {
  const { id, employeeId, interruptionTypeId, startDate, endDate, isHalfDay = false } = input;
  return {
    id,
    employeeId,
    interruptionTypeId,
    startDate,
    endDate,
    isHalfDay,
    deleted: false,
    version: 1,
    updatedAt: now,
  };
}

export function applyAbsenceChanges(
  absence: Absence,
  changes: Omit<AbsenceChanges, 'reason'>,
  now: string,
): Absence {
  return {
    ...absence,
    interruptionTypeId: changes.interruptionTypeId ?? absence.interruptionTypeId,
    startDate: changes.startDate ?? absence.startDate,
    endDate: changes.endDate ?? absence.endDate,
    isHalfDay: changes.isHalfDay ?? absence.isHalfDay,
    deleted: changes.deleted ?? absence.deleted,
    version: absence.version + 1,
    updatedAt: now,
  };
}

export function listAbsenceMonths({ startDate, endDate }: DateRange): string[] {
  return listMonths(getMonthOfDate(startDate), getMonthOfDate(endDate));
}

/** Returns the part of `absence` that lies in `month`, or null when none does. */
function clipToMonth(absence: AbsenceSnapshot | null, month: string): AbsenceSnapshot | null {
  if (absence === null || absence.deleted) {
    return null;
  }
  const bounds = getMonthDateRange(month);
  const { interruptionTypeId, isHalfDay, deleted } = absence;
  const startDate = absence.startDate > bounds.startDate ? absence.startDate : bounds.startDate;
  const endDate = absence.endDate < bounds.endDate ? absence.endDate : bounds.endDate;
  return startDate <= endDate
    ? { interruptionTypeId, isHalfDay, deleted, startDate, endDate }
    : null;
}

/** Returns the months that have a day on which `before` and `after` differ. */
export function listChangedMonths(
  before: AbsenceSnapshot | null,
  after: AbsenceSnapshot,
): string[] {
  return uniq(compact([before, after]).flatMap(listAbsenceMonths)).filter(
    month => !isEqual(clipToMonth(before, month), clipToMonth(after, month)),
  );
}
