import { createTestCompany, TEST_PASSWORD } from '../../testing/test-company';
import { changeOwnPassword, resetAdministratorPassword } from './passwords';
import { updateUser } from './users';

function resetPassword({ database, host }, email) {
  return resetAdministratorPassword(database, host.passwordHasher, {
    email,
    password: 'new-password',
  });
}

test('keeps a demotion that happened after the password change was authenticated', async () => {
  const company = await createTestCompany();
  const staleUser = await company.addUser({ role: 'admin' });
  await updateUser(company.adminContext, staleUser.id, { role: 'supervisor' });

  await changeOwnPassword(company.getUserContext(staleUser), {
    currentPassword: TEST_PASSWORD,
    newPassword: 'new-password',
  });

  const [user] = await company.repositories.users.list({ ids: [staleUser.id] });
  expect(user.role).toBe('supervisor');
});

test("replaces an administrator's password without a session", async () => {
  const company = await createTestCompany();

  await resetPassword(company, company.admin.email);

  const passwordHash = await company.repositories.users.getPasswordHash(company.admin.id);
  expect(passwordHash).toBe('plain:new-password');
});

test("refuses the operator's reset for a user who is no administrator", async () => {
  const company = await createTestCompany();
  const supervisor = await company.addUser({ role: 'supervisor' });

  const result = resetPassword(company, supervisor.email);

  await expect(result).rejects.toMatchObject({ code: 'notFound' });
});
