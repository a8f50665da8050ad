import { buildTerm } from '../../testing/entity-builders';
import { createTestTeam } from '../../testing/test-team';
import { listMonthOverview } from './month-overview';

const month = '2026-06';
let team;
let otherCentre;

beforeEach(async () => {
  team = await createTestTeam();
  otherCentre = await team.addCentre();
  await team.addEmployee({ name: 'Ondřej Chalupa', centreId: otherCentre.id });
});

async function listNames(context, centre = undefined) {
  const { items } = await listMonthOverview(context, { month, centre });
  return items.map(item => item.name);
}

test('lists every centre to an administrator, in Czech order by surname', async () => {
  await team.addColleague({ name: 'Eva Horáková' });

  expect(await listNames(team.adminContext)).toEqual([
    'Eva Horáková',
    'Ondřej Chalupa',
    'Jana Nováková',
  ]);
});

test('filters by centre', async () => {
  expect(await listNames(team.adminContext, otherCentre.id)).toEqual(['Ondřej Chalupa']);
});

test('lists only own centres to a supervisor', async () => {
  expect(await listNames(team.supervisorContext)).toEqual(['Jana Nováková']);
});

test('lists no employee when a supervisor asks for another centre', async () => {
  expect(await listNames(team.supervisorContext, otherCentre.id)).toEqual([]);
});

test('omits an employee who left before the month', async () => {
  await team.addColleague({ employedUntil: '2026-05-31' });

  expect(await listNames(team.supervisorContext)).toEqual(['Jana Nováková']);
});

test('keeps a closed month in the centre that it was closed in', async () => {
  await team.closeMonth(month);
  const terms = [buildTerm({ centreId: otherCentre.id })];

  await team.repositories.employees.save([{ ...team.employee, terms }]);

  expect(await listNames(team.adminContext, team.centre.id)).toEqual(['Jana Nováková']);
  expect(await listNames(team.adminContext, otherCentre.id)).toEqual(['Ondřej Chalupa']);
});

test.each([
  ['adminContext', 1900],
  ['supervisorContext', undefined],
])('gives %s the wage %s', async (contextName, expectedWage) => {
  await team.addShift(team.employee.id, '2026-06-01', '07:00', '16:30');

  const { items } = await listMonthOverview(team[contextName], { month, centre: team.centre.id });

  expect([items[0].workedH, items[0].wage]).toEqual([9.5, expectedWage]);
});

test('refuses an employee', async () => {
  await expect(listNames(team.employeeContext)).rejects.toMatchObject({ code: 'forbidden' });
});
