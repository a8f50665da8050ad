import { buildTerm } from '../../testing/entity-builders';
import { createTestTeam } from '../../testing/test-team';
import { editRecord } from '../records/record-edits';
import { getEmployeeMonth } from './employee-month';

let team;

beforeEach(async () => {
  team = await createTestTeam();
});

function getJune(context, employee = team.employee) {
  return getEmployeeMonth(context, employee.id, '2026-06');
}

test.each([
  ['adminContext', true, 1900],
  ['supervisorContext', true, undefined],
  ['employeeContext', false, 1900],
])('gives %s canEdit %s and the wage %s', async (contextName, canEdit, wage) => {
  await team.addShift(team.employee.id, '2026-06-01', '07:00', '16:30');

  const view = await getJune(team[contextName]);

  expect([view.canEdit, view.summary.wage]).toEqual([canEdit, wage]);
});

test.each(['2026-05', '2026-06'])(
  'sends a supervisor no wage or rate with %s closed',
  async month => {
    await team.closeMonth(month);

    const view = await getJune(team.supervisorContext);

    expect(JSON.stringify(view)).not.toMatch(/wage|rate/i);
  },
);

test('gives a supervisor their own wage, even outside their centres', async () => {
  const employee = await team.addColleague();
  await team.addShift(employee.id, '2026-06-01', '08:00', '16:00');
  const context = await team.addSupervisorContext({ employeeId: employee.id, centreIds: [] });

  expect(await getJune(context, employee)).toMatchObject({
    canEdit: false,
    summary: { wage: 1600 },
  });
});

test("gives another centre's supervisor only the name and the centre", async () => {
  await team.addShift(team.employee.id, '2026-06-01', '08:00', '16:00');

  const view = await getJune(await team.addSupervisorContext({ centreIds: [] }));

  expect(view).toEqual({
    employee: { id: team.employee.id, name: 'Jana Nováková', photoRef: null, centreName: 'Výroba' },
    canEdit: false,
    summary: null,
    days: [],
  });
});

test("refuses an employee a colleague's month", async () => {
  const request = getJune(team.employeeContext, await team.addColleague());

  await expect(request).rejects.toMatchObject({ code: 'forbidden' });
});

test('returns the stored figures of a closed month, read-only', async () => {
  await team.addShift(team.employee.id, '2026-06-01', '08:00', '16:00');
  await team.closeMonth('2026-06');
  const terms = [buildTerm({ centreId: team.centre.id, hourlyRate: 999 })];

  await team.repositories.employees.save([{ ...team.employee, terms }]);

  expect(await getJune(team.adminContext)).toMatchObject({
    canEdit: false,
    summary: { wage: 1600 },
  });
});

test('lists an overnight departure under the month of its arrival', async () => {
  await team.addPunch('05-31 22:00', 'arrival');
  await team.addPunch('06-01 06:00', 'departure', { isConfirmed: true });

  const may = await getEmployeeMonth(team.adminContext, team.employee.id, '2026-05');

  expect(may.days[30].records.map(record => record.type)).toEqual(['arrival', 'departure']);
  expect((await getJune(team.adminContext)).days[0].records).toEqual([]);
});

test('lists a deleted record apart, with its device and the reason', async () => {
  const device = await team.addDevice();
  const record = await team.addPunch('06-01 08:00', 'arrival', { deviceId: device.id });

  await editRecord(team.supervisorContext, record.id, { deleted: true, reason: 'Wrong chip' });

  expect((await getJune(team.employeeContext)).days[0]).toMatchObject({
    flags: [],
    records: [],
    deletedRecords: [{ deviceName: 'Hlavní brána', editReason: 'Wrong chip' }],
  });
});

test('withholds the records of a neighbouring month that belongs to another centre', async () => {
  const employee = await team.addColleague({
    terms: [
      buildTerm({ centreId: (await team.addCentre()).id }),
      buildTerm({ centreId: team.centre.id, validFrom: '2026-06-01' }),
    ],
  });
  await team.addShift(employee.id, '2026-05-31', '08:00', '16:00');

  const view = await getJune(team.supervisorContext, employee);

  expect(view.calculationInput.adjacentRecords).toEqual([]);
});
