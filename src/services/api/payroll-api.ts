import type {
  ExportProgress,
  MonthActionResult,
  MonthCloseInput,
  MonthScope,
  PayrollOverview,
} from '@tapsheet/core/api/payroll';
import type { HttpClient } from './http-client';

export interface PayrollApi {
  getPayrollOverview(scope: MonthScope): Promise<PayrollOverview>;
  closeMonth(input: MonthCloseInput): Promise<MonthActionResult>;
  reopenMonth(scope: MonthScope): Promise<MonthActionResult>;
  exportMonth(scope: MonthScope): Promise<MonthActionResult>;
  getExportProgress(scope: MonthScope): Promise<ExportProgress>;
  completeFileExport(scope: MonthScope): Promise<MonthActionResult>;
}

export function createPayrollHttpApi(http: HttpClient): PayrollApi {
  return {
    getPayrollOverview: ({ month, centreId }) =>
      http.get(`/months/${month}/payroll`, { centre: centreId }),
    closeMonth: ({ month, ...body }) => http.post(`/months/${month}/close`, body),
    reopenMonth: ({ month, ...body }) => http.post(`/months/${month}/reopen`, body),
    exportMonth: ({ month, ...body }) => http.post(`/months/${month}/export`, body),
    getExportProgress: ({ month, centreId }) =>
      http.get(`/months/${month}/export`, { centre: centreId }),
    completeFileExport: ({ month, ...body }) => http.post(`/months/${month}/file-export`, body),
  };
}
