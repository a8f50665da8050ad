import { groupBy, mapValues, uniq } from 'es-toolkit';
import type { InterruptionType } from '../model/catalog';
import { getTermOnDate, type Employee } from '../model/employee';
import type { DayFlag } from '../model/month';
import {
  calculateDayTotals,
  getBalanceMinutes,
  listAbsencesOnDate,
  type CountableAbsence,
  type DayTotals,
} from './day-totals';
import { getScheduledMinutes } from './employment';
import { listShortRestDates } from './labour-law';
import type { CalendarDay, MonthCalendar } from './month-calendar';
import {
  createPairingRules,
  FLAG_BY_EXPIRED_PERIOD_KIND,
  pairRecords,
  type Pairing,
} from './pairing';
import { indexTypesById } from './segment-types';
import type { TimesheetRecord } from './timesheet-record';

export interface MonthInput {
  calendar: MonthCalendar;
  employee: Pick<Employee, 'id' | 'employedFrom' | 'employedUntil' | 'terms'>;
  /** Must include inactive and deleted types, because records may refer to them. */
  interruptionTypes: readonly InterruptionType[];
  /** In any order. Records outside `calendar.recordRange` are ignored. */
  records: readonly TimesheetRecord[];
  absences: readonly CountableAbsence[];
  nowMs: number;
}

export interface CountedDay {
  calendarDay: CalendarDay;
  totals: DayTotals;
  scheduledMinutes: number;
  fundMinutes: number;
  balanceMinutes: number;
  hourlyRate: number;
  flags: DayFlag[];
  hasShortRest: boolean;
}

function groupFlagsByDate(pairing: Pairing<TimesheetRecord>): Record<string, DayFlag[]> {
  const entries = [
    ...pairing.periods
      .filter(period => period.state === 'expired')
      .map(({ date, kind }) => ({ date, flag: FLAG_BY_EXPIRED_PERIOD_KIND[kind] })),
    ...pairing.unpairedRecords.map(({ date }) => ({ date, flag: 'unpairedRecord' as const })),
  ];
  return mapValues(
    groupBy(entries, entry => entry.date),
    group => uniq(group.map(entry => entry.flag)),
  );
}

/** Pairs the records of a month and counts each of its days in integer minutes. */
export function countDays(input: MonthInput): CountedDay[] {
  const { calendar, employee, nowMs } = input;
  const { timezone, recordRange, paddedDays } = calendar;
  const pairing = pairRecords(
    input.records.filter(({ atMs }) => recordRange.fromMs <= atMs && atMs < recordRange.toMs),
    createPairingRules({ timezone, terms: employee.terms, nowMs }, paddedDays),
  );
  const periodsByDate = groupBy(pairing.periods, period => period.date);
  const flagsByDate = groupFlagsByDate(pairing);
  const shortRestDates = listShortRestDates(pairing.periods);
  const typesById = indexTypesById(input.interruptionTypes);

  return calendar.days.map(calendarDay => {
    const { date } = calendarDay;
    const term = getTermOnDate(employee.terms, date);
    const scheduledMinutes = getScheduledMinutes(employee, term, calendarDay);
    const fundMinutes = calendarDay.isHoliday ? 0 : scheduledMinutes;
    const totals = calculateDayTotals({
      periods: periodsByDate[date] ?? [],
      absences: listAbsencesOnDate(input.absences, date),
      fundMinutes,
      hasAutomaticBreak: term.hasAutomaticBreak,
      typesById,
    });
    return {
      calendarDay,
      totals,
      scheduledMinutes,
      fundMinutes,
      balanceMinutes: getBalanceMinutes(totals, fundMinutes),
      hourlyRate: term.hourlyRate,
      flags: flagsByDate[date] ?? [],
      hasShortRest: shortRestDates.includes(date),
    };
  });
}
