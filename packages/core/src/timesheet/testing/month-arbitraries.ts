import fc from 'fast-check';
import { recordTypeSchema } from '../../model/record';
import {
  buildAbsence,
  buildEmployee,
  buildMonthInput,
  INTERRUPTION_TYPES,
  parseLocalMs,
} from '../../testing/timesheet-builders';
import type { MonthInput } from '../counted-days';
import { HOUR_MS } from '../local-time';
import { calculateMonthSheet } from '../month-sheet';
import type { TimesheetRecord } from '../timesheet-record';

export const SEED = 20261025;

// Five days that include a weekend, the end of summer time and a public holiday.
const START_MS = parseLocalMs('2026-10-24 00:00');
const HOUR_COUNT = 120;

/** Times come from a coarse grid, so that ties and punches at midnight are frequent. */
const recordArbitrary: fc.Arbitrary<TimesheetRecord> = fc
  .record({
    type: fc.constantFrom(...recordTypeSchema.options),
    hourIndex: fc.nat(HOUR_COUNT),
    offsetMs: fc.constantFrom(0, 0, 0, 30_000, 1_020_000),
    interruptionType: fc.constantFrom(...INTERRUPTION_TYPES),
    jobId: fc.constantFrom(null, 'jobA', 'jobB'),
    isConfirmed: fc.boolean(),
  })
  .map(({ hourIndex, offsetMs, interruptionType, ...record }) => ({
    ...record,
    atMs: START_MS + hourIndex * HOUR_MS + offsetMs,
    interruptionTypeId: record.type === 'interruptionStart' ? interruptionType.id : null,
  }));

const baseInput = buildMonthInput({ month: '2026-10' });

export const monthInputArbitrary: fc.Arbitrary<MonthInput> = fc
  .record({
    records: fc.array(recordArbitrary, { maxLength: 60, size: 'max' }),
    employee: fc
      .record({
        dailyFundHours: fc.constantFrom(7.5, 7.75, 8),
        hasOvernightShifts: fc.boolean(),
        hasAutomaticBreak: fc.boolean(),
      })
      .map(buildEmployee),
    absences: fc.subarray([
      buildAbsence('HOLIDAY', '2026-10-26', { isHalfDay: true }),
      buildAbsence('SICK', '2026-10-27', { endDate: '2026-10-29' }),
    ]),
    nowMs: fc.nat(3 * HOUR_COUNT).map(hourIndex => START_MS + hourIndex * HOUR_MS),
  })
  .map(fields => ({ ...baseInput, ...fields }));

/** Calculates the same seeded months in whichever process calls it. */
export function calculateSampleSheets() {
  return {
    processOffsetMinutes: new Date(START_MS).getTimezoneOffset(),
    sheets: fc.sample(monthInputArbitrary, { seed: SEED, numRuns: 40 }).map(calculateMonthSheet),
  };
}
