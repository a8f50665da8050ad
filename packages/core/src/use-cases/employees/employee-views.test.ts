import { createTestCompany } from '../../testing/test-company';
import { getEmployee, listEmployees } from './employee-views';

test('lists employees by surname in Czech order', async () => {
  const company = await createTestCompany();
  for (const name of ['Adam Chalupa', 'Zdena Černá', 'Eva Horáková']) {
    await company.addEmployee({ name });
  }

  const { items } = await listEmployees(company.adminContext);

  expect(items.map(item => item.name)).toEqual(['Zdena Černá', 'Eva Horáková', 'Adam Chalupa']);
});

test("gives a supervisor everyone's name and centre, and no rate or term", async () => {
  const company = await createTestCompany();
  const { id, terms } = await company.addEmployee({ personalNo: '00101' });
  const supervisor = await company.addUser({ role: 'supervisor' });

  const { items } = await listEmployees(company.getUserContext(supervisor));

  expect(items).toEqual([
    {
      id,
      personalNo: '00101',
      name: 'Jana Nováková',
      photoRef: null,
      centreId: terms[0].centreId,
      archived: false,
    },
  ]);
});

test("hides the rate from the supervisor of the employee's centre", async () => {
  const company = await createTestCompany();
  const { id, terms } = await company.addEmployee();
  const supervisor = await company.addUser({ role: 'supervisor', centreIds: [terms[0].centreId] });

  const employee = await getEmployee(company.getUserContext(supervisor), id);

  expect(JSON.stringify(employee)).not.toContain('hourlyRate');
});

test('lists only themself for an employee', async () => {
  const company = await createTestCompany();
  const { id } = await company.addEmployee();
  await company.addEmployee();
  const user = await company.addUser({ employeeId: id });

  const { items } = await listEmployees(company.getUserContext(user));

  expect(items).toMatchObject([{ id, hourlyRate: 200 }]);
});

test('refuses an employee who reads a colleague', async () => {
  const company = await createTestCompany();
  const user = await company.addUser({ employeeId: (await company.addEmployee()).id });
  const colleague = await company.addEmployee();

  const result = getEmployee(company.getUserContext(user), colleague.id);

  await expect(result).rejects.toMatchObject({ code: 'forbidden' });
});
