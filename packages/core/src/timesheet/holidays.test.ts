import { isHoliday, listPublicHolidays } from './holidays';

test('lists the 13 public holidays of 2026', () => {
  const holidays = listPublicHolidays(2026);

  expect(holidays.map(holiday => holiday.date.slice(5)).join(' ')).toBe(
    '01-01 04-03 04-06 05-01 05-08 07-05 07-06 09-28 10-28 11-17 12-24 12-25 12-26',
  );
});

test.each([
  [1954, '1954-04-19'],
  [1981, '1981-04-20'],
  [2008, '2008-03-24'],
  [2024, '2024-04-01'],
  [2027, '2027-03-29'],
  [2038, '2038-04-26'],
  [2049, '2049-04-19'],
])('dates Easter Monday of %i on %s', (year, date) => {
  expect(listPublicHolidays(year)).toContainEqual({ date, key: 'easterMonday' });
});

test('adds a holiday with an override', () => {
  expect(isHoliday('2026-12-31', [{ date: '2026-12-31', isHoliday: true, name: null }])).toBe(true);
});

test('removes a public holiday with an override', () => {
  expect(isHoliday('2026-05-08', [{ date: '2026-05-08', isHoliday: false, name: null }])).toBe(
    false,
  );
});
