import { uniq, xorBy } from 'es-toolkit';
import { DAY_MS, getLocalMonth, getMonthOfDate } from './local-time';
import { MONTH_MARGIN_DAYS } from './month-calendar';
import { createPairingRules, pairRecords, type PairingSettings, type Period } from './pairing';
import type { TimesheetRecord } from './timesheet-record';

/** How far from a changed record the pairing of other records can change. */
export const PAIRING_MARGIN_MS = MONTH_MARGIN_DAYS * DAY_MS;

export interface AffectedMonthsInput extends PairingSettings {
  /** The employee's records within at least `PAIRING_MARGIN_MS` of each changed instant. */
  recordsBefore: readonly TimesheetRecord[];
  recordsAfter: readonly TimesheetRecord[];
  /** The old and the new time of each written record. */
  changedInstantsMs: readonly number[];
}

function isNearMonthBoundary(epochMs: number, timezone: string): boolean {
  return (
    getLocalMonth(epochMs - PAIRING_MARGIN_MS, timezone) !==
    getLocalMonth(epochMs + PAIRING_MARGIN_MS, timezone)
  );
}

function serializePeriod({ kind, state, segments }: Period): string {
  return JSON.stringify([kind, state, segments]);
}

/** Returns the months of a write's instants and of the shifts that it changes, ascending. */
export function listAffectedMonths(input: AffectedMonthsInput): string[] {
  const { changedInstantsMs, timezone } = input;
  const months = changedInstantsMs.map(epochMs => getLocalMonth(epochMs, timezone));
  if (changedInstantsMs.some(epochMs => isNearMonthBoundary(epochMs, timezone))) {
    const rules = createPairingRules(input);
    const changedPeriods = xorBy(
      pairRecords(input.recordsBefore, rules).periods,
      pairRecords(input.recordsAfter, rules).periods,
      serializePeriod,
    );
    months.push(...changedPeriods.map(period => getMonthOfDate(period.date)));
  }
  return uniq(months).sort();
}
