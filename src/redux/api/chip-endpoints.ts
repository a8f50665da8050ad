import type { ChipInput } from '@tapsheet/core/api/chips';
import { baseApi, callApi } from './base-api';

export const { useListChipsQuery, useEnrolChipMutation, useDeactivateChipMutation } =
  baseApi.injectEndpoints({
    endpoints: build => ({
      listChips: build.query({
        queryFn: callApi(api => api.listChips()),
        providesTags: ['Chip'],
      }),
      enrolChip: build.mutation({
        queryFn: callApi((api, input: ChipInput) => api.enrolChip(input)),
        invalidatesTags: ['Chip'],
      }),
      deactivateChip: build.mutation({
        queryFn: callApi((api, uid: string) => api.deactivateChip(uid)),
        invalidatesTags: ['Chip'],
      }),
    }),
  });
