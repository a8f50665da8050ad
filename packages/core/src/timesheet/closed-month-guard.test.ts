import {
  buildEmployee,
  buildRecord,
  buildShift,
  parseLocalMs,
  TIMEZONE,
} from '../testing/timesheet-builders';
import { listAffectedMonths } from './closed-month-guard';
import { toTimesheetRecords } from './timesheet-record';

const SETTINGS = {
  timezone: TIMEZONE,
  terms: buildEmployee({ hasOvernightShifts: true }).terms,
  nowMs: parseLocalMs('2026-08-01 12:00'),
};

const JUNE_ARRIVAL = buildRecord('2026-06-30 22:00', 'arrival');
const JULY_DEPARTURE = buildRecord('2026-07-01 06:00', 'departure');

function listMonthsOfInsert(storedRecords, newRecord) {
  return listAffectedMonths({
    ...SETTINGS,
    recordsBefore: toTimesheetRecords(storedRecords),
    recordsAfter: toTimesheetRecords([...storedRecords, newRecord]),
    changedInstantsMs: [Date.parse(newRecord.at)],
  });
}

test('lists the months of the old and the new time', () => {
  const recordsBefore = toTimesheetRecords([buildRecord('2026-07-15 08:00', 'arrival')]);
  const recordsAfter = toTimesheetRecords([buildRecord('2026-06-15 08:00', 'arrival')]);
  const changedInstantsMs = [parseLocalMs('2026-07-15 08:00'), parseLocalMs('2026-06-15 08:00')];

  const months = listAffectedMonths({
    ...SETTINGS,
    recordsBefore,
    recordsAfter,
    changedInstantsMs,
  });

  expect(months).toEqual(['2026-06', '2026-07']);
});

test('lists the previous month when a departure closes its shift', () => {
  const months = listMonthsOfInsert([JUNE_ARRIVAL], JULY_DEPARTURE);

  expect(months).toEqual(['2026-06', '2026-07']);
});

test('lists the previous month when an interruption changes its shift', () => {
  const breakStart = buildRecord('2026-07-01 02:00', 'BREAK');

  const months = listMonthsOfInsert([JUNE_ARRIVAL, JULY_DEPARTURE], breakStart);

  expect(months).toEqual(['2026-06', '2026-07']);
});

test('omits the previous month when its shift stays the same', () => {
  const nextArrival = buildRecord('2026-07-01 22:00', 'arrival');

  const months = listMonthsOfInsert([JUNE_ARRIVAL, JULY_DEPARTURE], nextArrival);

  expect(months).toEqual(['2026-07']);
});

test('lists the next month when an earlier arrival moves its shift', () => {
  const julyShift = buildShift('2026-07-01', '01:00', '06:00');

  const months = listMonthsOfInsert(julyShift, JUNE_ARRIVAL);

  expect(months).toEqual(['2026-06', '2026-07']);
});
