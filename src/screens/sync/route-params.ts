export type SyncRouteParams = {
  SyncQueue: undefined;
};
