import {
  buildAbsence,
  buildEmployee,
  buildInterruption,
  buildMonthInput,
  buildRecord,
  buildShift,
  listDayCodes,
  parseLocalMs,
} from '../testing/timesheet-builders';
import { calculateMonthSheet } from './month-sheet';

test('moves a doctor visit from workedH to paidAbsenceH', () => {
  const records = [
    ...buildShift('2026-06-01', '08:00', '16:00'),
    ...buildInterruption('2026-06-01', '10:00', '11:00', 'DOCTOR'),
  ];

  const sheet = calculateMonthSheet(buildMonthInput({ records }));

  expect(sheet.summary).toMatchObject({ workedH: 7, paidAbsenceH: 1, wage: 1600 });
});

test('counts a trip as work and as no absence', () => {
  const records = [
    ...buildShift('2026-06-01', '08:00', '16:00'),
    ...buildInterruption('2026-06-01', '10:00', '14:00', 'TRIP'),
  ];

  const sheet = calculateMonthSheet(buildMonthInput({ records }));

  expect(sheet.summary).toMatchObject({ workedH: 8, paidAbsenceH: 0, wage: 1600 });
  expect(sheet.summary.absenceH).toEqual({});
});

test('lowers the balance once for TOIL', () => {
  const records = [
    ...buildShift('2026-06-01', '07:00', '17:00'),
    ...buildShift('2026-06-02', '08:00', '16:00'),
    ...buildInterruption('2026-06-02', '14:00', '16:00', 'TOIL'),
  ];
  const nowMs = parseLocalMs('2026-06-03 08:00');

  const sheet = calculateMonthSheet(buildMonthInput({ records, nowMs }));

  expect(sheet.summary).toMatchObject({ workedH: 16, toilTakenH: 2, balanceToDateH: 0 });
});

test('counts an interruption inside a shift beyond the fund', () => {
  const records = [
    ...buildShift('2026-06-01', '06:00', '18:00'),
    ...buildInterruption('2026-06-01', '10:00', '13:00', 'DOCTOR'),
  ];

  const sheet = calculateMonthSheet(buildMonthInput({ records }));

  expect(sheet.summary).toMatchObject({ workedH: 9, paidAbsenceH: 3 });
});

test('limits an interruption outside a shift to the remaining fund', () => {
  const records = [
    ...buildInterruption('2026-06-01', '06:00', '09:00', 'DOCTOR'),
    ...buildShift('2026-06-01', '09:00', '15:00'),
  ];

  const sheet = calculateMonthSheet(buildMonthInput({ records }));

  expect(sheet.summary).toMatchObject({ workedH: 6, paidAbsenceH: 2 });
});

test('counts no interruption outside a shift on a day without fund', () => {
  const records = buildInterruption('2026-06-06', '08:00', '10:00', 'DOCTOR');

  const sheet = calculateMonthSheet(buildMonthInput({ records }));

  expect(sheet.summary.paidAbsenceH).toBe(0);
});

test('flags an interruption outside a shift that never ends', () => {
  const records = [buildRecord('2026-06-01 07:00', 'TRIP')];

  const sheet = calculateMonthSheet(buildMonthInput({ records }));

  expect(sheet.summary.workedH).toBe(0);
  expect(listDayCodes(sheet, 'flags')).toEqual(['2026-06-01 openInterruption']);
});

test('counts nothing of an interruption that ends on a later day', () => {
  const records = [
    buildRecord('2026-06-01 07:00', 'HOLIDAY'),
    ...buildShift('2026-06-04', '08:00', '16:00'),
  ];

  const sheet = calculateMonthSheet(buildMonthInput({ records }));

  expect(sheet.summary).toMatchObject({ workedH: 8, paidAbsenceH: 0 });
  expect(listDayCodes(sheet, 'flags')).toEqual(['2026-06-01 openInterruption']);
});

test('counts an interruption outside a shift that ends at midnight', () => {
  const records = [
    buildRecord('2026-06-01 20:00', 'TRIP'),
    buildRecord('2026-06-02 00:00', 'interruptionEnd'),
  ];

  const sheet = calculateMonthSheet(buildMonthInput({ records }));

  expect(sheet.summary.workedH).toBe(4);
  expect(listDayCodes(sheet, 'flags')).toEqual([]);
});

test('skips weekends and holidays in an absence', () => {
  const absences = [buildAbsence('HOLIDAY', '2026-07-02', { endDate: '2026-07-07' })];

  const sheet = calculateMonthSheet(buildMonthInput({ month: '2026-07', absences }));

  expect(sheet.summary.fundH).toBe(176);
  expect(sheet.summary.absenceH).toEqual({ HOLIDAY: 24 });
});

test('counts only the days of an absence that lie in the month', () => {
  const absences = [buildAbsence('HOLIDAY', '2026-06-29', { endDate: '2026-07-03' })];

  const sheet = calculateMonthSheet(buildMonthInput({ absences }));

  expect(sheet.summary.paidAbsenceH).toBe(16);
});

test('fills the rest of a partly worked day, whatever its BREAK', () => {
  const records = [
    ...buildShift('2026-06-01', '08:00', '11:30'),
    ...buildInterruption('2026-06-01', '10:00', '10:30', 'BREAK'),
  ];
  const absences = [buildAbsence('SICK', '2026-06-01')];

  const sheet = calculateMonthSheet(buildMonthInput({ records, absences }));

  expect(sheet.summary.absenceH).toEqual({ BREAK: 0.5, SICK: 5 });
});

test('counts an absence of a countsAsWork type as work', () => {
  const absences = [buildAbsence('TRIP', '2026-06-01')];

  const sheet = calculateMonthSheet(buildMonthInput({ absences }));

  expect(sheet.summary).toMatchObject({ workedH: 8, paidAbsenceH: 0, workedDayCount: 1 });
});

test('ignores a deleted absence', () => {
  const absences = [buildAbsence('HOLIDAY', '2026-06-01', { deleted: true })];

  const sheet = calculateMonthSheet(buildMonthInput({ absences }));

  expect(sheet.summary.paidAbsenceH).toBe(0);
});

test('gives a half day half the fund, whatever was worked', () => {
  const records = buildShift('2026-06-01', '07:00', '12:00');
  const absences = [buildAbsence('HOLIDAY', '2026-06-01', { isHalfDay: true })];

  const sheet = calculateMonthSheet(buildMonthInput({ records, absences }));

  expect(sheet.summary).toMatchObject({ workedH: 5, paidAbsenceH: 4 });
});

test('rounds a half day down to a minute', () => {
  const employee = buildEmployee({ dailyFundHours: 7.75 });
  const absences = [buildAbsence('HOLIDAY', '2026-06-01', { isHalfDay: true })];

  const sheet = calculateMonthSheet(buildMonthInput({ employee, absences }));

  expect(sheet.summary.paidAbsenceH).toBe(232 / 60);
});

test('subtracts punched time of the same type from a half day', () => {
  const records = [
    ...buildShift('2026-06-01', '08:00', '13:00'),
    buildRecord('2026-06-01 12:00', 'HOLIDAY'),
  ];
  const absences = [buildAbsence('HOLIDAY', '2026-06-01', { isHalfDay: true })];

  const sheet = calculateMonthSheet(buildMonthInput({ records, absences }));

  expect(sheet.summary).toMatchObject({ workedH: 4, paidAbsenceH: 4 });
});

test('subtracts punched time once from two half days of its type', () => {
  const records = buildInterruption('2026-06-01', '08:00', '09:00', 'HOLIDAY');
  const absences = [
    buildAbsence('HOLIDAY', '2026-06-01', { isHalfDay: true }),
    buildAbsence('HOLIDAY', '2026-06-01', { isHalfDay: true }),
  ];

  const sheet = calculateMonthSheet(buildMonthInput({ records, absences }));

  expect(sheet.summary.paidAbsenceH).toBe(8);
});

test('counts two half days of different types', () => {
  const absences = [
    buildAbsence('HOLIDAY', '2026-06-01', { isHalfDay: true }),
    buildAbsence('TOIL', '2026-06-01', { isHalfDay: true }),
  ];

  const sheet = calculateMonthSheet(buildMonthInput({ absences }));

  expect(sheet.summary.absenceH).toEqual({ HOLIDAY: 4, TOIL: 4 });
});
