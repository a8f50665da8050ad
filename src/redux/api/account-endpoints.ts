import { baseApi, callApi } from './base-api';

export const { useGetProfileQuery } = baseApi.injectEndpoints({
  endpoints: build => ({
    getProfile: build.query({
      queryFn: callApi(api => api.getProfile()),
      providesTags: ['Company', 'User'],
    }),
  }),
});
