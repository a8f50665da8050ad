import type { CatalogItem } from '../../model/catalog';
import type { CatalogRepository } from '../company-repositories';
import type { Repositories } from '../repositories';
import { requireUnique } from './constraints';
import { matchAnyOf, matchUpdatedAfter } from './filters';
import { putRowsById, type Table, type TableProvider } from './tables';

function createCatalogRepository<Item extends CatalogItem>(
  table: Table<Item>,
  listReferencedIds: () => (string | null)[],
): CatalogRepository<Item> {
  return {
    list: async ({ ids, updatedAfter } = {}) =>
      table.listRows().filter(matchAnyOf('id', ids)).filter(matchUpdatedAfter(updatedAfter)),
    save: async items => {
      requireUnique(table.listRows(), items, {
        errorCode: 'codeInUse',
        getValue: item => (item.deleted ? null : item.code.toLowerCase()),
      });
      putRowsById(table, items);
    },
    isInUse: async id => listReferencedIds().includes(id),
  };
}

export function createCatalogRepositories(
  getTable: TableProvider,
): Pick<Repositories, 'centres' | 'jobs' | 'interruptionTypes'> {
  const employees = getTable('employees');
  const jobs = getTable('jobs');
  const devices = getTable('devices');
  const users = getTable('users');
  const records = getTable('records');
  const absences = getTable('absences');
  const approvalRequests = getTable('approvalRequests');
  return {
    centres: createCatalogRepository(getTable('centres'), () => [
      ...employees.listRows().flatMap(({ terms }) => terms.map(term => term.centreId)),
      ...jobs.listRows().map(job => (job.deleted ? null : job.centreId)),
      ...devices.listRows().flatMap(device => device.centreIds),
      ...users.listRows().flatMap(({ user }) => user.centreIds),
    ]),
    jobs: createCatalogRepository(jobs, () => records.listRows().map(record => record.jobId)),
    interruptionTypes: createCatalogRepository(getTable('interruptionTypes'), () =>
      [...records.listRows(), ...absences.listRows(), ...approvalRequests.listRows()].map(
        row => row.interruptionTypeId,
      ),
    ),
  };
}
