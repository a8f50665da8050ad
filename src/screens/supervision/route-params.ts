export type SupervisionRouteParams = {
  Presence: undefined;
  ApprovalInbox: undefined;
  MyRequests: undefined;
  NeedsAttention: { month: string; centreId: string | null };
};
