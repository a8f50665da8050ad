import { createTestCompany } from '@tapsheet/core/testing/test-company';
import { setUpSuiteDatabase } from './suite-database';
import { DATABASE_IMPLEMENTATIONS } from './test-database';

/**
 * Runs the tests that `defineTests` declares against each implementation of the repositories.
 * Its argument creates a new company in the implementation's database.
 */
export function describeContract(defineTests) {
  describe.each(DATABASE_IMPLEMENTATIONS)('%s', (_, createDatabase) => {
    const suite = setUpSuiteDatabase(createDatabase);
    defineTests(() => createTestCompany({ database: suite.database }));
  });
}
