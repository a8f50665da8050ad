import {
  buildAbsence,
  buildDayContext,
  buildEmployee,
  buildInterruption,
  buildJobChange,
  buildRecord,
  buildShift,
  parseLocalInstant,
  parseLocalMs,
} from '../testing/timesheet-builders';
import { proposeDayFixes } from './day-fixes';

const HOLIDAY_REPLACEMENT = {
  flag: 'openInterruption',
  kind: 'replaceWithAbsence',
  recordId: '2026-06-01 07:00 HOLIDAY',
  interruptionTypeId: 'HOLIDAY',
  startDate: '2026-06-01',
};

test('proposes nothing for a day without flags', () => {
  const records = buildShift('2026-06-01', '07:00', '15:00');

  const fixes = proposeDayFixes({ ...buildDayContext(), date: '2026-06-01', records });

  expect(fixes).toEqual([]);
});

test('adds the departure that completes the fund', () => {
  const records = [
    buildRecord('2026-06-01 07:00', 'arrival'),
    ...buildInterruption('2026-06-01', '11:00', '11:45', 'BREAK'),
  ];

  const fixes = proposeDayFixes({ ...buildDayContext(), date: '2026-06-01', records });

  expect(fixes).toEqual([
    { flag: 'missingDeparture', kind: 'addDeparture', at: parseLocalInstant('2026-06-01 15:45') },
  ]);
});

test('includes the automatic break in the departure', () => {
  const employee = buildEmployee({ hasAutomaticBreak: true });
  const records = [buildRecord('2026-06-01 07:00', 'arrival')];

  const fixes = proposeDayFixes({ ...buildDayContext({ employee }), date: '2026-06-01', records });

  expect(fixes).toEqual([
    { flag: 'missingDeparture', kind: 'addDeparture', at: parseLocalInstant('2026-06-01 15:30') },
  ]);
});

test('adds the departure after the start of a BREAK that never ended', () => {
  const records = [
    buildRecord('2026-06-01 07:00', 'arrival'),
    buildRecord('2026-06-01 11:00', 'BREAK'),
  ];

  const fixes = proposeDayFixes({ ...buildDayContext(), date: '2026-06-01', records });

  expect(fixes).toEqual([
    { flag: 'missingDeparture', kind: 'addDeparture', at: parseLocalInstant('2026-06-01 11:01') },
  ]);
});

test('adds the departure before the next arrival', () => {
  const records = [
    buildRecord('2026-06-01 23:00', 'arrival'),
    ...buildShift('2026-06-02', '06:00', '14:00'),
  ];

  const fixes = proposeDayFixes({ ...buildDayContext(), date: '2026-06-01', records });

  expect(fixes).toEqual([
    { flag: 'missingDeparture', kind: 'addDeparture', at: parseLocalInstant('2026-06-02 05:59') },
  ]);
});

test('adds the departure after a job change past the deadline', () => {
  const records = [
    buildRecord('2026-06-01 22:00', 'arrival'),
    ...buildJobChange('2026-06-02 07:00', 'jobB'),
  ];

  const fixes = proposeDayFixes({ ...buildDayContext(), date: '2026-06-01', records });

  expect(fixes).toEqual([
    { flag: 'missingDeparture', kind: 'addDeparture', at: parseLocalInstant('2026-06-02 07:01') },
  ]);
});

test('adds no arrival before the deadline of an expired overnight shift', () => {
  const employee = buildEmployee({ hasOvernightShifts: true, dailyFundHours: 12 });
  const records = [
    buildRecord('2026-06-01 22:00', 'arrival'),
    buildRecord('2026-06-02 23:00', 'departure'),
  ];

  const fixes = proposeDayFixes({ ...buildDayContext({ employee }), date: '2026-06-02', records });

  expect(fixes[0]).toEqual({
    flag: 'unpairedRecord',
    kind: 'addArrival',
    at: parseLocalInstant('2026-06-02 14:00'),
  });
});

test('adds no departure in the future', () => {
  const records = [buildRecord('2026-06-01 22:00', 'arrival')];
  const nowMs = parseLocalMs('2026-06-02 01:00');

  const fixes = proposeDayFixes({ ...buildDayContext({ nowMs }), date: '2026-06-01', records });

  expect(fixes).toEqual([
    { flag: 'missingDeparture', kind: 'addDeparture', at: parseLocalInstant('2026-06-02 01:00') },
  ]);
});

test('offers confirmation and overnight shifts first for a departure after midnight', () => {
  const records = [
    buildRecord('2026-06-01 21:45', 'arrival'),
    buildRecord('2026-06-02 06:00', 'departure'),
  ];

  const fixes = proposeDayFixes({ ...buildDayContext(), date: '2026-06-01', records });

  expect(fixes).toEqual([
    {
      flag: 'missingDeparture',
      kind: 'confirmDeparture',
      recordId: '2026-06-02 06:00 departure',
      at: parseLocalInstant('2026-06-02 06:00'),
    },
    { flag: 'missingDeparture', kind: 'enableOvernightShifts', validFrom: '2026-06-01' },
    { flag: 'missingDeparture', kind: 'addDeparture', at: parseLocalInstant('2026-06-02 05:45') },
  ]);
});

test('offers confirmation on the day of the late departure', () => {
  const records = [
    buildRecord('2026-06-01 21:45', 'arrival'),
    buildRecord('2026-06-02 06:00', 'departure'),
  ];

  const fixes = proposeDayFixes({ ...buildDayContext(), date: '2026-06-02', records });

  expect(fixes[0]).toEqual({
    flag: 'unpairedRecord',
    kind: 'confirmDeparture',
    recordId: '2026-06-02 06:00 departure',
    at: parseLocalInstant('2026-06-02 06:00'),
  });
});

test('offers an absence up to the next record after leaving on an interruption', () => {
  const records = [
    buildRecord('2026-06-01 08:00', 'arrival'),
    buildRecord('2026-06-01 10:00', 'SICK'),
    ...buildShift('2026-06-05', '08:00', '16:00'),
  ];

  const fixes = proposeDayFixes({ ...buildDayContext(), date: '2026-06-01', records });

  expect(fixes).toEqual([
    { flag: 'missingDeparture', kind: 'addDeparture', at: parseLocalInstant('2026-06-01 16:00') },
    {
      flag: 'missingDeparture',
      kind: 'addAbsence',
      interruptionTypeId: 'SICK',
      startDate: '2026-06-02',
      endDate: '2026-06-04',
    },
  ]);
});

test('replaces an open interruption with an absence up to the next record', () => {
  const records = [
    buildRecord('2026-06-01 07:00', 'HOLIDAY'),
    ...buildShift('2026-06-04', '08:00', '16:00'),
  ];

  const fixes = proposeDayFixes({ ...buildDayContext(), date: '2026-06-01', records });

  expect(fixes).toEqual([{ ...HOLIDAY_REPLACEMENT, endDate: '2026-06-03' }]);
});

test('ends the absence yesterday when no record follows', () => {
  const records = [buildRecord('2026-06-01 07:00', 'HOLIDAY')];
  const nowMs = parseLocalMs('2026-06-10 09:00');

  const fixes = proposeDayFixes({ ...buildDayContext({ nowMs }), date: '2026-06-01', records });

  expect(fixes).toEqual([{ ...HOLIDAY_REPLACEMENT, endDate: '2026-06-09' }]);
});

test('ends the absence with the month when no record follows in a past month', () => {
  const records = [buildRecord('2026-06-01 07:00', 'HOLIDAY')];

  const fixes = proposeDayFixes({ ...buildDayContext(), date: '2026-06-01', records });

  expect(fixes).toEqual([{ ...HOLIDAY_REPLACEMENT, endDate: '2026-06-30' }]);
});

test('ends the absence before an existing one', () => {
  const records = [buildRecord('2026-06-01 07:00', 'HOLIDAY')];
  const absences = [buildAbsence('SICK', '2026-06-03')];

  const fixes = proposeDayFixes({ ...buildDayContext({ absences }), date: '2026-06-01', records });

  expect(fixes).toEqual([{ ...HOLIDAY_REPLACEMENT, endDate: '2026-06-02' }]);
});

test('deletes an open interruption on a day that has an absence', () => {
  const records = [buildRecord('2026-06-01 07:00', 'HOLIDAY')];
  const absences = [buildAbsence('HOLIDAY', '2026-06-01')];

  const fixes = proposeDayFixes({ ...buildDayContext({ absences }), date: '2026-06-01', records });

  expect(fixes).toEqual([
    { flag: 'openInterruption', kind: 'deleteRecord', recordId: '2026-06-01 07:00 HOLIDAY' },
  ]);
});

test('offers an arrival or deletion for a departure with no shift', () => {
  const records = [buildRecord('2026-06-01 16:00', 'departure')];

  const fixes = proposeDayFixes({ ...buildDayContext(), date: '2026-06-01', records });

  expect(fixes).toEqual([
    { flag: 'unpairedRecord', kind: 'addArrival', at: parseLocalInstant('2026-06-01 08:00') },
    { flag: 'unpairedRecord', kind: 'deleteRecord', recordId: '2026-06-01 16:00 departure' },
  ]);
});

test('deletes a second departure when the fund is complete', () => {
  const records = [
    ...buildShift('2026-06-01', '08:00', '16:00'),
    buildRecord('2026-06-01 16:05', 'departure'),
  ];

  const fixes = proposeDayFixes({ ...buildDayContext(), date: '2026-06-01', records });

  expect(fixes).toEqual([
    { flag: 'unpairedRecord', kind: 'deleteRecord', recordId: '2026-06-01 16:05 departure' },
  ]);
});

test('deletes a second arrival', () => {
  const records = [
    ...buildShift('2026-06-01', '07:58', '16:00'),
    buildRecord('2026-06-01 08:00', 'arrival'),
  ];

  const fixes = proposeDayFixes({ ...buildDayContext(), date: '2026-06-01', records });

  expect(fixes).toEqual([
    { flag: 'unpairedRecord', kind: 'deleteRecord', recordId: '2026-06-01 08:00 arrival' },
  ]);
});
