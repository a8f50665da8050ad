import { createTestCompany } from '../../testing/test-company';
import { loadMonthSheets } from '../months/month-sheets';
import { getArchiveProposal } from './archiving';
import { updateEmployee } from './employees';

let company;

beforeEach(async () => {
  company = await createTestCompany();
});

async function getProposedDate(id) {
  return (await getArchiveProposal(company.adminContext, id)).employedUntil;
}

function addArchivedEmployee() {
  return company.addEmployee({
    employedUntil: '2026-06-05',
    archivedAt: '2026-06-05T16:00:00.000Z',
  });
}

async function getJuneFundH(employee) {
  const [{ summary }] = await loadMonthSheets(company.adminContext, [employee], '2026-06');
  return summary.fundH;
}

test('proposes the last day with a record that is not deleted', async () => {
  const { id } = await company.addEmployee();
  await company.addShift(id, '2026-06-03', '08:00', '16:00');
  await company.addRecord({ employeeId: id, at: '2026-06-10T08:00:00+02:00', deleted: true });

  expect(await getProposedDate(id)).toBe('2026-06-03');
});

test('proposes the end of an absence that follows the last record', async () => {
  const { id } = await company.addEmployee();
  await company.addShift(id, '2026-06-03', '08:00', '16:00');
  await company.addAbsence({
    employeeId: id,
    interruptionTypeId: company.types.HOLIDAY.id,
    startDate: '2026-06-04',
    endDate: '2026-06-30',
  });

  expect(await getProposedDate(id)).toBe('2026-06-30');
});

test("proposes the arrival's day after an overnight shift", async () => {
  const { id } = await company.addEmployee({ term: { hasOvernightShifts: true } });
  await company.addRecord({ employeeId: id, at: '2026-05-31T22:00:00+02:00' });
  await company.addRecord({ employeeId: id, type: 'departure', at: '2026-06-01T06:00:00+02:00' });

  expect(await getProposedDate(id)).toBe('2026-05-31');
});

test.each([
  [{}, '2026-06-15'],
  [{ employedFrom: '2026-07-01' }, '2026-07-01'],
  [{ employedUntil: '2026-04-30' }, '2026-04-30'],
  [{ employedUntil: '2026-12-31' }, '2026-06-15'],
])('proposes for the employment %j without attendance the day %s', async (dates, expectedDate) => {
  const { id } = await company.addEmployee(dates);

  expect(await getProposedDate(id)).toBe(expectedDate);
});

test('deactivates the chips of the archived employee only', async () => {
  const { id } = await company.addEmployee();
  await company.addChip({ uid: '04A1B2', employeeId: id });
  await company.addChip({ uid: '04A1B3', employeeId: (await company.addEmployee()).id });

  await updateEmployee(company.adminContext, id, { archived: true });

  expect(await company.repositories.chips.list()).toMatchObject([
    { uid: '04A1B2', active: false },
    { uid: '04A1B3', active: true },
  ]);
});

test('keeps the first archivedAt when archiving is repeated', async () => {
  const { id } = await addArchivedEmployee();

  const employee = await updateEmployee(company.adminContext, id, { archived: true });

  expect(employee.archivedAt).toBe('2026-06-05T16:00:00.000Z');
});

test('refuses to clear the last day of an archived employee', async () => {
  const { id } = await addArchivedEmployee();

  const result = updateEmployee(company.adminContext, id, { employedUntil: null });

  await expect(result).rejects.toMatchObject({ code: 'employeeArchived' });
});

test('reopens the employment on restore', async () => {
  const { id } = await addArchivedEmployee();

  const employee = await updateEmployee(company.adminContext, id, { archived: false });

  expect(employee).toMatchObject({ archived: false, employedUntil: null });
});

test.each([
  [undefined, 176],
  ['2026-06-15', 136],
])(
  'after a restore with returnDate %s, June has a fund of %d h',
  async (returnDate, expectedFundH) => {
    const { id } = await addArchivedEmployee();

    const employee = await updateEmployee(company.adminContext, id, {
      archived: false,
      returnDate,
    });

    expect(await getJuneFundH(employee)).toBe(expectedFundH);
  },
);
