import type { Database } from '@tapsheet/core/repositories/database';
import type { ExportQueue } from '@tapsheet/core/use-cases/payroll/export-queue';
import type { FastifyBaseLogger } from 'fastify';
import { Logger, run } from 'graphile-worker';
import type { FlexiSettings } from '../payroll/flexi-http';
import { addExportJob, createExportTask, EXPORT_TASK_NAME, resumeExports } from './export-jobs';
import { purgeExpiredData } from './purge-expired-data';

const CONCURRENT_JOB_COUNT = 3;

// In UTC. `fill` makes up for a run that fell into downtime.
const CRONTAB = `
* * * * * resumeExports ?jobKey=resumeExports
15 1 * * * purgeExpiredData ?fill=1d&jobKey=purgeExpiredData
`;

// At `info`, graphile-worker reports every completed job, which is one a minute.
const LOG_METHOD_BY_LEVEL = {
  error: 'error',
  warning: 'warn',
  info: 'debug',
  debug: 'debug',
} as const;

interface WorkerOptions {
  database: Database;
  databaseUrl: string;
  flexiSettings: FlexiSettings | null;
  log: FastifyBaseLogger;
}

export interface Worker extends Pick<ExportQueue, 'enqueueExport'> {
  /** Aborts a running export, which the next process resumes, and waits for running jobs. */
  stopWorker(): Promise<void>;
}

/** Starts the background jobs of this process. Any number of processes can share a database. */
export async function startWorker(options: WorkerOptions): Promise<Worker> {
  const { database, databaseUrl, flexiSettings, log } = options;
  const runner = await run({
    // A pool of its own keeps the listener and the lock holders from taking punches' connections.
    connectionString: databaseUrl,
    maxPoolSize: CONCURRENT_JOB_COUNT + 2,
    concurrency: CONCURRENT_JOB_COUNT,
    noHandleSignals: true,
    gracefulShutdownAbortTimeout: 0,
    logger: new Logger(() => (level, message) => log[LOG_METHOD_BY_LEVEL[level]](message)),
    crontab: CRONTAB,
    taskList: {
      [EXPORT_TASK_NAME]: createExportTask(database, flexiSettings),
      resumeExports: (_payload, { addJob }) => resumeExports(database, addJob),
      purgeExpiredData: () => purgeExpiredData(database, Date.now()),
    },
  });
  await resumeExports(database, runner.addJob);
  return {
    enqueueExport: task => addExportJob(runner.addJob, task),
    stopWorker: () => runner.stop(),
  };
}
