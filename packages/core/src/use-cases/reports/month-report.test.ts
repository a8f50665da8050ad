import { range } from 'es-toolkit';
import { createTestCompany } from '../../testing/test-company';
import { loadEmployeeReport, loadMonthReport } from './month-report';

const month = '2026-06';
const listNames = entries => entries.map(entry => entry.employee.name);

let company;
let centre;
let employee;

beforeEach(async () => {
  company = await createTestCompany();
  centre = await company.addCentre();
  employee = await company.addEmployee({ name: 'Ota Chalupa', centreId: centre.id });
});

describe('loadMonthReport', () => {
  test('lists the people employed in the month in Czech order of surname', async () => {
    await company.addEmployee({ name: 'Zora Horáková' });
    await company.addEmployee({ name: 'Eva Malá', employedUntil: '2026-05-31' });

    const { items } = await loadMonthReport(company.adminContext, { month }, listNames);

    expect(items).toEqual(['Zora Horáková', 'Ota Chalupa']);
  });

  test('lists only the chosen centre', async () => {
    await company.addEmployee();

    const { items } = await loadMonthReport(
      company.adminContext,
      { month, centreId: centre.id },
      listNames,
    );

    expect(items).toEqual(['Ota Chalupa']);
  });

  test('includes every employee when there are several batches', async () => {
    await Promise.all(range(204).map(() => company.addEmployee()));

    const { items } = await loadMonthReport(company.adminContext, { month }, listNames);

    expect(items).toHaveLength(205);
  });

  test('refuses a supervisor', async () => {
    const supervisor = await company.addUser({ role: 'supervisor', centreIds: [centre.id] });

    const report = loadMonthReport(company.getUserContext(supervisor), { month }, listNames);

    await expect(report).rejects.toMatchObject({ code: 'forbidden' });
  });
});

describe('loadEmployeeReport', () => {
  async function loadAsUser(userFields) {
    const context = company.getUserContext(await company.addUser(userFields));
    return loadEmployeeReport(context, { month, employeeId: employee.id }, listNames);
  }

  test('includes the wage for the employee themself', async () => {
    const { scope } = await loadAsUser({ employeeId: employee.id });

    expect(scope.includesWage).toBe(true);
  });

  test.each(['employee', 'supervisor'])('refuses an unrelated %s', async role => {
    await expect(loadAsUser({ role })).rejects.toMatchObject({ code: 'forbidden' });
  });

  test('refuses a month outside the employment', async () => {
    employee = await company.addEmployee({ employedFrom: '2026-07-01' });

    await expect(loadAsUser({ role: 'admin' })).rejects.toMatchObject({
      code: 'outsideEmployment',
    });
  });
});
