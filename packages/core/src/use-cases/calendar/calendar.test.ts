import { createTestCompany } from '../../testing/test-company';
import { loadMonthSheets } from '../months/month-sheets';
import { listCalendarEntries, listCalendarOverrides, setCalendarDay } from './calendar';

test.each([
  { date: '2026-07-07', isHoliday: true, expectedFundH: 168 },
  { date: '2026-07-06', isHoliday: false, expectedFundH: 184 },
])(
  'gives July $expectedFundH h when isHoliday of $date is $isHoliday',
  async ({ date, isHoliday, expectedFundH }) => {
    const { adminContext, addEmployee } = await createTestCompany();
    const employee = await addEmployee();

    await setCalendarDay(adminContext, date, { isHoliday });

    const [{ summary }] = await loadMonthSheets(adminContext, [employee], '2026-07');
    expect(summary.fundH).toBe(expectedFundH);
  },
);

test.each([
  ['a restored public holiday', '2026-07-06', true],
  ['a removed company day', '2026-07-07', false],
])('keeps no override for %s', async (_, date, isHoliday) => {
  const { adminContext } = await createTestCompany();
  await setCalendarDay(adminContext, date, { isHoliday: !isHoliday });

  await setCalendarDay(adminContext, date, { isHoliday });

  expect(await listCalendarOverrides(adminContext)).toEqual({ items: [] });
});

test('lists a company day in date order among the public holidays', () => {
  const entries = listCalendarEntries(2031, [
    { date: '2031-01-02', isHoliday: true, name: 'Inventura' },
  ]);

  expect(entries.slice(0, 3).map(entry => entry.publicHolidayKey ?? entry.name)).toEqual([
    'newYear',
    'Inventura',
    'goodFriday',
  ]);
});

test('omits a company day of another year', () => {
  const entries = listCalendarEntries(2027, [{ date: '2026-12-31', isHoliday: true, name: null }]);

  expect(entries).toHaveLength(13);
});

test('keeps a removed public holiday in the list', () => {
  const [entry] = listCalendarEntries(2026, [{ date: '2026-01-01', isHoliday: false, name: null }]);

  expect(entry).toMatchObject({ publicHolidayKey: 'newYear', isHoliday: false });
});
