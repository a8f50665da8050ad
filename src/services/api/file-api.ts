import type { ReportQuery, SheetQuery } from '@tapsheet/core/api/reports';
import type { FileContent } from '../files/file-system';
import { downloadFile } from './download-file';
import type { HttpClient } from './http-client';

export interface FileApi {
  downloadMonthReport(month: string, query: ReportQuery): Promise<FileContent>;
  downloadEmployeeSheet(employeeId: string, month: string, query: SheetQuery): Promise<FileContent>;
}

export function createFileHttpApi(http: HttpClient): FileApi {
  return {
    downloadMonthReport: (month, query) => downloadFile(http, `/months/${month}/report`, query),
    downloadEmployeeSheet: (employeeId, month, query) =>
      downloadFile(http, `/employees/${employeeId}/months/${month}/sheet`, query),
  };
}
