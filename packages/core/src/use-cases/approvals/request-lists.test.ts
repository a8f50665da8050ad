import { createTestTeam } from '../../testing/test-team';
import { createRequest } from './request-creation';
import { cancelRequest } from './request-decisions';
import { listInboxItems, listRequests } from './request-lists';
import { buildAbsenceInput, buildCorrectionInput } from './testing/request-builders';

let team;

beforeEach(async () => {
  team = await createTestTeam();
});

const listInbox = async (context = team.supervisorContext) => (await listInboxItems(context)).items;
const requestCorrection = overrides =>
  createRequest(team.employeeContext, buildCorrectionInput(overrides));
const addColleagueContext = async () =>
  team.getUserContext(await team.addUser({ employeeId: (await team.addColleague()).id }));

test('lists own requests of every state, newest first', async () => {
  await cancelRequest(team.employeeContext, (await requestCorrection()).id);
  team.clock.advanceTime(1000);
  await requestCorrection();

  const { items } = await listRequests(team.employeeContext, {});

  expect(items.map(request => request.state)).toEqual(['open', 'cancelled']);
});

test('hides the requests of an employee from a colleague', async () => {
  await requestCorrection();

  const list = await listRequests(await addColleagueContext(), { employeeId: team.employee.id });

  expect(list.items).toEqual([]);
});

test('shows the current record and the effect of a correction in the inbox', async () => {
  const [, departure] = await team.addShift(team.employee.id, '2026-06-01', '08:00', '12:00');
  await requestCorrection({ recordId: departure.id });

  expect(await listInbox()).toMatchObject([
    {
      employeeName: 'Jana Nováková',
      refusalCode: null,
      currentRecord: { type: 'departure', at: '2026-06-01T10:00:00.000Z' },
      effect: { before: { workedH: 4 }, after: { workedH: 8 } },
    },
  ]);
});

test('removes a cancelled request from the inbox', async () => {
  await cancelRequest(team.employeeContext, (await requestCorrection()).id);

  expect(await listInbox()).toEqual([]);
});

test('leaves the inbox of another supervisor empty', async () => {
  await requestCorrection();

  expect(await listInbox(await team.addSupervisorContext({ centreIds: [] }))).toEqual([]);
});

test('marks a request as forbidden for a supervisor without edit rights', async () => {
  await requestCorrection();

  const items = await listInbox(await team.addSupervisorContext({ canEdit: false }));

  expect(items).toMatchObject([{ refusalCode: 'forbidden' }]);
});

test('refuses the inbox to an employee', async () => {
  await expect(listInbox(team.employeeContext)).rejects.toMatchObject({ code: 'forbidden' });
});

describe('absentColleagues', () => {
  beforeEach(() => createRequest(team.employeeContext, buildAbsenceInput(team)));

  const listColleagues = async () => (await listInbox(team.adminContext))[0].absentColleagues;
  const addSickLeave = (employee, overrides = {}) =>
    team.addAbsence({
      employeeId: employee.id,
      interruptionTypeId: team.types.SICK.id,
      endDate: '2026-07-02',
      ...overrides,
    });

  test('has an overlapping absence in the centre, without its type', async () => {
    await addSickLeave(await team.addColleague());

    expect(await listColleagues()).toEqual([
      { name: 'Karel Říha', startDate: '2026-06-01', endDate: '2026-07-02', isApproved: true },
    ]);
  });

  test('has an overlapping request that is still open', async () => {
    await createRequest(await addColleagueContext(), buildAbsenceInput(team));

    expect(await listColleagues()).toMatchObject([{ name: 'Karel Říha', isApproved: false }]);
  });

  test.each([{ endDate: '2026-07-01' }, { deleted: true }])(
    'omits an absence with %j',
    async fields => {
      await addSickLeave(await team.addColleague(), fields);

      expect(await listColleagues()).toEqual([]);
    },
  );

  test('omits an absence in another centre', async () => {
    await addSickLeave(await team.addColleague({ centreId: (await team.addCentre()).id }));

    expect(await listColleagues()).toEqual([]);
  });
});
