import { createTestTeam } from '../../testing/test-team';
import { adjustBalance, getCarriedBalance } from './carried-balance';

let team;

beforeEach(async () => {
  // Friday 29 May is then the only day of May with a fund.
  team = await createTestTeam({ settings: { trackingStartDate: '2026-05-29' } });
});

const getBalance = (context = team.employeeContext) => getCarriedBalance(context, team.employee.id);
const addAdjustment = (month, minutes, context = team.adminContext) =>
  adjustBalance(context, team.employee.id, { month, minutes, reason: 'Opening balance' });

test('carries the balance of a closed month', async () => {
  await team.addShift(team.employee.id, '2026-05-29', '07:00', '16:30');
  await team.closeMonth('2026-05');

  expect(await getBalance()).toMatchObject({ carriedH: 1.5 });
});

test('carries nothing from an open month', async () => {
  await team.addShift(team.employee.id, '2026-05-29', '07:00', '16:30');

  expect(await getBalance()).toMatchObject({ carriedH: 0, months: [] });
});

test.each([
  ['SICK', 0],
  ['HOLIDAY', 0],
  ['TOIL', -8],
])('carries a day of %s as %d hours', async (code, expectedH) => {
  await team.addAbsence({
    employeeId: team.employee.id,
    interruptionTypeId: team.types[code].id,
    startDate: '2026-05-29',
    endDate: '2026-05-29',
  });
  await team.closeMonth('2026-05');

  expect((await getBalance()).carriedH).toBe(expectedH);
});

test('lists the running total by month, newest first', async () => {
  await team.addShift(team.employee.id, '2026-05-29', '07:00', '15:20');
  await team.closeMonth('2026-05');
  await addAdjustment('2026-06', -300);
  await addAdjustment('2026-05', 10);
  await addAdjustment('2026-04', 600);

  const { months } = await getBalance();

  expect(months.map(({ month, carriedH }) => [month, carriedH])).toEqual([
    ['2026-06', 5.5],
    ['2026-05', 10.5],
    ['2026-04', 10],
  ]);
});

test('shows the own supervisor who made an adjustment and why', async () => {
  await addAdjustment('2026-04', 600);

  const { months } = await getBalance(team.supervisorContext);

  expect(months[0].adjustments).toMatchObject([
    { userName: team.admin.name, reason: 'Opening balance' },
  ]);
});

test.each(['supervisor', 'employee'])('refuses the balance to an unrelated %s', async role => {
  const context = team.getUserContext(await team.addUser({ role }));

  await expect(getBalance(context)).rejects.toMatchObject({ code: 'forbidden' });
});

test('refuses an adjustment from a supervisor with edit rights', async () => {
  const result = addAdjustment('2026-06', 60, team.supervisorContext);

  await expect(result).rejects.toMatchObject({ code: 'forbidden' });
});
