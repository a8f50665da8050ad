import { parseLines } from './testing/import-files';

async function parseCell(header, text) {
  const { rows } = await parseLines(`Osobní číslo;${header}`, `1;${text}`);
  return rows[0];
}

test.each([
  ['Hodinová sazba', '250,00 Kč', { hourlyRate: 250 }],
  ['Sazba (Kč/h)', '1\u00A0050,50', { hourlyRate: 1050.5 }],
  ['Hod. mzda v Kč', '190,-', { hourlyRate: 190 }],
  ['hourly_rate', '1,050.50', { hourlyRate: 1050.5 }],
  ['Rate', '1.050,50', { hourlyRate: 1050.5 }],
  ['Rate', '0', { hourlyRate: 0 }],
  ['Denní fond', '7,5 h', { dailyFundHours: 7.5 }],
  ['dailyFundHours', '7:45', { dailyFundHours: 7.75 }],
  ['Datum nástupu', '1. 3. 2021', { employedFrom: '2021-03-01' }],
  ['Nástup', '01.03.2021 0:00:00', { employedFrom: '2021-03-01' }],
  ['Nástup', '1. července 2021', { employedFrom: '2021-07-01' }],
  ['Start date', '31/01/2024', { employedFrom: '2024-01-31' }],
  ['Start date', '1/31/2024', { employedFrom: '2024-01-31' }],
  ['End date', 'Jan 5, 2024', { employedUntil: '2024-01-05' }],
  ['Platí od', '2026-07-01', { validFrom: '2026-07-01' }],
  ['Pracovní dny', 'Po – St, pátek', { workWeekdays: [1, 2, 3, 5] }],
  ['Working days', 'Sun-Tue', { workWeekdays: [1, 2, 7] }],
  ['workWeekdays', '1,2,3', { workWeekdays: [1, 2, 3] }],
  ['Noční směny', 'ANO', { hasOvernightShifts: true }],
  ['Automatic break', 'no', { hasAutomaticBreak: false }],
  ['Čip', '00:a1:b2:c3', { chipUid: '00A1B2C3' }],
  ['Čip', '="00123456"', { chipUid: '00123456' }],
  ['Čip', '-', {}],
  ['Jméno', ' Jana\u00A0 Nova\u0301kova\u0301 ', { name: 'Jana Nováková' }],
  ['Příjmení;Jméno', 'Nováková;Jana', { name: 'Jana Nováková' }],
  ['Příjmení a jméno', 'Nováková Jana', { name: 'Jana Nováková' }],
  ['Příjmení a jméno', 'Malá Nováková, Jana', { name: 'Jana Malá Nováková' }],
  ['Příjmení a jméno', 'Nguyen Van Minh', { name: 'Nguyen Van Minh' }],
  ['Středisko;Název střediska', '010;Sklad', { centreCode: '010', centre: 'Sklad' }],
])('reads the column "%s" with the text "%s"', async (header, text, expectedValues) => {
  const row = await parseCell(header, text);

  expect(row).toEqual({ rowNumber: 2, values: { personalNo: '1', ...expectedValues }, errors: [] });
});

test.each([
  ['Sazba', '1.050', 'ambiguousNumber'],
  ['Sazba', '1,050', 'ambiguousNumber'],
  ['Sazba', '-5', 'invalidRate'],
  ['Sazba', '187,5555', 'invalidRate'],
  ['Sazba', '12 EUR', 'invalidRate'],
  ['Sazba', '#HODNOTA!', 'spreadsheetError'],
  ['Denní fond', '7,30', 'ambiguousHours'],
  ['Denní fond', '40', 'invalidHours'],
  ['Nástup', '01/03/2021', 'ambiguousDate'],
  ['Nástup', '31. 2. 2021', 'invalidDate'],
  ['Nástup', '1. 3. 21', 'invalidDate'],
  ['Nástup', '44256', 'invalidDate'],
  ['Pracovní dny', '5', 'invalidWeekdays'],
  ['Noční směny', 'občas', 'invalidBoolean'],
  ['Čip', '04G1', 'invalidChip'],
  ['Čip', '08A1B2C3', 'randomChipUid'],
  ['Čip', '1,23457E+13', 'damagedIdentifier'],
  ['Jméno', 'Jana\u0007', 'invalidText'],
  ['Jméno', '#N/A', 'spreadsheetError'],
])('refuses the column "%s" with the text %j as %s', async (column, value, code) => {
  const row = await parseCell(column, value);

  expect(row.errors).toMatchObject([{ code, column, value }]);
});

test('refuses a split name that lacks the surname', async () => {
  const row = await parseCell('Příjmení;Jméno', ';Jana');

  expect(row.errors).toEqual([
    { code: 'missingValue', field: 'name', column: 'Příjmení', value: '' },
  ]);
});
