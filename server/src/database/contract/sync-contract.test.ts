import { randomUUID } from 'node:crypto';
import { buildRecord } from '@tapsheet/core/testing/entity-builders';
import { addTestTeam } from '@tapsheet/core/testing/test-team';
import { describeContract } from '../../testing/describe-contract';

describeContract(createCompany => {
  let team;

  beforeEach(async () => {
    team = await addTestTeam(await createCompany());
  });

  test('listNear returns each record within the margin of any punch once', async () => {
    const firstPunch = await team.addPunch('06-15 08:00', 'arrival');
    await team.addPunch('06-15 08:01', 'departure');
    await team.addPunch('06-15 08:02', 'arrival');

    const records = await team.repositories.records.listNear([firstPunch, firstPunch], 60_000);

    expect(records.map(record => record.at).sort()).toEqual([
      '2026-06-15T06:00:00.000Z',
      '2026-06-15T06:01:00.000Z',
    ]);
  });

  test('listNear omits deleted records and those of other employees', async () => {
    const punch = await team.addPunch('06-15 08:00', 'arrival');
    await team.addPunch('06-15 08:00', 'arrival', { deleted: true });
    await team.addPunch('06-15 08:00', 'arrival', { employeeId: (await team.addColleague()).id });

    expect(await team.repositories.records.listNear([punch], 60_000)).toEqual([punch]);
  });

  test('listNear omits the records of another company', async () => {
    const punch = await team.addPunch('06-15 08:00', 'arrival');
    const { repositories } = await createCompany();

    expect(await repositories.records.listNear([punch], 60_000)).toEqual([]);
  });

  test('findUsedIds separates stored ids from rejected ones', async () => {
    const { records, rejectedRecords } = team.repositories;
    const { id } = await team.addPunch('06-15 08:00', 'arrival', { deleted: true });
    const record = buildRecord({ employeeId: team.employee.id });
    await rejectedRecords.save([{ id: record.id, record, errorCode: 'futureTime', state: 'open' }]);

    const usedIds = await records.findUsedIds([id, record.id, randomUUID()]);

    expect(usedIds).toEqual({ storedIds: [id], rejectedIds: [record.id] });
  });

  test('findUsedIds omits the ids of another company', async () => {
    const { id } = await team.addPunch('06-15 08:00', 'arrival');
    const { repositories } = await createCompany();

    expect((await repositories.records.findUsedIds([id])).storedIds).toEqual([]);
  });

  test('absences.list filters by updatedAfter', async () => {
    const ids = { employeeId: team.employee.id, interruptionTypeId: team.types.HOLIDAY.id };
    const { updatedAt } = await team.addAbsence(ids);
    const absence = await team.addAbsence({ ...ids, updatedAt: '2026-06-15T10:00:00.000Z' });

    expect(await team.repositories.absences.list({ updatedAfter: updatedAt })).toEqual([absence]);
  });
});
