import { buildEmployee, buildTerm } from '@tapsheet/core/testing/entity-builders';
import { screen } from '@testing-library/react-native';
import { range } from 'es-toolkit';
import { createTestApp } from '../../testing/test-app';
import { fillField, pressControl } from '../../testing/user-actions';

let app;

beforeEach(async () => {
  app = await createTestApp();
});

async function openEmployees() {
  await app.launchAsUser(app.company.admin);
  await pressControl('Employees');
}

async function openEmployee({ name }) {
  await openEmployees();
  await pressControl(name);
}

async function fillRequiredFields() {
  await fillField('Hourly rate', '187,50');
  await fillField('Name', 'Karel Říha');
  await fillField('Personal number', '00102');
}

async function saveForm() {
  await pressControl('Save');
  await screen.findByLabelText('Add employee');
  const [employee] = await app.company.repositories.employees.list();
  return employee;
}

test('leads a company without a centre to its first employee', async () => {
  await openEmployees();
  await pressControl('Add employee');
  await pressControl('Add centre');
  await fillField('Name', 'Lakovna');
  await fillField('Code', 'LAK');
  await pressControl('Save');
  await fillRequiredFields();

  await pressControl('Save');

  expect(await screen.findByLabelText('Karel Říha, 00102 · Lakovna, No chip')).toBeOnTheScreen();
});

test('reads the rate and the daily fund with a decimal comma', async () => {
  await app.company.addCentre();
  await openEmployees();
  await pressControl('Add employee');
  await fillRequiredFields();
  await fillField('Daily hours', '7,5');

  const { terms } = await saveForm();

  expect(terms).toMatchObject([{ hourlyRate: 187.5, dailyFundHours: 7.5 }]);
});

test('creates an account together with an employee who has a role', async () => {
  await app.company.addCentre();
  await openEmployees();
  await pressControl('Add employee');
  await fillRequiredFields();
  await pressControl('Role');
  await pressControl('Employee');
  await fillField('E-mail', 'riha@example.com');
  await pressControl('Generate a password');

  const { id } = await saveForm();

  const users = await app.company.repositories.users.list({ employeeIds: [id] });
  expect(users).toMatchObject([{ email: 'riha@example.com', mustChangePassword: true }]);
});

test('says that a personal number is in use', async () => {
  await app.company.addEmployee({ personalNo: '00102' });
  await openEmployees();
  await pressControl('Add employee');
  await fillRequiredFields();

  await pressControl('Save');

  expect(await screen.findByText('Another employee has this personal number.')).toBeOnTheScreen();
});

test('applies a raise from the chosen date', async () => {
  await openEmployee(await app.company.addEmployee());
  await fillField('Hourly rate', '220');
  await app.pickDate('Applies from', '2026-06-10');

  const { terms } = await saveForm();

  expect(terms).toMatchObject([{ hourlyRate: 200 }, { validFrom: '2026-06-10', hourlyRate: 220 }]);
});

test("does not backdate today's rate with a change of the daily fund", async () => {
  const { id: centreId } = await app.company.addCentre();
  const raisedTerm = buildTerm({ centreId, validFrom: '2026-06-01', hourlyRate: 220 });
  await openEmployee(
    await app.company.addEmployee({ terms: [buildTerm({ centreId }), raisedTerm] }),
  );
  await fillField('Daily hours', '6');
  await app.pickDate('Applies from', '2026-05-01');

  const { terms } = await saveForm();

  expect(terms.slice(1)).toMatchObject([
    { validFrom: '2026-05-01', dailyFundHours: 6, hourlyRate: 200 },
    { validFrom: '2026-06-01', dailyFundHours: 6, hourlyRate: 220 },
  ]);
});

test('uploads a chosen profile photo', async () => {
  await openEmployee(await app.company.addEmployee());

  await pressControl('Add photo');

  expect(await screen.findByLabelText('Remove photo')).toBeOnTheScreen();
});

test('archives an employee as of the last day with a record', async () => {
  const employee = await app.company.addEmployee();
  await app.company.addShift(employee.id, '2026-06-03', '08:00', '16:00');
  await openEmployee(employee);
  await pressControl('Archive');
  await screen.findByText('Last attendance: 3 Jun 2026');

  await pressControl('Archive');

  await screen.findByText('Restore');
  expect(screen.getByLabelText('Last day, 3 Jun 2026')).toBeOnTheScreen();
});

test('restores an employee from the archive', async () => {
  await app.company.addEmployee({
    employedUntil: '2026-06-03',
    archivedAt: '2026-06-03T16:00:00.000Z',
  });
  await openEmployees();
  await pressControl('Archived employees');
  await pressControl('Jana Nováková');
  await pressControl('Restore');

  await pressControl('Restore');

  expect(await screen.findByLabelText('Last day, No end date')).toBeOnTheScreen();
});

test('finds an employee without diacritics beyond the rendered rows', async () => {
  const { terms } = await app.company.addEmployee({ name: 'Šimon Žďárský' });
  await app.company.repositories.employees.save(range(200).map(() => buildEmployee({ terms })));
  await openEmployees();

  await fillField('Search', 'zdarsky');

  expect(await screen.findByText('Šimon Žďárský')).toBeOnTheScreen();
});

test('hides the employees of other centres', async () => {
  const { id: centreId } = await app.company.addCentre({ name: 'Sklad' });
  await app.company.addEmployee({ name: 'Karel Říha', centreId });
  await app.company.addEmployee({ name: 'Jana Nováková' });
  await openEmployees();

  await pressControl('Sklad');

  expect(screen.getByText('Karel Říha')).toBeOnTheScreen();
  expect(screen.queryByText('Jana Nováková')).toBeNull();
});
