import { DAY_MS } from '@tapsheet/core/timesheet/local-time';
import { ARRIVAL, createSyncHarness, DEPARTURE } from './testing/sync-harness';

let harness;
let team;
let device;

beforeEach(async () => {
  harness = await createSyncHarness();
  team = harness.team;
  device = harness.createDevice();
});

const listJobNames = () => device.engine.listJobChoices(team.employee.id).map(job => job.name);

test("counts cached records, queued punches and absences in today's figures", async () => {
  await team.addPunch('06-15 07:00', 'arrival');
  await team.addAbsence({
    employeeId: team.employee.id,
    interruptionTypeId: team.types.HOLIDAY.id,
    startDate: '2026-06-15',
    endDate: '2026-06-15',
    isHalfDay: true,
  });
  await device.signInAsTerminal();
  await device.changeState({ isConnected: false });

  await device.savePunch(DEPARTURE);

  expect(device.getAttendance().today).toMatchObject({
    workedMinutes: 300,
    paidAbsenceMinutes: 240,
  });
});

test('omits a record that a supervisor deleted', async () => {
  const record = await team.addPunch('06-15 12:00', 'arrival');
  await device.signInAsTerminal();
  await team.repositories.records.update({ ...record, deleted: true });

  await device.engine.syncNow();

  expect(device.getAttendance().todayRecords).toEqual([]);
});

test('ignores a failed punch from the future in the state', async () => {
  await device.signInAsTerminal();
  await device.changeState({ isConnected: false, bootCount: 2, wallClockOffsetMs: DAY_MS });
  await device.restartApp();
  await device.savePunch(ARRIVAL);
  await device.changeState({ bootCount: 3 });
  await device.restartApp();

  await device.changeState({ isConnected: true });

  expect(device.getAttendance().state.presence).toBe('out');
});

test.each([
  [60, 'arrival'],
  [61, undefined],
])('reports the recent punch after %i s as %s', async (secondCount, expectedType) => {
  await device.signInAsTerminal();
  await device.savePunch(ARRIVAL);

  await harness.advanceSeconds(secondCount);

  expect(device.getAttendance().recentPunch?.type).toBe(expectedType);
});

test("offers the active jobs of the employee's centre and of no centre", async () => {
  await team.addJob({ name: 'Shared' });
  await team.addJob({ name: 'Own', centreId: team.centre.id });
  await team.addJob({ name: 'Inactive', active: false });
  await team.addJob({ name: 'Other', centreId: (await team.addCentre()).id });

  await device.signInAsTerminal();

  expect(listJobNames()).toEqual(['Own', 'Shared']);
});

test('offers the last used job first, also after its records left the cache', async () => {
  await team.addJob({ name: 'Assembly' });
  const { id: jobId } = await team.addJob({ name: 'Welding' });
  await device.signInAsTerminal();
  await device.savePunch(ARRIVAL, { jobId });
  jest.setSystemTime(Date.now() + 14 * DAY_MS);

  await device.engine.syncNow();

  expect(listJobNames()).toEqual(['Welding', 'Assembly']);
});
