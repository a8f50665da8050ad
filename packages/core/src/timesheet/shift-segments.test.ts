import {
  buildEmployee,
  buildInterruption,
  buildJobChange,
  buildMonthInput,
  buildRecord,
  buildShift,
  findDay,
  listDayCodes,
} from '../testing/timesheet-builders';
import { calculateMonthSheet } from './month-sheet';

test('splits jobH at a job change', () => {
  const records = [
    buildRecord('2026-06-01 08:00', 'arrival', { jobId: 'jobA' }),
    ...buildJobChange('2026-06-01 11:00:20', 'jobB'),
    buildRecord('2026-06-01 16:00', 'departure'),
  ];

  const sheet = calculateMonthSheet(buildMonthInput({ records }));

  expect(sheet.summary.jobH).toEqual({ jobA: 3, jobB: 5 });
  expect(listDayCodes(sheet, 'flags')).toEqual([]);
});

test('keeps the job through an interruption', () => {
  const records = [
    buildRecord('2026-06-01 08:00', 'arrival', { jobId: 'jobA' }),
    ...buildInterruption('2026-06-01', '10:00', '11:00', 'DOCTOR'),
    buildRecord('2026-06-01 16:00', 'departure'),
  ];

  const sheet = calculateMonthSheet(buildMonthInput({ records }));

  expect(sheet.summary.jobH).toEqual({ jobA: 7 });
});

test('takes the job from the start and the end of a trip', () => {
  const records = [
    ...buildShift('2026-06-01', '08:00', '16:00'),
    buildRecord('2026-06-01 10:00', 'TRIP', { jobId: 'jobA' }),
    buildRecord('2026-06-01 11:00', 'interruptionEnd', { jobId: 'jobB' }),
  ];

  const sheet = calculateMonthSheet(buildMonthInput({ records }));

  expect(sheet.summary.jobH).toEqual({ jobA: 1, jobB: 5 });
});

test('keeps an overnight shift on its day after a job change past midnight', () => {
  const employee = buildEmployee({ hasOvernightShifts: true });
  const records = [
    buildRecord('2026-06-01 22:00', 'arrival'),
    ...buildJobChange('2026-06-02 01:00', 'jobB'),
    buildRecord('2026-06-02 04:00', 'departure'),
  ];

  const sheet = calculateMonthSheet(buildMonthInput({ employee, records }));

  expect(findDay(sheet, '2026-06-01')).toMatchObject({ workedH: 6 });
  expect(listDayCodes(sheet, 'warnings')).toEqual([]);
});

test('counts a confirmed late departure after a job change past midnight', () => {
  const records = [
    buildRecord('2026-06-01 22:00', 'arrival'),
    ...buildJobChange('2026-06-02 01:00', 'jobB'),
    buildRecord('2026-06-02 06:00', 'departure', { isConfirmed: true }),
  ];

  const sheet = calculateMonthSheet(buildMonthInput({ records }));

  expect(findDay(sheet, '2026-06-01')).toMatchObject({ workedH: 8 });
  expect(listDayCodes(sheet, 'flags')).toEqual([]);
});

test('opens no shift with a job change past the deadline', () => {
  const records = [
    buildRecord('2026-06-01 22:00', 'arrival'),
    ...buildJobChange('2026-06-02 01:00', 'jobB'),
    buildRecord('2026-06-02 06:00', 'departure'),
  ];

  const sheet = calculateMonthSheet(buildMonthInput({ records }));

  expect(sheet.summary.workedH).toBe(0);
  expect(listDayCodes(sheet, 'flags')).toEqual([
    '2026-06-01 missingDeparture',
    '2026-06-02 unpairedRecord',
  ]);
});

test('counts nothing before a job change when the departure is missing', () => {
  const records = [
    buildRecord('2026-06-01 08:00', 'arrival'),
    ...buildJobChange('2026-06-01 12:00', 'jobB'),
  ];

  const sheet = calculateMonthSheet(buildMonthInput({ records }));

  expect(sheet.summary.workedH).toBe(0);
  expect(listDayCodes(sheet, 'flags')).toEqual(['2026-06-01 missingDeparture']);
});

test('warns about a long shift that has a job change', () => {
  const records = [
    ...buildShift('2026-06-01', '06:00', '19:00'),
    ...buildJobChange('2026-06-01 12:00', 'jobB'),
  ];

  const sheet = calculateMonthSheet(buildMonthInput({ records }));

  expect(listDayCodes(sheet, 'warnings')).toEqual([
    '2026-06-01 missingBreak',
    '2026-06-01 shiftTooLong',
  ]);
});
