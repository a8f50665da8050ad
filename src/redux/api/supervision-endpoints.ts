import type {
  RejectionInput,
  RequestedChange,
  RequestInput,
  RequestQuery,
} from '@tapsheet/core/api/approvals';
import type { AttentionReviewInput } from '@tapsheet/core/api/attention';
import type { BalanceAdjustmentInput } from '@tapsheet/core/api/balances';
import type { MonthQuery } from '@tapsheet/core/api/months';
import { baseApi, callApi } from './base-api';

export const {
  useListPresenceQuery,
  useListRequestsQuery,
  useListInboxItemsQuery,
  usePreviewRequestQuery,
  useCreateRequestMutation,
  useApproveRequestMutation,
  useRejectRequestMutation,
  useCancelRequestMutation,
  useListAttentionItemsQuery,
  useReviewAttentionItemsMutation,
  useGetCarriedBalanceQuery,
  useAdjustBalanceMutation,
} = baseApi.injectEndpoints({
  endpoints: build => ({
    listPresence: build.query({
      queryFn: callApi(api => api.listPresence()),
      providesTags: ['Attendance', 'Employee'],
    }),
    listRequests: build.query({
      queryFn: callApi((api, query: RequestQuery) => api.listRequests(query)),
      providesTags: ['Request'],
    }),
    listInboxItems: build.query({
      queryFn: callApi(api => api.listInboxItems()),
      providesTags: ['Attendance', 'Request'],
    }),
    previewRequest: build.query({
      queryFn: callApi((api, change: RequestedChange) => api.previewRequest(change)),
      keepUnusedDataFor: 0,
    }),
    createRequest: build.mutation({
      queryFn: callApi((api, input: RequestInput) => api.createRequest(input)),
      invalidatesTags: ['Request'],
    }),
    approveRequest: build.mutation({
      queryFn: callApi((api, id: string) => api.approveRequest(id)),
      invalidatesTags: ['Attendance', 'Request'],
    }),
    rejectRequest: build.mutation({
      queryFn: callApi((api, { id, ...input }: RejectionInput & { id: string }) =>
        api.rejectRequest(id, input),
      ),
      invalidatesTags: ['Request'],
    }),
    cancelRequest: build.mutation({
      queryFn: callApi((api, id: string) => api.cancelRequest(id)),
      invalidatesTags: ['Request'],
    }),
    listAttentionItems: build.query({
      queryFn: callApi((api, query: MonthQuery) => api.listAttentionItems(query)),
      providesTags: ['Attendance', 'Attention'],
    }),
    reviewAttentionItems: build.mutation({
      queryFn: callApi((api, input: AttentionReviewInput) => api.reviewAttentionItems(input)),
      invalidatesTags: ['Attention'],
    }),
    getCarriedBalance: build.query({
      queryFn: callApi((api, employeeId: string) => api.getCarriedBalance(employeeId)),
      providesTags: ['Attendance'],
    }),
    adjustBalance: build.mutation({
      queryFn: callApi(
        (api, { employeeId, ...input }: BalanceAdjustmentInput & { employeeId: string }) =>
          api.adjustBalance(employeeId, input),
      ),
      invalidatesTags: ['Attendance'],
    }),
  }),
});
