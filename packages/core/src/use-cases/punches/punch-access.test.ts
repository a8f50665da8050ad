import { createPunchTeam } from './testing/punch-team';

let team;

beforeEach(async () => {
  team = await createPunchTeam();
});

const sendPunch = (fields, context = undefined) =>
  team.sendRecords([team.buildPunch('06-15 08:00:00', fields)], context);

test.each([
  ['employeeContext', 'mobile', 'stored'],
  ['employeeContext', 'chip', 'forbidden'],
  ['terminalContext', 'mobile', 'forbidden'],
  ['supervisorContext', 'mobile', 'forbidden'],
  ['adminContext', 'chip', 'stored'],
])('answers a punch in %s with source %s with %s', async (contextName, source, expectedStatus) => {
  expect(await sendPunch({ source }, team[contextName])).toEqual([expectedStatus]);
});

test('forbids an employee to punch for a colleague', async () => {
  const { id: employeeId } = await team.addColleague();

  const statuses = await sendPunch({ employeeId, source: 'mobile' }, team.employeeContext);

  expect(statuses).toEqual(['forbidden']);
});

test("does not attribute a phone's punch to the terminal that it names", async () => {
  await sendPunch({ source: 'mobile', deviceId: team.terminal.id }, team.employeeContext);

  expect(await team.listRecords()).toMatchObject([{ deviceId: null }]);
});

test('forbids a terminal to punch for another centre, even under the id of its terminal', async () => {
  const { id: employeeId } = await team.addEmployeeOfOtherCentre();
  const { id: deviceId } = await team.addDevice({ centreIds: [] });

  expect(await sendPunch({ employeeId, deviceId })).toEqual(['forbidden']);
});

test('lets a terminal deliver the punches of a revoked registration', async () => {
  const { id: employeeId } = await team.addEmployeeOfOtherCentre();
  const { id: deviceId } = await team.addDevice({ centreIds: [], revoked: true });

  await sendPunch({ employeeId, deviceId });

  expect(await team.listRecords()).toMatchObject([{ employeeId, deviceId }]);
});

test.each([
  ['2026-06-01', 'stored'],
  ['2026-04-01', 'forbidden'],
])('answers a punch after a transfer on %s with %s', async (validFrom, expectedStatus) => {
  await team.transferEmployee(validFrom);

  expect(await sendPunch({})).toEqual([expectedStatus]);
});
