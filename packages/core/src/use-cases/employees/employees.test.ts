import { createTestCompany } from '../../testing/test-company';
import { loadMonthSheets } from '../months/month-sheets';
import { createEmployee, updateEmployee } from './employees';

async function submitEmployee(company, overrides = {}) {
  const centre = await company.addCentre();
  return createEmployee(company.adminContext, {
    personalNo: '00101',
    name: 'Jana Nováková',
    centreId: centre.id,
    hourlyRate: 187.5,
    ...overrides,
  });
}

test('gives a new employee 8 hours from Monday to Friday and no special rule', async () => {
  const employee = await submitEmployee(await createTestCompany());

  expect(employee).toMatchObject({
    dailyFundHours: 8,
    workWeekdays: [1, 2, 3, 4, 5],
    hasOvernightShifts: false,
    hasAutomaticBreak: false,
  });
});

test("takes the automatic break from the company's default", async () => {
  const company = await createTestCompany({ settings: { defaultHasAutomaticBreak: true } });

  const employee = await submitEmployee(company);

  expect(employee.hasAutomaticBreak).toBe(true);
});

test('refuses an employment that ends before it starts', async () => {
  const company = await createTestCompany();

  const result = submitEmployee(company, {
    employedFrom: '2026-06-02',
    employedUntil: '2026-06-01',
  });

  await expect(result).rejects.toMatchObject({ code: 'invalidDateRange' });
});

test('refuses a new employee in an inactive centre', async () => {
  const company = await createTestCompany();
  const centre = await company.addCentre({ active: false });

  const result = submitEmployee(company, { centreId: centre.id });

  await expect(result).rejects.toMatchObject({ code: 'inactiveItem' });
});

test('lets an employee stay in a centre that was deactivated', async () => {
  const company = await createTestCompany();
  const { id: centreId } = await company.addCentre({ active: false });
  const { id } = await company.addEmployee({ centreId });

  const employee = await updateEmployee(company.adminContext, id, { centreId, hourlyRate: 220 });

  expect(employee.hourlyRate).toBe(220);
});

test('applies a change without validFrom from the first of the current month', async () => {
  const company = await createTestCompany();
  const { id } = await company.addEmployee();

  const { terms } = await updateEmployee(company.adminContext, id, { hourlyRate: 220 });

  expect(terms).toMatchObject([{ hourlyRate: 200 }, { validFrom: '2026-06-01', hourlyRate: 220 }]);
});

test("keeps today's rate in the flat field while a raise is scheduled", async () => {
  const company = await createTestCompany();
  const { id } = await company.addEmployee();

  const employee = await updateEmployee(company.adminContext, id, {
    hourlyRate: 220,
    validFrom: '2026-07-01',
  });

  expect(employee.hourlyRate).toBe(200);
});

test('pays the days before a raise at the old rate', async () => {
  const company = await createTestCompany({ now: '2026-06-16T12:00:00+02:00' });
  const { id } = await company.addEmployee();
  await company.addShift(id, '2026-06-12', '08:00', '16:00');
  await company.addShift(id, '2026-06-15', '08:00', '16:00');

  const employee = await updateEmployee(company.adminContext, id, {
    hourlyRate: 220,
    validFrom: '2026-06-15',
  });

  const [{ summary }] = await loadMonthSheets(company.adminContext, [employee], '2026-06');
  expect(summary.wage).toBe(3360);
});

test("renames the employee's user too", async () => {
  const company = await createTestCompany();
  const { id } = await company.addEmployee();
  await company.addUser({ employeeId: id });

  await updateEmployee(company.adminContext, id, { name: 'Jana Veselá' });

  const [user] = await company.repositories.users.list({ employeeIds: [id] });
  expect(user.name).toBe('Jana Veselá');
});
