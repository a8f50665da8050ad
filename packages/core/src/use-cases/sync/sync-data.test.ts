import { randomUUID } from 'node:crypto';
import { getNowInstant } from '../context';
import { createPunchTeam } from '../punches/testing/punch-team';
import { getBootstrap, getChanges } from './sync-data';

let team;

beforeEach(async () => {
  team = await createPunchTeam();
  await team.addChip({ uid: '04A1B2', employeeId: team.employee.id });
});

describe('getBootstrap', () => {
  test('gives a terminal nothing of another centre', async () => {
    const { id: employeeId } = await team.addEmployeeOfOtherCentre();
    await team.addChip({ uid: '04FFFF', employeeId });
    await team.addPunch('06-15 08:00', 'arrival', { employeeId });

    const data = await getBootstrap(team.terminalContext, {});

    expect(data).toMatchObject({
      employees: [{ name: 'Jana Nováková' }],
      chips: [{ uid: '04A1B2' }],
      records: [],
    });
  });

  test('gives a terminal no rate, position or check photo', async () => {
    await team.addPunch('06-15 08:00', 'arrival', { lat: 50, lon: 14, photoRef: 'check-photo' });

    const data = await getBootstrap(team.terminalContext, {});

    expect(data.records).toHaveLength(1);
    expect(JSON.stringify(data)).not.toMatch(/hourlyRate|"lat"|"lon"|check-photo/);
  });

  test('gives an employee only themselves, and no chips', async () => {
    await team.addColleague();

    const data = await getBootstrap(team.employeeContext, {});

    expect(data).toMatchObject({ employees: [{ name: 'Jana Nováková' }], chips: [] });
  });

  test("gives a supervisor's phone only the supervisor's own employee", async () => {
    const context = await team.addSupervisorContext({ employeeId: (await team.addColleague()).id });

    const { employees } = await getBootstrap(context, { deviceId: randomUUID() });

    expect(employees).toMatchObject([{ name: 'Karel Říha' }]);
  });

  test("includes Friday's records on Monday, and none from the week before", async () => {
    await team.addPunch('06-05 08:00', 'arrival');
    await team.addPunch('06-12 08:00', 'arrival');

    const { records } = await getBootstrap(team.terminalContext, {});

    expect(records).toMatchObject([{ at: '2026-06-12T06:00:00.000Z' }]);
  });
});

describe('getChanges', () => {
  let cursor;
  let updatedAt;

  beforeEach(async () => {
    ({ cursor } = await getBootstrap(team.terminalContext, {}));
    team.clock.advanceTime(10_000);
    updatedAt = getNowInstant(team);
  });

  const pollChanges = (context = team.terminalContext) => getChanges(context, { cursor });

  test('sends no rows when nothing changed', async () => {
    await team.addPunch('06-15 08:00', 'arrival');

    expect(await pollChanges()).toMatchObject({
      isSnapshot: false,
      employees: [],
      chips: [],
      records: [],
      roster: null,
    });
  });

  test('sends a record that committed after the cursor with an earlier updatedAt', async () => {
    await team.addPunch('06-15 08:00', 'arrival', { updatedAt: '2026-06-15T09:59:30.000Z' });

    expect((await pollChanges()).records).toHaveLength(1);
  });

  test("omits another centre's new record", async () => {
    const { id: employeeId } = await team.addEmployeeOfOtherCentre();
    await team.addPunch('06-15 12:00', 'arrival', { employeeId });

    expect((await pollChanges()).records).toEqual([]);
  });

  test('sends a deleted absence', async () => {
    const ids = { employeeId: team.employee.id, interruptionTypeId: team.types.HOLIDAY.id };
    await team.addAbsence({ ...ids, deleted: true, updatedAt });

    expect((await pollChanges()).absences).toMatchObject([{ deleted: true }]);
  });

  test('sends the unchanged chips and records of an employee who joins the centre', async () => {
    const { id: employeeId } = await team.addColleague({ updatedAt });
    await team.addChip({ uid: '04FFFF', employeeId });
    await team.addPunch('06-15 08:00', 'arrival', { employeeId });

    const data = await pollChanges();

    expect(data).toMatchObject({ chips: [{ uid: '04FFFF' }], records: [{ employeeId }] });
  });

  test.each([
    ['leaves the centre', () => team.transferEmployee('2026-06-01')],
    ['is archived', () => team.changeEmployee({ archivedAt: updatedAt })],
  ])('removes an employee who %s from the roster', async (_, changeEmployee) => {
    await changeEmployee();

    expect((await pollChanges()).roster).toEqual({ employeeIds: [], chipUids: [] });
  });

  test('removes a chip that was reissued to another centre from the roster', async () => {
    const { id: employeeId } = await team.addEmployeeOfOtherCentre();
    await team.addChip({ uid: '04A1B2', employeeId, updatedAt });

    expect(await pollChanges()).toMatchObject({ chips: [], roster: { chipUids: [] } });
  });

  test("sends a snapshot after the terminal's centres change", async () => {
    const context = team.getTerminalContext({ ...team.terminal, centreIds: [] });

    expect((await pollChanges(context)).isSnapshot).toBe(true);
  });

  test('sends a snapshot on a new day', async () => {
    team.clock.setTime('2026-06-16T00:00:05+02:00');

    expect((await pollChanges()).isSnapshot).toBe(true);
  });
});
