import { baseApi, callApi } from './base-api';

export const {
  useListRejectedRecordsQuery,
  useApplyRejectedRecordMutation,
  useDismissRejectedRecordMutation,
} = baseApi.injectEndpoints({
  endpoints: build => ({
    listRejectedRecords: build.query({
      queryFn: callApi(api => api.listRejectedRecords()),
      providesTags: ['Attendance'],
    }),
    applyRejectedRecord: build.mutation({
      queryFn: callApi((api, id: string) => api.applyRejectedRecord(id)),
      invalidatesTags: ['Attendance'],
    }),
    dismissRejectedRecord: build.mutation({
      queryFn: callApi((api, id: string) => api.dismissRejectedRecord(id)),
      invalidatesTags: ['Attendance'],
    }),
  }),
});
