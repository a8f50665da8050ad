import { getTermOnDate } from '../../model/employee';
import { createTestCompany } from '../../testing/test-company';
import { updateCompany } from './company-settings';

const BREAK_FOR_EVERYONE = { defaultHasAutomaticBreak: true, automaticBreakFrom: '2026-06-10' };

test('applies the automatic break from automaticBreakFrom and not before', async () => {
  const company = await createTestCompany();
  await company.addEmployee();

  await updateCompany(company.adminContext, BREAK_FOR_EVERYONE);

  const [{ terms }] = await company.repositories.employees.list();
  expect(getTermOnDate(terms, '2026-06-09').hasAutomaticBreak).toBe(false);
  expect(getTermOnDate(terms, '2026-06-10').hasAutomaticBreak).toBe(true);
});

test('leaves employees unchanged without automaticBreakFrom', async () => {
  const company = await createTestCompany();
  const employee = await company.addEmployee();

  await updateCompany(company.adminContext, { defaultHasAutomaticBreak: true });

  expect(await company.repositories.employees.list()).toEqual([employee]);
});

test('gives no automatic break to an archived employee', async () => {
  const company = await createTestCompany();
  const employee = await company.addEmployee({ archivedAt: '2026-06-12T10:00:00.000Z' });

  await updateCompany(company.adminContext, BREAK_FOR_EVERYONE);

  expect(await company.repositories.employees.list()).toEqual([employee]);
});

test('keeps a setting that changed after the context was loaded', async () => {
  const { adminContext } = await createTestCompany();
  await updateCompany(adminContext, { retentionDays: 30 });

  const company = await updateCompany(adminContext, { name: 'Vltava a.s.' });

  expect(company).toMatchObject({ name: 'Vltava a.s.', retentionDays: 30 });
});
