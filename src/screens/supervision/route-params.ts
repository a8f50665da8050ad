export type SupervisionRouteParams = {
  Presence: { centreId: string | null } | undefined;
  ApprovalInbox: undefined;
  MyRequests: undefined;
  NeedsAttention: { month: string; centreId: string | null };
  CarriedBalance: { employeeId: string };
};
