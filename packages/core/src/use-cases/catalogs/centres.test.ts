import { createTestCompany } from '../../testing/test-company';
import { createCentre, deleteCentre, listCentres, updateCentre } from './centres';

test('lists a created centre', async () => {
  const { adminContext } = await createTestCompany();

  await createCentre(adminContext, { code: 'ADM', name: 'Administrativa' });

  const { items } = await listCentres(adminContext);
  expect(items).toMatchObject([{ code: 'ADM', name: 'Administrativa', active: true }]);
});

test('refuses a code that another centre has', async () => {
  const company = await createTestCompany();
  await company.addCentre({ code: 'VYR' });

  const result = createCentre(company.adminContext, { code: 'vyr', name: 'Výroba 2' });

  await expect(result).rejects.toMatchObject({ code: 'codeInUse' });
});

test('refuses a centre from a supervisor', async () => {
  const company = await createTestCompany();
  const supervisor = await company.addUser({ role: 'supervisor', canEdit: true });

  const result = createCentre(company.getUserContext(supervisor), { code: 'A', name: 'A' });

  await expect(result).rejects.toMatchObject({ code: 'forbidden' });
});

test('keeps the fields that an update omits', async () => {
  const company = await createTestCompany();
  const centre = await company.addCentre({ code: 'VYR', active: false });

  const updatedCentre = await updateCentre(company.adminContext, centre.id, { name: 'Montáž' });

  expect(updatedCentre).toMatchObject({ code: 'VYR', name: 'Montáž', active: false });
});

test('removes an unused centre from the list on delete', async () => {
  const company = await createTestCompany();
  const centre = await company.addCentre();

  await deleteCentre(company.adminContext, centre.id);

  expect(await listCentres(company.adminContext)).toEqual({ items: [] });
});

test('deactivates a centre with employees on delete', async () => {
  const company = await createTestCompany();
  const centre = await company.addCentre();
  await company.addEmployee({ centreId: centre.id });

  await deleteCentre(company.adminContext, centre.id);

  const { items } = await listCentres(company.adminContext);
  expect(items).toMatchObject([{ id: centre.id, active: false }]);
});
