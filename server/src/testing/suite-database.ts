import { createTestDatabase } from './test-database';

/**
 * Opens one database for the enclosing suite and returns an object that holds it while tests run.
 * Tests stay independent by creating a company each.
 */
export function setUpSuiteDatabase(createDatabase = createTestDatabase) {
  const suite = {};
  beforeAll(async () => {
    Object.assign(suite, await createDatabase());
  });
  afterAll(() => suite.dropDatabase());
  return suite;
}
