import { createTestCompany } from '@tapsheet/core/testing/test-company';
import { runProgram } from '../testing/server-process';
import { setUpSuiteDatabase } from '../testing/suite-database';

const suite = setUpSuiteDatabase();

function runCreateCommand(name, email) {
  const options = ['--timezone', 'Europe/Bratislava', '--erp-company-code', 'dunaj'];
  return runProgram('cli/create-company.ts', ['--name', name, '--admin-email', email, ...options], {
    DATABASE_URL: suite.databaseUrl,
    ADMIN_PASSWORD: 'first-password',
  });
}

test('creates a company with the given settings and its administrator', async () => {
  runCreateCommand('Dunaj', 'Eva@Example.com');

  const { user } = await suite.database.auth.findCredentials('eva@example.com');
  expect(user).toMatchObject({ role: 'admin', mustChangePassword: false });
  expect(await suite.database.getRepositories(user.companyId).company.get()).toMatchObject({
    name: 'Dunaj',
    timezone: 'Europe/Bratislava',
    erpCompanyCode: 'dunaj',
  });
});

test('fails with one line and creates nothing when the e-mail is in use', async () => {
  const { admin } = await createTestCompany({ database: suite.database });

  const result = runCreateCommand('Morava', admin.email);

  expect(result).toMatchObject({
    status: 1,
    stderr: expect.stringMatching(/^Error: email must be unique.*\n$/),
  });
  expect((await suite.database.listCompanies()).map(({ name }) => name)).not.toContain('Morava');
});
