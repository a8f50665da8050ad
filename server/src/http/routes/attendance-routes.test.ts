import { employeeMonthSchema } from '@tapsheet/core/api/months';
import { addTestTeam } from '@tapsheet/core/testing/test-team';
import { describeEachDatabase } from '../../testing/describe-contract';
import { createTestServer } from '../../testing/test-server';

const reason = 'Chip left in the car';

describeEachDatabase(suite => {
  let team;
  let client;
  let arrival;

  beforeEach(async () => {
    const server = await createTestServer({ database: suite.database });
    team = await addTestTeam(server.company);
    client = await server.createUserClient(team.supervisor);
    arrival = await team.addPunch('06-01 07:00', 'arrival');
  });

  const postAbsence = () =>
    client.post('/absences', {
      employeeId: team.employee.id,
      interruptionTypeId: team.types.HOLIDAY.id,
      startDate: '2026-07-02',
      endDate: '2026-07-07',
      reason,
    });
  const patchArrival = changes => client.patch(`/records/${arrival.id}`, { reason, ...changes });
  const postFix = (extraSteps = []) =>
    client.post(`/employees/${team.employee.id}/day-fixes`, {
      date: '2026-06-01',
      flag: 'missingDeparture',
      steps: [
        { kind: 'addRecord', type: 'departure', at: '2026-06-01T15:00:00+02:00' },
        ...extraSteps,
      ],
      reason,
    });

  async function sendConcurrently(sendRequest) {
    const responses = await Promise.all([sendRequest(), sendRequest()]);
    return responses.map(response => response.statusCode).sort();
  }

  test('returns a month that matches its schema', async () => {
    await team.addPunch('06-01 16:30', 'departure');

    const response = await client.get(`/employees/${team.employee.id}/months/2026-06`);

    expect(employeeMonthSchema.parse(response.json()).days[0]).toMatchObject({
      date: '2026-06-01',
      workedH: 9.5,
      fundH: 8,
      balanceH: 1.5,
      warnings: ['missingBreak'],
      records: [{ type: 'arrival' }, { type: 'departure' }],
    });
  });

  test('counts a new absence in the overview', async () => {
    await postAbsence();

    const response = await client.get('/months?month=2026-07');

    expect(response.json().items).toMatchObject([
      { name: 'Jana Nováková', fundH: 176, absenceH: { HOLIDAY: 24 } },
    ]);
  });

  test('logs a changed time in UTC', async () => {
    await patchArrival({ at: '2026-06-01T06:30:00+02:00' });

    const response = await client.get(`/records/${arrival.id}/edits`);

    expect(response.json().items).toMatchObject([
      {
        before: { at: '2026-06-01T05:00:00.000Z' },
        after: { at: '2026-06-01T04:30:00.000Z' },
        reason,
      },
    ]);
  });

  test.each([
    [400, { reason: '  ' }],
    [400, { at: '2026-02-30T08:00:00+01:00' }],
    [422, { at: '2026-06-16T08:00:00+02:00' }],
  ])('answers %d and keeps the record for %j', async (statusCode, changes) => {
    const response = await patchArrival(changes);

    expect(response.statusCode).toBe(statusCode);
    expect(await team.repositories.records.list({})).toEqual([arrival]);
  });

  test('names an impossible month', async () => {
    const response = await client.get('/months?month=2026-13');

    expect(response.json().error.message).toBe('month: must match YYYY-MM, received "2026-13"');
  });

  test.each([
    ['body', '', { reason }],
    ['query', '?reason=Cancelled', undefined],
  ])('deletes an absence with the reason in the %s', async (_location, query, body) => {
    const { id } = (await postAbsence()).json();

    await client.delete(`/absences/${id}${query}`, body);

    expect((await client.get(`/absences/${id}`)).json().deleted).toBe(true);
  });

  test('refuses to delete an absence without a reason', async () => {
    const { id } = (await postAbsence()).json();

    expect((await client.delete(`/absences/${id}`)).statusCode).toBe(400);
  });

  test('accepts one of two concurrent edits of the same version', async () => {
    expect(await sendConcurrently(() => patchArrival({ version: 1 }))).toEqual([200, 409]);
  });

  test('accepts one of two concurrent absences on the same days', async () => {
    expect(await sendConcurrently(postAbsence)).toEqual([201, 409]);
  });

  test('accepts one of two concurrent fixes of a day', async () => {
    expect(await sendConcurrently(postFix)).toEqual([200, 409]);
  });

  test('rolls back a fix whose second step is refused', async () => {
    const response = await postFix([{ kind: 'editRecord', id: arrival.id, version: 2 }]);

    expect(response.json().error.code).toBe('staleEdit');
    expect(await team.repositories.records.list({})).toEqual([arrival]);
  });
});
