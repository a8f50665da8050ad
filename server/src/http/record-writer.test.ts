import {
  createPunchTeam,
  listRecordStatuses,
} from '@tapsheet/core/use-cases/punches/testing/punch-team';
import { range } from 'es-toolkit';
import { createRecordWriter } from './record-writer';

let team;
let storeRecords;
let transactionSpy;

beforeEach(async () => {
  team = await createPunchTeam();
  storeRecords = createRecordWriter();
  transactionSpy = jest.spyOn(team.repositories, 'runInTransaction');
});

const storePunchAt = hour =>
  storeRecords(team.terminalContext, [team.buildPunch(`06-15 0${hour}:00:00`)]);

test('stores the requests that arrive during two transactions in a third', async () => {
  await Promise.all(range(10).map(storePunchAt));

  expect([transactionSpy.mock.calls.length, (await team.listRecords()).length]).toEqual([3, 10]);
});

test("judges each request of a group by its own caller's rights", async () => {
  const responses = await Promise.all([
    ...range(2).map(storePunchAt),
    storeRecords(team.adminContext, [team.buildPunch('06-15 05:00:00'), null]),
    storeRecords(team.employeeContext, [
      team.buildPunch('06-15 06:00:00'),
      team.buildPunch('06-15 07:00:00', { source: 'manual', reason: 'Forgot' }),
    ]),
  ]);

  expect(responses.slice(2).map(listRecordStatuses)).toEqual([
    ['stored', 'invalidInput'],
    ['forbidden', 'forbidden'],
  ]);
});

test("does not group another company's request", async () => {
  const otherTeam = await createPunchTeam({ database: team.database });

  await Promise.all([
    ...range(3).map(storePunchAt),
    storeRecords(otherTeam.terminalContext, [otherTeam.buildPunch()]),
  ]);

  expect(await otherTeam.listRecords()).toHaveLength(1);
});

test('continues with the queued requests after failed transactions', async () => {
  const error = new Error('connection lost');
  transactionSpy.mockRejectedValueOnce(error).mockRejectedValueOnce(error);

  const outcomes = await Promise.allSettled(range(3).map(storePunchAt));

  expect(outcomes.map(({ status }) => status)).toEqual(['rejected', 'rejected', 'fulfilled']);
});
