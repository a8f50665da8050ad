import { randomUUID } from 'node:crypto';
import { JPEG } from '../../testing/entity-builders';
import { createPunchTeam } from '../punches/testing/punch-team';
import { getPhoto, getRecordPhoto, saveRecordPhoto } from './photos';

const OTHER_JPEG = Uint8Array.of(...JPEG, 1);

let team;
let record;
let contextByCaller;

beforeEach(async () => {
  team = await createPunchTeam();
  record = await team.addPunch('05-15 08:00', 'arrival');
  const colleagueUser = await team.addUser({ employeeId: (await team.addColleague()).id });
  const centreIds = [(await team.addCentre()).id];
  contextByCaller = {
    administrator: team.adminContext,
    supervisor: team.supervisorContext,
    employee: team.employeeContext,
    terminal: team.terminalContext,
    colleague: team.getUserContext(colleagueUser),
    otherSupervisor: await team.addSupervisorContext({ centreIds }),
    otherTerminal: team.getTerminalContext(await team.addDevice({ centreIds })),
  };
});

async function listAllowedCallers(runUseCase) {
  const results = await Promise.allSettled(Object.values(contextByCaller).map(runUseCase));
  return Object.keys(contextByCaller).filter((_, index) => results[index].status === 'fulfilled');
}

test('keeps the first photo of a record', async () => {
  await saveRecordPhoto(team.terminalContext, record.id, JPEG);

  await saveRecordPhoto(team.terminalContext, record.id, OTHER_JPEG);

  expect(await getRecordPhoto(team.adminContext, record.id)).toEqual(JPEG);
});

test('accepts the photo of a record in a closed month', async () => {
  await team.closeMonth('2026-05');

  const { photoRef } = await saveRecordPhoto(team.terminalContext, record.id, JPEG);

  expect(await team.listRecords()).toMatchObject([{ photoRef, version: 1 }]);
});

test('refuses a file that is not a JPEG', async () => {
  const result = saveRecordPhoto(team.terminalContext, record.id, Uint8Array.of(0x89, 0x50));

  await expect(result).rejects.toMatchObject({ code: 'invalidPhoto' });
});

test('answers notFound for a record without a photo', async () => {
  const result = getRecordPhoto(team.adminContext, record.id);

  await expect(result).rejects.toMatchObject({ code: 'notFound' });
});

test("accepts a chip punch's photo only from its terminal or an administrator", async () => {
  const callers = await listAllowedCallers(context => saveRecordPhoto(context, record.id, JPEG));

  expect(callers).toEqual(['administrator', 'terminal']);
});

test.each([
  ['photoRef', getPhoto],
  ['id', getRecordPhoto],
])('serves a check photo by %s only to the employee and their managers', async (field, useCase) => {
  await saveRecordPhoto(team.terminalContext, record.id, JPEG);
  const [storedRecord] = await team.listRecords();

  const callers = await listAllowedCallers(context => useCase(context, storedRecord[field]));

  expect(callers).toEqual(['administrator', 'supervisor', 'employee']);
});

test('withholds a profile photo from colleagues and from terminals of other centres', async () => {
  const id = randomUUID();
  const { employeeId, at: takenAt } = record;
  await team.repositories.photos.insert({
    id,
    employeeId,
    kind: 'profile',
    content: JPEG,
    takenAt,
  });

  const callers = await listAllowedCallers(context => getPhoto(context, id));

  expect(callers).toEqual([
    'administrator',
    'supervisor',
    'employee',
    'terminal',
    'otherSupervisor',
  ]);
});
