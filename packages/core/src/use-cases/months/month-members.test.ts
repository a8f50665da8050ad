import { getPayrollOverview } from '../payroll/payroll-overview';
import { createPayrollCompany } from '../payroll/testing/payroll-company';
import { createPunchTeam } from '../punches/testing/punch-team';
import { getEmployeeMonth } from './employee-month';

async function createCompanyWithClosedMay() {
  const company = await createPayrollCompany();
  await company.addEmployee({ name: 'Jana Nováková' });
  await company.closeMonth();
  return company;
}

async function listRowStates(company) {
  return (await company.listRows()).map(({ name, state, fundH }) => [name, state, fundH]);
}

test.each([null, '2015-03-01'])(
  'leaves a closed month closed when an employee with employedFrom %s is added',
  async employedFrom => {
    const company = await createCompanyWithClosedMay();

    await company.addEmployee({ name: 'Karel Říha', employedFrom });

    expect(await listRowStates(company)).toEqual([['Jana Nováková', 'closed', 152]]);
  },
);

test('gives an employee no fund in a month that was closed without them', async () => {
  const company = await createCompanyWithClosedMay();
  const { id } = await company.addEmployee();

  const { summary } = await getEmployeeMonth(company.adminContext, id, '2026-05');

  expect(summary).toMatchObject({ fundH: 0, balanceH: 0 });
});

test('adds a later employee to a reopened month with its full fund', async () => {
  const company = await createCompanyWithClosedMay();
  await company.addEmployee({ name: 'Karel Říha' });

  await company.reopenMonth();

  expect(await listRowStates(company)).toContainEqual(['Karel Říha', 'open', 152]);
});

test('lists a later employee as open in a closed month in which they have a shift', async () => {
  const company = await createCompanyWithClosedMay();
  const { id } = await company.addEmployee({ name: 'Karel Říha', employedFrom: '2026-05-29' });

  await company.addShift(id, '2026-05-29', '08:00', '16:00');

  expect(await listRowStates(company)).toContainEqual(['Karel Říha', 'open', 8]);
});

test('lists a later employee as open in a closed month in which they have an absence', async () => {
  const company = await createCompanyWithClosedMay();
  const { id } = await company.addEmployee({ name: 'Karel Říha', employedFrom: '2026-05-29' });

  await company.addAbsence({
    employeeId: id,
    interruptionTypeId: company.types.SICK.id,
    startDate: '2026-05-29',
  });

  expect(await listRowStates(company)).toContainEqual(['Karel Říha', 'open', 8]);
});

test.each([{ employedUntil: '2026-04-30' }, { employedFrom: '2026-06-01' }])(
  'pays and reports a shift in a month outside the employment %j',
  async dates => {
    const company = await createPayrollCompany();
    const { id } = await company.addEmployee(dates);
    await company.addShift(id, '2026-05-04', '08:00', '16:00');

    const payroll = await company.getPayroll();

    expect(payroll).toMatchObject({
      rows: [{ employeeId: id, wage: 1600 }],
      findings: [{ kind: 'outsideEmployment', date: '2026-05-04' }],
    });
  },
);

test('omits a former employee from the month in which only their last night shift ends', async () => {
  const company = await createPayrollCompany();
  const { id: employeeId } = await company.addEmployee({
    employedUntil: '2026-04-30',
    term: { hasOvernightShifts: true },
  });
  await company.addRecord({ employeeId, type: 'arrival', at: '2026-04-30T22:00:00+02:00' });
  await company.addRecord({ employeeId, type: 'departure', at: '2026-05-01T06:00:00+02:00' });

  expect(await company.listRows()).toEqual([]);
});

test('reports the rejected punch of an employee who is not in the month', async () => {
  const team = await createPunchTeam();
  await team.changeEmployee({
    employedUntil: '2026-05-31',
    archivedAt: '2026-06-01T00:00:00.000Z',
  });
  await team.sendRecords([team.buildPunch('06-02 08:00:00')]);

  const { findings } = await getPayrollOverview(team.adminContext, {
    month: '2026-06',
    centreId: null,
  });

  expect(findings).toMatchObject([{ kind: 'rejectedRecord', employeeName: 'Jana Nováková' }]);
});
