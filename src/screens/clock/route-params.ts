export type ClockRouteParams = {
  MobileClock: undefined;
};
