import type { MonthCloseInput, MonthScope } from '@tapsheet/core/api/payroll';
import { baseApi, callApi } from './base-api';

export const {
  useGetPayrollOverviewQuery,
  useGetExportProgressQuery,
  useCloseMonthMutation,
  useReopenMonthMutation,
  useExportMonthMutation,
  useCompleteFileExportMutation,
} = baseApi.injectEndpoints({
  endpoints: build => ({
    getPayrollOverview: build.query({
      queryFn: callApi((api, scope: MonthScope) => api.getPayrollOverview(scope)),
      providesTags: [
        'Attendance',
        'Calendar',
        'Catalog',
        'Company',
        'Device',
        'Employee',
        'Request',
      ],
    }),
    getExportProgress: build.query({
      queryFn: callApi((api, scope: MonthScope) => api.getExportProgress(scope)),
    }),
    closeMonth: build.mutation({
      queryFn: callApi((api, input: MonthCloseInput) => api.closeMonth(input)),
      invalidatesTags: ['Attendance'],
    }),
    reopenMonth: build.mutation({
      queryFn: callApi((api, scope: MonthScope) => api.reopenMonth(scope)),
      invalidatesTags: ['Attendance'],
    }),
    exportMonth: build.mutation({
      queryFn: callApi((api, scope: MonthScope) => api.exportMonth(scope)),
      invalidatesTags: ['Attendance'],
    }),
    completeFileExport: build.mutation({
      queryFn: callApi((api, scope: MonthScope) => api.completeFileExport(scope)),
      invalidatesTags: ['Attendance'],
    }),
  }),
});
