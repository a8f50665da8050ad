import { isWeekend } from './local-time';
import type { CalendarDay } from './month-calendar';
import type { MinuteSpan } from './shift-segments';

interface PremiumMinutes {
  nightMinutes: number;
  weekendMinutes: number;
  publicHolidayMinutes: number;
}

function getOverlapMinutes(span: MinuteSpan, startMinute: number, endMinute: number): number {
  return Math.max(0, Math.min(span.endMinute, endMinute) - Math.max(span.startMinute, startMinute));
}

/**
 * Classifies worked time by the local clock, whichever day its shift belongs to. `days` must be in
 * time order.
 */
export function calculatePremiumMinutes(
  workSpans: readonly MinuteSpan[],
  days: readonly CalendarDay[],
): PremiumMinutes {
  const totals = { nightMinutes: 0, weekendMinutes: 0, publicHolidayMinutes: 0 };
  for (const span of workSpans) {
    for (const day of days) {
      if (day.startMinute >= span.endMinute) {
        break;
      }
      if (span.startMinute < day.endMinute) {
        const minutes = getOverlapMinutes(span, day.startMinute, day.endMinute);
        totals.nightMinutes +=
          getOverlapMinutes(span, day.startMinute, day.nightEndMinute) +
          getOverlapMinutes(span, day.nightStartMinute, day.endMinute);
        totals.weekendMinutes += isWeekend(day.isoWeekday) ? minutes : 0;
        totals.publicHolidayMinutes += day.isHoliday ? minutes : 0;
      }
    }
  }
  return totals;
}
