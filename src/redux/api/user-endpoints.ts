import type { UserChanges, UserInput } from '@tapsheet/core/api/users';
import { baseApi, callApi } from './base-api';

export const {
  useListUsersQuery,
  useCreateUserMutation,
  useUpdateUserMutation,
  useDeleteUserMutation,
} = baseApi.injectEndpoints({
  endpoints: build => ({
    listUsers: build.query({
      queryFn: callApi(api => api.listUsers()),
      providesTags: ['User'],
    }),
    createUser: build.mutation({
      queryFn: callApi((api, input: UserInput) => api.createUser(input)),
      invalidatesTags: ['User'],
    }),
    updateUser: build.mutation({
      queryFn: callApi((api, { id, ...changes }: UserChanges & { id: string }) =>
        api.updateUser(id, changes),
      ),
      invalidatesTags: ['User'],
    }),
    deleteUser: build.mutation({
      queryFn: callApi((api, id: string) => api.deleteUser(id)),
      invalidatesTags: ['User'],
    }),
  }),
});
