import { TIMEZONE } from '../testing/timesheet-builders';
import {
  addDays,
  addMonths,
  getIsoWeekday,
  getLocalDate,
  getLocalMonth,
  getLocalTime,
  getMonthDateRange,
  listDates,
  listMonths,
  toEpochMs,
} from './local-time';

test.each([
  ['date', getLocalDate, '2026-07-01'],
  ['month', getLocalMonth, '2026-07'],
  ['time', getLocalTime, '00:05'],
])('reads the %s of an instant in the given timezone', (_, getLocalValue, expectedValue) => {
  expect(getLocalValue(Date.parse('2026-06-30T22:05:59Z'), TIMEZONE)).toBe(expectedValue);
});

test.each([
  ['winter', '2026-01-15', '08:00', '2026-01-15T07:00:00Z'],
  ['summer', '2026-06-01', '08:00', '2026-06-01T06:00:00Z'],
  ['skipped', '2026-03-29', '02:30', '2026-03-29T01:30:00Z'],
  ['repeated', '2026-10-25', '02:30', '2026-10-25T00:30:00Z'],
])('converts the %s time %s %s to %s', (_kind, date, time, expectedInstant) => {
  expect(toEpochMs(date, time, TIMEZONE)).toBe(Date.parse(expectedInstant));
});

test('throws for an unknown timezone', () => {
  expect(() => getLocalDate(0, 'Europe/Brno')).toThrow(
    'timezone must be an IANA timezone, received "Europe/Brno"',
  );
});

test('adds days across a year boundary', () => {
  expect(addDays('2026-12-31', 2)).toBe('2027-01-02');
});

test('subtracts months across a year boundary', () => {
  expect(addMonths('2026-01', -2)).toBe('2025-11');
});

test('ends February of a leap year on the 29th', () => {
  expect(getMonthDateRange('2028-02')).toEqual({ startDate: '2028-02-01', endDate: '2028-02-29' });
});

test('lists dates with both bounds', () => {
  expect(listDates('2026-02-27', '2026-03-01')).toEqual(['2026-02-27', '2026-02-28', '2026-03-01']);
});

test('lists no dates for a reversed range', () => {
  expect(listDates('2026-06-05', '2026-06-01')).toEqual([]);
});

test('lists months with both bounds', () => {
  expect(listMonths('2026-11', '2027-01')).toEqual(['2026-11', '2026-12', '2027-01']);
});

test('numbers Sunday 7 and Monday 1', () => {
  expect(['2026-05-31', '2026-06-01'].map(getIsoWeekday)).toEqual([7, 1]);
});
