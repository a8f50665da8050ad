import { createTestCompany } from '../../testing/test-company';
import { deactivateChip, enrolChip, listChips } from './chips';

let company;
let holder;
let colleague;

beforeEach(async () => {
  company = await createTestCompany();
  holder = await company.addEmployee();
  colleague = await company.addEmployee();
  await company.addChip({ uid: '04A1B2', employeeId: holder.id });
});

async function listActiveUids() {
  const { items } = await listChips(company.adminContext);
  return items.filter(chip => chip.active).map(chip => chip.uid);
}

test('changes nothing when a chip is enrolled again for its holder', async () => {
  const chip = await enrolChip(company.adminContext, { uid: '04A1B2', employeeId: holder.id });

  expect(chip.enrolledAt).toBe('2026-01-01T00:00:00.000Z');
});

test('deactivates the chip that a new one replaces', async () => {
  await enrolChip(company.adminContext, {
    uid: '04FFEE',
    employeeId: holder.id,
    replacedUid: '04A1B2',
  });

  expect(await listActiveUids()).toEqual(['04FFEE']);
});

test('keeps the replaced chip active when the new one is refused', async () => {
  await company.addChip({ uid: '04FFEE', employeeId: colleague.id });

  const result = enrolChip(company.adminContext, {
    uid: '04FFEE',
    employeeId: holder.id,
    replacedUid: '04A1B2',
  });

  await expect(result).rejects.toMatchObject({ code: 'chipInUse' });
  expect(await listActiveUids()).toEqual(['04A1B2', '04FFEE']);
});

test("refuses another employee's chip even when it is named as replaced", async () => {
  const result = enrolChip(company.adminContext, {
    uid: '04A1B2',
    employeeId: colleague.id,
    replacedUid: '04A1B2',
  });

  await expect(result).rejects.toMatchObject({ code: 'chipInUse' });
});

test('reissues a deactivated chip to another employee', async () => {
  await deactivateChip(company.adminContext, '04A1B2');

  const chip = await enrolChip(company.adminContext, { uid: '04A1B2', employeeId: colleague.id });

  expect(chip).toMatchObject({ employeeId: colleague.id, active: true });
});

test('sets updatedAt on deactivation, so that terminals receive it', async () => {
  const chip = await deactivateChip(company.adminContext, '04A1B2');

  expect(chip).toMatchObject({ active: false, updatedAt: '2026-06-15T10:00:00.000Z' });
});

test('refuses a random UID', async () => {
  const result = enrolChip(company.adminContext, { uid: '08A1B2C3', employeeId: colleague.id });

  await expect(result).rejects.toMatchObject({ code: 'randomChipUid' });
});

test('refuses a chip for an archived employee', async () => {
  const { id } = await company.addEmployee({ archivedAt: '2026-06-01T00:00:00.000Z' });

  const result = enrolChip(company.adminContext, { uid: '04FFEE', employeeId: id });

  await expect(result).rejects.toMatchObject({ code: 'employeeArchived' });
});
