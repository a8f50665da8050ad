import {
  buildEmployee,
  buildInterruption,
  buildMonthInput,
  buildRecord,
} from '../testing/timesheet-builders';
import { calculateMonthSheet } from './month-sheet';

test('counts worked time from 22:00 to 06:00 as nightH', () => {
  const employee = buildEmployee({ hasOvernightShifts: true });
  const records = [
    buildRecord('2026-06-01 21:00', 'arrival'),
    ...buildInterruption('2026-06-02', '02:00', '02:30', 'BREAK'),
    buildRecord('2026-06-02 07:00', 'departure'),
  ];

  const sheet = calculateMonthSheet(buildMonthInput({ employee, records }));

  expect(sheet.summary.nightH).toBe(7.5);
});

test('counts 9 night hours when clocks go back', () => {
  const employee = buildEmployee({ hasOvernightShifts: true });
  const records = [
    buildRecord('2026-10-24 22:00', 'arrival'),
    buildRecord('2026-10-25 06:00', 'departure'),
  ];

  const sheet = calculateMonthSheet(buildMonthInput({ month: '2026-10', employee, records }));

  expect(sheet.summary).toMatchObject({ nightH: 9, weekendH: 9 });
});

test('counts 7 night hours when clocks go forward', () => {
  const employee = buildEmployee({ hasOvernightShifts: true });
  const records = [
    buildRecord('2026-03-28 22:00', 'arrival'),
    buildRecord('2026-03-29 06:00', 'departure'),
  ];

  const sheet = calculateMonthSheet(buildMonthInput({ month: '2026-03', employee, records }));

  expect(sheet.summary).toMatchObject({ nightH: 7, weekendH: 7 });
});

test('counts only the Saturday part of a Friday night as weekendH', () => {
  const employee = buildEmployee({ hasOvernightShifts: true });
  const records = [
    buildRecord('2026-06-05 22:00', 'arrival'),
    buildRecord('2026-06-06 06:00', 'departure'),
  ];

  const sheet = calculateMonthSheet(buildMonthInput({ employee, records }));

  expect(sheet.summary.weekendH).toBe(6);
});

test('counts the part of a shift on a holiday of the next month as publicHolidayH', () => {
  const employee = buildEmployee({ hasOvernightShifts: true });
  const records = [
    buildRecord('2026-04-30 22:00', 'arrival'),
    buildRecord('2026-05-01 06:00', 'departure'),
  ];

  const sheet = calculateMonthSheet(buildMonthInput({ month: '2026-04', employee, records }));

  expect(sheet.summary.publicHolidayH).toBe(6);
});

test('deducts the automatic break from premium and job hours', () => {
  const employee = buildEmployee({ hasOvernightShifts: true, hasAutomaticBreak: true });
  const records = [
    buildRecord('2026-06-06 22:00', 'arrival', { jobId: 'jobA' }),
    buildRecord('2026-06-07 06:00', 'departure'),
  ];

  const sheet = calculateMonthSheet(buildMonthInput({ employee, records }));

  expect(sheet.summary).toMatchObject({
    workedH: 7.5,
    nightH: 7.5,
    weekendH: 7.5,
    jobH: { jobA: 7.5 },
  });
});
