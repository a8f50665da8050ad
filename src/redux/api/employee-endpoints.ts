import type { EmployeeChanges } from '@tapsheet/core/api/employees';
import { baseApi, callApi } from './base-api';

export const { useListEmployeesQuery, useUpdateEmployeeMutation } = baseApi.injectEndpoints({
  endpoints: build => ({
    listEmployees: build.query({
      queryFn: callApi(api => api.listEmployees()),
      providesTags: ['Employee'],
    }),
    updateEmployee: build.mutation({
      queryFn: callApi((api, { id, ...changes }: EmployeeChanges & { id: string }) =>
        api.updateEmployee(id, changes),
      ),
      invalidatesTags: ['Attendance', 'Chip', 'Employee', 'User'],
    }),
  }),
});
