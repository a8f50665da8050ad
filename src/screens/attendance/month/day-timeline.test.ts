import { createTestTeam } from '@tapsheet/core/testing/test-team';
import { getEmployeeMonth } from '@tapsheet/core/use-cases/months/employee-month';
import { buildTimeline, getTimelineAxis } from './day-timeline';

async function buildFirstDayTimeline(team) {
  const view = await getEmployeeMonth(team.adminContext, team.employee.id, '2026-06');
  return buildTimeline(view, view.days[0], view.days[0].segments);
}

test.each([
  ['HOLIDAY', 'info'],
  ['SICK', 'warning'],
  ['TRIP', 'success'],
])('draws a %s absence after the punched time in the %s tone', async (code, tone) => {
  const team = await createTestTeam();
  await team.addShift(team.employee.id, '2026-06-01', '07:00', '10:00');
  await team.addAbsence({ employeeId: team.employee.id, interruptionTypeId: team.types[code].id });

  expect(await buildFirstDayTimeline(team)).toEqual([
    { start: 420, end: 600, tone: 'success' },
    { start: 600, end: 900, tone },
  ]);
});

test('marks only the record that does not count', async () => {
  const team = await createTestTeam();
  await team.addShift(team.employee.id, '2026-06-01', '07:00', '10:00');
  await team.addPunch('06-01 12:00', 'departure');

  expect(await buildFirstDayTimeline(team)).toEqual([
    { start: 420, end: 600, tone: 'success' },
    { start: 720, end: 745, tone: 'danger' },
  ]);
});

test('widens the axis for a shift that ends on the next day', () => {
  expect(getTimelineAxis([{ start: 1320, end: 1800, tone: 'success' }])).toEqual({
    min: 360,
    max: 1825,
  });
});
