export type AttendanceRouteParams = {
  AttendanceOverview: undefined;
  /** `date` expands that day, and `isFixOpen` also opens its proposed fix. */
  EmployeeMonth: { employeeId: string; month: string; date?: string; isFixOpen?: boolean };
  MyMonth: { date?: string } | undefined;
};
