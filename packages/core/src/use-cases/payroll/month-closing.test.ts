import { buildTerm } from '../../testing/entity-builders';
import { createPayrollCompany } from './testing/payroll-company';

async function createCompanyWithShift() {
  const company = await createPayrollCompany();
  const employee = await company.addEmployeeWithoutFund();
  await company.addShift(employee.id, '2026-05-04', '08:00', '16:00');
  return { company, employee };
}

test('closes a month without findings when acceptWarnings is false', async () => {
  const { company } = await createCompanyWithShift();

  await company.closeMonth({ acceptWarnings: false });

  expect(await company.listRows()).toMatchObject([{ state: 'closed', workedH: 8, wage: 1600 }]);
});

test('refuses to close a month with findings unless they are accepted', async () => {
  const { company, employee } = await createCompanyWithShift();
  await company.addRecord({ employeeId: employee.id, at: '2026-05-05T08:00+02:00' });

  const result = company.closeMonth({ acceptWarnings: false });

  await expect(result).rejects.toMatchObject({
    code: 'warningsNotAccepted',
    details: { findingCounts: { missingDeparture: 1 } },
  });
  expect(await company.listRows()).toMatchObject([{ state: 'open' }]);
});

test('keeps the wage and the centre of a closed month when the term changes', async () => {
  const { company, employee } = await createCompanyWithShift();
  const newCentre = await company.addCentre();
  await company.closeMonth();

  const terms = [buildTerm({ centreId: newCentre.id, hourlyRate: 300 })];
  await company.repositories.employees.save([{ ...employee, terms }]);

  const rows = await company.listRows({ centreId: employee.terms[0].centreId });
  expect(rows).toMatchObject([{ wage: 1600 }]);
});

test('calculates a reopened month from its records again', async () => {
  const { company, employee } = await createCompanyWithShift();
  await company.closeMonth();

  await company.reopenMonth();
  await company.addShift(employee.id, '2026-05-05', '08:00', '10:00');

  expect(await company.listRows()).toMatchObject([{ state: 'open', workedH: 10 }]);
});

test('does not close the month of someone who had left before it', async () => {
  const { company } = await createCompanyWithShift();
  await company.addEmployee({ employedUntil: '2026-04-30' });

  expect(await company.closeMonth()).toEqual({ employeeCount: 1 });
});

describe('with two centres', () => {
  async function createCompanyWithWarehouse() {
    const { company } = await createCompanyWithShift();
    const { id: centreId } = await company.addCentre({ name: 'Sklad' });
    await company.addEmployee({ name: 'Martin Beneš', centreId });
    return { company, centreId };
  }

  test('closes only the chosen centre', async () => {
    const { company, centreId } = await createCompanyWithWarehouse();

    await company.closeMonth({ centreId });

    expect(await company.listRows()).toMatchObject([
      { name: 'Martin Beneš', state: 'closed' },
      { name: 'Jana Nováková', state: 'open' },
    ]);
  });

  test('reopens only the chosen centre', async () => {
    const { company, centreId } = await createCompanyWithWarehouse();
    await company.closeMonth();

    await company.reopenMonth({ centreId });

    expect(await company.listRows()).toMatchObject([{ state: 'open' }, { state: 'closed' }]);
  });

  test('logs who closed, exported and reopened what, newest first', async () => {
    const { company, centreId } = await createCompanyWithWarehouse();

    await company.closeMonth();
    await company.exportMonth();
    await company.reopenMonth({ centreId });

    const { log } = await company.getPayroll();
    expect(log).toMatchObject([
      { action: 'reopen', centreName: 'Sklad', userName: company.admin.name },
      { action: 'export', centreName: null },
      { action: 'close', centreName: null, at: '2026-06-15T10:00:00.000Z' },
    ]);
  });
});

test('changes and logs nothing when a close is repeated', async () => {
  const { company } = await createCompanyWithShift();
  await company.closeMonth();

  const result = await company.closeMonth();

  expect(result).toEqual({ employeeCount: 0 });
  expect((await company.getPayroll()).log).toHaveLength(1);
});
