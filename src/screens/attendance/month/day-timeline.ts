import type { DayView, MonthView } from '@tapsheet/core/api/months';
import type { DaySegment } from '@tapsheet/core/model/month';
import { listAbsencesOnDate } from '@tapsheet/core/timesheet/day-totals';
import {
  HOUR_MINUTES,
  toEpochMinute,
  toEpochMs,
  toMinutes,
} from '@tapsheet/core/timesheet/local-time';
import { indexTypesById, isWorkSegment } from '@tapsheet/core/timesheet/segment-types';
import { getDurationMinutes } from '@tapsheet/core/timesheet/shift-segments';
import { sumBy, uniq } from 'es-toolkit';
import {
  findInterruptionType,
  getSegmentTone,
} from '../../../components/attendance/record-appearance';
import { stackSegments, type BarSegment } from '../../../components/attendance/SegmentBar';
import type { Tone } from '../../../themes/colors';

// A timeline is measured in minutes since the day's midnight.
const MIN_AXIS = { min: 6 * HOUR_MINUTES, max: 18 * HOUR_MINUTES };
/** Where an absence, which has no times, starts on a day without punches. */
const ABSENCE_START_MINUTE = 8 * HOUR_MINUTES;
const RECORD_MARK_MINUTES = 25;

export interface TimelineAxis {
  min: number;
  max: number;
}

export function getTypeTone(view: MonthView, typeId: string | null): Tone {
  return getSegmentTone(findInterruptionType(view.calculationInput.interruptionTypes, typeId));
}

/** Returns the minutes that `day` gets from absences of a type, apart from its punched time. */
function getAbsenceMinutes(view: MonthView, day: DayView, typeId: string): number {
  const typesById = indexTypesById(view.calculationInput.interruptionTypes);
  const type = typesById.get(typeId);
  const totalH = type?.countsAsWork
    ? day.workedH + day.automaticBreakH
    : (day.absenceH[type?.code ?? ''] ?? 0);
  const punchedSegments = day.segments.filter(segment =>
    type?.countsAsWork ? isWorkSegment(segment, typesById) : segment.interruptionTypeId === typeId,
  );
  return toMinutes(totalH) - sumBy(punchedSegments, getDurationMinutes);
}

/** Draws `segments`, then the day's absences, and marks the uncounted records of a flagged day. */
export function buildTimeline(view: MonthView, day: DayView, segments: DaySegment[]): BarSegment[] {
  const { timezone, absences } = view.calculationInput;
  const midnightMinute = toEpochMinute(toEpochMs(day.date, '00:00', timezone));
  const punchedSegments = segments.map(segment => ({
    start: segment.startMinute - midnightMinute,
    end: segment.endMinute - midnightMinute,
    tone: getTypeTone(view, segment.interruptionTypeId),
  }));
  const typeIds = listAbsencesOnDate(absences, day.date).map(absence => absence.interruptionTypeId);
  const absenceSegments = stackSegments(
    uniq(typeIds).map(id => ({
      length: getAbsenceMinutes(view, day, id),
      tone: getTypeTone(view, id),
    })),
    punchedSegments.at(-1)?.end ?? ABSENCE_START_MINUTE,
  );
  const marks = (day.flags.length > 0 ? day.records : [])
    .map(record => toEpochMinute(Date.parse(record.at)) - midnightMinute)
    .filter(minute => !punchedSegments.some(({ start, end }) => minute === start || minute === end))
    .map((start): BarSegment => ({ start, end: start + RECORD_MARK_MINUTES, tone: 'danger' }));
  return [...punchedSegments, ...absenceSegments, ...marks];
}

/** Returns one axis for all days of a month, so that their bars can be compared. */
export function getTimelineAxis(segments: readonly BarSegment[]): TimelineAxis {
  return {
    min: Math.min(MIN_AXIS.min, ...segments.map(({ start }) => start - RECORD_MARK_MINUTES)),
    max: Math.max(MIN_AXIS.max, ...segments.map(({ end }) => end + RECORD_MARK_MINUTES)),
  };
}
