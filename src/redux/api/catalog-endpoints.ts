import type { CentreInput, InterruptionTypeInput, JobInput } from '@tapsheet/core/api/catalogs';
import { baseApi, callApi } from './base-api';

export const {
  useListCentresQuery,
  useSaveCentreMutation,
  useDeleteCentreMutation,
  useListJobsQuery,
  useSaveJobMutation,
  useDeleteJobMutation,
  useListInterruptionTypesQuery,
  useSaveInterruptionTypeMutation,
  useDeleteInterruptionTypeMutation,
} = baseApi.injectEndpoints({
  endpoints: build => ({
    listCentres: build.query({
      queryFn: callApi(api => api.listCentres()),
      providesTags: ['Catalog'],
    }),
    saveCentre: build.mutation({
      queryFn: callApi((api, { id, ...input }: CentreInput & { id?: string }) =>
        id ? api.updateCentre(id, input) : api.createCentre(input),
      ),
      invalidatesTags: ['Catalog'],
    }),
    deleteCentre: build.mutation({
      queryFn: callApi((api, id: string) => api.deleteCentre(id)),
      invalidatesTags: ['Catalog'],
    }),
    listJobs: build.query({
      queryFn: callApi(api => api.listJobs()),
      providesTags: ['Catalog'],
    }),
    saveJob: build.mutation({
      queryFn: callApi((api, { id, ...input }: JobInput & { id?: string }) =>
        id ? api.updateJob(id, input) : api.createJob(input),
      ),
      invalidatesTags: ['Catalog'],
    }),
    deleteJob: build.mutation({
      queryFn: callApi((api, id: string) => api.deleteJob(id)),
      invalidatesTags: ['Catalog'],
    }),
    listInterruptionTypes: build.query({
      queryFn: callApi(api => api.listInterruptionTypes()),
      providesTags: ['Catalog'],
    }),
    saveInterruptionType: build.mutation({
      queryFn: callApi((api, { id, ...input }: InterruptionTypeInput & { id?: string }) =>
        id ? api.updateInterruptionType(id, input) : api.createInterruptionType(input),
      ),
      invalidatesTags: ['Catalog', 'Attendance'],
    }),
    deleteInterruptionType: build.mutation({
      queryFn: callApi((api, id: string) => api.deleteInterruptionType(id)),
      invalidatesTags: ['Catalog'],
    }),
  }),
});
