import {
  buildEmployee,
  buildMonthInput,
  buildRecord,
  buildShift,
  listDayCodes,
  parseLocalMs,
} from '../testing/timesheet-builders';
import { calculateMonthSheet } from './month-sheet';

test('flags an arrival with no departure and counts the next day', () => {
  const records = [
    buildRecord('2026-06-01 07:00', 'arrival'),
    ...buildShift('2026-06-02', '07:00', '15:00'),
  ];

  const sheet = calculateMonthSheet(buildMonthInput({ records }));

  expect(sheet.summary).toMatchObject({ workedH: 8, flaggedDayCount: 1 });
  expect(listDayCodes(sheet, 'flags')).toEqual(['2026-06-01 missingDeparture']);
});

test('counts nothing of a shift left on an interruption', () => {
  const records = [
    buildRecord('2026-06-01 08:00', 'arrival'),
    buildRecord('2026-06-01 14:00', 'DOCTOR'),
  ];

  const sheet = calculateMonthSheet(buildMonthInput({ records }));

  expect(sheet.summary).toMatchObject({ workedH: 0, paidAbsenceH: 0 });
  expect(listDayCodes(sheet, 'flags')).toEqual(['2026-06-01 missingDeparture']);
});

test('flags both days when the departure is after midnight', () => {
  const records = [
    buildRecord('2026-06-01 21:45', 'arrival'),
    buildRecord('2026-06-02 06:00', 'departure'),
  ];

  const sheet = calculateMonthSheet(buildMonthInput({ records }));

  expect(sheet.summary.workedH).toBe(0);
  expect(listDayCodes(sheet, 'flags')).toEqual([
    '2026-06-01 missingDeparture',
    '2026-06-02 unpairedRecord',
  ]);
});

test('counts a confirmed departure after midnight', () => {
  const records = [
    buildRecord('2026-06-01 21:45', 'arrival'),
    buildRecord('2026-06-02 06:00', 'departure', { isConfirmed: true }),
  ];

  const sheet = calculateMonthSheet(buildMonthInput({ records }));

  expect(sheet.summary.workedH).toBe(8.25);
  expect(listDayCodes(sheet, 'flags')).toEqual([]);
});

test('counts a departure within the minute of midnight', () => {
  const records = [
    buildRecord('2026-06-01 16:00', 'arrival'),
    buildRecord('2026-06-02 00:00:59', 'departure'),
  ];

  const sheet = calculateMonthSheet(buildMonthInput({ records }));

  expect(sheet.summary.workedH).toBe(8);
  expect(listDayCodes(sheet, 'flags')).toEqual([]);
});

test('opens a new shift with an arrival at midnight', () => {
  const records = [
    buildRecord('2026-06-01 16:00', 'arrival'),
    ...buildShift('2026-06-02', '00:00', '06:00'),
  ];

  const sheet = calculateMonthSheet(buildMonthInput({ records }));

  expect(sheet.summary.workedH).toBe(6);
  expect(listDayCodes(sheet, 'flags')).toEqual(['2026-06-01 missingDeparture']);
});

test('counts a confirmed departure 24 h after the arrival', () => {
  const records = [
    buildRecord('2026-06-01 07:00', 'arrival'),
    buildRecord('2026-06-02 07:00', 'departure', { isConfirmed: true }),
  ];

  const sheet = calculateMonthSheet(buildMonthInput({ records }));

  expect(sheet.summary.workedH).toBe(24);
});

test('ignores a confirmed departure more than 24 h after the arrival', () => {
  const records = [
    buildRecord('2026-06-01 07:00', 'arrival'),
    buildRecord('2026-06-02 07:01', 'departure', { isConfirmed: true }),
  ];

  const sheet = calculateMonthSheet(buildMonthInput({ records }));

  expect(sheet.summary.workedH).toBe(0);
  expect(listDayCodes(sheet, 'flags')).toEqual([
    '2026-06-01 missingDeparture',
    '2026-06-02 unpairedRecord',
  ]);
});

test('pairs a confirmed departure with an arrival after the deadline', () => {
  const records = [
    buildRecord('2026-06-01 21:00', 'arrival'),
    buildRecord('2026-06-02 07:00', 'arrival'),
    buildRecord('2026-06-02 15:00', 'departure', { isConfirmed: true }),
  ];

  const sheet = calculateMonthSheet(buildMonthInput({ records }));

  expect(sheet.summary.workedH).toBe(8);
  expect(listDayCodes(sheet, 'flags')).toEqual(['2026-06-01 missingDeparture']);
});

test('counts an overnight shift in the month of its arrival', () => {
  const employee = buildEmployee({ hasOvernightShifts: true });
  const records = [
    buildRecord('2026-06-30 22:00', 'arrival'),
    buildRecord('2026-07-01 06:00', 'departure'),
  ];

  const sheet = calculateMonthSheet(buildMonthInput({ employee, records }));

  expect(sheet.summary.workedH).toBe(8);
});

test('counts and flags nothing in the month of an overnight departure', () => {
  const employee = buildEmployee({ hasOvernightShifts: true });
  const records = [
    buildRecord('2026-06-30 22:00', 'arrival'),
    buildRecord('2026-07-01 06:00', 'departure'),
  ];

  const sheet = calculateMonthSheet(buildMonthInput({ month: '2026-07', employee, records }));

  expect(sheet.summary).toMatchObject({ workedH: 0, nightH: 0 });
  expect(listDayCodes(sheet, 'flags')).toEqual([]);
});

test('counts an overnight shift of 16 h', () => {
  const employee = buildEmployee({ hasOvernightShifts: true });
  const records = [
    buildRecord('2026-06-01 18:00', 'arrival'),
    buildRecord('2026-06-02 10:00', 'departure'),
  ];

  const sheet = calculateMonthSheet(buildMonthInput({ employee, records }));

  expect(sheet.summary.workedH).toBe(16);
});

test('flags an overnight shift longer than 16 h', () => {
  const employee = buildEmployee({ hasOvernightShifts: true });
  const records = [
    buildRecord('2026-06-01 18:00', 'arrival'),
    buildRecord('2026-06-02 10:01', 'departure'),
  ];

  const sheet = calculateMonthSheet(buildMonthInput({ employee, records }));

  expect(sheet.summary.workedH).toBe(0);
  expect(listDayCodes(sheet, 'flags')).toEqual([
    '2026-06-01 missingDeparture',
    '2026-06-02 unpairedRecord',
  ]);
});

test('keeps midnight as the overnight deadline when it is later than 16 h', () => {
  const employee = buildEmployee({ hasOvernightShifts: true });
  const records = buildShift('2026-06-01', '05:00', '23:00');

  const sheet = calculateMonthSheet(buildMonthInput({ employee, records }));

  expect(sheet.summary.workedH).toBe(18);
});

test('counts the repeated hour when clocks go back', () => {
  const records = buildShift('2026-10-25', '00:30', '08:30');

  const sheet = calculateMonthSheet(buildMonthInput({ month: '2026-10', records }));

  expect(sheet.summary.workedH).toBe(9);
});

test('omits the skipped hour when clocks go forward', () => {
  const records = buildShift('2026-03-29', '00:30', '08:30');

  const sheet = calculateMonthSheet(buildMonthInput({ month: '2026-03', records }));

  expect(sheet.summary.workedH).toBe(7);
});

test('neither counts nor flags a running shift', () => {
  const records = [buildRecord('2026-06-01 07:00', 'arrival')];
  const nowMs = parseLocalMs('2026-06-01 23:59:59');

  const sheet = calculateMonthSheet(buildMonthInput({ records, nowMs }));

  expect(sheet.summary.workedH).toBe(0);
  expect(listDayCodes(sheet, 'flags')).toEqual([]);
});

test('flags an open shift at midnight', () => {
  const records = [buildRecord('2026-06-01 07:00', 'arrival')];
  const nowMs = parseLocalMs('2026-06-02 00:00');

  const sheet = calculateMonthSheet(buildMonthInput({ records, nowMs }));

  expect(listDayCodes(sheet, 'flags')).toEqual(['2026-06-01 missingDeparture']);
});
