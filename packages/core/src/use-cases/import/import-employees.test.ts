import { buildTerm } from '../../testing/entity-builders';
import { createTestCompany } from '../../testing/test-company';
import { importEmployees } from './import-employees';

const EVA = { personalNo: '00007', name: 'Eva Malá', centre: 'Sklad', hourlyRate: 190 };
const JAN = { personalNo: '00008', name: 'Jan Král', centre: 'sklad', hourlyRate: 210 };

let company;

beforeEach(async () => {
  company = await createTestCompany({ now: '2026-06-15T12:00:00+02:00' });
});

function importRows(rowValues, { dryRun = false, context = company.adminContext } = {}) {
  const rows = rowValues.map((values, index) => ({ rowNumber: index + 2, values, errors: [] }));
  const file = { rows, columnByField: { chipUid: 'Čip' }, ignoredColumns: [] };
  return importEmployees(context, file, { dryRun });
}

async function previewRow(values) {
  return (await importRows([values], { dryRun: true })).rows[0];
}

async function listStoredRows() {
  const { employees, centres, chips } = company.repositories;
  return {
    employees: await employees.list(),
    centres: await centres.list(),
    chips: await chips.list(),
  };
}

test('creates the employee with default terms, the centre and the chip', async () => {
  await importRows([{ ...EVA, chipUid: '04A1B2' }]);

  const { employees, centres, chips } = await listStoredRows();
  expect(employees).toMatchObject([
    {
      personalNo: '00007',
      terms: [{ centreId: centres[0].id, hourlyRate: 190, dailyFundHours: 8 }],
    },
  ]);
  expect(chips).toMatchObject([{ uid: '04A1B2', employeeId: employees[0].id, active: true }]);
});

test.each([
  ['2026-06-01', null],
  ['2026-05-01', '2026-06-15'],
])(
  'gives a new employee of a company that started on %s the first day %s',
  async (trackingStartDate, employedFrom) => {
    const settings = { ...company.settings, trackingStartDate };

    await importRows([EVA], { context: { ...company.adminContext, company: settings } });

    expect((await listStoredRows()).employees).toMatchObject([{ employedFrom }]);
  },
);

test('saves nothing in a dry run', async () => {
  await importRows([EVA], { dryRun: true });

  expect(await listStoredRows()).toEqual({ employees: [], centres: [], chips: [] });
});

test('saves nothing when one row is refused', async () => {
  const result = importRows([EVA, { personalNo: '00008' }]);

  await expect(result).rejects.toMatchObject({ code: 'invalidRows' });
  expect(await listStoredRows()).toEqual({ employees: [], centres: [], chips: [] });
});

test('changes nothing when the same rows are imported a month later', async () => {
  const rows = [
    { ...EVA, chipUid: '04A1B2', workWeekdays: [1, 3], employedFrom: '2026-06-10' },
    JAN,
  ];
  await importRows(rows);
  const expectedRows = await listStoredRows();
  company.clock.setTime('2026-07-15T12:00:00+02:00');

  const { counts } = await importRows(rows);

  expect(counts).toEqual({ created: 0, updated: 0, unchanged: 2, refused: 0 });
  expect(await listStoredRows()).toEqual(expectedRows);
});

test('refuses a supervisor', async () => {
  const context = company.getUserContext(await company.addUser({ role: 'supervisor' }));

  await expect(importRows([EVA], { context })).rejects.toMatchObject({ code: 'forbidden' });
});

test('names each required value that a new employee lacks', async () => {
  const { errors } = await previewRow({ personalNo: '1', name: 'Eva Malá' });

  expect(errors).toMatchObject([
    { code: 'missingValue', field: 'centre' },
    { code: 'missingValue', field: 'hourlyRate' },
  ]);
});

describe('an existing employee', () => {
  test.each([
    [undefined, '2026-06-01'],
    ['2026-07-10', '2026-07-10'],
  ])('gets a new rate with validFrom %s from %s', async (validFrom, expectedDate) => {
    await company.addEmployee({ personalNo: '1' });

    await importRows([{ personalNo: '1', hourlyRate: 220, validFrom }]);

    const { employees } = await listStoredRows();
    expect(employees[0].terms).toMatchObject([
      { hourlyRate: 200 },
      { hourlyRate: 220, validFrom: expectedDate },
    ]);
  });

  test('is unchanged by a rate that has applied since the middle of the month', async () => {
    const { id: centreId } = await company.addCentre();
    const raise = buildTerm({ centreId, validFrom: '2026-06-10', hourlyRate: 220 });
    await company.addEmployee({ personalNo: '1', terms: [buildTerm({ centreId }), raise] });

    const row = await previewRow({ personalNo: '1', hourlyRate: 220 });

    expect(row.status).toBe('unchanged');
  });

  test('is listed with the stored name and the fields that change', async () => {
    await company.addEmployee({ personalNo: '1', name: 'Eva Malá' });

    const row = await previewRow({
      personalNo: '1',
      hourlyRate: 200,
      centre: 'Sklad',
      chipUid: '04A1',
    });

    expect(row).toMatchObject({
      values: { name: 'Eva Malá' },
      changedFields: ['centre', 'chipUid'],
    });
  });

  test('copies a new name to the linked user', async () => {
    const employee = await company.addEmployee({ personalNo: '1' });
    const { id } = await company.addUser({ employeeId: employee.id });

    await importRows([{ personalNo: '1', name: 'Jana Králová' }]);

    expect(await company.repositories.users.list({ ids: [id] })).toMatchObject([
      { name: 'Jana Králová' },
    ]);
  });

  test.each([
    ['similarPersonalNo', {}, { ...EVA, personalNo: '7' }],
    ['employeeArchived', { archivedAt: '2026-05-01T00:00:00.000Z' }, EVA],
    ['invalidDateRange', { employedFrom: '2026-03-01' }, { ...EVA, employedUntil: '2026-02-28' }],
  ])('is refused as %s', async (code, storedFields, values) => {
    await company.addEmployee({ personalNo: '00007', name: 'Eva Malá', ...storedFields });

    const { errors } = await previewRow(values);

    expect(errors).toMatchObject([{ code }]);
  });
});

describe('a chip', () => {
  test('is refused with the name of its holder', async () => {
    const holder = await company.addEmployee({ name: 'Petr Svoboda' });
    await company.addChip({ uid: '04A1B2', employeeId: holder.id });

    const { errors } = await previewRow({ ...EVA, chipUid: '04A1B2' });

    expect(errors).toEqual([
      {
        code: 'chipInUse',
        field: 'chipUid',
        column: 'Čip',
        value: '04A1B2',
        conflict: 'Petr Svoboda',
      },
    ]);
  });

  test('is reissued after it was returned', async () => {
    const formerHolder = await company.addEmployee();
    const { id } = await company.addEmployee({ personalNo: '1' });
    await company.addChip({ uid: '04A1B2', employeeId: formerHolder.id, active: false });

    await importRows([{ personalNo: '1', chipUid: '04A1B2' }]);

    expect((await listStoredRows()).chips).toMatchObject([{ employeeId: id, active: true }]);
  });
});

describe('a centre', () => {
  test('is created once for spellings that differ in case', async () => {
    const { newCentreNames } = await importRows([EVA, JAN]);

    expect(newCentreNames).toEqual(['Sklad']);
  });

  test.each(['vyr', 'VYROBA'])('is found by "%s"', async centre => {
    await company.addCentre({ code: 'VYR', name: 'Výroba' });

    const { newCentreNames } = await importRows([{ ...EVA, centre }]);

    expect(newCentreNames).toEqual([]);
  });

  test('gets a short unique code when its name is too long for one', async () => {
    await importRows([
      { ...EVA, centre: 'Montáž a údržba dopravníků, hala 1' },
      { ...JAN, centre: 'Montáž a údržba dopravníků, hala 2' },
    ]);

    const { centres } = await listStoredRows();
    expect(centres.map(centre => centre.code)).toEqual(['Montáž a údr-1', 'Montáž a údr-2']);
  });

  test.each([
    ['ambiguousCentre', [{ name: 'Sklad' }, { name: 'Sklad' }]],
    ['inactiveCentre', [{ name: 'Sklad', active: false }]],
  ])('is refused as %s', async (code, storedCentres) => {
    await Promise.all(storedCentres.map(centre => company.addCentre(centre)));

    const { errors } = await previewRow(EVA);

    expect(errors).toMatchObject([{ code, value: 'Sklad' }]);
  });
});
