import type { CalendarDayInput, CompanyChanges } from '@tapsheet/core/api/company';
import { baseApi, callApi } from './base-api';

export const {
  useGetCompanyOverviewQuery,
  useUpdateCompanyMutation,
  useListCalendarOverridesQuery,
  useSetCalendarDayMutation,
} = baseApi.injectEndpoints({
  endpoints: build => ({
    // Admin home is always mounted, so it refetches on focus instead of after each write.
    getCompanyOverview: build.query({
      queryFn: callApi(api => api.getCompanyOverview()),
      providesTags: ['Company'],
    }),
    updateCompany: build.mutation({
      queryFn: callApi((api, changes: CompanyChanges) => api.updateCompany(changes)),
      invalidatesTags: ['Company', 'Employee', 'Attendance'],
    }),
    listCalendarOverrides: build.query({
      queryFn: callApi(api => api.listCalendarOverrides()),
      providesTags: ['Calendar'],
    }),
    setCalendarDay: build.mutation({
      queryFn: callApi((api, { date, ...input }: CalendarDayInput & { date: string }) =>
        api.setCalendarDay(date, input),
      ),
      invalidatesTags: ['Calendar', 'Attendance'],
    }),
  }),
});
