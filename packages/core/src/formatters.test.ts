import { createFormatters } from './formatters';

const czech = createFormatters('cs', 'Europe/Prague');
const english = createFormatters('en', 'Europe/Prague');

test.each([
  [1.5, '+1:30'],
  [0, '0:00'],
  [-1e-12, '0:00'],
  [7.8 - 8, '−0:12'],
])('formats a balance of %d hours as %s', (hours, expectedText) => {
  expect(english.formatBalance(hours)).toBe(expectedText);
});

test('rounds a wage half up to whole CZK', () => {
  expect(czech.formatMoney(187.5)).toBe('188\u00A0Kč');
});

test('shows an instant in the company timezone', () => {
  expect(english.formatDateTime('2026-06-30T22:30:00Z')).toBe('1 Jul 2026, 00:30');
});

test('names a Czech month in the genitive after a day', () => {
  expect(czech.formatDateRange('2027-01-02', '2027-01-03')).toBe('2.–3. ledna');
});

test('names a Czech month in the nominative on its own', () => {
  expect(czech.formatMonth('2027-01')).toBe('Leden 2027');
});
