import { createTestTeam } from '../../testing/test-team';
import { applyDayFix } from './apply-day-fix';

let team;
let tripStart;

beforeEach(async () => {
  team = await createTestTeam();
  tripStart = await team.addPunch('06-01 07:00', 'interruptionStart', {
    interruptionTypeId: team.types.TRIP.id,
  });
});

function replaceWithAbsence(recordId = tripStart.id, context = team.supervisorContext) {
  const absence = {
    interruptionTypeId: team.types.TRIP.id,
    startDate: '2026-06-01',
    endDate: '2026-06-02',
  };
  return applyDayFix(context, team.employee.id, {
    date: '2026-06-01',
    flag: 'openInterruption',
    reason: 'Whole-day trip',
    steps: [
      { kind: 'editRecord', id: recordId, deleted: true },
      { kind: 'addAbsence', ...absence },
    ],
  });
}

test('applies every step and returns the corrected month', async () => {
  const { summary } = await replaceWithAbsence();

  expect(summary).toMatchObject({ workedH: 16, flaggedDayCount: 0 });
});

test('changes nothing when a later step is refused', async () => {
  await team.addAbsence({ employeeId: team.employee.id, interruptionTypeId: team.types.SICK.id });

  await expect(replaceWithAbsence()).rejects.toMatchObject({ code: 'absenceOverlap' });

  expect(await team.repositories.records.list({})).toEqual([tripStart]);
  expect(await team.repositories.editLogs.list([tripStart.id])).toEqual([]);
});

test('refuses a fix of a flag that the day no longer has', async () => {
  await team.addPunch('06-01 15:00', 'interruptionEnd');

  await expect(replaceWithAbsence()).rejects.toMatchObject({ code: 'staleEdit' });
});

test("refuses a step on another employee's record", async () => {
  const record = await team.addRecord({ employeeId: (await team.addColleague()).id });

  await expect(replaceWithAbsence(record.id)).rejects.toMatchObject({ code: 'notFound' });
});

test("refuses another centre's supervisor", async () => {
  const context = await team.addSupervisorContext({ centreIds: [] });

  await expect(replaceWithAbsence(tripStart.id, context)).rejects.toMatchObject({
    code: 'forbidden',
  });
});
