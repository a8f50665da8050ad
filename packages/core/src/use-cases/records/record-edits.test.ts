import { buildTerm } from '../../testing/entity-builders';
import { createTestTeam } from '../../testing/test-team';
import { listRecordEdits } from './edit-history';
import { addManualRecord, editRecord } from './record-edits';

const reason = 'Chip left in the car';
let team;

beforeEach(async () => {
  team = await createTestTeam();
});

function addRecord(overrides = {}, context = team.supervisorContext) {
  const input = { employeeId: team.employee.id, type: 'arrival', at: '2026-06-01T06:00:00.000Z' };
  return addManualRecord(context, { ...input, reason, ...overrides });
}

function changeRecord({ id }, changes = {}, context = team.supervisorContext) {
  return editRecord(context, id, { reason, ...changes });
}

describe('addManualRecord', () => {
  test('stores a confirmed manual record', async () => {
    await addRecord();

    expect(await team.repositories.records.list({})).toMatchObject([
      { source: 'manual', isConfirmed: true, version: 1, at: '2026-06-01T06:00:00.000Z' },
    ]);
  });

  test('logs the creation with no previous state', async () => {
    const record = await addRecord();

    const { items } = await listRecordEdits(team.employeeContext, record.id);

    expect(items).toMatchObject([{ before: null, after: { type: 'arrival' }, reason }]);
  });

  test.each([
    ['futureTime', { at: '2026-06-15T10:02:00.000Z' }],
    ['invalidInput', { type: 'interruptionStart' }],
    ['notFound', { type: 'interruptionStart', interruptionTypeId: 'unknown' }],
    ['notFound', { jobId: 'unknown' }],
    ['notFound', { employeeId: 'unknown' }],
  ])('refuses with %s and stores nothing for %j', async (code, overrides) => {
    await expect(addRecord(overrides)).rejects.toMatchObject({ code });

    expect(await team.repositories.records.list({})).toEqual([]);
  });

  test('refuses an arrival after the employment', async () => {
    const { id } = await team.addColleague({ employedUntil: '2026-05-31' });

    await expect(addRecord({ employeeId: id })).rejects.toMatchObject({
      code: 'outsideEmployment',
    });
  });

  test('accepts a departure on the morning after the last employed day', async () => {
    const { id } = await team.addColleague({ employedUntil: '2026-05-31' });

    const record = await addRecord({ employeeId: id, type: 'departure' });

    expect(record.type).toBe('departure');
  });
});

describe('editRecord', () => {
  test('logs the user, the time, both states and the reason', async () => {
    const record = await team.addPunch('06-01 08:00', 'arrival');

    await changeRecord(record, { at: '2026-06-01T05:30:00.000Z' });

    expect((await listRecordEdits(team.supervisorContext, record.id)).items).toMatchObject([
      {
        userName: 'Petr Svoboda',
        at: '2026-06-15T10:00:00.000Z',
        before: { at: '2026-06-01T06:00:00.000Z' },
        after: { at: '2026-06-01T05:30:00.000Z' },
        reason,
      },
    ]);
  });

  test('confirms a record and keeps its exact instant when only a reason is given', async () => {
    const record = await team.addPunch('06-01 08:00', 'arrival', {
      at: '2026-06-01T06:00:42.123Z',
    });

    expect(await changeRecord(record)).toMatchObject({
      at: '2026-06-01T06:00:42.123Z',
      isConfirmed: true,
      source: 'chip',
    });
  });

  test('drops the interruption type when the record becomes a departure', async () => {
    const record = await team.addPunch('06-01 14:00', 'interruptionStart', {
      interruptionTypeId: team.types.DOCTOR.id,
    });

    const editedRecord = await changeRecord(record, { type: 'departure' });

    expect(editedRecord.interruptionTypeId).toBeNull();
  });

  test('refuses an edit of an older version', async () => {
    const record = await team.addPunch('06-01 08:00', 'arrival');
    await changeRecord(record, { version: 1 });

    await expect(changeRecord(record, { version: 1 })).rejects.toMatchObject({ code: 'staleEdit' });
  });

  test('refuses an edit of a deleted record', async () => {
    const record = await team.addPunch('06-01 08:00', 'arrival', { deleted: true });

    await expect(changeRecord(record)).rejects.toMatchObject({ code: 'staleEdit' });
  });

  test('restores a deleted record', async () => {
    const record = await team.addPunch('06-01 08:00', 'arrival', { deleted: true });

    expect(await changeRecord(record, { deleted: false })).toMatchObject({ deleted: false });
  });

  test('deletes a punch that a fast device clock put in the future', async () => {
    const record = await team.addPunch('06-15 12:08', 'arrival');

    expect(await changeRecord(record, { deleted: true })).toMatchObject({ deleted: true });
  });
});

describe('rights', () => {
  describe.each([
    ['the employee', async () => team.employeeContext],
    ['a supervisor without canEdit', () => team.addSupervisorContext({ canEdit: false })],
    ['a supervisor of no centre', () => team.addSupervisorContext({ centreIds: [] })],
    ['a terminal', async () => team.getTerminalContext(await team.addDevice())],
  ])('%s', (_, createContext) => {
    test('cannot add a record', async () => {
      await expect(addRecord({}, await createContext())).rejects.toMatchObject({
        code: 'forbidden',
      });
    });

    test('cannot edit a record', async () => {
      const record = await team.addPunch('06-01 08:00', 'arrival');

      const edit = changeRecord(record, {}, await createContext());

      await expect(edit).rejects.toMatchObject({ code: 'forbidden' });
    });
  });

  test('refuses to move a record into a month that belongs to another centre', async () => {
    const { id: previousCentreId } = await team.addCentre();
    const { id: employeeId } = await team.addColleague({
      terms: [
        buildTerm({ centreId: previousCentreId }),
        buildTerm({ centreId: team.centre.id, validFrom: '2026-06-01' }),
      ],
    });
    const record = await addRecord({ employeeId });

    const edit = changeRecord(record, { at: '2026-05-29T06:00:00.000Z' });

    await expect(edit).rejects.toMatchObject({ code: 'forbidden' });
  });

  test("hides the edit history from another centre's supervisor", async () => {
    const record = await addRecord();
    const context = await team.addSupervisorContext({ centreIds: [] });

    await expect(listRecordEdits(context, record.id)).rejects.toMatchObject({ code: 'forbidden' });
  });
});

describe('with May closed', () => {
  const expectedError = { code: 'monthClosed', details: { month: '2026-05' } };

  test('refuses a new record in May', async () => {
    await team.closeMonth('2026-05');

    await expect(addRecord({ at: '2026-05-15T06:00:00.000Z' })).rejects.toMatchObject(
      expectedError,
    );
  });

  test.each([
    ['out of', '05-15 08:00', '2026-06-10T06:00:00.000Z'],
    ['into', '06-10 08:00', '2026-05-15T06:00:00.000Z'],
  ])('refuses to move a record %s May', async (_, localTime, at) => {
    const record = await team.addPunch(localTime, 'arrival');
    await team.closeMonth('2026-05');

    await expect(changeRecord(record, { at })).rejects.toMatchObject(expectedError);
  });

  test('refuses a June departure that would close a shift of May', async () => {
    await team.addPunch('05-31 22:00', 'arrival');
    await team.closeMonth('2026-05');

    await expect(addRecord({ type: 'departure' })).rejects.toMatchObject(expectedError);
  });

  test('accepts an arrival on 1 June', async () => {
    await team.addShift(team.employee.id, '2026-05-31', '08:00', '16:00');
    await team.closeMonth('2026-05');

    expect(await addRecord()).toMatchObject({ at: '2026-06-01T06:00:00.000Z' });
  });
});
