import {
  buildAbsence,
  buildDayContext,
  buildEmployee,
  buildRecord,
  buildShift,
  parseLocalMs,
} from '../testing/timesheet-builders';
import { toTimesheetRecords } from './timesheet-record';
import { calculateToday } from './today';

test('counts a running shift up to now', () => {
  const nowMs = parseLocalMs('2026-06-01 10:30');
  const records = toTimesheetRecords([buildRecord('2026-06-01 07:00', 'arrival')]);

  const today = calculateToday({ ...buildDayContext({ nowMs }), records });

  expect(today).toMatchObject({
    date: '2026-06-01',
    workedMinutes: 210,
    fundMinutes: 480,
    balanceMinutes: -270,
    fundCompleteAtMs: parseLocalMs('2026-06-01 15:00'),
  });
});

test('projects the completion in the minute of the arrival', () => {
  const nowMs = parseLocalMs('2026-06-01 07:00');
  const records = toTimesheetRecords([buildRecord('2026-06-01 07:00', 'arrival')]);

  const today = calculateToday({ ...buildDayContext({ nowMs }), records });

  expect(today).toMatchObject({
    workedMinutes: 0,
    segments: [],
    fundCompleteAtMs: parseLocalMs('2026-06-01 15:00'),
  });
});

test('delays the completion by a running BREAK', () => {
  const nowMs = parseLocalMs('2026-06-01 11:20');
  const records = toTimesheetRecords([
    buildRecord('2026-06-01 07:00', 'arrival'),
    buildRecord('2026-06-01 11:00', 'BREAK'),
  ]);

  const today = calculateToday({ ...buildDayContext({ nowMs }), records });

  expect(today).toMatchObject({
    workedMinutes: 240,
    fundCompleteAtMs: parseLocalMs('2026-06-01 15:20'),
  });
});

test('delays the completion by the automatic break', () => {
  const employee = buildEmployee({ hasAutomaticBreak: true });
  const nowMs = parseLocalMs('2026-06-01 08:00');
  const records = toTimesheetRecords([buildRecord('2026-06-01 07:00', 'arrival')]);

  const today = calculateToday({ ...buildDayContext({ employee, nowMs }), records });

  expect(today).toMatchObject({ fundCompleteAtMs: parseLocalMs('2026-06-01 15:30') });
});

test('advances the completion by a half-day absence', () => {
  const absences = [buildAbsence('HOLIDAY', '2026-06-01', { isHalfDay: true })];
  const nowMs = parseLocalMs('2026-06-01 08:00');
  const records = toTimesheetRecords([buildRecord('2026-06-01 07:00', 'arrival')]);

  const today = calculateToday({ ...buildDayContext({ absences, nowMs }), records });

  expect(today).toMatchObject({ fundCompleteAtMs: parseLocalMs('2026-06-01 11:00') });
});

test('includes an earlier shift of the day', () => {
  const nowMs = parseLocalMs('2026-06-01 15:00');
  const records = toTimesheetRecords([
    ...buildShift('2026-06-01', '06:00', '10:00'),
    buildRecord('2026-06-01 14:00', 'arrival'),
  ]);

  const today = calculateToday({ ...buildDayContext({ nowMs }), records });

  expect(today).toMatchObject({
    workedMinutes: 300,
    fundCompleteAtMs: parseLocalMs('2026-06-01 18:00'),
  });
});

test('keeps the completion time during overtime', () => {
  const nowMs = parseLocalMs('2026-06-01 16:00');
  const records = toTimesheetRecords([buildRecord('2026-06-01 07:00', 'arrival')]);

  const today = calculateToday({ ...buildDayContext({ nowMs }), records });

  expect(today).toMatchObject({
    balanceMinutes: 60,
    fundCompleteAtMs: parseLocalMs('2026-06-01 15:00'),
  });
});

test('stays on the day of a running overnight shift', () => {
  const employee = buildEmployee({ hasOvernightShifts: true });
  const nowMs = parseLocalMs('2026-07-01 03:00');
  const records = toTimesheetRecords([buildRecord('2026-06-30 22:00', 'arrival')]);

  const today = calculateToday({ ...buildDayContext({ employee, nowMs }), records });

  expect(today).toMatchObject({
    date: '2026-06-30',
    workedMinutes: 300,
    fundCompleteAtMs: parseLocalMs('2026-07-01 06:00'),
  });
});

test('counts a running trip outside a shift', () => {
  const nowMs = parseLocalMs('2026-06-01 09:00');
  const records = toTimesheetRecords([buildRecord('2026-06-01 07:00', 'TRIP')]);

  const today = calculateToday({ ...buildDayContext({ nowMs }), records });

  expect(today).toMatchObject({ workedMinutes: 120, fundCompleteAtMs: null });
});

test('omits an expired shift of the previous day', () => {
  const nowMs = parseLocalMs('2026-06-02 06:00');
  const records = toTimesheetRecords([buildRecord('2026-06-01 07:00', 'arrival')]);

  const today = calculateToday({ ...buildDayContext({ nowMs }), records });

  expect(today).toMatchObject({ date: '2026-06-02', workedMinutes: 0, fundCompleteAtMs: null });
});

test('has no completion time on a public holiday', () => {
  const nowMs = parseLocalMs('2026-07-06 08:00');
  const records = toTimesheetRecords([buildRecord('2026-07-06 07:00', 'arrival')]);

  const today = calculateToday({ ...buildDayContext({ nowMs }), records });

  expect(today).toMatchObject({ fundMinutes: 0, balanceMinutes: 60, fundCompleteAtMs: null });
});
