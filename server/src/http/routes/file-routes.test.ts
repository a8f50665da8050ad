import { MAX_IMPORT_BYTES } from '@tapsheet/core/api/employee-import';
import fc from 'fast-check';
import { encode } from 'iconv-lite';
import { buildXlsx } from '../../import/testing/import-files';
import { setUpSuiteDatabase } from '../../testing/suite-database';
import { createTestServer } from '../../testing/test-server';

const ENGLISH_CSV = `Personal number,Name,Centre,Hourly rate,Daily fund hours,Employed from,Chip
00007,Růžena Šťastná,Lakovna,1200.50,7.5,2022-09-05,00C1D2E3`;
const CZECH_CSV = `Přehled pracovníků;;;;;;;\r
;;;;;;;\r
OS. ČÍSLO;Příjmení;Jméno;Středisko;Hodinová sazba;Denní fond;Datum nástupu;Čip\r
00007;Šťastná ;Růžena;lakovna;1 200,50 Kč;7,5;5. 9. 2022;00:c1:d2:e3\r\n`;
const PROPERTY_OPTIONS = { seed: 20260615, numRuns: 100 };

const suite = setUpSuiteDatabase();
let server;

beforeEach(async () => {
  server = await createTestServer({ database: suite.database });
});

function postFile(content, query = '', client = server.adminClient) {
  return client.postFile(`/employees/import${query}`, 'file', content);
}

describe('POST /employees/import', () => {
  test('finds no change in the Czech Excel form of an imported English file', async () => {
    await postFile(ENGLISH_CSV);

    const response = await postFile(encode(CZECH_CSV, 'windows-1250'));

    expect(response.json().counts).toEqual({ created: 0, updated: 0, unchanged: 1, refused: 0 });
  });

  test.each([
    ['?dryRun', 0],
    ['?dryRun=true', 0],
    ['?dryRun=false', 1],
  ])('with %s stores %i employees', async (query, expectedCount) => {
    const response = await postFile(ENGLISH_CSV, query);

    expect(response.statusCode).toBe(200);
    expect(await server.company.repositories.employees.list()).toHaveLength(expectedCount);
  });

  test('names the row, column and value of a refusal', async () => {
    const response = await postFile(ENGLISH_CSV.replace('1200.50', '1.200'));

    expect(response.statusCode).toBe(422);
    expect(response.json().error.details.rows).toMatchObject([
      {
        rowNumber: 2,
        errors: [{ code: 'ambiguousNumber', column: 'Hourly rate', value: '1.200' }],
      },
    ]);
  });

  test('passes on the details of a refusal from the worker thread', async () => {
    const response = await postFile('Personal number,Name\n1,"Eva');

    expect(response.json().error).toMatchObject({
      code: 'unclosedQuote',
      details: { rowNumber: 2 },
    });
  });

  test('refuses a file over 5 MB', async () => {
    const response = await postFile(Buffer.alloc(MAX_IMPORT_BYTES + 1));

    expect(response.statusCode).toBe(413);
  });

  test('refuses a supervisor before it reads the file', async () => {
    const client = await server.createUserClient(
      await server.company.addUser({ role: 'supervisor' }),
    );

    const response = await postFile('not a table', '', client);

    expect(response.statusCode).toBe(403);
  });

  test('never answers 500 to arbitrary text in a cell', async () => {
    const [header, row] = ENGLISH_CSV.split('\n');
    const text = fc.oneof(
      fc.string({ unit: 'binary' }),
      fc.double().map(String),
      fc.constantFrom('', '\0', '"', '__proto__', '0000-00-00', '9999-12-31', 'x'.repeat(500)),
    );

    await fc.assert(
      fc.asyncProperty(fc.nat(6), text, async (columnIndex, cellText) => {
        const response = await postFile(`${header}\n${row.split(',').with(columnIndex, cellText)}`);

        expect(response.statusCode).toBeLessThan(500);
      }),
      PROPERTY_OPTIONS,
    );
  });

  test.each([
    ['CSV', async () => encode(CZECH_CSV, 'windows-1250')],
    ['XLSX', () => buildXlsx(ENGLISH_CSV.split('\n').map(line => line.split(',')))],
  ])('never answers 500 to a corrupted or truncated %s file', async (_, buildFile) => {
    const validBytes = await buildFile();
    const byteIndex = fc.nat(validBytes.length);

    await fc.assert(
      fc.asyncProperty(
        byteIndex,
        fc.uint8Array(),
        fc.boolean(),
        async (index, patch, isTruncated) => {
          const tail = validBytes.subarray(isTruncated ? validBytes.length : index + patch.length);

          const response = await postFile(
            Buffer.concat([validBytes.subarray(0, index), patch, tail]),
          );

          expect(response.statusCode).toBeLessThan(500);
        },
      ),
      PROPERTY_OPTIONS,
    );
  });
});

test('sends a month report as an attachment', async () => {
  const response = await server.adminClient.get('/months/2026-05/report?format=money-s3');

  expect(response.headers).toMatchObject({
    'content-type': 'application/xml; charset=utf-8',
    'content-disposition': 'attachment; filename="dochazka-2026-05.xml"',
  });
});

test('sends employees their own attendance sheet', async () => {
  const { id: employeeId } = await server.company.addEmployee();
  const client = await server.createUserClient(await server.company.addUser({ employeeId }));

  const response = await client.get(`/employees/${employeeId}/months/2026-05/sheet`);

  expect(response.body).toMatch(/^%PDF-/);
});
