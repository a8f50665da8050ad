import type { Absence } from '../model/absence';
import { hasCommonDate } from './date-range';

type AbsenceSpan = Pick<Absence, 'startDate' | 'endDate' | 'isHalfDay'> &
  Partial<Pick<Absence, 'id' | 'deleted'>>;

/**
 * Returns an absence of the same employee that conflicts with `absence`. A date holds one whole day
 * or two half days. Deleted absences and the stored version of `absence` are ignored.
 */
export function findOverlappingAbsence<Other extends AbsenceSpan>(
  absence: AbsenceSpan,
  otherAbsences: readonly Other[],
): Other | undefined {
  if (absence.deleted === true) {
    return undefined;
  }
  const overlaps = otherAbsences.filter(
    other =>
      other.deleted !== true &&
      (absence.id === undefined || other.id !== absence.id) &&
      hasCommonDate(absence, other),
  );
  // Three date ranges that overlap pairwise have a date in common.
  return overlaps.find(
    other =>
      !absence.isHalfDay ||
      !other.isHalfDay ||
      overlaps.some(third => third !== other && hasCommonDate(other, third)),
  );
}
