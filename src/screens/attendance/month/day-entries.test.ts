import { createTestTeam } from '@tapsheet/core/testing/test-team';
import { getEmployeeMonth } from '@tapsheet/core/use-cases/months/employee-month';
import { listDayEntries } from './day-entries';

/** Lists May's entries up to Tuesday the 5th. Friday 1 May is a public holiday. */
async function listMayEntries(team, employee = team.employee) {
  const view = await getEmployeeMonth(team.adminContext, employee.id, '2026-05');
  return listDayEntries(view, '2026-05-05').map(entry =>
    entry.kind === 'day' ? entry.day.date : [entry.startDate, entry.endDate],
  );
}

function addHoliday(team, startDate, endDate) {
  const interruptionTypeId = team.types.HOLIDAY.id;
  return team.addAbsence({ employeeId: team.employee.id, interruptionTypeId, startDate, endDate });
}

test('lists days newest first, with a public holiday and a collapsed weekend', async () => {
  expect(await listMayEntries(await createTestTeam())).toEqual([
    '2026-05-05',
    '2026-05-04',
    ['2026-05-02', '2026-05-03'],
    '2026-05-01',
  ]);
});

test('gives a worked Saturday its own entry', async () => {
  const team = await createTestTeam();
  await team.addShift(team.employee.id, '2026-05-02', '08:00', '12:00');

  expect(await listMayEntries(team)).toContain('2026-05-02');
});

test('keeps a weekend inside an absence collapsed', async () => {
  const team = await createTestTeam();
  await addHoliday(team, '2026-04-30', '2026-05-04');

  expect(await listMayEntries(team)).toContainEqual(['2026-05-02', '2026-05-03']);
});

test('keeps an absence with no working day reachable on its first day', async () => {
  const team = await createTestTeam();
  await addHoliday(team, '2026-05-02', '2026-05-03');

  expect(await listMayEntries(team)).toContain('2026-05-02');
});

test('omits the days before the employment', async () => {
  const team = await createTestTeam();
  const employee = await team.addColleague({ employedFrom: '2026-05-04' });

  expect(await listMayEntries(team, employee)).toEqual(['2026-05-05', '2026-05-04']);
});
