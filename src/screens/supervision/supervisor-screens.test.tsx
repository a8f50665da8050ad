import { addTestTeam } from '@tapsheet/core/testing/test-team';
import { screen } from '@testing-library/react-native';
import { createTestApp } from '../../testing/test-app';
import { advanceTime, fillField, pressControl } from '../../testing/user-actions';

let app;
let team;

beforeEach(async () => {
  app = await createTestApp({ settings: { trackingStartDate: '2026-06-15' } });
  team = await addTestTeam(app.company);
});

describe('presence board', () => {
  beforeEach(async () => {
    await team.addColleague();
    await team.addPunch('06-15 07:58', 'arrival');
    await app.launchAsUser(team.supervisor);
    await pressControl('Who is in');
    await screen.findByLabelText('Jana Nováková, In now, since 07:58');
  });

  test('shows a new punch after 15 seconds', async () => {
    const interruptionTypeId = team.types.DOCTOR.id;
    await team.addPunch('06-15 11:59', 'interruptionStart', { interruptionTypeId });

    await advanceTime(15_000);

    expect(await screen.findByLabelText('Jana Nováková, Doctor, since 11:59')).toBeOnTheScreen();
  });

  test('does not poll while another screen covers it', async () => {
    await pressControl('Jana Nováková');
    await screen.findByLabelText('Add record');
    app.httpAdapter.mockClear();

    await advanceTime(30_000);

    expect(app.httpAdapter).not.toHaveBeenCalledWith(expect.objectContaining({ url: '/presence' }));
  });

  test.each([
    ['a status', () => pressControl('Out, 1')],
    ['a name without diacritics', () => fillField('Search', 'riha')],
  ])('filters by %s', async (_, applyFilter) => {
    await applyFilter();

    expect(screen.getByLabelText('Karel Říha, Out')).toBeOnTheScreen();
    expect(screen.queryByLabelText('Jana Nováková, In now, since 07:58')).toBeNull();
  });
});

describe('Needs attention', () => {
  beforeEach(async () => {
    await team.addPunch('06-01 07:00', 'arrival', { flags: ['missingPhoto', 'mockedPosition'] });
    await app.launchAsUser(team.supervisor);
    await pressControl('3 items need attention');
  });

  test('moves a marked item to Reviewed', async () => {
    await pressControl('Mark as reviewed');

    expect(await screen.findByLabelText('Reviewed · 1')).toBeOnTheScreen();
  });

  test('keeps the flagged day open when all warnings are marked', async () => {
    await pressControl('Mark warnings as reviewed');
    await pressControl('Mark as reviewed');

    await screen.findByLabelText('Reviewed · 2');
    expect(screen.getByLabelText('Missing departure · 1')).toBeOnTheScreen();
  });
});

describe('carried balance', () => {
  test('shows the hours that an administrator subtracts', async () => {
    await app.launchAsUser(team.admin);
    await pressControl('Attendance');
    await pressControl('Jana Nováková');
    await pressControl('Carried balance');
    await pressControl('Adjust balance');

    await pressControl('Subtract hours');
    await fillField('Hours', '1,5');
    await fillField('Minutes', '10');
    await fillField('Reason', 'Paid out');
    await pressControl('Save');

    await screen.findByText('Carried forward');
    expect(screen.getAllByText('−1:40')).toHaveLength(3);
  });

  test('offers an employee no adjustment', async () => {
    await app.launchAsUser(team.employeeUser);
    await pressControl('My month');

    await pressControl('Carried balance');

    await screen.findByText('Nothing carried yet');
    expect(screen.queryByLabelText('Adjust balance')).toBeNull();
  });
});
