import {
  buildMonthInput,
  buildRecord,
  buildShift,
  listDayCodes,
} from '../testing/timesheet-builders';
import { calculateMonthSheet } from './month-sheet';

test('counts from the first of two arrivals and flags the day', () => {
  const records = [
    buildRecord('2026-06-01 08:00', 'arrival', { isConfirmed: true }),
    ...buildShift('2026-06-01', '07:58', '16:00'),
  ];

  const sheet = calculateMonthSheet(buildMonthInput({ records }));

  expect(sheet.summary).toMatchObject({ workedH: 482 / 60, wage: 1606.67 });
  expect(listDayCodes(sheet, 'flags')).toEqual(['2026-06-01 unpairedRecord']);
});

test('flags a departure with no shift', () => {
  const records = [buildRecord('2026-06-01 16:00', 'departure')];

  const sheet = calculateMonthSheet(buildMonthInput({ records }));

  expect(listDayCodes(sheet, 'flags')).toEqual(['2026-06-01 unpairedRecord']);
});

test('ignores and flags an interruptionEnd with no start', () => {
  const records = [
    ...buildShift('2026-06-01', '08:00', '16:00'),
    buildRecord('2026-06-01 12:00', 'interruptionEnd'),
  ];

  const sheet = calculateMonthSheet(buildMonthInput({ records }));

  expect(sheet.summary.workedH).toBe(8);
  expect(listDayCodes(sheet, 'flags')).toEqual(['2026-06-01 unpairedRecord']);
});

test('ends an interruption with a second arrival without a flag', () => {
  const records = [
    ...buildShift('2026-06-01', '08:00', '16:00'),
    buildRecord('2026-06-01 10:00', 'DOCTOR'),
    buildRecord('2026-06-01 11:00', 'arrival'),
  ];

  const sheet = calculateMonthSheet(buildMonthInput({ records }));

  expect(sheet.summary).toMatchObject({ workedH: 7, paidAbsenceH: 1 });
  expect(listDayCodes(sheet, 'flags')).toEqual([]);
});

test('ends an interruption with the next interruption or the departure', () => {
  const records = [
    ...buildShift('2026-06-01', '08:00', '16:00'),
    buildRecord('2026-06-01 12:00', 'BREAK'),
    buildRecord('2026-06-01 12:30', 'DOCTOR'),
  ];

  const sheet = calculateMonthSheet(buildMonthInput({ records }));

  expect(sheet.summary.absenceH).toEqual({ BREAK: 0.5, DOCTOR: 3.5 });
});

test('ends an interruption outside a shift with an unpaired departure', () => {
  const records = [
    buildRecord('2026-06-01 08:00', 'TRIP'),
    buildRecord('2026-06-01 12:00', 'departure'),
  ];

  const sheet = calculateMonthSheet(buildMonthInput({ records }));

  expect(sheet.summary.workedH).toBe(4);
  expect(listDayCodes(sheet, 'flags')).toEqual(['2026-06-01 unpairedRecord']);
});

test('sorts a departure before a simultaneous arrival', () => {
  const records = [
    ...buildShift('2026-06-01', '12:00', '16:00'),
    ...buildShift('2026-06-01', '08:00', '12:00'),
  ];

  const sheet = calculateMonthSheet(buildMonthInput({ records }));

  expect(sheet.summary.workedH).toBe(8);
  expect(listDayCodes(sheet, 'flags')).toEqual([]);
});

test('ignores a deleted record', () => {
  const records = [
    ...buildShift('2026-06-01', '08:00', '16:00'),
    buildRecord('2026-06-01 12:00', 'departure', { deleted: true }),
  ];

  const sheet = calculateMonthSheet(buildMonthInput({ records }));

  expect(sheet.summary.workedH).toBe(8);
  expect(listDayCodes(sheet, 'flags')).toEqual([]);
});
