import { parse } from 'csv-parse/sync';
import { Workbook } from 'exceljs';
import { createReportCompany } from './testing/report-company';

let company;

beforeEach(async () => {
  company = await createReportCompany();
});

async function readCsvRows(query = {}) {
  const { bytes } = await company.createFile('csv', query);
  return parse(bytes, { bom: true, delimiter: ';', columns: true });
}

async function readWorksheet(name) {
  const workbook = await new Workbook().xlsx.load((await company.createFile('xlsx')).bytes);
  return workbook.getWorksheet(name);
}

async function countPdfPages(query = {}) {
  const { bytes } = await company.createFile('pdf', query);
  return bytes.toString('latin1').match(/MediaBox \[0 0 595.28 841.89\]/g).length;
}

test('names a file by month, centre and state, in characters that are safe in a header', async () => {
  const { name } = await company.createFile('csv', { centre: company.centre.id });

  expect(name).toBe('dochazka-2026-07-vyr-1-predbezne.csv');
});

test('reports the stored figures of a closed month', async () => {
  await company.addClosedMonth(company.employee, '2026-07');
  await company.addShift(company.employee.id, '2026-07-20', '08:00', '16:00');

  const [row] = await readCsvRows();

  expect(row).toMatchObject({ Stav: 'Uzavřeno', 'Odpracováno (h)': '30,67' });
});

describe('CSV', () => {
  test('starts with a byte order mark', async () => {
    const { bytes } = await company.createFile('csv');

    expect(bytes.toString('hex', 0, 3)).toBe('efbbbf');
  });

  test('has every figure with a decimal comma', async () => {
    expect(await readCsvRows()).toEqual([
      {
        'Osobní číslo': '0042\t',
        Jméno: 'Jana Nováková',
        Středisko: 'Výroba',
        Rok: '2026',
        Měsíc: '7',
        Stav: 'Předběžné',
        'Základní mzda (Kč)': '10400',
        'Odpracované dny': '5',
        'Fond (h)': '176',
        'Odpracováno (h)': '30,67',
        'Placené volno (h)': '21,33',
        'Saldo (h)': '-124',
        'Práce v noci (h)': '8',
        'Práce o víkendu (h)': '6',
        'Práce ve svátek (h)': '4',
        'Fond ve svátcích (h)': '8',
        'Dny s chybou': '0',
        'Dovolená (h)': '20',
        'Lékař (h)': '1,33',
        'Náhradní volno (h)': '0',
        'Nemoc (h)': '24',
        'Přestávka (h)': '0',
        'Zakázka Z-1 Rám (h)': '6,67',
      },
    ]);
  });

  test('translates the labels and the default interruption types', async () => {
    const [row] = await readCsvRows({ language: 'en' });

    expect(row).toMatchObject({ State: 'Preliminary', 'Sick leave (h)': '24' });
  });

  test.each(['=1+1', '+1', '-1', '@A1'])('keeps the name %s as text', async name => {
    await company.addEmployee({ name });

    const rows = await readCsvRows();

    expect(rows.map(row => row.Jméno)).toContain(`'${name}`);
  });
});

describe('XLSX', () => {
  test('stores the personal number as text and the figures as numbers', async () => {
    const worksheet = await readWorksheet('Souhrn');

    expect(worksheet.getRow(2).values.slice(1, 9)).toEqual([
      '0042',
      'Jana Nováková',
      'Výroba',
      2026,
      7,
      'Předběžné',
      10400,
      5,
    ]);
  });

  test('lists unrounded hours by job on a second worksheet', async () => {
    const worksheet = await readWorksheet('Zakázky');

    expect(worksheet.getRow(2).values.slice(6)).toEqual(['Z-1', 'Rám', 400 / 60]);
  });

  test('stores a name that looks like a formula as text', async () => {
    await company.addEmployee({ name: '=1+1' });

    const worksheet = await readWorksheet('Souhrn');

    expect(worksheet.getColumn('B').values).toContain('=1+1');
  });
});

describe('PDF', () => {
  test('has one A4 page per employee, even with the longest name', async () => {
    await company.addEmployee({ name: 'Ž'.repeat(120) });

    expect(await countPdfPages()).toBe(2);
  });

  test('has one page for a centre without employees', async () => {
    const { id } = await company.addCentre();

    expect(await countPdfPages({ centre: id })).toBe(1);
  });
});
