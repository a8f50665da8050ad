import { createInMemoryDatabase } from '@tapsheet/core/repositories/in-memory/database';
import { createTestCompany } from '@tapsheet/core/testing/test-company';
import { setUpSuiteDatabase } from './suite-database';
import { createTestDatabase } from './test-database';

async function createInMemoryTestDatabase() {
  return { database: createInMemoryDatabase(), dropDatabase: async () => undefined };
}

/** Runs the tests that `defineTests` declares against each implementation of `suite.database`. */
export function describeEachDatabase(defineTests) {
  describe.each([
    ['in-memory', createInMemoryTestDatabase],
    ['PostgreSQL', createTestDatabase],
  ])('%s', (_, createDatabase) => {
    defineTests(setUpSuiteDatabase(createDatabase));
  });
}

/** Like `describeEachDatabase`, but passes a function that creates a company in the database. */
export function describeContract(defineTests) {
  describeEachDatabase(suite => defineTests(() => createTestCompany({ database: suite.database })));
}
