// CommonJS, because `require` loads TypeScript lazily both under tsx and in the bundle.
const { DomainError } = require('@tapsheet/core/errors');

// A module is loaded on first use, so a thread pays only for the libraries that it needs.
const MODULE_LOADER_BY_TASK_NAME = {
  parseEmployeeFile: () => require('../import/parse-employee-file.ts'),
  writeCsv: () => require('../reports/spreadsheets/write-csv.ts'),
  writePdf: () => require('../reports/pdf/write-pdf.ts'),
  writeXlsx: () => require('../reports/spreadsheets/write-xlsx.ts'),
};

module.exports = async function handleTask({ name, input }) {
  const runTask = MODULE_LOADER_BY_TASK_NAME[name]()[name];
  try {
    return { result: await runTask(input) };
  } catch (error) {
    if (error instanceof DomainError) {
      return { refusal: { code: error.code, message: error.message, details: error.details } };
    }
    throw error;
  }
};
