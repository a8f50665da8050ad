import type { CentreInput } from '@tapsheet/core/api/catalogs';
import { baseApi, callApi } from './base-api';

export const { useListCentresQuery, useSaveCentreMutation, useDeleteCentreMutation } =
  baseApi.injectEndpoints({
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
    }),
  });
