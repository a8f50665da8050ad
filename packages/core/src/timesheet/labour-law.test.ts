import {
  buildAbsence,
  buildEmployee,
  buildInterruption,
  buildMonthInput,
  buildShift,
  findDay,
  listDayCodes,
} from '../testing/timesheet-builders';
import { calculateMonthSheet } from './month-sheet';

describe('automatic break', () => {
  test('deducts nothing from 6:00', () => {
    const employee = buildEmployee({ hasAutomaticBreak: true });
    const records = buildShift('2026-06-01', '08:00', '14:00');

    const sheet = calculateMonthSheet(buildMonthInput({ employee, records }));

    expect(findDay(sheet, '2026-06-01')).toMatchObject({ workedH: 6, automaticBreakH: 0 });
  });

  test('counts 6:10 as 6:00', () => {
    const employee = buildEmployee({ hasAutomaticBreak: true });
    const records = buildShift('2026-06-01', '08:00', '14:10');

    const sheet = calculateMonthSheet(buildMonthInput({ employee, records }));

    expect(findDay(sheet, '2026-06-01')).toMatchObject({
      workedH: 6,
      automaticBreakH: 10 / 60,
      warnings: [],
    });
  });

  test('counts 8:30 as 8:00', () => {
    const employee = buildEmployee({ hasAutomaticBreak: true });
    const records = buildShift('2026-06-01', '08:00', '16:30');

    const sheet = calculateMonthSheet(buildMonthInput({ employee, records }));

    expect(findDay(sheet, '2026-06-01')).toMatchObject({
      workedH: 8,
      automaticBreakH: 0.5,
      warnings: [],
    });
  });

  test('deducts 20 minutes after a 10-minute BREAK', () => {
    const employee = buildEmployee({ hasAutomaticBreak: true });
    const records = [
      ...buildShift('2026-06-01', '08:00', '16:30'),
      ...buildInterruption('2026-06-01', '12:00', '12:10', 'BREAK'),
    ];

    const sheet = calculateMonthSheet(buildMonthInput({ employee, records }));

    expect(findDay(sheet, '2026-06-01')).toMatchObject({ workedH: 8, automaticBreakH: 20 / 60 });
  });

  test('counts a gap between shifts as break', () => {
    const employee = buildEmployee({ hasAutomaticBreak: true });
    const records = [
      ...buildShift('2026-06-01', '08:00', '12:00'),
      ...buildShift('2026-06-01', '12:45', '16:45'),
    ];

    const sheet = calculateMonthSheet(buildMonthInput({ employee, records }));

    expect(findDay(sheet, '2026-06-01')).toMatchObject({ workedH: 8, automaticBreakH: 0 });
  });

  test('does not count a doctor visit as break', () => {
    const employee = buildEmployee({ hasAutomaticBreak: true });
    const records = [
      ...buildShift('2026-06-01', '08:00', '16:30'),
      ...buildInterruption('2026-06-01', '10:00', '11:00', 'DOCTOR'),
    ];

    const sheet = calculateMonthSheet(buildMonthInput({ employee, records }));

    expect(findDay(sheet, '2026-06-01')).toMatchObject({ workedH: 7, automaticBreakH: 0.5 });
  });

  test('applies before an absence fills the day', () => {
    const employee = buildEmployee({ hasAutomaticBreak: true });
    const records = buildShift('2026-06-01', '08:00', '15:00');
    const absences = [buildAbsence('HOLIDAY', '2026-06-01')];

    const sheet = calculateMonthSheet(buildMonthInput({ employee, records, absences }));

    expect(findDay(sheet, '2026-06-01')).toMatchObject({ workedH: 6.5, paidAbsenceH: 1.5 });
  });
});

describe('warnings', () => {
  test('reports missingBreak after 6 h and keeps the hours', () => {
    const records = buildShift('2026-06-01', '08:00', '14:15');

    const sheet = calculateMonthSheet(buildMonthInput({ records }));

    expect(sheet.summary.workedH).toBe(6.25);
    expect(listDayCodes(sheet, 'warnings')).toEqual(['2026-06-01 missingBreak']);
  });

  test('reports nothing for 12 h of work and a 30-minute BREAK', () => {
    const records = [
      ...buildShift('2026-06-01', '06:00', '18:30'),
      ...buildInterruption('2026-06-01', '12:00', '12:30', 'BREAK'),
    ];

    const sheet = calculateMonthSheet(buildMonthInput({ records }));

    expect(listDayCodes(sheet, 'warnings')).toEqual([]);
  });

  test('reports nothing for 12 h of work and an automatic break', () => {
    const employee = buildEmployee({ hasAutomaticBreak: true });
    const records = buildShift('2026-06-01', '06:00', '18:30');

    const sheet = calculateMonthSheet(buildMonthInput({ employee, records }));

    expect(listDayCodes(sheet, 'warnings')).toEqual([]);
  });

  test('reports shiftTooLong above 12 h', () => {
    const records = [
      ...buildShift('2026-06-01', '06:00', '18:31'),
      ...buildInterruption('2026-06-01', '12:00', '12:30', 'BREAK'),
    ];

    const sheet = calculateMonthSheet(buildMonthInput({ records }));

    expect(listDayCodes(sheet, 'warnings')).toEqual(['2026-06-01 shiftTooLong']);
  });

  test('reports restTooShort after a shift of the previous month', () => {
    const records = [
      ...buildShift('2026-05-31', '17:00', '22:00'),
      ...buildShift('2026-06-01', '08:59', '12:00'),
    ];

    const sheet = calculateMonthSheet(buildMonthInput({ records }));

    expect(listDayCodes(sheet, 'warnings')).toEqual(['2026-06-01 restTooShort']);
  });

  test('reports nothing for a rest of 11 h', () => {
    const records = [
      ...buildShift('2026-06-01', '17:00', '22:00'),
      ...buildShift('2026-06-02', '09:00', '12:00'),
    ];

    const sheet = calculateMonthSheet(buildMonthInput({ records }));

    expect(listDayCodes(sheet, 'warnings')).toEqual([]);
  });

  test('reports nothing for the gap in a split shift', () => {
    const records = [
      ...buildShift('2026-06-01', '06:00', '10:00'),
      ...buildShift('2026-06-01', '14:00', '18:00'),
    ];

    const sheet = calculateMonthSheet(buildMonthInput({ records }));

    expect(listDayCodes(sheet, 'warnings')).toEqual([]);
  });
});
