import { idSchema } from '@tapsheet/core/model/primitives';
import type { Database } from '@tapsheet/core/repositories/database';
import type { ExportTask } from '@tapsheet/core/use-cases/payroll/export-queue';
import { runPendingExports } from '@tapsheet/core/use-cases/payroll/export-runner';
import type { AddJobFunction, JobHelpers, Task } from 'graphile-worker';
import { z } from 'zod';
import { createFlexiBusinessSystem } from '../payroll/flexi-business-system';
import type { FlexiSettings } from '../payroll/flexi-http';

export const EXPORT_TASK_NAME = 'sendExports';

const LOCK_RETRY_DELAY_MS = 1_000;

const exportTaskSchema = z.object({ companyId: idSchema });

/** The key merges waiting jobs. When the keyed job is locked, graphile-worker adds a new one. */
export async function addExportJob(
  addJob: AddJobFunction,
  task: ExportTask,
  runAt?: Date,
): Promise<void> {
  await addJob(EXPORT_TASK_NAME, task, { jobKey: `${EXPORT_TASK_NAME}:${task.companyId}`, runAt });
}

/**
 * Adds a job for each company with pending exports. graphile-worker keeps the job of a killed
 * process locked for four hours, so recovery starts from the pending rows instead of that job.
 */
export async function resumeExports(database: Database, addJob: AddJobFunction): Promise<void> {
  for (const { id: companyId } of await database.listCompanies()) {
    const { closedMonths } = database.getRepositories(companyId);
    if ((await closedMonths.listPendingExports()).length > 0) {
      await addExportJob(addJob, { companyId });
    }
  }
}

/**
 * Runs `work` unless another job holds the lock, and returns whether it ran. Unlike the lock of a
 * named queue, an advisory lock ends as soon as its process does.
 */
function runWithAdvisoryLock(
  { withPgClient }: JobHelpers,
  lockName: string,
  work: () => Promise<void>,
): Promise<boolean> {
  return withPgClient(async client => {
    const { rowCount } = await client.query(
      'select where pg_try_advisory_lock(hashtextextended($1, 0))',
      [lockName],
    );
    if (rowCount === 0) {
      return false;
    }
    try {
      await work();
      return true;
    } finally {
      await client.query('select pg_advisory_unlock(hashtextextended($1, 0))', [lockName]);
    }
  });
}

export function createExportTask(database: Database, flexiSettings: FlexiSettings | null): Task {
  return async (payload, helpers) => {
    const task = exportTaskSchema.parse(payload);
    const businessSystem =
      flexiSettings &&
      createFlexiBusinessSystem({ ...flexiSettings, shutdownSignal: helpers.abortSignal });
    const hasRun = await runWithAdvisoryLock(helpers, `${EXPORT_TASK_NAME}:${task.companyId}`, () =>
      runPendingExports(database.getRepositories(task.companyId), businessSystem),
    );
    if (!hasRun) {
      await addExportJob(helpers.addJob, task, new Date(Date.now() + LOCK_RETRY_DELAY_MS));
    }
  };
}
