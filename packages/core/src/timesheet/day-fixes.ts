import { minBy, takeWhile } from 'es-toolkit';
import { BREAK_CODE } from '../model/catalog';
import { isEmployedOnDate } from '../model/employee';
import type { DayFlag } from '../model/month';
import { toInstant } from '../model/primitives';
import type { DateRange } from './date-range';
import {
  buildDayInput,
  findCompletingDuration,
  findFundCompletionMinute,
  type DayContext,
} from './day-projection';
import { listAbsencesOnDate, type DayInput } from './day-totals';
import {
  addDays,
  addMonths,
  getLocalDate,
  getMonthOfDate,
  listDates,
  MINUTE_MS,
  toEpochMinute,
  toEpochMs,
} from './local-time';
import {
  createPairingRules,
  FLAG_BY_EXPIRED_PERIOD_KIND,
  OVERNIGHT_SHIFT_MINUTES,
  pairRecords,
  type Period,
} from './pairing';
import { createWorkSegment, findDeparture } from './shift-segments';
import { toLinkedRecords, type CountableRecord, type LinkedRecord } from './timesheet-record';

interface ProposedAbsence extends DateRange {
  interruptionTypeId: string;
}

type Proposal =
  | { kind: 'addDeparture'; at: string }
  | { kind: 'addArrival'; at: string }
  | { kind: 'confirmDeparture'; recordId: string; at: string }
  /** Only an administrator can apply it. */
  | { kind: 'enableOvernightShifts'; validFrom: string }
  | ({ kind: 'addAbsence' } & ProposedAbsence)
  /** Deletes the record `recordId` and adds the absence. */
  | ({ kind: 'replaceWithAbsence'; recordId: string } & ProposedAbsence)
  | { kind: 'deleteRecord'; recordId: string };

/** A one-step correction of `flag`. */
export type DayFix = Proposal & { flag: DayFlag };

type IdentifiedRecord = CountableRecord & { id: string };
type FixRecord = LinkedRecord<IdentifiedRecord>;

interface DayFixInput extends DayContext {
  date: string;
  /** The employee's records around `date`, in any order. Later ones limit a proposed absence. */
  records: readonly IdentifiedRecord[];
}

interface FixContext extends Omit<DayFixInput, 'records'> {
  records: FixRecord[];
  periods: Period<FixRecord>[];
  day: DayInput;
}

/** Continues the interruption that `period` ends in, from `startDate` up to the next record. */
function proposeAbsence(
  period: Period,
  startDate: string,
  context: FixContext,
): ProposedAbsence | undefined {
  const type = context.day.typesById.get(period.segments.at(-1)?.interruptionTypeId ?? null);
  if (type === undefined || type.code === BREAK_CODE) {
    return undefined;
  }
  const laterRecords = context.records.filter(({ atMs }) => atMs >= period.endMinute * MINUTE_MS);
  const nextRecordMs = minBy(laterRecords, record => record.atMs)?.atMs;
  // `records` may end with the month, so an absence with no next record stops at its end.
  const nextMonthDate = `${addMonths(getMonthOfDate(period.date), 1)}-01`;
  const limitMs =
    nextRecordMs ?? Math.min(context.nowMs, toEpochMs(nextMonthDate, '00:00', context.timezone));
  const endDate = takeWhile(
    listDates(startDate, addDays(getLocalDate(limitMs, context.timezone), -1)),
    date =>
      isEmployedOnDate(context.employee, date) &&
      listAbsencesOnDate(context.absences, date).length === 0,
  ).at(-1);
  return endDate === undefined ? undefined : { interruptionTypeId: type.id, startDate, endDate };
}

/** Completes the fund, after the shift's last record and before the next shift and `nowMs`. */
function proposeDeparture(shift: Period, { day, periods, nowMs }: FixContext): Proposal {
  const lateJobChanges = shift.lateRecords.filter(record => record.type === 'arrival');
  const lastRecordMs = Math.max(...[...shift.records, ...lateJobChanges].map(({ atMs }) => atMs));
  const earliestMinute = toEpochMinute(lastRecordMs) + 1;
  const nextShift = periods.find(
    period => period.kind === 'shift' && period.startMinute >= shift.endMinute,
  );
  const latestMinute = Math.min(toEpochMinute(nowMs), (nextShift?.startMinute ?? Infinity) - 1);
  const completionMinute = findFundCompletionMinute(day, shift) ?? earliestMinute;
  const minute = Math.max(earliestMinute, Math.min(completionMinute, latestMinute));
  return { kind: 'addDeparture', at: toInstant(minute * MINUTE_MS) };
}

function proposeConfirmation(shift: Period<FixRecord>): Proposal[] {
  const departure = findDeparture(shift.lateRecords);
  if (departure === undefined) {
    return [];
  }
  const { id, at } = departure.source;
  const confirmation: Proposal = { kind: 'confirmDeparture', recordId: id, at };
  return toEpochMinute(departure.atMs) <= shift.startMinute + OVERNIGHT_SHIFT_MINUTES
    ? [confirmation, { kind: 'enableOvernightShifts', validFrom: shift.date }]
    : [confirmation];
}

function proposeExpiredPeriodFixes(period: Period<FixRecord>, context: FixContext): Proposal[] {
  if (period.kind === 'interruption') {
    const absence = proposeAbsence(period, period.date, context);
    return period.records.map(({ source }) =>
      absence === undefined
        ? { kind: 'deleteRecord', recordId: source.id }
        : { kind: 'replaceWithAbsence', recordId: source.id, ...absence },
    );
  }
  const proposals = [...proposeConfirmation(period), proposeDeparture(period, context)];
  const absence = proposeAbsence(period, addDays(period.date, 1), context);
  return absence === undefined ? proposals : [...proposals, { kind: 'addAbsence', ...absence }];
}

/** Completes the fund with a shift that `departure` closes, if the day has room for one. */
function proposeArrival(departure: FixRecord, context: FixContext): Proposal[] {
  const endMinute = toEpochMinute(departure.atMs);
  const durationMinutes = findCompletingDuration(context.day, minutes => ({
    kind: 'shift',
    state: 'closed',
    date: context.date,
    startMinute: endMinute - minutes,
    endMinute,
    segments: [createWorkSegment(endMinute - minutes, endMinute)],
    records: [],
    ignoredRecords: [],
    lateRecords: [],
  }));
  const earliestMinute = Math.max(
    toEpochMinute(toEpochMs(context.date, '00:00', context.timezone)),
    ...context.periods
      .filter(period => period.kind === 'shift' && period.endMinute <= endMinute)
      .map(shift => shift.endMinute),
    ...context.records
      .filter(record => record !== departure && record.atMs <= departure.atMs)
      .filter(record => record.type === 'departure')
      .map(record => toEpochMinute(record.atMs) + 1),
  );
  const minute = Math.max(endMinute - (durationMinutes ?? 0), earliestMinute);
  return minute < endMinute ? [{ kind: 'addArrival', at: toInstant(minute * MINUTE_MS) }] : [];
}

function proposeUnpairedRecordFixes(record: FixRecord, context: FixContext): Proposal[] {
  const deletion: Proposal = { kind: 'deleteRecord', recordId: record.source.id };
  const isInsideShift = context.periods.some(period => period.ignoredRecords.includes(record));
  if (record.type !== 'departure' || isInsideShift) {
    return [deletion];
  }
  const expiredShift = context.periods.find(period => findDeparture(period.lateRecords) === record);
  return expiredShift === undefined
    ? [...proposeArrival(record, context), deletion]
    : [...proposeConfirmation(expiredShift), deletion];
}

/** Returns the fixes for the flags of `date`, with the most likely fix of each flag first. */
export function proposeDayFixes(input: DayFixInput): DayFix[] {
  const records = toLinkedRecords(input.records);
  const rules = createPairingRules({ ...input, terms: input.employee.terms });
  const { periods, unpairedRecords } = pairRecords(records, rules);
  const context = { ...input, records, periods, day: buildDayInput(input.date, periods, input) };

  const periodFixes = periods
    .filter(({ date, state }) => date === input.date && state === 'expired')
    .flatMap(period => {
      const flag = FLAG_BY_EXPIRED_PERIOD_KIND[period.kind];
      return proposeExpiredPeriodFixes(period, context).map(proposal => ({ ...proposal, flag }));
    });
  const recordFixes = unpairedRecords
    .filter(({ date }) => date === input.date)
    .flatMap(({ record }) => proposeUnpairedRecordFixes(record, context))
    .map((proposal): DayFix => ({ ...proposal, flag: 'unpairedRecord' }));
  return [...periodFixes, ...recordFixes];
}
