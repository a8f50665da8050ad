import type { Route } from '../../navigation/route';
import { ApprovalInboxScreen } from './ApprovalInboxScreen';
import { CarriedBalanceScreen } from './CarriedBalanceScreen';
import { MyRequestsScreen } from './MyRequestsScreen';
import { NeedsAttentionScreen } from './NeedsAttentionScreen';
import { PresenceScreen } from './PresenceScreen';

export const supervisionRoutes: Route[] = [
  { name: 'Presence', component: PresenceScreen, audiences: ['manager'] },
  { name: 'ApprovalInbox', component: ApprovalInboxScreen, audiences: ['manager'] },
  { name: 'NeedsAttention', component: NeedsAttentionScreen, audiences: ['manager'] },
  { name: 'MyRequests', component: MyRequestsScreen, audiences: ['employee'] },
  { name: 'CarriedBalance', component: CarriedBalanceScreen, audiences: ['user'] },
];
