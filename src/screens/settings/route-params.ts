export type SettingsRouteParams = {
  Settings: undefined;
  PasswordChange: undefined;
};
