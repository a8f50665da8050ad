// JavaScript, because a worker thread does not inherit the TypeScript loader of the main thread.
import { require } from 'tsx/cjs/api';

const { DomainError } = require('@tapsheet/core/errors', import.meta.url);

// A module is loaded on first use, so a thread pays only for the libraries that it needs.
const MODULE_PATH_BY_TASK_NAME = {
  parseEmployeeFile: '../import/parse-employee-file.ts',
  writeCsv: '../reports/spreadsheets/write-csv.ts',
  writePdf: '../reports/pdf/write-pdf.ts',
  writeXlsx: '../reports/spreadsheets/write-xlsx.ts',
};

export async function handleTask({ name, input }) {
  const runTask = require(MODULE_PATH_BY_TASK_NAME[name], import.meta.url)[name];
  try {
    return { result: await runTask(input) };
  } catch (error) {
    if (error instanceof DomainError) {
      return { refusal: { code: error.code, message: error.message, details: error.details } };
    }
    throw error;
  }
}
