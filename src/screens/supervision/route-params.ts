export type SupervisionRouteParams = {
  Presence: { centreId: string | null };
  ApprovalInbox: undefined;
  MyRequests: undefined;
  NeedsAttention: { month: string; centreId: string | null };
  CarriedBalance: { employeeId: string };
};
