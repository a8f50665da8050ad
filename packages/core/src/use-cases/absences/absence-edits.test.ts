import { createTestTeam } from '../../testing/test-team';
import { listAbsenceEdits } from '../records/edit-history';
import { createAbsence, editAbsence } from './absence-edits';
import { getAbsence, listAbsences } from './absence-queries';

const reason = 'Family holiday';
let team;

beforeEach(async () => {
  team = await createTestTeam();
});

function addAbsence(overrides = {}, context = team.supervisorContext) {
  return createAbsence(context, {
    employeeId: team.employee.id,
    interruptionTypeId: team.types.HOLIDAY.id,
    startDate: '2026-05-27',
    endDate: '2026-06-05',
    reason,
    ...overrides,
  });
}

function changeAbsence({ id }, changes, context = team.supervisorContext) {
  return editAbsence(context, id, { reason, ...changes });
}

test('logs the creation and each edit', async () => {
  const absence = await addAbsence();

  await changeAbsence(absence, { endDate: '2026-06-03', reason: 'Returned early' });

  expect((await listAbsenceEdits(team.employeeContext, absence.id)).items).toMatchObject([
    { before: null, after: { endDate: '2026-06-05' }, reason },
    {
      before: { endDate: '2026-06-05' },
      after: { endDate: '2026-06-03' },
      reason: 'Returned early',
    },
  ]);
});

test('refuses an end before the start', async () => {
  await expect(addAbsence({ endDate: '2026-04-26' })).rejects.toMatchObject({
    code: 'invalidDateRange',
  });
});

test('refuses an inactive type', async () => {
  await team.repositories.interruptionTypes.save([{ ...team.types.HOLIDAY, active: false }]);

  await expect(addAbsence()).rejects.toMatchObject({ code: 'inactiveItem' });
});

test('refuses an absence with no employed day', async () => {
  const { id } = await team.addColleague({ employedFrom: '2026-06-08' });

  await expect(addAbsence({ employeeId: id })).rejects.toMatchObject({ code: 'outsideEmployment' });
});

test('refuses an overlap', async () => {
  await addAbsence();

  await expect(addAbsence({ startDate: '2026-06-05' })).rejects.toMatchObject({
    code: 'absenceOverlap',
  });
});

test('accepts two half days on one date', async () => {
  await addAbsence({ isHalfDay: true });

  await addAbsence({ isHalfDay: true, interruptionTypeId: team.types.TOIL.id });

  expect((await listAbsences(team.supervisorContext, {})).items).toHaveLength(2);
});

test('refuses to restore an absence that overlaps a newer one', async () => {
  const absence = await changeAbsence(await addAbsence(), { deleted: true });
  await addAbsence();

  await expect(changeAbsence(absence, { deleted: false })).rejects.toMatchObject({
    code: 'absenceOverlap',
  });
});

test('refuses an edit of an older version', async () => {
  const absence = await changeAbsence(await addAbsence(), { isHalfDay: true });

  await expect(changeAbsence(absence, { version: 1 })).rejects.toMatchObject({ code: 'staleEdit' });
});

describe.each([{ canEdit: false }, { centreIds: [] }])('a supervisor with %j', overrides => {
  test('cannot add an absence', async () => {
    const context = await team.addSupervisorContext(overrides);

    await expect(addAbsence({}, context)).rejects.toMatchObject({ code: 'forbidden' });
  });

  test('cannot add to the log with an edit that changes no day', async () => {
    const context = await team.addSupervisorContext(overrides);

    const edit = changeAbsence(await addAbsence(), {}, context);

    await expect(edit).rejects.toMatchObject({ code: 'forbidden' });
  });
});

describe('an absence that spans closed May', () => {
  test.each([
    { deleted: true },
    { isHalfDay: true },
    { startDate: '2026-05-28' },
    { endDate: '2026-05-29' },
  ])('refuses the change %j', async changes => {
    const absence = await addAbsence();
    await team.closeMonth('2026-05');

    await expect(changeAbsence(absence, changes)).rejects.toMatchObject({ code: 'monthClosed' });
  });

  test.each(['2026-05-31', '2026-07-10'])('accepts the new end %s', async endDate => {
    const absence = await addAbsence();
    await team.closeMonth('2026-05');

    expect(await changeAbsence(absence, { endDate })).toMatchObject({ endDate, version: 2 });
  });

  test('cannot be created', async () => {
    await team.closeMonth('2026-05');

    await expect(addAbsence({ startDate: '2026-04-20' })).rejects.toMatchObject({
      code: 'monthClosed',
    });
  });
});

describe('reading', () => {
  test("lists none of a colleague's absences to an employee", async () => {
    const ownAbsence = await addAbsence();
    await addAbsence({ employeeId: (await team.addColleague()).id });

    expect(await listAbsences(team.employeeContext, {})).toEqual({ items: [ownAbsence] });
  });

  test('lists only the absences of the given month', async () => {
    await addAbsence();
    const julyAbsence = await addAbsence({ startDate: '2026-06-29', endDate: '2026-07-01' });

    expect(await listAbsences(team.adminContext, { month: '2026-07' })).toEqual({
      items: [julyAbsence],
    });
  });

  test("refuses an absence to another centre's supervisor", async () => {
    const { id } = await addAbsence();
    const context = await team.addSupervisorContext({ centreIds: [] });

    await expect(getAbsence(context, id)).rejects.toMatchObject({ code: 'forbidden' });
  });
});
