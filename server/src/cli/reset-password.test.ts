import { createTestCompany } from '@tapsheet/core/testing/test-company';
import { systemServices } from '../system-services';
import { runProgram } from '../testing/server-process';
import { setUpSuiteDatabase } from '../testing/suite-database';

const suite = setUpSuiteDatabase();

function runResetCommand(email) {
  return runProgram('cli/reset-password.ts', ['--email', email], {
    DATABASE_URL: suite.databaseUrl,
    ADMIN_PASSWORD: 'new-password',
  });
}

test("sets an administrator's password from ADMIN_PASSWORD", async () => {
  const { admin, repositories } = await createTestCompany({ database: suite.database });

  runResetCommand(admin.email);

  const passwordHash = await repositories.users.getPasswordHash(admin.id);
  expect(await systemServices.passwordHasher.verifyPassword('new-password', passwordHash)).toBe(
    true,
  );
});

test('fails with one line for an unknown e-mail', () => {
  const result = runResetCommand('nobody@example.com');

  expect(result).toMatchObject({
    status: 1,
    stderr: 'Error: no administrator has the e-mail "nobody@example.com"\n',
  });
});
