export type ImportRouteParams = {
  EmployeeImport: undefined;
};
