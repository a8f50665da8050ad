import type { Formatters, Language } from '@tapsheet/core/formatters';
import type { DaySegment, TimesheetDay } from '@tapsheet/core/model/month';
import { includesDate } from '@tapsheet/core/timesheet/date-range';
import { MINUTE_MS, toHours, toMinutes } from '@tapsheet/core/timesheet/local-time';
import { isWorkSegment, type TypesById } from '@tapsheet/core/timesheet/segment-types';
import { getDurationMinutes, type MinuteSpan } from '@tapsheet/core/timesheet/shift-segments';
import type { AbsenceSpan } from '@tapsheet/core/use-cases/reports/absence-spans';
import type { ReportScope } from '@tapsheet/core/use-cases/reports/month-report';
import { compact, sumBy } from 'es-toolkit';
import { getAbsenceName, getTypeName, type ReportLabels } from '../report-labels';

export interface SheetFormat extends Formatters {
  scope: ReportScope;
  language: Language;
  labels: ReportLabels;
  typesById: TypesById;
}

export interface DayTexts {
  workTime: string;
  notes: string;
  workedH: string;
  paidAbsenceH: string;
  fundH: string;
}

function formatSpan({ startMinute, endMinute }: MinuteSpan, { formatTime }: SheetFormat): string {
  return `${formatTime(startMinute * MINUTE_MS)}–${formatTime(endMinute * MINUTE_MS)}`;
}

/** Joins work that only interruptions separate, so each span runs from arrival to departure. */
function listWorkSpans(segments: DaySegment[], typesById: TypesById): MinuteSpan[] {
  const spans: MinuteSpan[] = [];
  let openSpan: MinuteSpan | undefined;
  for (const [index, segment] of segments.entries()) {
    if (segments[index - 1]?.endMinute !== segment.startMinute) {
      openSpan = undefined;
    }
    if (!isWorkSegment(segment, typesById)) {
      continue;
    }
    if (openSpan) {
      openSpan.endMinute = segment.endMinute;
    } else {
      openSpan = { ...segment };
      spans.push(openSpan);
    }
  }
  return spans;
}

function listPunchedInterruptions({ segments }: TimesheetDay, format: SheetFormat): string[] {
  const types = new Set(
    compact(segments.map(segment => format.typesById.get(segment.interruptionTypeId))),
  );
  return [...types].map(type => {
    const spans = segments
      .filter(segment => segment.interruptionTypeId === type.id)
      .map(segment => formatSpan(segment, format));
    return `${getTypeName(type, format.language)} ${spans.join(', ')}`;
  });
}

/** Lists the hours that come from entered absences, which have no times. */
function listEnteredAbsences({ absenceH, segments }: TimesheetDay, format: SheetFormat): string[] {
  return Object.entries(absenceH).flatMap(([code, hours]) => {
    const punchedSegments = segments.filter(
      segment => format.typesById.get(segment.interruptionTypeId)?.code === code,
    );
    const minutes = toMinutes(hours) - sumBy(punchedSegments, getDurationMinutes);
    const name = getAbsenceName(format.scope, code, format.language);
    return minutes > 0 ? `${name} ${format.formatDuration(toHours(minutes))}` : [];
  });
}

/** Names the entered absences, such as a business trip, whose hours are in `workedH`. */
function listWorkedAbsences(
  day: TimesheetDay,
  spans: AbsenceSpan[],
  format: SheetFormat,
): string[] {
  return spans
    .filter(span => day.fundH > 0 && includesDate(span, day.date))
    .flatMap(span => format.typesById.get(span.interruptionTypeId) ?? [])
    .filter(type => type.countsAsWork)
    .map(type => getTypeName(type, format.language));
}

export function formatDay(
  day: TimesheetDay,
  absenceSpans: AbsenceSpan[],
  format: SheetFormat,
): DayTexts {
  const { labels, formatDuration } = format;
  const formatUnlessZero = (hours: number): string => (hours > 0 ? formatDuration(hours) : '');
  const notes = compact([
    ...day.flags.map(flag => labels.flags[flag]),
    day.isHoliday && labels.holiday,
    ...listWorkedAbsences(day, absenceSpans, format),
    ...listEnteredAbsences(day, format),
    ...listPunchedInterruptions(day, format),
    day.automaticBreakH > 0 && `${labels.automaticBreak} ${formatDuration(day.automaticBreakH)}`,
  ]);
  return {
    workTime: listWorkSpans(day.segments, format.typesById)
      .map(span => formatSpan(span, format))
      .join(', '),
    notes: notes.join(' · '),
    workedH: formatUnlessZero(day.workedH),
    paidAbsenceH: formatUnlessZero(day.paidAbsenceH),
    fundH: formatUnlessZero(day.fundH),
  };
}
