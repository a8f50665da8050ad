import { uniq } from 'es-toolkit';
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

// `groupBy` would add each date to an object as a property, which slows a company's month by 8 %.
function groupByDate<Item extends { date: string }>(items: readonly Item[]): Map<string, Item[]> {
  const itemsByDate = new Map<string, Item[]>();
  for (const item of items) {
    const group = itemsByDate.get(item.date);
    if (group) {
      group.push(item);
    } else {
      itemsByDate.set(item.date, [item]);
    }
  }
  return itemsByDate;
}

function listFlagEntries(pairing: Pairing<TimesheetRecord>): { date: string; flag: DayFlag }[] {
  return [
    ...pairing.periods
      .filter(period => period.state === 'expired')
      .map(({ date, kind }) => ({ date, flag: FLAG_BY_EXPIRED_PERIOD_KIND[kind] })),
    ...pairing.unpairedRecords.map(({ date }) => ({ date, flag: 'unpairedRecord' as const })),
  ];
}

/** Pairs the records of a month and counts each of its days in integer minutes. */
export function countDays(input: MonthInput): CountedDay[] {
  const { calendar, employee, nowMs } = input;
  const { timezone, recordRange, paddedDays } = calendar;
  const pairing = pairRecords(
    input.records.filter(({ atMs }) => recordRange.fromMs <= atMs && atMs < recordRange.toMs),
    createPairingRules({ timezone, terms: employee.terms, nowMs }, paddedDays),
  );
  const periodsByDate = groupByDate(pairing.periods);
  const flagEntriesByDate = groupByDate(listFlagEntries(pairing));
  const shortRestDates = listShortRestDates(pairing.periods);
  const typesById = indexTypesById(input.interruptionTypes);

  return calendar.days.map(calendarDay => {
    const { date } = calendarDay;
    const term = getTermOnDate(employee.terms, date);
    const scheduledMinutes = getScheduledMinutes(employee, term, calendarDay);
    const fundMinutes = calendarDay.isHoliday ? 0 : scheduledMinutes;
    const totals = calculateDayTotals({
      periods: periodsByDate.get(date) ?? [],
      absences: listAbsencesOnDate(input.absences, date),
      fundMinutes,
      hasAutomaticBreak: term.hasAutomaticBreak,
      typesById,
    });
    const flagEntries = flagEntriesByDate.get(date);
    return {
      calendarDay,
      totals,
      scheduledMinutes,
      fundMinutes,
      balanceMinutes: getBalanceMinutes(totals, fundMinutes),
      hourlyRate: term.hourlyRate,
      flags: flagEntries ? uniq(flagEntries.map(entry => entry.flag)) : [],
      hasShortRest: shortRestDates.includes(date),
    };
  });
}
