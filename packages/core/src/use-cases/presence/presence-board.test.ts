import { createTestTeam } from '../../testing/test-team';
import { listPresence } from './presence-board';

let team;

beforeEach(async () => {
  team = await createTestTeam();
});

const listItems = async (context = team.supervisorContext) => (await listPresence(context)).items;
const addSickLeave = (overrides = {}) =>
  team.addAbsence({
    employeeId: team.employee.id,
    interruptionTypeId: team.types.SICK.id,
    startDate: '2026-06-12',
    endDate: '2026-06-19',
    ...overrides,
  });

test('shows an employee as in since the arrival', async () => {
  await team.addPunch('06-15 07:58', 'arrival');

  expect(await listItems()).toMatchObject([{ state: 'in', since: '2026-06-15T05:58:00.000Z' }]);
});

test('shows an employee as out since the departure', async () => {
  await team.addShift(team.employee.id, '2026-06-15', '06:00', '11:00');

  expect(await listItems()).toMatchObject([{ state: 'out', since: '2026-06-15T09:00:00.000Z' }]);
});

test('shows the reason of an interruption to the own supervisor', async () => {
  const interruptionTypeId = team.types.DOCTOR.id;
  await team.addPunch('06-15 10:00', 'interruptionStart', { interruptionTypeId });

  expect(await listItems()).toMatchObject([{ state: 'interrupted', interruptionTypeId }]);
});

test('shows an employee as out on the day after a forgotten departure', async () => {
  await team.addPunch('06-14 07:00', 'arrival');

  expect(await listItems()).toMatchObject([{ state: 'out', since: null }]);
});

test('shows an employee on a night shift as in after midnight', async () => {
  await team.addPunch('06-15 22:00', 'arrival');
  team.clock.setTime('2026-06-16T03:00:00+02:00');

  expect(await listItems()).toMatchObject([{ state: 'in' }]);
});

test('adds the absence that covers today', async () => {
  await addSickLeave();

  expect(await listItems()).toMatchObject([
    { state: 'out', absence: { interruptionTypeId: team.types.SICK.id, endDate: '2026-06-19' } },
  ]);
});

test.each([{ deleted: true }, { endDate: '2026-06-14' }])(
  'omits an absence with %j',
  async fields => {
    await addSickLeave(fields);

    expect(await listItems()).toMatchObject([{ absence: null }]);
  },
);

test('hides the interruption, its time and the absence from another supervisor', async () => {
  await addSickLeave();
  await team.addPunch('06-15 10:00', 'interruptionStart', {
    interruptionTypeId: team.types.DOCTOR.id,
  });

  const items = await listItems(await team.addSupervisorContext({ centreIds: [] }));

  expect(items).toEqual([
    {
      employeeId: team.employee.id,
      name: 'Jana Nováková',
      photoRef: null,
      centreId: team.centre.id,
      isManaged: false,
      state: 'out',
      since: null,
      interruptionTypeId: null,
      absence: null,
    },
  ]);
});

test('shows another supervisor that an employee is in, without the time', async () => {
  await team.addPunch('06-15 07:58', 'arrival');

  const items = await listItems(await team.addSupervisorContext({ centreIds: [] }));

  expect(items).toMatchObject([{ state: 'in', since: null }]);
});

test.each([
  { archivedAt: '2026-06-10T00:00:00.000Z' },
  { employedUntil: '2026-06-14' },
  { employedFrom: '2026-06-16' },
])('omits an employee with %j', async fields => {
  await team.addColleague(fields);

  expect(await listItems()).toMatchObject([{ name: 'Jana Nováková' }]);
});

test('refuses an employee', async () => {
  await expect(listPresence(team.employeeContext)).rejects.toMatchObject({ code: 'forbidden' });
});
