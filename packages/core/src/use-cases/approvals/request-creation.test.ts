import { createTestTeam } from '../../testing/test-team';
import { createRequest, previewRequest } from './request-creation';
import { cancelRequest } from './request-decisions';
import { buildAbsenceInput, buildCorrectionInput } from './testing/request-builders';

let team;

beforeEach(async () => {
  team = await createTestTeam();
});

const requestCorrection = overrides =>
  createRequest(team.employeeContext, buildCorrectionInput(overrides));
const requestAbsence = overrides =>
  createRequest(team.employeeContext, buildAbsenceInput(team, overrides));

test('refuses a request from a user who is not an employee', async () => {
  const result = createRequest(team.adminContext, buildCorrectionInput());

  await expect(result).rejects.toMatchObject({ code: 'forbidden' });
});

describe('correction', () => {
  test('refuses a deletion that names no record', async () => {
    const result = requestCorrection({ deleted: true });

    await expect(result).rejects.toMatchObject({ code: 'invalidInput' });
  });

  test('opens a request of the calling employee', async () => {
    expect(await requestCorrection()).toMatchObject({
      state: 'open',
      employeeId: team.employee.id,
    });
  });

  test('writes no record before an approval', async () => {
    await requestCorrection();

    expect(await team.repositories.records.list({})).toEqual([]);
  });

  test.each([
    ['futureTime', { at: '2026-06-15T14:00:00.000Z' }],
    ['invalidInput', { type: 'interruptionStart' }],
  ])('refuses with %s for %j', async (code, overrides) => {
    await expect(requestCorrection(overrides)).rejects.toMatchObject({ code });
  });

  test('refuses a time in a closed month', async () => {
    await team.closeMonth('2026-06');

    await expect(requestCorrection()).rejects.toMatchObject({ code: 'monthClosed' });
  });

  test('refuses a departure that would close a shift of a closed month', async () => {
    await team.addPunch('05-31 22:00', 'arrival');
    await team.closeMonth('2026-05');

    await expect(requestCorrection()).rejects.toMatchObject({ code: 'monthClosed' });
  });

  test('refuses the record of another employee', async () => {
    const record = await team.addRecord({ employeeId: (await team.addColleague()).id });

    const result = requestCorrection({ recordId: record.id });

    await expect(result).rejects.toMatchObject({ code: 'forbidden' });
  });

  test('refuses a deleted record', async () => {
    const record = await team.addPunch('06-01 15:00', 'departure', { deleted: true });

    const result = requestCorrection({ recordId: record.id });

    await expect(result).rejects.toMatchObject({ code: 'staleEdit' });
  });

  test('refuses a repetition of an open request', async () => {
    await requestCorrection();

    await expect(requestCorrection()).rejects.toMatchObject({ code: 'requestAlreadyOpen' });
  });

  test('refuses a second open request about one record', async () => {
    const { id: recordId } = await team.addPunch('06-01 15:00', 'departure');
    await requestCorrection({ recordId });

    const result = requestCorrection({ recordId, at: '2026-06-01T15:00:00.000Z' });

    await expect(result).rejects.toMatchObject({ code: 'requestAlreadyOpen' });
  });

  test('accepts a repetition of a cancelled request', async () => {
    await cancelRequest(team.employeeContext, (await requestCorrection()).id);

    expect(await requestCorrection()).toMatchObject({ state: 'open' });
  });
});

describe('absence', () => {
  test.each([
    ['invalidDateRange', { endDate: '2026-07-01' }],
    ['requestTooLong', { endDate: '2027-07-03' }],
    ['notFound', { interruptionTypeId: '00000000-0000-4000-8000-000000000000' }],
  ])('refuses with %s for %j', async (code, overrides) => {
    await expect(requestAbsence(overrides)).rejects.toMatchObject({ code });
  });

  test('refuses days that begin in a closed month', async () => {
    await team.closeMonth('2026-05');

    const result = requestAbsence({ startDate: '2026-05-29' });

    await expect(result).rejects.toMatchObject({ code: 'monthClosed' });
  });

  test('refuses days that overlap an absence', async () => {
    await team.addAbsence({ employeeId: team.employee.id, interruptionTypeId: team.types.SICK.id });

    const result = requestAbsence({ startDate: '2026-06-01' });

    await expect(result).rejects.toMatchObject({ code: 'absenceOverlap' });
  });

  test('refuses days that overlap an open request', async () => {
    await requestAbsence();

    const result = requestAbsence({ startDate: '2026-07-07', endDate: '2026-07-10' });

    await expect(result).rejects.toMatchObject({ code: 'requestAlreadyOpen' });
  });
});

describe('preview', () => {
  const previewCorrection = overrides =>
    previewRequest(team.employeeContext, buildCorrectionInput(overrides));
  const previewAbsence = overrides =>
    previewRequest(team.employeeContext, buildAbsenceInput(team, overrides));

  test('counts the shift that a departure closes', async () => {
    await team.addPunch('06-01 07:30', 'arrival');

    expect(await previewCorrection()).toEqual({
      dayCount: 1,
      before: { workedH: 0, absenceH: 0, balanceH: -8 },
      after: { workedH: 8.5, absenceH: 0, balanceH: 0.5 },
      flags: [],
    });
  });

  test('replaces the record that a correction changes', async () => {
    const [, departure] = await team.addShift(team.employee.id, '2026-06-01', '08:00', '12:00');

    const effect = await previewCorrection({ recordId: departure.id });

    expect(effect).toMatchObject({ before: { workedH: 4 }, after: { workedH: 8 }, flags: [] });
  });

  test('counts a night shift that began in the previous month', async () => {
    await team.addPunch('05-31 22:00', 'arrival');

    const effect = await previewCorrection({ at: '2026-06-01T04:00:00.000Z' });

    expect(effect.after.workedH).toBe(8);
  });

  test('reports the flag of a departure that closes no shift', async () => {
    expect((await previewCorrection()).flags).toEqual(['unpairedRecord']);
  });

  test('counts the working days of an absence over two months', async () => {
    const effect = await previewAbsence({ startDate: '2026-06-30' });

    expect(effect).toMatchObject({ dayCount: 5, after: { absenceH: 40, balanceH: 0 } });
  });

  test('counts half of the fund for half days', async () => {
    expect((await previewAbsence({ isHalfDay: true })).after.absenceH).toBe(12);
  });
});
