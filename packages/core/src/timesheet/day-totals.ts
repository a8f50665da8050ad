import { groupBy, sumBy } from 'es-toolkit';
import type { Absence } from '../model/absence';
import { BREAK_CODE, type InterruptionType } from '../model/catalog';
import type { DaySegment, DayWarning } from '../model/month';
import { includesDate } from './date-range';
import { deductBreak, getMissingBreakMinutes, listShiftWarnings } from './labour-law';
import type { Period } from './pairing';
import { isWorkSegment, type TypesById } from './segment-types';
import { getDurationMinutes } from './shift-segments';

export type CountableAbsence = Pick<
  Absence,
  'interruptionTypeId' | 'startDate' | 'endDate' | 'isHalfDay' | 'deleted'
>;

export interface DayInput {
  /** The periods of the day in time order. Only closed ones count. */
  periods: readonly Period[];
  /** The absences that cover the day. */
  absences: readonly CountableAbsence[];
  fundMinutes: number;
  hasAutomaticBreak: boolean;
  typesById: TypesById;
}

export interface AbsenceTime {
  type: InterruptionType;
  minutes: number;
}

export interface DayTotals {
  workedMinutes: number;
  paidAbsenceMinutes: number;
  automaticBreakMinutes: number;
  /** The fund less worked time and interruptions other than BREAK. Never negative. */
  remainingFundMinutes: number;
  absenceTimes: AbsenceTime[];
  segments: DaySegment[];
  /** The worked part of `segments`, without the automatic break. */
  workSegments: DaySegment[];
  warnings: DayWarning[];
}

export function listAbsencesOnDate(
  absences: readonly CountableAbsence[],
  date: string,
): CountableAbsence[] {
  return absences.filter(absence => !absence.deleted && includesDate(absence, date));
}

/** `type` is undefined when a device has not synced it yet; that time counts as nothing. */
function addTypeMinutes(
  totals: DayTotals,
  type: InterruptionType | undefined,
  minutes: number,
): void {
  if (type === undefined || minutes <= 0) {
    return;
  }
  if (type.countsAsWork) {
    totals.workedMinutes += minutes;
  } else {
    totals.absenceTimes.push({ type, minutes });
    totals.paidAbsenceMinutes += type.paid ? minutes : 0;
  }
  if (type.countsAsWork || type.code !== BREAK_CODE) {
    totals.remainingFundMinutes = Math.max(0, totals.remainingFundMinutes - minutes);
  }
}

function countShifts(day: DayInput): DayTotals {
  const { typesById } = day;
  const shifts = day.periods.filter(({ kind, state }) => kind === 'shift' && state === 'closed');
  const segments: DaySegment[] = [];
  for (const shift of shifts) {
    for (const segment of shift.segments) {
      if (getDurationMinutes(segment) > 0) {
        segments.push(segment);
      }
    }
  }
  const workSegments = segments.filter(segment => isWorkSegment(segment, typesById));
  const punchedMinutes = sumBy(workSegments, getDurationMinutes);
  const missingBreakMinutes = getMissingBreakMinutes(shifts, punchedMinutes, typesById);
  const automaticBreakMinutes = day.hasAutomaticBreak ? missingBreakMinutes : 0;
  const workedMinutes = punchedMinutes - automaticBreakMinutes;

  const totals: DayTotals = {
    workedMinutes,
    paidAbsenceMinutes: 0,
    automaticBreakMinutes,
    remainingFundMinutes: Math.max(0, day.fundMinutes - workedMinutes),
    absenceTimes: [],
    segments,
    workSegments: deductBreak(workSegments, automaticBreakMinutes),
    warnings: listShiftWarnings(shifts, { missingBreakMinutes, automaticBreakMinutes }, typesById),
  };
  for (const segment of segments) {
    if (!isWorkSegment(segment, typesById)) {
      addTypeMinutes(
        totals,
        typesById.get(segment.interruptionTypeId),
        getDurationMinutes(segment),
      );
    }
  }
  return totals;
}

function addOutsideInterruption(totals: DayTotals, segment: DaySegment, day: DayInput): void {
  const minutes = Math.min(getDurationMinutes(segment), totals.remainingFundMinutes);
  if (minutes === 0) {
    return;
  }
  const countedSegment = { ...segment, endMinute: segment.startMinute + minutes };
  addTypeMinutes(totals, day.typesById.get(segment.interruptionTypeId), minutes);
  totals.segments.push(countedSegment);
  totals.segments.sort((a, b) => a.startMinute - b.startMinute);
  if (isWorkSegment(segment, day.typesById)) {
    totals.workSegments.push(countedSegment);
  }
}

function addAbsences(totals: DayTotals, day: DayInput): void {
  // Grouping by type subtracts the punched time once from two half days of that type.
  const absencesByTypeId = groupBy(day.absences, absence => absence.interruptionTypeId);
  for (const [typeId, absences] of Object.entries(absencesByTypeId)) {
    const punchedSegments = totals.segments.filter(
      segment => segment.interruptionTypeId === typeId,
    );
    const minutes = absences.every(absence => absence.isHalfDay)
      ? absences.length * Math.floor(day.fundMinutes / 2) -
        sumBy(punchedSegments, getDurationMinutes)
      : totals.remainingFundMinutes;
    addTypeMinutes(totals, day.typesById.get(typeId), minutes);
  }
}

/** Counts shifts first, then interruptions outside them, then absences. */
export function calculateDayTotals(day: DayInput): DayTotals {
  const totals = countShifts(day);
  for (const { kind, state, segments } of day.periods) {
    if (kind === 'interruption' && state === 'closed') {
      segments.forEach(segment => addOutsideInterruption(totals, segment, day));
    }
  }
  if (day.absences.length > 0) {
    addAbsences(totals, day);
  }
  return totals;
}

export function getBalanceMinutes(totals: DayTotals, fundMinutes: number): number {
  return totals.workedMinutes + totals.paidAbsenceMinutes - fundMinutes;
}
