import type { ReportFormat, ReportQuery, SheetQuery } from '@tapsheet/core/api/reports';
import type { Language } from '@tapsheet/core/formatters';
import { foldText } from '@tapsheet/core/text';
import type { UseCaseContext } from '@tapsheet/core/use-cases/context';
import {
  loadEmployeeReport,
  loadMonthReport,
  type MonthReport,
} from '@tapsheet/core/use-cases/reports/month-report';
import { compact } from 'es-toolkit';
import { runFileTask } from '../file-worker/worker-pool';
import { buildMoneyS3Document, toPayrollEmployees } from './money-s3/money-s3-document';
import { buildSheetDocument, createPageMapper } from './pdf/sheet-pages';
import { LABELS_BY_LANGUAGE } from './report-labels';
import { buildCsvTable, buildWorkbookTables, toSummaryRows } from './spreadsheets/report-tables';

const FILE_TYPE_BY_FORMAT = {
  'money-s3': { extension: 'xml', contentType: 'application/xml; charset=utf-8' },
  xlsx: {
    extension: 'xlsx',
    contentType: 'application/vnd.openxmlformats-officedocument.spreadsheetml.sheet',
  },
  csv: { extension: 'csv', contentType: 'text/csv; charset=utf-8' },
  pdf: { extension: 'pdf', contentType: 'application/pdf' },
};

export interface ReportFile {
  /** Holds only characters that are safe in an HTTP header and in a path. */
  name: string;
  contentType: string;
  bytes: Uint8Array;
}

function toReportFile(
  { scope, subjectCode, isPreliminary }: MonthReport<unknown>,
  { format, language }: { format: ReportFormat; language: Language },
  bytes: Uint8Array,
): ReportFile {
  const { fileName, preliminary } = LABELS_BY_LANGUAGE[language];
  const { extension, contentType } = FILE_TYPE_BY_FORMAT[format];
  const nameParts = compact([
    fileName,
    scope.calendar.month,
    subjectCode,
    isPreliminary && preliminary,
  ]);
  const baseName = foldText(nameParts.join('-')).replace(/[^a-z0-9]+/g, '-');
  return { name: `${baseName}.${extension}`, contentType, bytes };
}

export async function createMonthReportFile(
  context: UseCaseContext,
  month: string,
  query: ReportQuery,
): Promise<ReportFile> {
  const { format, language } = query;
  const filter = { month, centreId: query.centre };
  if (format === 'money-s3') {
    const report = await loadMonthReport(context, filter, toPayrollEmployees);
    return toReportFile(report, query, Buffer.from(buildMoneyS3Document(report)));
  }
  if (format === 'pdf') {
    const report = await loadMonthReport(context, filter, createPageMapper(language));
    const bytes = await runFileTask('writePdf', buildSheetDocument(report, language));
    return toReportFile(report, query, bytes);
  }
  const report = await loadMonthReport(context, filter, toSummaryRows);
  const bytes =
    format === 'csv'
      ? await runFileTask('writeCsv', buildCsvTable(report, language))
      : await runFileTask('writeXlsx', buildWorkbookTables(report, language));
  return toReportFile(report, query, bytes);
}

export async function createEmployeeSheetFile(
  context: UseCaseContext,
  filter: { employeeId: string; month: string },
  { language }: SheetQuery,
): Promise<ReportFile> {
  const report = await loadEmployeeReport(context, filter, createPageMapper(language));
  const bytes = await runFileTask('writePdf', buildSheetDocument(report, language));
  return toReportFile(report, { format: 'pdf', language }, bytes);
}
