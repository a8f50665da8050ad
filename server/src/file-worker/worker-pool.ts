import { join } from 'node:path';
import { DomainError } from '@tapsheet/core/errors';
import { once } from 'es-toolkit';
import { Piscina } from 'piscina';
import type { parseEmployeeFile } from '../import/parse-employee-file';
import type { writePdf } from '../reports/pdf/write-pdf';
import type { writeCsv } from '../reports/spreadsheets/write-csv';
import type { writeXlsx } from '../reports/spreadsheets/write-xlsx';

/** A second thread answers small files while the first one draws a long PDF. */
const MAX_THREAD_COUNT = 2;
const IDLE_TIMEOUT_MS = 5_000;
const MAX_HEAP_MB = 512;
const YOUNG_HEAP_MB = 12;

/** The functions that worker-entry.cjs runs. */
interface FileTasks {
  parseEmployeeFile: typeof parseEmployeeFile;
  writeCsv: typeof writeCsv;
  writePdf: typeof writePdf;
  writeXlsx: typeof writeXlsx;
}

type TaskName = keyof FileTasks;
type TaskResult<Name extends TaskName> = Awaited<ReturnType<FileTasks[Name]>>;

/** A DomainError loses its fields between threads, so a refusal travels as plain data. */
type TaskOutcome<Name extends TaskName> =
  { result: TaskResult<Name> } | { refusal: Pick<DomainError, 'code' | 'message' | 'details'> };

// Threads start on demand and end when idle, which returns the memory of the file libraries.
const getPool = once(
  () =>
    new Piscina({
      filename: join(__dirname, 'worker-entry.cjs'),
      // Outside the bundle, a thread needs a TypeScript loader of its own.
      execArgv: __filename.endsWith('.ts') ? ['--require', 'tsx/cjs'] : [],
      minThreads: 0,
      maxThreads: MAX_THREAD_COUNT,
      idleTimeout: IDLE_TIMEOUT_MS,
      resourceLimits: {
        maxOldGenerationSizeMb: MAX_HEAP_MB,
        maxYoungGenerationSizeMb: YOUNG_HEAP_MB,
      },
    }),
);

function rethrowWorkerError(error: NodeJS.ErrnoException): never {
  throw error.code === 'ERR_WORKER_OUT_OF_MEMORY'
    ? new DomainError('payloadTooLarge', `file needs more than ${MAX_HEAP_MB} MB of memory`)
    : error;
}

/** Reads or writes a file on a worker thread, so that the main thread keeps answering punches. */
export async function runFileTask<Name extends TaskName>(
  name: Name,
  input: Parameters<FileTasks[Name]>[0],
): Promise<TaskResult<Name>> {
  const outcome: TaskOutcome<Name> = await getPool().run({ name, input }).catch(rethrowWorkerError);
  if ('refusal' in outcome) {
    const { code, message, details } = outcome.refusal;
    throw new DomainError(code, message, details);
  }
  return outcome.result;
}
