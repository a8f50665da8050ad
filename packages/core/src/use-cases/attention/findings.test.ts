import {
  buildAbsence,
  buildInterruption,
  buildMonthInput,
  buildRecord,
  buildShift,
} from '../../testing/timesheet-builders';
import { calculateMonthSheet } from '../../timesheet/month-sheet';
import { listDayFindings } from './findings';

function listKinds(fields, today = '2026-06-02') {
  const sheet = calculateMonthSheet(buildMonthInput(fields));
  return listDayFindings(sheet, today).map(finding => finding.kind);
}

test.each([
  ['emptyWorkday', []],
  ['missingDeparture', [buildRecord('2026-06-01 07:00', 'arrival')]],
  ['unpairedRecord', [buildRecord('2026-06-01 15:00', 'departure')]],
  ['openInterruption', [buildRecord('2026-06-01 07:00', 'TRIP')]],
  ['shiftTooLong', buildShift('2026-06-01', '06:00', '18:01')],
])('reports only %s for a day that has it', (expectedKind, records) => {
  expect(listKinds({ records })).toEqual([expectedKind]);
});

test('reports a day with nothing but a break as empty', () => {
  const records = buildInterruption('2026-06-01', '11:00', '11:30', 'BREAK');

  expect(listKinds({ records })).toEqual(['emptyWorkday']);
});

test('reports nothing for a shift of exactly 12 hours', () => {
  expect(listKinds({ records: buildShift('2026-06-01', '06:00', '18:00') })).toEqual([]);
});

test('reports nothing for a day of unpaid absence', () => {
  expect(listKinds({ absences: [buildAbsence('SICK', '2026-06-01')] })).toEqual([]);
});

test('does not report today as empty', () => {
  expect(listKinds({}, '2026-06-01')).toEqual([]);
});

test('does not report a public holiday or a weekend as empty', () => {
  expect(listKinds({ month: '2026-05' }, '2026-05-04')).toEqual([]);
});
