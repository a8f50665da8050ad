import type { Route } from '../../navigation/route';
import { AdminHomeScreen } from './AdminHomeScreen';
import { CentreFormScreen } from './CentreFormScreen';
import { CentresScreen } from './CentresScreen';

export const adminRoutes: Route[] = [
  { name: 'AdminHome', component: AdminHomeScreen, audiences: ['admin'] },
  { name: 'Centres', component: CentresScreen, audiences: ['admin'] },
  { name: 'CentreForm', component: CentreFormScreen, audiences: ['admin'] },
];
