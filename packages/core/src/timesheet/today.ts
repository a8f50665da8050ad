import type { DaySegment } from '../model/month';
import { buildDayInput, findFundCompletionMinute, type DayContext } from './day-projection';
import { calculateDayTotals, getBalanceMinutes, type DayInput } from './day-totals';
import { getLocalDate, MINUTE_MS } from './local-time';
import { closePeriod, createPairingRules, pairRecords, type Period } from './pairing';
import { createWorkSegment } from './shift-segments';
import type { TimesheetRecord } from './timesheet-record';

interface TodayInput extends DayContext {
  /** In any order. The last two days are enough. */
  records: readonly TimesheetRecord[];
}

export interface TodayFigures {
  /** The current date, or the arrival's date while an overnight shift is running. */
  date: string;
  workedMinutes: number;
  paidAbsenceMinutes: number;
  automaticBreakMinutes: number;
  fundMinutes: number;
  balanceMinutes: number;
  segments: DaySegment[];
  /**
   * When the running shift completed the fund, or completes it if work continues from now. Null
   * without a running shift, or when the fund did not need it.
   */
  fundCompleteAtMs: number | null;
}

function projectFundCompletionMs(day: DayInput, runningShift: Period): number | null {
  const { startMinute, endMinute } = runningShift;
  const segments = [
    ...closePeriod(runningShift, endMinute).segments,
    createWorkSegment(endMinute, endMinute),
  ];
  const minute = findFundCompletionMinute(day, { ...runningShift, segments });
  return minute === null || minute === startMinute ? null : minute * MINUTE_MS;
}

/** Calculates the live figures of the current day, counting a running period up to `nowMs`. */
export function calculateToday(input: TodayInput): TodayFigures {
  const { timezone, nowMs } = input;
  const rules = createPairingRules({ timezone, terms: input.employee.terms, nowMs });
  const { periods } = pairRecords(input.records, rules);
  const runningShift = periods.find(({ kind, state }) => kind === 'shift' && state === 'running');
  const date = runningShift?.date ?? getLocalDate(nowMs, timezone);
  const day = buildDayInput(date, periods, input);
  const totals = calculateDayTotals({
    ...day,
    periods: day.periods.map(period =>
      period.state === 'running' ? closePeriod(period, period.endMinute) : period,
    ),
  });

  return {
    date,
    workedMinutes: totals.workedMinutes,
    paidAbsenceMinutes: totals.paidAbsenceMinutes,
    automaticBreakMinutes: totals.automaticBreakMinutes,
    fundMinutes: day.fundMinutes,
    balanceMinutes: getBalanceMinutes(totals, day.fundMinutes),
    segments: totals.segments,
    fundCompleteAtMs:
      runningShift === undefined ? null : projectFundCompletionMs(day, runningShift),
  };
}
