export type AuthRouteParams = {
  Welcome: undefined;
  Login: undefined;
};
