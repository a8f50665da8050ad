import { sortBy } from 'es-toolkit';
import { requireFound } from '../../errors';
import type { Repositories } from '../repositories';
import { matchAnyOf } from './filters';
import { putRowsById, type TableProvider } from './tables';

export function createCompanyRepositories(
  getTable: TableProvider,
  companyId: string,
): Pick<Repositories, 'company' | 'calendar' | 'devices'> {
  const companies = getTable('company');
  const calendar = getTable('calendar');
  const devices = getTable('devices');
  return {
    company: {
      get: async () => requireFound(companies.getRow(companyId), 'company', companyId),
      // In-memory transactions already run one at a time.
      lock: async () => undefined,
      save: async company => companies.putRow(companyId, company),
    },
    calendar: {
      list: async () => sortBy(calendar.listRows(), ['date']),
      save: async overrides =>
        overrides.forEach(override => calendar.putRow(override.date, override)),
      remove: async date => calendar.removeRow(date),
    },
    devices: {
      list: async ({ ids } = {}) => devices.listRows().filter(matchAnyOf('id', ids)),
      save: async rows => putRowsById(devices, rows),
      updateStatus: async (id, status) => {
        const device = devices.getRow(id);
        if (device) {
          devices.putRow(id, { ...device, ...status });
        }
      },
    },
  };
}
