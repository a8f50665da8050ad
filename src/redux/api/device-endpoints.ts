import type { DeviceChanges, DeviceInput } from '@tapsheet/core/api/devices';
import { baseApi, callApi } from './base-api';

export const {
  useListDevicesQuery,
  useCreateDeviceMutation,
  useUpdateDeviceMutation,
  useRevokeDeviceMutation,
} = baseApi.injectEndpoints({
  endpoints: build => ({
    listDevices: build.query({
      queryFn: callApi(api => api.listDevices()),
      providesTags: ['Device'],
    }),
    createDevice: build.mutation({
      queryFn: callApi((api, input: DeviceInput) => api.createDevice(input)),
      invalidatesTags: ['Device'],
    }),
    updateDevice: build.mutation({
      queryFn: callApi((api, { id, ...changes }: DeviceChanges & { id: string }) =>
        api.updateDevice(id, changes),
      ),
      invalidatesTags: ['Device'],
    }),
    revokeDevice: build.mutation({
      queryFn: callApi((api, id: string) => api.revokeDevice(id)),
      invalidatesTags: ['Device', 'Attendance'],
    }),
  }),
});
