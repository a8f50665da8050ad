import type { ImportQuery, ImportResult } from '@tapsheet/core/api/employee-import';
import type { ReportQuery, SheetQuery } from '@tapsheet/core/api/reports';
import type { FileContent, LocalFile } from '../files/file-system';
import { downloadFile, FILE_TIMEOUT_MS } from './download-file';
import type { HttpClient } from './http-client';

export interface FileApi {
  importEmployees(file: LocalFile, query: ImportQuery): Promise<ImportResult>;
  downloadMonthReport(month: string, query: ReportQuery): Promise<FileContent>;
  downloadEmployeeSheet(employeeId: string, month: string, query: SheetQuery): Promise<FileContent>;
}

export function createFileHttpApi(http: HttpClient): FileApi {
  return {
    importEmployees: (file, params) =>
      http.uploadFile('/employees/import', 'file', file, { params, timeout: FILE_TIMEOUT_MS }),
    downloadMonthReport: (month, query) => downloadFile(http, `/months/${month}/report`, query),
    downloadEmployeeSheet: (employeeId, month, query) =>
      downloadFile(http, `/employees/${employeeId}/months/${month}/sheet`, query),
  };
}
