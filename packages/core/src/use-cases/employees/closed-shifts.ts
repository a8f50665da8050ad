import { getTermOnDate, type Employee } from '../../model/employee';
import { DAY_MS, getMonthDateRange, toEpochMs } from '../../timesheet/local-time';
import { createPairingRules, pairRecords } from '../../timesheet/pairing';
import { toTimesheetRecords } from '../../timesheet/timesheet-record';
import type { CompanyContext } from '../context';
import { createMonthClosedError } from '../records/closed-months';

async function changesShiftOnDate(
  { clock, company: { timezone }, repositories }: CompanyContext,
  before: Employee,
  after: Employee,
  date: string,
): Promise<boolean> {
  const hasOvernightShifts = ({ terms }: Employee): boolean =>
    getTermOnDate(terms, date).hasOvernightShifts;
  if (hasOvernightShifts(before) === hasOvernightShifts(after)) {
    return false;
  }
  const startMs = toEpochMs(date, '00:00', timezone);
  const range = { fromMs: startMs - DAY_MS, toMs: startMs + 2 * DAY_MS };
  const records = await repositories.records.list({ employeeIds: [before.id], range });

  function countClosedShifts({ terms }: Employee): number {
    const rules = createPairingRules({ timezone, terms, nowMs: clock.getNowMs() });
    return pairRecords(toTimesheetRecords(records), rules).periods.filter(
      period => period.date === date && period.kind === 'shift' && period.state === 'closed',
    ).length;
  }

  return countClosedShifts(before) !== countClosedShifts(after);
}

/**
 * Throws `monthClosed` when the new terms pair the last shift of a closed month differently. Its
 * hours would otherwise count in neither month, or in both.
 */
export async function requireUnchangedClosedShifts(
  context: CompanyContext,
  before: Employee,
  after: Employee,
): Promise<void> {
  const { closedMonths } = context.repositories;
  for (const { month } of await closedMonths.listSummaries({ employeeIds: [before.id] })) {
    if (await changesShiftOnDate(context, before, after, getMonthDateRange(month).endDate)) {
      throw createMonthClosedError(month);
    }
  }
}
