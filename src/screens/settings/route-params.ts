export type SettingsRouteParams = {
  Settings: undefined;
  ChangePassword: undefined;
};
