import { buildEmployee, buildRecord, parseLocalMs, TIMEZONE } from '../testing/timesheet-builders';
import { groupRecordsByDay } from './record-days';

const SETTINGS = {
  timezone: TIMEZONE,
  terms: buildEmployee({ hasOvernightShifts: true }).terms,
  nowMs: parseLocalMs('2026-08-01 12:00'),
};

test('groups an overnight departure under the date of its arrival', () => {
  const arrival = buildRecord('2026-06-30 22:00', 'arrival');
  const departure = buildRecord('2026-07-01 06:00', 'departure');

  const recordsByDate = groupRecordsByDay([departure, arrival], SETTINGS);

  expect([...recordsByDate]).toEqual([['2026-06-30', [arrival, departure]]]);
});

test('groups an unpaired departure under its own date', () => {
  const arrival = buildRecord('2026-06-30 06:00', 'arrival');
  const departure = buildRecord('2026-07-01 06:00', 'departure');

  const recordsByDate = groupRecordsByDay([departure, arrival], SETTINGS);

  expect([...recordsByDate]).toEqual([
    ['2026-06-30', [arrival]],
    ['2026-07-01', [departure]],
  ]);
});

test('omits a deleted record', () => {
  const records = [buildRecord('2026-06-01 08:00', 'arrival', { deleted: true })];

  const recordsByDate = groupRecordsByDay(records, SETTINGS);

  expect(recordsByDate.size).toBe(0);
});
