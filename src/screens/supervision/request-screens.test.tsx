import { addTestTeam } from '@tapsheet/core/testing/test-team';
import { createRequest } from '@tapsheet/core/use-cases/approvals/request-creation';
import { rejectRequest } from '@tapsheet/core/use-cases/approvals/request-decisions';
import { buildCorrectionInput } from '@tapsheet/core/use-cases/approvals/testing/request-builders';
import { screen } from '@testing-library/react-native';
import { createTestApp } from '../../testing/test-app';
import {
  fillField,
  pressControl,
  pressControls,
  pressDemoMenuItem,
} from '../../testing/user-actions';

let app;
let team;

beforeEach(async () => {
  app = await createTestApp({ now: '2026-06-02T07:00:00+02:00' });
  team = await addTestTeam(app.company);
  await team.addPunch('06-01 07:30', 'arrival');
});

const addOpenRequest = () => createRequest(team.employeeContext, buildCorrectionInput());
const listRequests = () => team.repositories.approvalRequests.list({});

async function launchAndPress(user, labels) {
  await app.launchAsUser(user);
  await pressControls(labels);
}

describe('an employee', () => {
  test('reports a forgotten departure with two presses and the time', async () => {
    await app.updateDevice({ pickedTime: '16:10' });

    await launchAndPress(team.employeeUser, [/Report when you left/, 'Time', 'Send request']);

    await screen.findByText('Request sent');
    expect(await listRequests()).toMatchObject([
      { type: 'departure', at: '2026-06-01T14:10:00.000Z', reason: 'Forgot to punch' },
    ]);
  });

  test('asks for a day of holiday without typing a reason', async () => {
    await app.updateDevice({ pickedDate: '2026-07-02' });
    const formLabels = ['Type', 'Holiday', 'From', 'Send request'];

    await launchAndPress(team.employeeUser, [
      'My requests',
      'New request',
      'Time off',
      ...formLabels,
    ]);

    await screen.findByText('Waiting');
    expect(await listRequests()).toMatchObject([
      { startDate: '2026-07-02', endDate: '2026-07-02', reason: 'Holiday' },
    ]);
  });

  test('is asked for the type of an absence that has none', async () => {
    await launchAndPress(team.employeeUser, ['My requests', 'New request', 'Time off']);

    await pressControl('Send request');

    expect(await screen.findByText('Fill in this field.')).toBeOnTheScreen();
  });

  test('sees why a correction in the future is refused', async () => {
    await app.updateDevice({ pickedTime: '16:10' });
    await launchAndPress(team.employeeUser, ['My requests', 'New request', 'Correction', 'Time']);

    await pressControl('Send request');

    expect(await screen.findByText('A record cannot be in the future.')).toBeOnTheScreen();
  });

  test('cancels an open request after a confirmation', async () => {
    await addOpenRequest();

    await launchAndPress(team.employeeUser, ['My requests', 'Cancel request', 'Cancel request']);

    expect(await screen.findByText('Cancelled')).toBeOnTheScreen();
  });

  test('reads the note of a rejection', async () => {
    await rejectRequest(team.supervisorContext, (await addOpenRequest()).id, { note: 'Too late' });

    await launchAndPress(team.employeeUser, ['My requests']);

    expect(await screen.findByText('Answer: Too late')).toBeOnTheScreen();
  });
});

describe('a supervisor', () => {
  beforeEach(addOpenRequest);

  test('approves with two presses from the overview', async () => {
    await launchAndPress(team.supervisor, ['Requests, 1', 'Approve']);

    await screen.findByText('Nothing to approve');
    expect(await listRequests()).toMatchObject([{ state: 'approved' }]);
  });

  test('rejects with a note', async () => {
    await launchAndPress(team.supervisor, ['Requests', 'Reject']);

    await fillField('Note (optional)', 'Too late');
    await pressControl('Reject');

    await screen.findByText('Nothing to approve');
    expect(await listRequests()).toMatchObject([{ state: 'rejected', decisionNote: 'Too late' }]);
  });

  test('sees why an approval is refused', async () => {
    await team.closeMonth('2026-06');

    await launchAndPress(team.supervisor, ['Requests', 'Approve']);

    expect(await screen.findByText(/This month is closed/)).toBeOnTheScreen();
  });

  test('without edit rights sees the effect but no Approve button', async () => {
    await launchAndPress(await team.addSupervisor({ canEdit: false }), ['Requests']);

    expect(await screen.findByText('0:00 → 8:30')).toBeOnTheScreen();
    expect(screen.queryByLabelText('Approve')).toBeNull();
  });
});

test('the demo shows the request of its employee to its supervisor', async () => {
  await app.launchDemo();
  await pressDemoMenuItem('Employee');

  await pressControl(/Report when you left/);
  await pressControl('Send request');
  await screen.findByText('Request sent');
  await pressDemoMenuItem('Supervisor');
  await pressControl('Requests');

  expect(await screen.findByText('“Forgot to punch”')).toBeOnTheScreen();
});
