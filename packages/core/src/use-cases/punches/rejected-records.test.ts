import {
  applyRejectedRecord,
  dismissRejectedRecord,
  listRejectedRecords,
} from './rejected-records';
import { createPunchTeam } from './testing/punch-team';

let team;
let latePunch;

beforeEach(async () => {
  team = await createPunchTeam();
  latePunch = team.buildPunch('05-15 08:00:00');
  await team.closeMonth('2026-05');
  await team.sendRecords([latePunch]);
});

const reopenMay = () => team.repositories.closedMonths.remove('2026-05', [team.employee.id]);
const listItems = async () => (await listRejectedRecords(team.adminContext)).items;

test('lists a rejected punch once, however often it is sent', async () => {
  await team.sendRecords([latePunch, latePunch]);

  expect(await listItems()).toMatchObject([
    { id: latePunch.id, errorCode: 'monthClosed', employeeName: 'Jana Nováková' },
  ]);
});

test('does not keep a forbidden punch', async () => {
  await team.sendRecords([team.buildPunch('05-16 08:00:00')], team.supervisorContext);

  expect(await listItems()).toHaveLength(1);
});

test('refuses to apply a punch while its month is closed', async () => {
  const result = applyRejectedRecord(team.adminContext, latePunch.id);

  await expect(result).rejects.toMatchObject({ code: 'monthClosed' });
});

test('stores a punch once when it is applied twice after reopening', async () => {
  await reopenMay();

  await applyRejectedRecord(team.adminContext, latePunch.id);
  await applyRejectedRecord(team.adminContext, latePunch.id);

  expect(await team.listRecords()).toMatchObject([
    { id: latePunch.id, deviceId: team.terminal.id },
  ]);
});

test('applies the punch of an archived employee', async () => {
  const punch = team.buildPunch();
  await team.changeEmployee({ archivedAt: '2026-06-10T00:00:00.000Z' });
  await team.sendRecords([punch]);

  await applyRejectedRecord(team.adminContext, punch.id);

  expect(await team.listRecords()).toMatchObject([{ id: punch.id }]);
});

test('refuses to apply a punch that is still in the future', async () => {
  const punch = team.buildPunch('06-16 08:00:00');
  await team.sendRecords([punch]);

  const result = applyRejectedRecord(team.adminContext, punch.id);

  await expect(result).rejects.toMatchObject({ code: 'futureTime' });
});

test('stops listing a punch that a retry delivers after reopening', async () => {
  await reopenMay();

  await team.sendRecords([latePunch]);

  expect(await listItems()).toEqual([]);
});

test('answers duplicate for a dismissed punch, also after reopening', async () => {
  await dismissRejectedRecord(team.adminContext, latePunch.id);
  await reopenMay();

  expect(await team.sendRecords([latePunch])).toEqual(['duplicate']);
});

test('refuses to apply a dismissed punch', async () => {
  await dismissRejectedRecord(team.adminContext, latePunch.id);

  const result = applyRejectedRecord(team.adminContext, latePunch.id);

  await expect(result).rejects.toMatchObject({ code: 'staleEdit' });
});

test.each([listRejectedRecords, applyRejectedRecord, dismissRejectedRecord])(
  'forbids %p to a supervisor',
  async useCase => {
    const result = useCase(team.supervisorContext, latePunch.id);

    await expect(result).rejects.toMatchObject({ code: 'forbidden' });
  },
);
