import { createTestCompany } from '../../testing/test-company';
import { getCompanyOverview } from './company-overview';

async function addEmployeeWithMayState(company, state) {
  const employee = await company.addEmployee();
  if (state !== 'open') {
    await company.addClosedMonth(employee, '2026-05', state);
  }
}

test('lists every set-up step for a new company', async () => {
  const { adminContext } = await createTestCompany();

  const { remainingSetupSteps } = await getCompanyOverview(adminContext);

  expect(remainingSetupSteps).toEqual([
    'startDate',
    'automaticBreak',
    'centres',
    'employees',
    'chips',
    'terminal',
  ]);
});

test('keeps the checklist finished when the only chip is inactive and the only terminal revoked', async () => {
  const company = await createTestCompany({
    settings: { trackingStartDate: '2026-06-01', defaultHasAutomaticBreak: false },
  });
  await company.addChip({ employeeId: (await company.addEmployee()).id, active: false });
  await company.addDevice({ revoked: true });

  const { remainingSetupSteps } = await getCompanyOverview(company.adminContext);

  expect(remainingSetupSteps).toEqual([]);
});

test('counts the employees who are in', async () => {
  const company = await createTestCompany();
  await company.addEmployee();
  const employee = await company.addEmployee();
  await company.addRecord({ employeeId: employee.id, at: '2026-06-15T07:00:00+02:00' });

  const { presence } = await getCompanyOverview(company.adminContext);

  expect(presence).toEqual({ inCount: 1, totalCount: 2 });
});

test('counts current employees who have no active chip', async () => {
  const company = await createTestCompany();
  await company.addChip({ employeeId: (await company.addEmployee()).id, active: false });
  await company.addEmployee({ archivedAt: '2026-06-12T10:00:00.000Z' });

  const { employeeWithoutChipCount } = await getCompanyOverview(company.adminContext);

  expect(employeeWithoutChipCount).toBe(1);
});

test.each([
  [0, { lastSeen: '2026-06-15T09:55:00.000Z' }],
  [1, { lastSeen: '2026-06-15T09:54:59.000Z' }],
  [0, { lastSeen: '2026-06-01T00:00:00.000Z', mode: 'mobile' }],
  [0, { lastSeen: '2026-06-01T00:00:00.000Z', revoked: true }],
])('counts %i offline terminals at 10:00 UTC for %j', async (expectedCount, device) => {
  const company = await createTestCompany({ now: '2026-06-15T10:00:00Z' });
  await company.addDevice(device);

  const { offlineTerminalCount } = await getCompanyOverview(company.adminContext);

  expect(offlineTerminalCount).toBe(expectedCount);
});

test.each([
  ['open', ['exported', 'open']],
  ['closed', ['exported', 'closed']],
  ['exported', ['exported', 'exported']],
  ['exportFailed', ['open', 'exportFailed']],
])('reports the previous month as %s for states %j', async (expectedState, states) => {
  const company = await createTestCompany();
  await addEmployeeWithMayState(company, states[0]);
  await addEmployeeWithMayState(company, states[1]);

  const { payroll } = await getCompanyOverview(company.adminContext);

  expect(payroll).toEqual({ month: '2026-05', state: expectedState });
});

test('reports the current month when tracking started in it', async () => {
  const company = await createTestCompany({ settings: { trackingStartDate: '2026-06-08' } });

  const { payroll } = await getCompanyOverview(company.adminContext);

  expect(payroll).toEqual({ month: '2026-06', state: 'open' });
});
