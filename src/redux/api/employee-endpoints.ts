import {
  employeeDetailsSchema,
  type EmployeeChanges,
  type NewEmployee,
} from '@tapsheet/core/api/employees';
import type { LocalFile } from '../../services/files/file-system';
import { baseApi, callApi } from './base-api';

export const {
  useListEmployeesQuery,
  useGetEmployeeDetailsQuery,
  useGetArchiveProposalQuery,
  useCreateEmployeeMutation,
  useUpdateEmployeeMutation,
  useSaveProfilePhotoMutation,
} = baseApi.injectEndpoints({
  endpoints: build => ({
    listEmployees: build.query({
      queryFn: callApi(api => api.listEmployees()),
      providesTags: ['Employee'],
    }),
    // The next two give a form its initial values, which must not come from an old cache entry.
    getEmployeeDetails: build.query({
      queryFn: callApi(async (api, id: string) =>
        employeeDetailsSchema.parse(await api.getEmployee(id)),
      ),
      providesTags: ['Employee'],
      keepUnusedDataFor: 0,
    }),
    getArchiveProposal: build.query({
      queryFn: callApi((api, employeeId: string) => api.getArchiveProposal(employeeId)),
      keepUnusedDataFor: 0,
    }),
    createEmployee: build.mutation({
      queryFn: callApi((api, input: NewEmployee) => api.createEmployee(input)),
      invalidatesTags: ['Attendance', 'Employee', 'User'],
    }),
    updateEmployee: build.mutation({
      queryFn: callApi((api, { id, ...changes }: EmployeeChanges & { id: string }) =>
        api.updateEmployee(id, changes),
      ),
      invalidatesTags: ['Attendance', 'Chip', 'Employee', 'User'],
    }),
    saveProfilePhoto: build.mutation({
      queryFn: callApi((api, { id, file }: { id: string; file: LocalFile | null }) =>
        file ? api.setProfilePhoto(id, file) : api.removeProfilePhoto(id),
      ),
      invalidatesTags: ['Attendance', 'Employee'],
    }),
  }),
});
