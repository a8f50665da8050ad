import { createInMemoryDatabase } from '../../repositories/in-memory/database';
import { createTestHost } from '../../testing/test-host';
import { createSampleCompany } from '../sample-company';

export async function createSampleContext(now) {
  const host = createTestHost(now);
  const database = createInMemoryDatabase();
  const emailByRole = {
    admin: 'a@example.com',
    supervisor: 's@example.com',
    employee: 'e@example.com',
  };
  const company = await createSampleCompany(database, host, { emailByRole, passwordHash: '' });
  return { ...host, company, repositories: database.getRepositories(company.id) };
}
