import type { Absence } from '../model/absence';

type AbsenceSpan = Pick<Absence, 'startDate' | 'endDate' | 'isHalfDay'> &
  Partial<Pick<Absence, 'id' | 'deleted'>>;

function sharesDate(a: AbsenceSpan, b: AbsenceSpan): boolean {
  return a.startDate <= b.endDate && b.startDate <= a.endDate;
}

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
      sharesDate(absence, other),
  );
  // Three date ranges that overlap pairwise have a date in common.
  return overlaps.find(
    other =>
      !absence.isHalfDay ||
      !other.isHalfDay ||
      overlaps.some(third => third !== other && sharesDate(other, third)),
  );
}
