import { buildTerm } from '../testing/entity-builders';
import {
  buildAbsence,
  buildEmployee,
  buildMonthInput,
  buildShift,
  findDay,
  INTERRUPTION_TYPES,
  parseLocalMs,
} from '../testing/timesheet-builders';
import { calculateMonthSheet } from './month-sheet';

test('gives 07:00 to 16:30 a day balance of 1.5 h', () => {
  const records = buildShift('2026-06-01', '07:00', '16:30');

  const sheet = calculateMonthSheet(buildMonthInput({ records }));

  expect(sheet.summary).toMatchObject({ workedH: 9.5, fundH: 176, balanceH: -166.5 });
  expect(findDay(sheet, '2026-06-01')).toMatchObject({ balanceH: 1.5 });
});

test('drops the seconds of each punch', () => {
  const records = buildShift('2026-06-01', '07:00:50', '16:30:10');

  const sheet = calculateMonthSheet(buildMonthInput({ records }));

  expect(findDay(sheet, '2026-06-01')).toMatchObject({ workedH: 9.5, balanceH: 1.5 });
});

test('gives 7:48 of work a day balance of minus 12 minutes', () => {
  const records = buildShift('2026-06-01', '08:00', '15:48');

  const sheet = calculateMonthSheet(buildMonthInput({ records }));

  expect(findDay(sheet, '2026-06-01')).toMatchObject({ balanceH: -0.2 });
});

test('limits balanceToDateH to the days before today', () => {
  const records = [
    ...buildShift('2026-06-01', '07:00', '16:00'),
    ...buildShift('2026-06-03', '06:00', '10:00'),
  ];
  const nowMs = parseLocalMs('2026-06-03 12:00');

  const sheet = calculateMonthSheet(buildMonthInput({ records, nowMs }));

  expect(sheet.summary.balanceToDateH).toBe(-7);
});

test('starts the fund on employedFrom', () => {
  const employee = { ...buildEmployee(), employedFrom: '2026-06-15' };

  const sheet = calculateMonthSheet(buildMonthInput({ employee }));

  expect(sheet.summary.fundH).toBe(96);
});

test('ends the fund on employedUntil', () => {
  const employee = { ...buildEmployee(), employedUntil: '2026-06-03' };

  const sheet = calculateMonthSheet(buildMonthInput({ employee }));

  expect(sheet.summary.fundH).toBe(24);
});

test('has no fund before trackingStartDate', () => {
  const trackingStartDate = '2026-06-29';

  const sheet = calculateMonthSheet(buildMonthInput({ trackingStartDate }));

  expect(sheet.summary.fundH).toBe(16);
});

test('has a fund only on workWeekdays', () => {
  const employee = buildEmployee({ workWeekdays: [6, 7] });

  const sheet = calculateMonthSheet(buildMonthInput({ employee }));

  expect(sheet.summary.fundH).toBe(64);
});

test('uses the dailyFundHours valid on each day', () => {
  const employee = {
    ...buildEmployee(),
    terms: [buildTerm(), buildTerm({ validFrom: '2026-06-15', dailyFundHours: 4 })],
  };

  const sheet = calculateMonthSheet(buildMonthInput({ employee }));

  expect(sheet.summary.fundH).toBe(128);
});

test('moves the fund of an added holiday to holidayFundH', () => {
  const overrides = [{ date: '2026-06-01', isHoliday: true, name: null }];

  const sheet = calculateMonthSheet(buildMonthInput({ overrides }));

  expect(sheet.summary).toMatchObject({ fundH: 168, holidayFundH: 8 });
});

test('omits a holiday on a Sunday from holidayFundH', () => {
  const sheet = calculateMonthSheet(buildMonthInput({ month: '2026-07' }));

  expect(sheet.summary.holidayFundH).toBe(8);
});

test('pays each day at the rate valid on it', () => {
  const employee = {
    ...buildEmployee(),
    terms: [buildTerm(), buildTerm({ validFrom: '2026-06-15', hourlyRate: 220 })],
  };
  const records = [
    ...buildShift('2026-06-12', '08:00', '16:00'),
    ...buildShift('2026-06-15', '08:00', '16:00'),
  ];

  const sheet = calculateMonthSheet(buildMonthInput({ employee, records }));

  expect(sheet.summary.wage).toBe(3360);
});

test('sums three 20-minute shifts to exactly one hour of wage', () => {
  const employee = buildEmployee({ hourlyRate: 187.5 });
  const records = [
    ...buildShift('2026-06-01', '08:00', '08:20'),
    ...buildShift('2026-06-02', '08:00', '08:20'),
    ...buildShift('2026-06-03', '08:00', '08:20'),
  ];

  const sheet = calculateMonthSheet(buildMonthInput({ employee, records }));

  expect(sheet.summary).toMatchObject({ workedH: 1, wage: 187.5, workedDayCount: 3 });
});

test('rounds the wage half up, once per month', () => {
  const employee = buildEmployee({ hourlyRate: 100.01 });
  const records = [
    ...buildShift('2026-06-01', '08:00', '08:30'),
    ...buildShift('2026-06-02', '08:00', '08:30'),
    ...buildShift('2026-06-03', '08:00', '08:30'),
  ];

  const sheet = calculateMonthSheet(buildMonthInput({ employee, records }));

  expect(sheet.summary.wage).toBe(150.02);
});

test('counts only excused types in excusedAbsenceH', () => {
  const absences = [buildAbsence('SICK', '2026-06-01'), buildAbsence('TOIL', '2026-06-02')];

  const sheet = calculateMonthSheet(buildMonthInput({ absences }));

  expect(sheet.summary).toMatchObject({ excusedAbsenceH: 8, toilTakenH: 8, balanceH: -176 });
});

test("limits excusedAbsenceH to the day's negative balance", () => {
  const records = buildShift('2026-06-01', '07:00', '13:00');
  const absences = [buildAbsence('SICK', '2026-06-01', { isHalfDay: true })];

  const sheet = calculateMonthSheet(buildMonthInput({ records, absences }));

  expect(sheet.summary).toMatchObject({ absenceH: { SICK: 4 }, excusedAbsenceH: 2 });
});

test('omits a paid type from excusedAbsenceH', () => {
  const interruptionTypes = INTERRUPTION_TYPES.map(type => ({ ...type, isExcused: true }));
  const absences = [buildAbsence('HOLIDAY', '2026-06-01')];

  const sheet = calculateMonthSheet(buildMonthInput({ interruptionTypes, absences }));

  expect(sheet.summary).toMatchObject({ excusedAbsenceH: 0, paidAbsenceH: 8 });
});

test('sums a type whose code is an Object.prototype property', () => {
  const interruptionTypes = INTERRUPTION_TYPES.map(type => ({ ...type, code: 'constructor' }));
  const absences = [buildAbsence('HOLIDAY', '2026-06-01')];

  const sheet = calculateMonthSheet(buildMonthInput({ interruptionTypes, absences }));

  expect(sheet.summary.absenceH).toEqual({ constructor: 8 });
});
