import { randomUUID } from 'node:crypto';
import { buildRecord } from '@tapsheet/core/testing/entity-builders';
import { addTestTeam } from '@tapsheet/core/testing/test-team';
import { describeContract } from '../../testing/describe-contract';

const NO_CONFLICTS = {
  storedIds: [],
  rejectedIds: [],
  hasNearbyRecords: false,
  hasClosedMonths: false,
};

function findConflicts({ repositories }, query) {
  const defaults = { ids: [], punches: [], marginMs: 60_000, months: [] };
  return repositories.records.findConflicts({ ...defaults, ...query });
}

describeContract(createCompany => {
  let team;

  beforeEach(async () => {
    team = await addTestTeam(await createCompany());
  });

  describe('listNear', () => {
    test('returns each record within the margin of any punch once', async () => {
      const firstPunch = await team.addPunch('06-15 08:00', 'arrival');
      await team.addPunch('06-15 08:01', 'departure');
      await team.addPunch('06-15 08:02', 'arrival');

      const records = await team.repositories.records.listNear([firstPunch, firstPunch], 60_000);

      expect(records.map(record => record.at).sort()).toEqual([
        '2026-06-15T06:00:00.000Z',
        '2026-06-15T06:01:00.000Z',
      ]);
    });

    test('omits deleted records and those of other employees', async () => {
      const punch = await team.addPunch('06-15 08:00', 'arrival');
      await team.addPunch('06-15 08:00', 'arrival', { deleted: true });
      await team.addPunch('06-15 08:00', 'arrival', { employeeId: (await team.addColleague()).id });

      expect(await team.repositories.records.listNear([punch], 60_000)).toEqual([punch]);
    });

    test('omits the records of another company', async () => {
      const punch = await team.addPunch('06-15 08:00', 'arrival');
      const { repositories } = await createCompany();

      expect(await repositories.records.listNear([punch], 60_000)).toEqual([]);
    });
  });

  describe('findConflicts', () => {
    test('separates stored ids from rejected ones', async () => {
      const { id } = await team.addPunch('06-15 08:00', 'arrival', { deleted: true });
      const record = await team.addRejectedRecord('futureTime', { employeeId: team.employee.id });

      const conflicts = await findConflicts(team, { ids: [id, record.id, randomUUID()] });

      expect(conflicts).toEqual({ ...NO_CONFLICTS, storedIds: [id], rejectedIds: [record.id] });
    });

    test.each([
      ['2026-06-15T06:01:00.000Z', true],
      ['2026-06-15T06:01:00.001Z', false],
    ])('for a punch at %s sets hasNearbyRecords to %s', async (at, hasNearbyRecords) => {
      const { employeeId } = await team.addPunch('06-15 08:00', 'arrival');

      const conflicts = await findConflicts(team, { punches: [{ employeeId, at }] });

      expect(conflicts).toEqual({ ...NO_CONFLICTS, hasNearbyRecords });
    });

    test.each([
      ['2026-05', true],
      ['2026-06', false],
    ])('for month %s sets hasClosedMonths to %s', async (month, hasClosedMonths) => {
      await team.closeMonth('2026-05');
      const punches = [buildRecord({ employeeId: team.employee.id })];

      const conflicts = await findConflicts(team, { punches, months: [month] });

      expect(conflicts).toEqual({ ...NO_CONFLICTS, hasClosedMonths });
    });

    test('omits the data of another company', async () => {
      const punch = await team.addPunch('05-15 08:00', 'arrival');
      await team.closeMonth('2026-05');
      const query = { ids: [punch.id], punches: [punch], months: ['2026-05'] };

      expect(await findConflicts(await createCompany(), query)).toEqual(NO_CONFLICTS);
    });
  });

  test('omits the records of another company from reads by employee and time', async () => {
    const { employeeId } = await team.addPunch('06-15 08:00', 'arrival');
    const { records } = (await createCompany()).repositories;
    const range = { fromMs: Date.parse('2026-06-01'), toMs: Date.parse('2026-07-01') };

    expect(await records.list({ employeeIds: [employeeId], range })).toEqual([]);
    expect(await records.listForTimesheets([employeeId], range)).toEqual(new Map());
  });

  test('lists only the absences updated after an instant', async () => {
    const ids = { employeeId: team.employee.id, interruptionTypeId: team.types.HOLIDAY.id };
    const { updatedAt } = await team.addAbsence(ids);
    const absence = await team.addAbsence({ ...ids, updatedAt: '2026-06-15T10:00:00.000Z' });

    expect(await team.repositories.absences.list({ updatedAfter: updatedAt })).toEqual([absence]);
  });
});
