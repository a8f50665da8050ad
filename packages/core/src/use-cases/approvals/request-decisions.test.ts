import { createTestTeam } from '../../testing/test-team';
import { createRequest } from './request-creation';
import { approveRequest, cancelRequest, rejectRequest } from './request-decisions';
import { buildAbsenceInput, buildCorrectionInput } from './testing/request-builders';

let team;

beforeEach(async () => {
  team = await createTestTeam();
});

const openRequest = async (input = buildCorrectionInput(), context = team.employeeContext) =>
  (await createRequest(context, input)).id;

test('adds an approved record with an edit log in the name of the approver', async () => {
  await approveRequest(team.supervisorContext, await openRequest());

  const [record] = await team.repositories.records.list({});
  expect(await team.repositories.editLogs.list([record.id])).toMatchObject([
    {
      userId: team.supervisor.id,
      reason: 'Forgot to punch',
      before: null,
      after: { type: 'departure', at: '2026-06-01T14:00:00.000Z' },
    },
  ]);
});

test('changes the record that an approved request names', async () => {
  const { id: recordId } = await team.addPunch('06-01 12:00', 'departure');
  const id = await openRequest(buildCorrectionInput({ recordId }));

  await approveRequest(team.supervisorContext, id);

  expect(await team.repositories.records.list({})).toMatchObject([
    { id: recordId, at: '2026-06-01T14:00:00.000Z', isConfirmed: true },
  ]);
});

test('deletes the record of an approved deletion and keeps its values', async () => {
  const { id: recordId } = await team.addPunch('06-01 12:00', 'arrival');
  const id = await openRequest(buildCorrectionInput({ recordId, deleted: true }));

  await approveRequest(team.supervisorContext, id);

  expect(await team.repositories.records.list({})).toMatchObject([
    { type: 'arrival', at: '2026-06-01T10:00:00.000Z', deleted: true },
  ]);
});

test('adds an approved absence', async () => {
  await approveRequest(team.supervisorContext, await openRequest(buildAbsenceInput(team)));

  expect(await team.repositories.absences.list({})).toMatchObject([
    { employeeId: team.employee.id, startDate: '2026-07-02', endDate: '2026-07-07' },
  ]);
});

test('keeps a request open when its month was closed before the approval', async () => {
  const id = await openRequest();
  await team.closeMonth('2026-06');

  const result = approveRequest(team.supervisorContext, id);

  await expect(result).rejects.toMatchObject({ code: 'monthClosed' });
  expect(await team.repositories.approvalRequests.list({})).toMatchObject([{ state: 'open' }]);
});

test('stores who rejected a request and their note', async () => {
  const request = await rejectRequest(team.supervisorContext, await openRequest(), { note: 'No' });

  expect(request).toMatchObject({
    state: 'rejected',
    decisionNote: 'No',
    decidedByUserId: team.supervisor.id,
    decidedAt: '2026-06-15T10:00:00.000Z',
  });
});

describe.each([
  ['approved', 1, id => approveRequest(team.supervisorContext, id)],
  ['rejected', 0, id => rejectRequest(team.supervisorContext, id, {})],
  ['cancelled', 0, id => cancelRequest(team.employeeContext, id)],
])('a request that is %s', (_, expectedRecordCount, closeRequest) => {
  let id;

  beforeEach(async () => {
    id = await openRequest();
    await closeRequest(id);
  });

  test('cannot be approved afterwards', async () => {
    const result = approveRequest(team.adminContext, id);

    await expect(result).rejects.toMatchObject({ code: 'requestAlreadyDecided' });
    expect(await team.repositories.records.list({})).toHaveLength(expectedRecordCount);
  });

  test('cannot be cancelled afterwards', async () => {
    const result = cancelRequest(team.employeeContext, id);

    await expect(result).rejects.toMatchObject({ code: 'requestAlreadyDecided' });
  });
});

describe.each([
  ['approval', approveRequest],
  ['rejection', (context, id) => rejectRequest(context, id, {})],
])('%s', (_, decideRequest) => {
  test.each([{ canEdit: false }, { centreIds: [] }, { role: 'employee' }])(
    'is refused to a user with %j',
    async fields => {
      const result = decideRequest(await team.addSupervisorContext(fields), await openRequest());

      await expect(result).rejects.toMatchObject({ code: 'forbidden' });
    },
  );

  test.each(['supervisor', 'admin'])('of an own request is refused to role %s', async role => {
    const { id: employeeId } = await team.addColleague();
    const context = await team.addSupervisorContext({ role, employeeId });

    const result = decideRequest(context, await openRequest(buildCorrectionInput(), context));

    await expect(result).rejects.toMatchObject({ code: 'ownRequest' });
  });
});

test('lets an administrator approve an own request that no active user could decide', async () => {
  await team.repositories.users.update({ ...team.supervisor, active: false });
  const context = team.getUserContext({
    ...team.admin,
    employeeId: (await team.addColleague()).id,
  });
  const id = await openRequest(buildCorrectionInput(), context);

  expect(await approveRequest(context, id)).toMatchObject({ state: 'approved' });
});

test('refuses a cancellation by anyone but the requester', async () => {
  const result = cancelRequest(team.adminContext, await openRequest());

  await expect(result).rejects.toMatchObject({ code: 'forbidden' });
});
