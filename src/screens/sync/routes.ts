import type { Route } from '../../navigation/route';
import { SyncQueueScreen } from './SyncQueueScreen';

export const syncRoutes: Route[] = [
  { name: 'SyncQueue', component: SyncQueueScreen, audiences: ['user'] },
];
