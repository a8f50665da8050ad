import type { LocalFile } from '../../services/files/file-system';
import { baseApi, callApi } from './base-api';

export const { useImportEmployeesMutation } = baseApi.injectEndpoints({
  endpoints: build => ({
    importEmployees: build.mutation({
      // Only the counts enter the store, because the result can have 20,000 rows.
      queryFn: callApi(
        async (api, file: LocalFile) => (await api.importEmployees(file, { dryRun: false })).counts,
      ),
      invalidatesTags: ['Attendance', 'Catalog', 'Chip', 'Employee', 'User'],
    }),
  }),
});
