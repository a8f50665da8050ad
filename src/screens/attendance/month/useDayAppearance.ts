import type { DayView } from '@tapsheet/core/api/months';
import { MINUTE_MS } from '@tapsheet/core/timesheet/local-time';
import { compact, uniq } from 'es-toolkit';
import { useTranslation } from 'react-i18next';
import {
  describeInterruptionType,
  findInterruptionType,
  getBalanceTone,
} from '../../../components/attendance/record-appearance';
import { useFormatters } from '../../../hooks/useFormatters';
import { useToday } from '../../../hooks/useNow';
import type { Tone } from '../../../themes/colors';
import type { TextPart } from '../TextParts';
import { listDayAbsences } from './day-entries';
import { getTypeTone } from './day-timeline';
import { getHolidayName } from './holiday-name';
import { useMonthContext } from './month-context';
import type { RunningDay } from './month-figures';

interface DayHeadline {
  title: TextPart;
  stripeTone: Tone;
}

interface DayAppearance extends DayHeadline {
  /** The day's balance, or the time worked so far while it is running. */
  figure: TextPart | undefined;
  notes: TextPart[];
}

export function useDayAppearance(day: DayView, runningDay: RunningDay | undefined): DayAppearance {
  const { t } = useTranslation();
  const { formatTime, formatDuration, formatBalance } = useFormatters();
  const { view, requestedDates } = useMonthContext();
  const { interruptionTypes } = view.calculationInput;
  const isPast = day.date < useToday();
  const [flag, ...otherFlags] = day.flags;
  const firstSegment = day.segments[0];
  const lastSegment = day.segments.at(-1);
  const absences = listDayAbsences(view, day.date)
    .filter(absence => !absence.deleted)
    .map(({ interruptionTypeId: id }) =>
      describeInterruptionType(t, findInterruptionType(interruptionTypes, id)),
    );
  const absenceText = uniq(absences.map(absence => absence.label)).join(', ');
  const holidayName = day.isHoliday && getHolidayName(t, view, day.date);
  const hasPunches = day.records.length > 0;

  function getHeadline(): DayHeadline {
    if (flag) {
      return {
        title: { text: t(`common.findings.${flag}`), tone: 'danger' },
        stripeTone: 'danger',
      };
    }
    if (runningDay) {
      const time = formatTime(runningDay.startMinute * MINUTE_MS);
      return { title: { text: t('attendance.day.running', { time }) }, stripeTone: 'success' };
    }
    if (firstSegment && lastSegment) {
      const minutes = [firstSegment.startMinute, lastSegment.endMinute];
      return {
        title: { text: minutes.map(minute => formatTime(minute * MINUTE_MS)).join(' – ') },
        stripeTone: getTypeTone(view, day.workedH > 0 ? null : firstSegment.interruptionTypeId),
      };
    }
    if (absences[0]) {
      return { title: { text: absenceText }, stripeTone: absences[0].tone };
    }
    const tone = isPast && day.fundH > 0 ? 'warning' : 'neutral';
    return { title: { text: holidayName || t('attendance.day.empty'), tone }, stripeTone: tone };
  }

  function getFigure(): TextPart | undefined {
    if (runningDay) {
      return { text: t('attendance.day.soFar', { hours: formatDuration(runningDay.workedH) }) };
    }
    const hasBalance = firstSegment || (day.fundH > 0 && (isPast || absences.length > 0));
    return hasBalance
      ? { text: formatBalance(day.balanceH), tone: getBalanceTone(day.balanceH) }
      : undefined;
  }

  const breakHours = formatDuration(-day.automaticBreakH);
  const notes = compact<TextPart | false | undefined>([
    ...otherFlags.map((key): TextPart => ({ text: t(`common.findings.${key}`), tone: 'danger' })),
    ...day.warnings.map((key): TextPart => ({
      text: t(`common.findings.${key}`),
      tone: 'warning',
    })),
    hasPunches && absences[0] && { text: absenceText, tone: absences[0].tone },
    hasPunches && holidayName !== false && { text: holidayName },
    day.automaticBreakH > 0 && { text: t('attendance.day.automaticBreak', { hours: breakHours }) },
    requestedDates.includes(day.date) && { text: t('attendance.day.requested'), tone: 'warning' },
    day.records.some(record => record.syncState === 'pending') && {
      text: t('attendance.record.pending'),
      tone: 'warning',
    },
  ]);
  return { ...getHeadline(), figure: getFigure(), notes };
}
