import { DomainError } from '@tapsheet/core/errors';
import { parseEmployeeFile } from '../import/parse-employee-file';
import { writeXml } from '../reports/money-s3/write-xml';
import { writePdf } from '../reports/pdf/write-pdf';
import { writeCsv } from '../reports/spreadsheets/write-csv';
import { writeXlsx } from '../reports/spreadsheets/write-xlsx';

// Each task imports its large library on first use, so a thread loads only what it needs.
const FILE_TASKS = { parseEmployeeFile, writeCsv, writePdf, writeXlsx, writeXml };

export type TaskName = keyof typeof FILE_TASKS;
export type TaskInput<Name extends TaskName> = Parameters<(typeof FILE_TASKS)[Name]>[0];
export type TaskResult<Name extends TaskName> = Awaited<ReturnType<(typeof FILE_TASKS)[Name]>>;

/** A DomainError loses its fields between threads, so a refusal travels as plain data. */
export type TaskOutcome<Name extends TaskName> =
  { result: TaskResult<Name> } | { refusal: Pick<DomainError, 'code' | 'message' | 'details'> };

export async function handleTask<Name extends TaskName>(request: {
  name: Name;
  input: TaskInput<Name>;
}): Promise<TaskOutcome<Name>> {
  const tasks: { [Key in TaskName]: (input: TaskInput<Key>) => Promise<TaskResult<Key>> } =
    FILE_TASKS;
  try {
    return { result: await tasks[request.name](request.input) };
  } catch (error) {
    if (error instanceof DomainError) {
      return { refusal: { code: error.code, message: error.message, details: error.details } };
    }
    throw error;
  }
}
