export type PayrollRouteParams = {
  PayrollExport: undefined;
};
