import type { Database } from '@tapsheet/core/repositories/database';
import { createSampleCompany } from '@tapsheet/core/sample/sample-company';
import { createCompany } from '@tapsheet/core/use-cases/company/create-company';
import type { HostServices } from '@tapsheet/core/use-cases/context';
import { mapValues } from 'es-toolkit';
import { TEST_LOGIN_PASSWORD, TEST_LOGINS } from '../dev-settings';

/** Adds the sample company and an empty one. A database that has a company gets no test logins. */
export async function seedDatabase(database: Database, host: HostServices): Promise<void> {
  if ((await database.listCompanies()).length > 0) {
    return;
  }
  await createSampleCompany(database, host, {
    emailByRole: mapValues(TEST_LOGINS, login => login.email),
    passwordHash: await host.passwordHasher.hashPassword(TEST_LOGIN_PASSWORD),
  });
  await createCompany(database, host, {
    name: 'Nová firma',
    timezone: 'Europe/Prague',
    erpCompanyCode: null,
    adminEmail: TEST_LOGINS.emptyCompany.email,
    adminPassword: TEST_LOGIN_PASSWORD,
  });
}
