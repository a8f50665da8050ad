import type { AbsenceChanges, AbsenceInput } from '@tapsheet/core/api/absences';
import type { DayFixRequest } from '@tapsheet/core/api/day-fixes';
import type { MonthQuery } from '@tapsheet/core/api/months';
import type { ManualRecordInput, RecordChanges } from '@tapsheet/core/api/record-edits';
import { baseApi, callApi } from './base-api';

export interface EditSubject {
  subject: 'record' | 'absence';
  id: string;
}

/** Everything that a month is calculated from. */
const MONTH_TAGS = ['Attendance', 'Calendar', 'Catalog', 'Company', 'Employee'] as const;

export const {
  useListMonthOverviewQuery,
  useGetEmployeeMonthQuery,
  useListEditsQuery,
  useAddManualRecordMutation,
  useEditRecordMutation,
  useCreateAbsenceMutation,
  useEditAbsenceMutation,
  useApplyDayFixMutation,
} = baseApi.injectEndpoints({
  endpoints: build => ({
    listMonthOverview: build.query({
      queryFn: callApi((api, query: MonthQuery) => api.listMonthOverview(query)),
      providesTags: MONTH_TAGS,
    }),
    getEmployeeMonth: build.query({
      queryFn: callApi((api, { employeeId, month }: { employeeId: string; month: string }) =>
        api.getEmployeeMonth(employeeId, month),
      ),
      providesTags: MONTH_TAGS,
    }),
    listEdits: build.query({
      queryFn: callApi((api, { subject, id }: EditSubject) =>
        subject === 'record' ? api.listRecordEdits(id) : api.listAbsenceEdits(id),
      ),
      providesTags: ['Attendance'],
    }),
    addManualRecord: build.mutation({
      queryFn: callApi((api, input: ManualRecordInput & { id: string }) =>
        api.addManualRecord(input),
      ),
      invalidatesTags: ['Attendance'],
    }),
    editRecord: build.mutation({
      queryFn: callApi((api, { id, ...changes }: RecordChanges & { id: string }) =>
        api.editRecord(id, changes),
      ),
      invalidatesTags: ['Attendance'],
    }),
    createAbsence: build.mutation({
      queryFn: callApi((api, input: AbsenceInput) => api.createAbsence(input)),
      invalidatesTags: ['Attendance'],
    }),
    editAbsence: build.mutation({
      queryFn: callApi((api, { id, ...changes }: AbsenceChanges & { id: string }) =>
        api.editAbsence(id, changes),
      ),
      invalidatesTags: ['Attendance'],
    }),
    applyDayFix: build.mutation({
      queryFn: callApi((api, { employeeId, ...request }: DayFixRequest & { employeeId: string }) =>
        api.applyDayFix(employeeId, request),
      ),
      invalidatesTags: ['Attendance'],
    }),
  }),
});
