import {
  buildInterruption,
  buildJobChange,
  buildRecord,
  buildShift,
  parseLocalMs,
  TIMEZONE,
  type TestRecord,
} from '../testing/timesheet-builders';
import { getPunchState } from './punch-state';
import { toTimesheetRecords } from './timesheet-record';

function getStateAt(
  localDateTime: string,
  records: TestRecord[],
  { hasOvernightShifts = false } = {},
) {
  return getPunchState({
    records: toTimesheetRecords(records),
    timezone: TIMEZONE,
    hasOvernightShifts,
    nowMs: parseLocalMs(localDateTime),
  });
}

test('is out without records', () => {
  const state = getStateAt('2026-06-01 08:00', []);

  expect(state).toMatchObject({ presence: 'out', sinceMs: null, missing: null });
});

test('is in since the arrival', () => {
  const records = [buildRecord('2026-06-01 08:00:20', 'arrival', { jobId: 'jobA' })];

  const state = getStateAt('2026-06-01 09:00', records);

  expect(state).toMatchObject({
    presence: 'in',
    sinceMs: parseLocalMs('2026-06-01 08:00:20'),
    jobId: 'jobA',
    isShiftOpen: true,
    isPastDeadline: false,
  });
});

test('is in when the arrival is ahead of the clock', () => {
  const records = [buildRecord('2026-06-01 08:02', 'arrival')];

  const state = getStateAt('2026-06-01 08:00', records);

  expect(state).toMatchObject({ presence: 'in' });
});

test('keeps sinceMs after a job change', () => {
  const records = [
    buildRecord('2026-06-01 08:00', 'arrival', { jobId: 'jobA' }),
    ...buildJobChange('2026-06-01 10:00', 'jobB'),
  ];

  const state = getStateAt('2026-06-01 11:00', records);

  expect(state).toMatchObject({ sinceMs: parseLocalMs('2026-06-01 08:00'), jobId: 'jobB' });
});

test('is interrupted inside a shift', () => {
  const records = [
    buildRecord('2026-06-01 08:00', 'arrival'),
    buildRecord('2026-06-01 10:00', 'DOCTOR'),
  ];

  const state = getStateAt('2026-06-01 10:00', records);

  expect(state).toMatchObject({
    presence: 'interrupted',
    interruptionTypeId: 'DOCTOR',
    isShiftOpen: true,
  });
});

test('is in since the arrival after an interruption ends', () => {
  const records = [
    buildRecord('2026-06-01 08:00', 'arrival'),
    ...buildInterruption('2026-06-01', '10:00', '11:00', 'DOCTOR'),
  ];

  const state = getStateAt('2026-06-01 12:00', records);

  expect(state).toMatchObject({ presence: 'in', sinceMs: parseLocalMs('2026-06-01 08:00') });
});

test('is interrupted outside a shift', () => {
  const records = [buildRecord('2026-06-01 07:00', 'TRIP')];

  const state = getStateAt('2026-06-01 10:00', records);

  expect(state).toMatchObject({
    presence: 'interrupted',
    interruptionTypeId: 'TRIP',
    isShiftOpen: false,
  });
});

test('is out since the departure', () => {
  const records = buildShift('2026-06-01', '08:00', '16:00');

  const state = getStateAt('2026-06-01 17:00', records);

  expect(state).toMatchObject({
    presence: 'out',
    sinceMs: parseLocalMs('2026-06-01 16:00'),
    missing: null,
  });
});

test('stays in past the deadline up to 16 h after the arrival', () => {
  const records = [buildRecord('2026-06-01 21:45', 'arrival')];

  const state = getStateAt('2026-06-02 13:45', records);

  expect(state).toMatchObject({ presence: 'in', isPastDeadline: true, missing: null });
});

test('is out with a missing departure after 16 h', () => {
  const records = [buildRecord('2026-06-01 21:45', 'arrival')];

  const state = getStateAt('2026-06-02 13:46', records);

  expect(state).toMatchObject({
    presence: 'out',
    missing: { flag: 'missingDeparture', date: '2026-06-01' },
  });
});

test('follows punches made past the deadline', () => {
  const records = [
    buildRecord('2026-06-01 22:00', 'arrival'),
    ...buildJobChange('2026-06-02 00:30', 'jobB'),
    ...buildInterruption('2026-06-02', '02:00', '02:30', 'BREAK'),
  ];

  const state = getStateAt('2026-06-02 03:00', records);

  expect(state).toMatchObject({ presence: 'in', jobId: 'jobB', isPastDeadline: true });
});

test('is out after an unconfirmed late departure', () => {
  const records = [
    buildRecord('2026-06-01 22:00', 'arrival'),
    buildRecord('2026-06-02 06:00', 'departure'),
  ];

  const state = getStateAt('2026-06-02 07:00', records);

  expect(state).toMatchObject({
    presence: 'out',
    missing: { flag: 'missingDeparture', date: '2026-06-01' },
  });
});

test('starts a new shift with an arrival past the deadline', () => {
  const records = [
    buildRecord('2026-06-01 22:00', 'arrival'),
    buildRecord('2026-06-02 06:00', 'arrival'),
  ];

  const state = getStateAt('2026-06-02 07:00', records);

  expect(state).toMatchObject({ sinceMs: parseLocalMs('2026-06-02 06:00'), isPastDeadline: false });
});

test('is not past the deadline during an overnight shift', () => {
  const records = [buildRecord('2026-06-01 22:00', 'arrival')];

  const state = getStateAt('2026-06-02 05:00', records, { hasOvernightShifts: true });

  expect(state).toMatchObject({ presence: 'in', isPastDeadline: false });
});

test('is out after midnight when an interruption outside a shift is open', () => {
  const records = [buildRecord('2026-06-01 20:00', 'TRIP')];

  const state = getStateAt('2026-06-02 00:01', records);

  expect(state).toMatchObject({
    presence: 'out',
    missing: { flag: 'openInterruption', date: '2026-06-01' },
  });
});
