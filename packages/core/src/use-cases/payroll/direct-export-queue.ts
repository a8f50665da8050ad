import { Mutex } from 'es-toolkit';
import type { Repositories } from '../../repositories/repositories';
import type { BusinessSystem } from './business-system';
import type { ExportQueue } from './export-queue';
import { runPendingExports } from './export-runner';

/** Runs each task before `enqueueExport` resolves, for a host without a background worker. */
export function createDirectExportQueue(
  getRepositories: (companyId: string) => Repositories | Promise<Repositories>,
  businessSystem: BusinessSystem,
): ExportQueue {
  const mutex = new Mutex();
  return {
    hasBusinessSystem: true,
    enqueueExport: async ({ companyId }) => {
      await mutex.acquire();
      try {
        await runPendingExports(await getRepositories(companyId), businessSystem);
      } finally {
        mutex.release();
      }
    },
  };
}
