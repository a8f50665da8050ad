import { once } from 'node:events';
import type { Database } from '@tapsheet/core/repositories/database';
import type { ExportQueue } from '@tapsheet/core/use-cases/payroll/export-queue';
import { retry } from 'es-toolkit';
import type { FastifyBaseLogger } from 'fastify';
import { Logger, run, type Runner } from 'graphile-worker';
import type { FlexiSettings } from '../payroll/flexi-http';
import { addExportJob, createExportTask, EXPORT_TASK_NAME, resumeExports } from './export-jobs';
import { purgeExpiredData } from './purge-expired-data';

const CONCURRENT_JOB_COUNT = 3;
const RESTART_DELAY_MS = 2_000;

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

interface Worker extends Pick<ExportQueue, 'enqueueExport'> {
  /** Aborts a running export, which the next process resumes, and waits for running jobs. */
  stopWorker(): Promise<void>;
}

function startRunner({
  database,
  databaseUrl,
  flexiSettings,
  log,
}: WorkerOptions): Promise<Runner> {
  return run({
    // A pool of its own keeps the listener and the lock holders from taking punches' connections.
    connectionString: databaseUrl,
    maxPoolSize: CONCURRENT_JOB_COUNT + 2,
    concurrency: CONCURRENT_JOB_COUNT,
    noHandleSignals: true,
    gracefulShutdownAbortTimeout: 0,
    // Unless batched, a job result that cannot be stored is an unhandled rejection.
    preset: { worker: { completeJobBatchDelay: 0, failJobBatchDelay: 0 } },
    logger: new Logger(() => (level, message) => log[LOG_METHOD_BY_LEVEL[level]](message)),
    crontab: CRONTAB,
    taskList: {
      [EXPORT_TASK_NAME]: createExportTask(database, flexiSettings),
      resumeExports: (_payload, { addJob }) => resumeExports(database, addJob),
      purgeExpiredData: () => purgeExpiredData(database, Date.now()),
    },
  });
}

/** Starts the background jobs of this process. Any number of processes can share a database. */
export async function startWorker(options: WorkerOptions): Promise<Worker> {
  const shutdown = new AbortController();
  const shutdownRequest = once(shutdown.signal, 'abort');
  let runner = await startRunner(options);
  const logError = (error: Error): void => options.log.error(`worker: ${error.message}`);

  // A runner stops itself when a job ends during a database outage.
  async function superviseRunner(): Promise<void> {
    await resumeExports(options.database, runner.addJob).catch(logError);
    await Promise.race([runner.promise, shutdownRequest]);
    if (shutdown.signal.aborted) {
      return runner.stop();
    }
    runner = await retry(() => startRunner(options), {
      delay: RESTART_DELAY_MS,
      signal: shutdown.signal,
    });
    return superviseRunner();
  }
  const supervision = superviseRunner().catch(logError);

  return {
    enqueueExport: task => addExportJob(runner.addJob, task),
    stopWorker: () => {
      shutdown.abort();
      return supervision;
    },
  };
}
