import { execFileSync } from 'node:child_process';
import { sum, sumBy } from 'es-toolkit';
import fc from 'fast-check';
import { calculateMonthSheet } from './month-sheet';
import { getDurationMinutes } from './shift-segments';
import { calculateSampleSheets, monthInputArbitrary, SEED } from './testing/month-arbitraries';

const PARAMETERS = { seed: SEED, numRuns: 300 };
const sheetArbitrary = monthInputArbitrary.map(calculateMonthSheet);

function calculateSampleSheetsInTimezone(timezone: string) {
  const modulePath = JSON.stringify(require.resolve('./testing/month-arbitraries'));
  const expression = `JSON.stringify(require(${modulePath}).calculateSampleSheets())`;
  // Jest gives each test a copy of process.env, so TZ takes effect only in a child process.
  const output = execFileSync(process.execPath, ['--require', 'tsx/cjs', '--print', expression], {
    env: { ...process.env, TZ: timezone },
    encoding: 'utf8',
  });
  return JSON.parse(output);
}

test('returns the same sheet for any record order', () => {
  const permutationArbitrary = monthInputArbitrary.chain(input =>
    fc.tuple(
      fc.constant(input),
      fc.shuffledSubarray([...input.records], { minLength: input.records.length }),
    ),
  );

  fc.assert(
    fc.property(permutationArbitrary, ([input, records]) => {
      expect(calculateMonthSheet({ ...input, records })).toEqual(calculateMonthSheet(input));
    }),
    PARAMETERS,
  );
});

test.each(['workedH', 'fundH', 'balanceH', 'paidAbsenceH'] as const)(
  'sums the days to the %s of the month',
  field => {
    fc.assert(
      fc.property(sheetArbitrary, ({ summary, days }) => {
        expect(sumBy(days, day => day[field])).toBeCloseTo(summary[field], 9);
      }),
      PARAMETERS,
    );
  },
);

test('returns no negative duration', () => {
  fc.assert(
    fc.property(sheetArbitrary, ({ days }) => {
      const durations = days.flatMap(day => [
        day.workedH,
        day.paidAbsenceH,
        day.automaticBreakH,
        ...Object.values(day.absenceH),
        ...day.segments.map(getDurationMinutes),
      ]);

      expect(durations.filter(duration => duration < 0)).toEqual([]);
    }),
    PARAMETERS,
  );
});

test('counts no minute in two segments', () => {
  fc.assert(
    fc.property(sheetArbitrary, ({ days }) => {
      const boundaries = days
        .flatMap(day => day.segments)
        .flatMap(segment => [segment.startMinute, segment.endMinute]);

      expect(boundaries).toEqual([...boundaries].sort((a, b) => a - b));
    }),
    PARAMETERS,
  );
});

test('keeps premium and job hours within workedH', () => {
  fc.assert(
    fc.property(sheetArbitrary, ({ summary }) => {
      const { nightH, weekendH, publicHolidayH, jobH, workedH } = summary;
      const largestH = Math.max(nightH, weekendH, publicHolidayH, sum(Object.values(jobH)));

      expect(Math.round(largestH * 60)).toBeLessThanOrEqual(Math.round(workedH * 60));
    }),
    PARAMETERS,
  );
});

test.each([
  ['America/Los_Angeles', 420],
  ['Pacific/Kiritimati', -840],
])('returns the same sheets in a process with TZ=%s', (timezone, expectedOffsetMinutes) => {
  const expectedSheets = calculateSampleSheets().sheets;

  const result = calculateSampleSheetsInTimezone(timezone);

  expect(result).toEqual({ processOffsetMinutes: expectedOffsetMinutes, sheets: expectedSheets });
});
