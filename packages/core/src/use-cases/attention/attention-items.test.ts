import { range } from 'es-toolkit';
import { createTestTeam } from '../../testing/test-team';
import { listAttentionItems, reviewAttentionItems } from './attention-items';

let team;

beforeEach(async () => {
  // No earlier day has a fund, so none is reported as empty.
  team = await createTestTeam({ settings: { trackingStartDate: '2026-06-15' } });
});

const getList = (context = team.supervisorContext, query = {}) =>
  listAttentionItems(context, { month: '2026-06', ...query });
const listKinds = async () => (await getList()).items.map(item => item.kind);
const addNightWorker = () => team.addColleague({ term: { hasOvernightShifts: true } });

async function reviewAll(isReviewed, context = team.supervisorContext) {
  const itemKeys = (await getList()).items.map(item => item.key);
  return reviewAttentionItems(context, { month: '2026-06', itemKeys, isReviewed });
}

test('lists a flagged day with its employee', async () => {
  await team.addPunch('06-01 07:00', 'arrival');

  expect(await getList()).toMatchObject({
    openCount: 1,
    items: [{ kind: 'missingDeparture', employeeName: 'Jana Nováková', date: '2026-06-01' }],
  });
});

test('lists each flag of a record, after the flagged days', async () => {
  const flags = ['missingPhoto', 'unverifiedTime', 'mockedPosition'];
  await team.addPunch('06-01 07:00', 'arrival', { flags });

  expect(await listKinds()).toEqual([
    'missingDeparture',
    'mockedPosition',
    'unverifiedTime',
    'missingPhoto',
  ]);
});

test('lists a phone punch that was received over an hour after its time', async () => {
  const receivedAt = '2026-06-15T06:01:00.000Z';
  await team.addPunch('06-15 07:00', 'arrival', { source: 'mobile', receivedAt });

  expect(await listKinds()).toEqual(['lateUpload']);
});

test('lists the departure of a night shift under the day and month of its arrival', async () => {
  const { id: employeeId } = await addNightWorker();
  await team.addPunch('05-31 22:00', 'arrival', { employeeId });
  await team.addPunch('06-01 06:00', 'departure', { employeeId, flags: ['missingPhoto'] });

  const lists = [await getList(team.supervisorContext, { month: '2026-05' }), await getList()];

  expect(lists).toMatchObject([{ items: [{ date: '2026-05-31' }] }, { items: [] }]);
});

test('does not list the day of a running night shift as empty', async () => {
  await team.addPunch('06-15 22:00', 'arrival', { employeeId: (await addNightWorker()).id });
  team.clock.setTime('2026-06-16T03:00:00+02:00');

  const { items } = await getList();

  expect(items).toMatchObject([{ kind: 'emptyWorkday', employeeName: 'Jana Nováková' }]);
});

test('lists nothing for a closed month', async () => {
  await team.addPunch('06-01 07:00', 'arrival', { flags: ['missingPhoto'] });
  await team.closeMonth('2026-06');

  expect(await listKinds()).toEqual([]);
});

test('lists nothing of a centre that the supervisor does not manage', async () => {
  await team.addPunch('06-01 07:00', 'arrival');
  const context = await team.addSupervisorContext({ centreIds: [] });

  expect((await getList(context, { centre: team.centre.id })).items).toEqual([]);
});

test('lists only the centre in the query', async () => {
  await team.addPunch('06-01 07:00', 'arrival');
  const otherCentre = await team.addCentre();

  expect((await getList(team.adminContext, { centre: otherCentre.id })).items).toEqual([]);
});

test('counts the open items beyond the limit of the list', async () => {
  await Promise.all(range(24).map(() => team.addColleague()));
  team.clock.setTime('2026-08-01T12:00:00+02:00');

  const { items, openCount } = await getList(team.adminContext, { month: '2026-07' });

  expect([items.length, openCount]).toEqual([500, 550]);
});

test('refuses the list to an employee', async () => {
  await expect(getList(team.employeeContext)).rejects.toMatchObject({ code: 'forbidden' });
});

describe('reviews', () => {
  beforeEach(() => team.addPunch('06-01 07:00', 'arrival'));

  test('stops counting a reviewed item', async () => {
    await reviewAll(true);

    expect(await getList()).toMatchObject({ openCount: 0, items: [{ isReviewed: true }] });
  });

  test('counts an item again after its review is removed', async () => {
    await reviewAll(true);

    await reviewAll(false);

    expect((await getList()).openCount).toBe(1);
  });

  test('counts a new kind of finding on a reviewed day', async () => {
    await reviewAll(true);

    await team.addPunch('06-01 21:00', 'departure');

    expect((await getList()).items).toMatchObject([{ kind: 'shiftTooLong', isReviewed: false }]);
  });

  test('ignores a key that matches no finding', async () => {
    const input = { month: '2026-06', itemKeys: ['unknown'], isReviewed: true };

    expect(await reviewAttentionItems(team.supervisorContext, input)).toEqual({ items: [] });
  });

  test.each([{ canEdit: false }, { centreIds: [] }])(
    'refuses a supervisor with %j',
    async fields => {
      const result = reviewAll(true, await team.addSupervisorContext(fields));

      await expect(result).rejects.toMatchObject({ code: 'forbidden' });
    },
  );
});
