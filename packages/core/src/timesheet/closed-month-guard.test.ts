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
  const recordsBefore = toTimesheetRecords([buildRecord('2026-06-30 22:00', 'arrival')]);
  const recordsAfter = toTimesheetRecords([
    buildRecord('2026-06-30 22:00', 'arrival'),
    buildRecord('2026-07-01 06:00', 'departure'),
  ]);
  const changedInstantsMs = [parseLocalMs('2026-07-01 06:00')];

  const months = listAffectedMonths({
    ...SETTINGS,
    recordsBefore,
    recordsAfter,
    changedInstantsMs,
  });

  expect(months).toEqual(['2026-06', '2026-07']);
});

test('lists the previous month when an interruption changes its shift', () => {
  const recordsBefore = toTimesheetRecords([
    buildRecord('2026-06-30 22:00', 'arrival'),
    buildRecord('2026-07-01 06:00', 'departure'),
  ]);
  const recordsAfter = toTimesheetRecords([
    buildRecord('2026-06-30 22:00', 'arrival'),
    buildRecord('2026-07-01 06:00', 'departure'),
    buildRecord('2026-07-01 02:00', 'BREAK'),
  ]);
  const changedInstantsMs = [parseLocalMs('2026-07-01 02:00')];

  const months = listAffectedMonths({
    ...SETTINGS,
    recordsBefore,
    recordsAfter,
    changedInstantsMs,
  });

  expect(months).toEqual(['2026-06', '2026-07']);
});

test('omits the previous month when its shift stays the same', () => {
  const recordsBefore = toTimesheetRecords([
    buildRecord('2026-06-30 22:00', 'arrival'),
    buildRecord('2026-07-01 06:00', 'departure'),
  ]);
  const recordsAfter = toTimesheetRecords([
    buildRecord('2026-06-30 22:00', 'arrival'),
    buildRecord('2026-07-01 06:00', 'departure'),
    buildRecord('2026-07-01 22:00', 'arrival'),
  ]);
  const changedInstantsMs = [parseLocalMs('2026-07-01 22:00')];

  const months = listAffectedMonths({
    ...SETTINGS,
    recordsBefore,
    recordsAfter,
    changedInstantsMs,
  });

  expect(months).toEqual(['2026-07']);
});

test('lists the next month when an earlier arrival absorbs its shift', () => {
  const recordsBefore = toTimesheetRecords(buildShift('2026-07-01', '01:00', '06:00'));
  const recordsAfter = toTimesheetRecords([
    buildRecord('2026-06-30 22:00', 'arrival'),
    ...buildShift('2026-07-01', '01:00', '06:00'),
  ]);
  const changedInstantsMs = [parseLocalMs('2026-06-30 22:00')];

  const months = listAffectedMonths({
    ...SETTINGS,
    recordsBefore,
    recordsAfter,
    changedInstantsMs,
  });

  expect(months).toEqual(['2026-06', '2026-07']);
});
