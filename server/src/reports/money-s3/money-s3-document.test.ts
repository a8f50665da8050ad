import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { updateEmployee } from '@tapsheet/core/use-cases/employees/employees';
import { closeMonth } from '@tapsheet/core/use-cases/payroll/month-closing';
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
  return employeeId;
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

test('lists two half days of one type and date once', async () => {
  const halfDay = { startDate: '2026-07-27', endDate: '2026-07-27', isHalfDay: true };
  await addSickEmployee(halfDay, halfDay);

  expect((await createCompactXml()).match(/<PracHodin>8</g)).toHaveLength(1);
});

test.each([
  ['2026-07-13', '2026-07-14', '<KalDnu>3</KalDnu><PracDnu>2.5</PracDnu><PracHodin>20'],
  ['2026-06-29', '2026-06-30', '<KalDnu>15</KalDnu><PracDnu>10</PracDnu><PracHodin>80'],
])('starts an absence on %s, when the employee left on it', async (date, startDate, counts) => {
  const employeeId = await addSickEmployee({ startDate, endDate: '2026-07-15' });
  await company.addShift(employeeId, date, '08:00', '16:00');
  await company.addRecord({
    employeeId,
    type: 'interruptionStart',
    interruptionTypeId: company.types.SICK.id,
    at: `${date}T12:00:00+02:00`,
  });

  expect(await createCompactXml()).toMatch(new RegExp(`<Zacatek><Datum>${date}<.*?${counts}<`));
});

test('lists an unmapped paid type as other paid leave', async () => {
  const { DOCTOR } = company.types;
  await company.repositories.interruptionTypes.save([{ ...DOCTOR, moneyS3Type: null }]);

  expect(await createCompactXml()).toContain('<Typ>1</Typ><Zacatek><Datum>2026-07-07<');
});

test('writes the same file for a closed month after its types and terms change', async () => {
  const { adminContext, employee, repositories, types } = company;
  await closeMonth(adminContext, { month: '2026-07', centreId: null, acceptWarnings: true });
  const expectedXml = await createCompactXml();

  await updateEmployee(adminContext, employee.id, { workWeekdays: [2], validFrom: '2026-07-01' });
  await repositories.interruptionTypes.save([
    { ...types.DOCTOR, countsAsWork: true },
    { ...types.TRIP, countsAsWork: false },
  ]);

  expect(await createCompactXml()).toBe(expectedXml);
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
