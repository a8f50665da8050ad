import { screen } from '@testing-library/react-native';
import { fillField, pressControl, pressHardwareBack } from '../../testing/user-actions';
import { createAttendanceApp } from './testing/attendance-app';

let app;
let team;

beforeEach(async () => {
  app = await createAttendanceApp();
  team = app.team;
});

async function searchAsSupervisor(text) {
  await app.launchAsUser(team.supervisor);
  await pressControl('Search');
  await fillField('Search', text);
}

test("lists an employee's hours, absence, fund and balance to date", async () => {
  await team.addShift(team.employee.id, '2026-06-01', '07:00', '16:30');
  await team.addAbsence({
    employeeId: team.employee.id,
    interruptionTypeId: team.types.HOLIDAY.id,
    startDate: '2026-06-02',
    endDate: '2026-06-12',
  });

  await app.launchAsUser(team.supervisor);

  expect(
    await screen.findByLabelText(
      /^Jana Nováková, Worked 9:30, Absence 72:00, Required 176:00, Balance \+1:30/,
    ),
  ).toBeOnTheScreen();
});

test('finds an employee by a name typed without diacritics', async () => {
  await team.addColleague();

  await searchAsSupervisor('riha');

  expect(await screen.findByText('Karel Říha')).toBeOnTheScreen();
  expect(screen.queryByText('Jana Nováková')).toBeNull();
});

test("hides records and editing controls when a supervisor opens another centre's employee", async () => {
  const centre = await team.addCentre({ name: 'Sklad' });
  const colleague = await team.addColleague({ centreId: centre.id });
  await team.addRecord({ employeeId: colleague.id });
  await searchAsSupervisor('Karel');

  await pressControl('Karel Říha');

  expect(await screen.findByText('Centre: Sklad')).toBeOnTheScreen();
  expect(screen.queryAllByLabelText(/^(Add record|Add absence|Fix|Monday 1 June)/)).toEqual([]);
});

test('opens the fix of a day that needs attention', async () => {
  await team.addPunch('06-01 07:00', 'arrival');
  await app.launchAsUser(team.supervisor);
  await pressControl(/need attention/);

  await pressControl('Jana Nováková, Missing departure');

  expect(await screen.findByDisplayValue('Forgotten departure')).toBeOnTheScreen();
});

test("opens an employee's month in the demo", async () => {
  await app.launchDemo();
  await pressControl('Attendance');

  await pressControl('Martin Beneš');

  expect(await screen.findByText('Missing departure')).toBeOnTheScreen();
});

test('closes the search on hardware Back', async () => {
  await searchAsSupervisor('nobody');

  await pressHardwareBack();

  expect(screen.queryByDisplayValue('nobody')).toBeNull();
});
