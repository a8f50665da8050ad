import { range } from 'es-toolkit';
import { encode } from 'iconv-lite';
import { parseEmployeeFile } from './parse-employee-file';
import { parseLines } from './testing/import-files';

const HEADER = 'Osobní číslo;Jméno';
const EXPECTED_VALUES = { personalNo: '00007', name: 'Růžena Šťastná' };

test.each([
  ['utf8', false],
  ['utf8', true],
  ['utf16le', true],
  ['windows-1250', false],
])('decodes %s, with a byte order mark: %s', async (encoding, addBOM) => {
  const bytes = encode(`${HEADER}\r\n00007;Růžena Šťastná\r\n`, encoding, { addBOM });

  const { rows } = await parseEmployeeFile(bytes);

  expect(rows[0].values).toEqual(EXPECTED_VALUES);
});

test('detects the encoding when only the last of many rows has diacritics', async () => {
  const lines = ['Personal number;Name', ...range(3000).map(index => `${index};Petr Svoboda`)];
  const bytes = encode([...lines, '00007;Růžena Šťastná'].join('\n'), 'windows-1250');

  const { rows } = await parseEmployeeFile(bytes);

  expect(rows.at(-1).values).toEqual(EXPECTED_VALUES);
});

test.each([',', '\t', '|', ', '])('reads quoted fields separated by %j', async delimiter => {
  const { rows } = await parseLines(
    `"Name"${delimiter}"Personal no."`,
    `"Růžena Šťastná"${delimiter}"00007"`,
  );

  expect(rows[0].values).toEqual(EXPECTED_VALUES);
});

test('skips a title, empty rows, a repeated header and totals, and keeps the row numbers', async () => {
  const { rows } = await parseLines(
    'Seznam;',
    '',
    HEADER,
    '1;Eva',
    ';',
    HEADER,
    '2;Jan',
    'Celkem;2',
  );

  expect(rows.map(row => row.rowNumber)).toEqual([4, 7]);
});

test('lists the columns that it ignores', async () => {
  const file = await parseLines(`${HEADER};Úvazek;;E-mail`, '1;Eva;0,5;;eva@example.com');

  expect(file.ignoredColumns).toEqual(['Úvazek', 'E-mail']);
});

test('skips a row that has text only in an ignored column', async () => {
  const { rows } = await parseLines(`${HEADER};Poznámka`, '1;Eva;', ';;brigádníci');

  expect(rows).toHaveLength(1);
});

test('refuses a repeated personal number and chip, and names the first row', async () => {
  const { rows } = await parseLines(`${HEADER};Čip`, '1;Eva;04a1', '1;Jan;04:A1');

  expect(rows[1].errors).toMatchObject([
    { code: 'duplicateValue', column: 'Osobní číslo', value: '1', conflict: '2' },
    { code: 'duplicateValue', column: 'Čip', value: '04A1', conflict: '2' },
  ]);
});

test('refuses a row that an unquoted decimal comma has shifted', async () => {
  const { rows } = await parseLines('Personal number,Rate,Daily hours', '1,187,5,');

  expect(rows[0].errors).toMatchObject([{ code: 'extraCells' }]);
});

test.each([
  [[''], { code: 'missingHeader' }],
  [['Jméno;Sazba', 'Eva;200'], { code: 'missingHeader' }],
  [[HEADER], { code: 'missingRows' }],
  [[`${HEADER};Sazba;Rate`, '1'], { code: 'duplicateColumn', details: { otherColumn: 'Rate' } }],
  [[HEADER, '1;Eva', '2;"Jan', '3;Ota'], { code: 'unclosedQuote', details: { rowNumber: 3 } }],
  [[HEADER, '1;"Eva', '2;"Jan"', '3;Ota'], { code: 'unclosedQuote', details: { rowNumber: 2 } }],
])('refuses the lines %j with %j', async (lines, expectedError) => {
  await expect(parseLines(...lines)).rejects.toMatchObject(expectedError);
});

test('refuses a legacy XLS workbook', async () => {
  const result = parseEmployeeFile(Buffer.from('d0cf11e0a1b11ae1', 'hex'));

  await expect(result).rejects.toMatchObject({ code: 'invalidFile' });
});

test('accepts 20,000 rows', async () => {
  const { rows } = await parseLines(HEADER, ...range(20_000).map(index => `${index};Eva`));

  expect(rows).toHaveLength(20_000);
});

test('refuses 20,001 rows', async () => {
  const result = parseLines(HEADER, ...range(20_001).map(index => `${index};Eva`));

  await expect(result).rejects.toMatchObject({ code: 'tooManyRows' });
});
