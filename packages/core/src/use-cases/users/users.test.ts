import { createTestCompany } from '../../testing/test-company';
import { updateEmployee } from '../employees/employees';
import { createUser, deleteUser, listUsers, updateUser } from './users';

let company;

beforeEach(async () => {
  company = await createTestCompany();
});

function submitUser(overrides) {
  return createUser(company.adminContext, {
    email: 'svoboda@example.com',
    password: 'temporary-password',
    role: 'supervisor',
    ...overrides,
  });
}

test('gives a new supervisor no rights and a temporary password by default', async () => {
  const user = await submitUser();

  expect(user).toMatchObject({ centreIds: [], canEdit: false, mustChangePassword: true });
});

test('names a user after the linked employee', async () => {
  const { id } = await company.addEmployee({ name: 'Karel Říha' });

  const user = await submitUser({ employeeId: id, name: 'Karel' });

  expect(user.name).toBe('Karel Říha');
});

test('names a user who has no name after the current e-mail', async () => {
  const { id } = await submitUser();

  const user = await updateUser(company.adminContext, id, { email: 'petr@example.com' });

  expect(user.name).toBe('petr@example.com');
});

test('accepts the role employee without an employeeId', async () => {
  expect(await submitUser({ role: 'employee' })).toMatchObject({ employeeId: null });
});

test('refuses a user for an archived employee', async () => {
  const { id } = await company.addEmployee({ archivedAt: '2026-06-01T00:00:00.000Z' });

  await expect(submitUser({ employeeId: id })).rejects.toMatchObject({ code: 'employeeArchived' });
});

test('clears the centres and canEdit of a supervisor who becomes an employee', async () => {
  const { id: employeeId, terms } = await company.addEmployee();
  const { id } = await submitUser({ employeeId, centreIds: [terms[0].centreId], canEdit: true });

  const user = await updateUser(company.adminContext, id, { role: 'employee' });

  expect(user).toMatchObject({ centreIds: [], canEdit: false });
});

test('omits a removed user from the list', async () => {
  const { id } = await submitUser();

  await deleteUser(company.adminContext, id);

  expect(await listUsers(company.adminContext)).toEqual({ items: [company.admin] });
});

test('removes an administrator while another one remains', async () => {
  await submitUser({ role: 'admin' });

  const user = await deleteUser(company.adminContext, company.admin.id);

  expect(user.active).toBe(false);
});

describe('the last active administrator', () => {
  beforeEach(() => company.addUser({ role: 'admin', active: false }));

  test('cannot be removed', async () => {
    const result = deleteUser(company.adminContext, company.admin.id);

    await expect(result).rejects.toMatchObject({ code: 'lastAdministrator' });
  });

  test('cannot be demoted', async () => {
    const result = updateUser(company.adminContext, company.admin.id, { role: 'supervisor' });

    await expect(result).rejects.toMatchObject({ code: 'lastAdministrator' });
  });

  test('cannot be archived', async () => {
    const { id: employeeId } = await company.addEmployee();
    await updateUser(company.adminContext, company.admin.id, { employeeId });

    const result = updateEmployee(company.adminContext, employeeId, { archived: true });

    await expect(result).rejects.toMatchObject({ code: 'lastAdministrator' });
  });
});
