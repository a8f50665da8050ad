import { createTestCompany } from '../../testing/test-company';
import {
  createInterruptionType,
  deleteInterruptionType,
  updateInterruptionType,
} from './interruption-types';

let company;

beforeEach(async () => {
  company = await createTestCompany();
});

const updateType = (code, changes) =>
  updateInterruptionType(company.adminContext, company.types[code].id, changes);

async function addSickAbsence() {
  const employee = await company.addEmployee();
  await company.addAbsence({ employeeId: employee.id, interruptionTypeId: company.types.SICK.id });
}

test('creates a type that is unpaid and unmapped by default', async () => {
  const type = await createInterruptionType(company.adminContext, { code: 'OCR', name: 'OČR' });

  expect(type).toMatchObject({
    paid: false,
    countsAsWork: false,
    isExcused: false,
    flexiCode: null,
    moneyS3Type: null,
  });
});

test.each(['BREAK', 'toil', 'Break'])('refuses a new type with code %s', async code => {
  const result = createInterruptionType(company.adminContext, { code, name: 'Volno' });

  await expect(result).rejects.toMatchObject({ code: 'reservedCode' });
});

test.each([
  ['TOIL', 'NV'],
  ['BREAK', 'break'],
  ['DOCTOR', 'Toil'],
])('refuses to change code %s to %s', async (oldCode, code) => {
  await expect(updateType(oldCode, { code })).rejects.toMatchObject({ code: 'reservedCode' });
});

test('renames a built-in type when its code is sent unchanged', async () => {
  const type = await updateType('BREAK', { code: 'BREAK', name: 'Oběd' });

  expect(type.name).toBe('Oběd');
});

test.each(['paid', 'countsAsWork', 'isExcused'])('refuses %s for TOIL', async flag => {
  await expect(updateType('TOIL', { [flag]: true })).rejects.toMatchObject({
    code: 'invalidInput',
  });
});

test('changes the code of an unused type', async () => {
  const type = await updateType('SICK', { code: 'NEM' });

  expect(type.code).toBe('NEM');
});

test('refuses to change the code of a type in use', async () => {
  await addSickAbsence();

  await expect(updateType('SICK', { code: 'NEM' })).rejects.toMatchObject({ code: 'codeLocked' });
});

test('changes the payroll mapping of a type in use', async () => {
  await addSickAbsence();

  const type = await updateType('SICK', { code: 'SICK', flexiCode: null, moneyS3Type: 5 });

  expect(type).toMatchObject({ flexiCode: null, moneyS3Type: 5 });
});

test('only deactivates an unused built-in type on delete', async () => {
  const type = await deleteInterruptionType(company.adminContext, company.types.TOIL.id);

  expect(type).toMatchObject({ active: false, deleted: false });
});
