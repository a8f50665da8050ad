import { screen, waitFor } from '@testing-library/react-native';
import { createTestApp } from '../../testing/test-app';
import { fillField, pressControl } from '../../testing/user-actions';

async function launchAsAdmin(options) {
  const app = await createTestApp(options);
  await app.launchAsUser(app.company.admin);
  return app;
}

describe('overview', () => {
  test('refreshes the counts on return from another screen', async () => {
    const app = await launchAsAdmin();
    await pressControl('Jobs, 0');
    await app.company.addJob();

    await pressControl('Back');

    expect(await screen.findByLabelText('Jobs, 1')).toBeOnTheScreen();
  });

  test('keeps the menus when the overview cannot be loaded', async () => {
    await launchAsAdmin({ deviceState: { isConnected: false } });

    await screen.findByText(/Check the connection/);

    expect(screen.getByLabelText('Employees')).toBeEnabled();
  });

  test('has no badge for missing chips in a company without chips and terminals', async () => {
    const app = await createTestApp();
    await app.company.addEmployee();

    await app.launchAsUser(app.company.admin);

    expect(await screen.findByLabelText('Chips, 0')).toBeOnTheScreen();
  });
});

describe('checklist', () => {
  test('stores today as the proposed start date', async () => {
    const app = await launchAsAdmin();

    await pressControl('Choose the start date');
    await pressControl('Save');

    await screen.findByText('Start date chosen');
    expect((await app.company.repositories.company.get()).trackingStartDate).toBe('2026-06-15');
  });

  test('applies the automatic break to everyone from the first of the month', async () => {
    const app = await launchAsAdmin();
    await app.company.addEmployee();

    await pressControl('Decide about breaks');
    await pressControl('Deduct the break');
    await pressControl('Save');

    await screen.findByText('Breaks set up');
    const [{ terms }] = await app.company.repositories.employees.list();
    expect(terms.at(-1)).toMatchObject({ validFrom: '2026-06-01', hasAutomaticBreak: true });
  });

  test("keeps an employee's own automatic break when the answer is no", async () => {
    const app = await launchAsAdmin();
    const employee = await app.company.addEmployee({ term: { hasAutomaticBreak: true } });

    await pressControl('Decide about breaks');
    await pressControl('Save');

    await screen.findByText('Breaks set up');
    expect(await app.company.repositories.employees.list()).toEqual([employee]);
  });

  test('disappears when it is hidden unfinished', async () => {
    await launchAsAdmin();

    await pressControl('Hide checklist');
    await pressControl('Hide checklist');

    await waitFor(() => expect(screen.queryByText('Get started')).toBeNull());
  });
});

describe('calendar', () => {
  async function addCompanyDay(pickedDate) {
    await launchAsAdmin({ deviceState: { pickedDate } });
    await pressControl('Calendar');
    await pressControl('Add day off');
    await pressControl('Date');
    await fillField('Name', 'Inventura');
    await pressControl('Save');
  }

  test('moves to the year of an added company day', async () => {
    await addCompanyDay('2027-01-04');

    expect(await screen.findByLabelText('Inventura, Monday 4 January')).toBeOnTheScreen();
  });

  test('refuses a company day on a public holiday', async () => {
    await addCompanyDay('2026-07-06');

    expect(await screen.findByText('This day is already in the calendar.')).toBeOnTheScreen();
  });

  test('restores a removed public holiday', async () => {
    await launchAsAdmin();
    await pressControl('Calendar');
    await pressControl('Good Friday');
    await pressControl('Remove');

    await pressControl('Good Friday, Friday 3 April · removed');
    await pressControl('Restore');

    expect(await screen.findByLabelText('Good Friday, Friday 3 April')).toBeOnTheScreen();
  });
});

describe('company settings', () => {
  test('shows a changed company name as the title', async () => {
    await launchAsAdmin();
    await pressControl('Company');

    await fillField('Company name', 'Vltava a.s.');
    await pressControl('Save');

    expect(await screen.findByRole('heading', { name: 'Vltava a.s.' })).toBeOnTheScreen();
  });

  test('asks before it stores a shorter retention', async () => {
    const app = await launchAsAdmin();
    await pressControl('Company');

    await fillField('Days to keep photos and positions', '9');
    await pressControl('Save');

    expect(await screen.findByText(/older than 9 days will be deleted/)).toBeOnTheScreen();
    expect((await app.company.repositories.company.get()).retentionDays).toBe(90);
  });
});
