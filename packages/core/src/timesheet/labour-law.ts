import { clamp, sumBy } from 'es-toolkit';
import type { DaySegment, DayWarning } from '../model/month';
import { HOUR_MINUTES } from './local-time';
import type { Period } from './pairing';
import { isBreakSegment, type TypesById } from './segment-types';
import { getDurationMinutes } from './shift-segments';

// Czech Labour Code (Act 262/2006), sections 88, 83 and 90.
const REQUIRED_BREAK_MINUTES = 30;
const BREAK_DUE_AFTER_MINUTES = 6 * HOUR_MINUTES;
const MAX_SHIFT_MINUTES = 12 * HOUR_MINUTES;
const MIN_REST_MINUTES = 11 * HOUR_MINUTES;

function getMinutesWithoutBreaks(shift: Period, typesById: TypesById): number {
  return sumBy(shift.segments, segment =>
    isBreakSegment(segment, typesById) ? 0 : getDurationMinutes(segment),
  );
}

/**
 * Returns the part of the required break that a day's closed `shifts` lack, limited to the
 * `workedMinutes` beyond 6 h. BREAK time and gaps between shifts count as break.
 */
export function getMissingBreakMinutes(
  shifts: readonly Period[],
  workedMinutes: number,
  typesById: TypesById,
): number {
  if (workedMinutes <= BREAK_DUE_AFTER_MINUTES) {
    return 0;
  }
  const elapsedMinutes = (shifts.at(-1)?.endMinute ?? 0) - (shifts[0]?.startMinute ?? 0);
  const breakMinutes =
    elapsedMinutes - sumBy(shifts, shift => getMinutesWithoutBreaks(shift, typesById));
  return clamp(REQUIRED_BREAK_MINUTES - breakMinutes, 0, workedMinutes - BREAK_DUE_AFTER_MINUTES);
}

/** Removes `breakMinutes` from `workSegments`, starting when the break is due. */
export function deductBreak(workSegments: DaySegment[], breakMinutes: number): DaySegment[] {
  if (breakMinutes === 0) {
    return workSegments;
  }
  const parts: DaySegment[] = [];
  let minutesUntilBreak = BREAK_DUE_AFTER_MINUTES;
  for (const segment of workSegments) {
    const breakStartMinute = segment.startMinute + minutesUntilBreak;
    parts.push(
      { ...segment, endMinute: Math.min(segment.endMinute, breakStartMinute) },
      { ...segment, startMinute: Math.max(segment.startMinute, breakStartMinute + breakMinutes) },
    );
    minutesUntilBreak -= getDurationMinutes(segment);
  }
  return parts.filter(part => getDurationMinutes(part) > 0);
}

/** Returns the dates whose first shift starts too soon after the last shift of an earlier day. */
export function listShortRestDates(periods: readonly Period[]): string[] {
  const dates: string[] = [];
  let previousShift: Period | undefined;
  for (const shift of periods.filter(period => period.kind === 'shift')) {
    if (
      previousShift?.state === 'closed' &&
      shift.startMinute - previousShift.endMinute < MIN_REST_MINUTES &&
      previousShift.date !== shift.date
    ) {
      dates.push(shift.date);
    }
    previousShift = shift;
  }
  return dates;
}

/** Returns the warnings that depend only on one day's closed `shifts`. */
export function listShiftWarnings(
  shifts: readonly Period[],
  breaks: { missingBreakMinutes: number; automaticBreakMinutes: number },
  typesById: TypesById,
): DayWarning[] {
  const warnings: DayWarning[] = [];
  if (breaks.missingBreakMinutes > breaks.automaticBreakMinutes) {
    warnings.push('missingBreak');
  }
  const limitMinutes = MAX_SHIFT_MINUTES + breaks.automaticBreakMinutes;
  if (shifts.some(shift => getMinutesWithoutBreaks(shift, typesById) > limitMinutes)) {
    warnings.push('shiftTooLong');
  }
  return warnings;
}
