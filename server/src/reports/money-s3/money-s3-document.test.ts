import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { createReportCompany } from '../testing/report-company';

let company;

beforeEach(async () => {
  company = await createReportCompany();
});

async function createCompactXml() {
  const { bytes } = await company.createFile('money-s3');
  return bytes.toString().replace(/\n */g, '');
}

async function addSickEmployee(...absences) {
  const { id: employeeId } = await company.addEmployee({ personalNo: 'Z0001' });
  for (const absence of absences) {
    await company.addAbsence({ employeeId, interruptionTypeId: company.types.SICK.id, ...absence });
  }
}

test('writes the expected file', async () => {
  const expectedXml = readFileSync(join(__dirname, '../testing/expected-money-s3.xml'), 'utf8');

  const { bytes } = await company.createFile('money-s3');

  expect(bytes.toString()).toBe(expectedXml);
});

test('counts a weekday public holiday inside an absence apart from its working days', async () => {
  await addSickEmployee({ startDate: '2026-07-03', endDate: '2026-07-07' });

  expect(await createCompactXml()).toContain(
    '<KalDnu>5</KalDnu><PracDnu>2</PracDnu><PracHodin>16</PracHodin><SvatkyDnu>1</SvatkyDnu><SvatkyHodin>8</SvatkyHodin>',
  );
});

test('omits the end of an absence that the next month continues', async () => {
  await addSickEmployee(
    { startDate: '2026-07-27', endDate: '2026-07-31' },
    { startDate: '2026-08-01', endDate: '2026-08-09' },
  );

  expect(await createCompactXml()).toContain('<Datum>2026-07-27</Datum></Zacatek><KalDnu>5');
});

test('omits a deleted absence', async () => {
  await addSickEmployee({ startDate: '2026-07-27', endDate: '2026-07-28', deleted: true });

  expect(await createCompactXml()).not.toContain('2026-07-27');
});

test('escapes markup in a personal number', async () => {
  await company.addEmployee({ personalNo: 'A&B<1' });

  expect(await createCompactXml()).toContain('<OsobniCislo>A&amp;B&lt;1</OsobniCislo>');
});

test.each([
  ['Z13', 'Eva Malá (Z13)'],
  ['123456', 'Eva Malá (123456)'],
  ['42', 'Eva Malá (42), Jana Nováková (0042)'],
])('refuses the personal number %s and names the employees', async (personalNo, employeeNames) => {
  await company.addEmployee({ personalNo, name: 'Eva Malá' });

  await expect(company.createFile('money-s3')).rejects.toMatchObject({
    code: 'invalidPersonalNo',
    details: { employeeNames },
  });
});
