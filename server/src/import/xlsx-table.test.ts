import { range } from 'es-toolkit';
import { validateArchiveSize, MAX_EXPANDED_BYTES } from './archive-limits';
import { parseEmployeeFile } from './parse-employee-file';
import { buildXlsx } from './testing/import-files';

async function parseCell(header, value, numberFormat = undefined) {
  const bytes = await buildXlsx(
    [
      ['Osobní číslo', header],
      ['1', value],
    ],
    worksheet => {
      worksheet.getCell('B2').numFmt = numberFormat;
    },
  );
  return (await parseEmployeeFile(bytes)).rows[0];
}

test.each([
  ['a number', 'Denní fond', 7.45, { dailyFundHours: 7.45 }],
  ['a time', 'Denní fond', new Date('1899-12-30T07:30Z'), { dailyFundHours: 7.5 }],
  ['a date', 'Nástup', new Date('2021-03-01'), { employedFrom: '2021-03-01' }],
  ['a boolean', 'Noční směny', true, { hasOvernightShifts: true }],
  ['a formula', 'Sazba', { formula: '170*1.1', result: 187.00000000000003 }, { hourlyRate: 187 }],
  ['a formula that yields zero', 'Sazba', { formula: '1-1', result: 0 }, { hourlyRate: 0 }],
  ['rich text', 'Jméno', { richText: [{ text: 'Eva ' }, { text: 'Malá' }] }, { name: 'Eva Malá' }],
  ['a link', 'Jméno', { text: 'Eva Malá', hyperlink: 'https://example.com' }, { name: 'Eva Malá' }],
])('reads a cell with %s', async (_, header, value, expectedValues) => {
  const row = await parseCell(header, value);

  expect(row.values).toEqual({ personalNo: '1', ...expectedValues });
});

test('keeps the leading zeros that a number format shows', async () => {
  const row = await parseCell('Čip', 123456, '00000000');

  expect(row.values.chipUid).toBe('00123456');
});

test.each([
  ['Jméno', { error: '#REF!' }, 'spreadsheetError'],
  ['Čip', 4123456, 'damagedIdentifier'],
])('refuses the column "%s" with the value %j as %s', async (header, value, code) => {
  const row = await parseCell(header, value);

  expect(row.errors).toMatchObject([{ code }]);
});

test('gives every row of a merged cell its value', async () => {
  const bytes = await buildXlsx([['Osobní číslo', 'Středisko'], ['1', 'Sklad'], ['2']], worksheet =>
    worksheet.mergeCells('B2:B3'),
  );

  const { rows } = await parseEmployeeFile(bytes);

  expect(rows[1].values.centre).toBe('Sklad');
});

test('reads the first worksheet that has a header row', async () => {
  const bytes = await buildXlsx([['Pokyny']], ({ workbook }) =>
    workbook.addWorksheet('Data').addRows([
      ['Osobní číslo', 'Jméno'],
      ['1', 'Eva'],
    ]),
  );

  const { rows } = await parseEmployeeFile(bytes);

  expect(rows[0].values.name).toBe('Eva');
});

test('reads a workbook with a filter over whole columns', async () => {
  const filter = { name: '_xlnm._FilterDatabase', ranges: ['Staff!$A$1:$ZZ$1048576'] };
  const bytes = await buildXlsx(
    [
      ['Osobní číslo', 'Jméno'],
      ['1', 'Eva'],
    ],
    ({ workbook }) => Object.defineProperty(workbook.definedNames, 'model', { value: [filter] }),
  );

  const { rows } = await parseEmployeeFile(bytes);

  expect(rows).toHaveLength(1);
});

test('refuses a small file that expands beyond the limit', async () => {
  const bytes = await buildXlsx([['Osobní číslo', 'Jméno']], ({ workbook }) =>
    workbook.addImage({ buffer: Buffer.alloc(MAX_EXPANDED_BYTES), extension: 'png' }),
  );

  await expect(parseEmployeeFile(bytes)).rejects.toMatchObject({ code: 'payloadTooLarge' });
});

test('refuses too many rows before the workbook is loaded', async () => {
  const bytes = await buildXlsx(range(21_000).map(index => [index]));

  await expect(validateArchiveSize(bytes)).rejects.toMatchObject({ code: 'tooManyRows' });
});
