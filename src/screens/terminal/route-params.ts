export type TerminalRouteParams = {
  Kiosk: undefined;
  DeviceSetup: undefined;
};
