export type AuthRouteParams = {
  Welcome: undefined;
  CompanyLogin: undefined;
};
