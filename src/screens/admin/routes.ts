import type { Route } from '../../navigation/route';
import { AdminHomeScreen } from './AdminHomeScreen';
import { CalendarScreen } from './CalendarScreen';
import { CentreFormScreen } from './CentreFormScreen';
import { CentresScreen } from './CentresScreen';
import { CompanyScreen } from './CompanyScreen';
import { DeviceFormScreen } from './DeviceFormScreen';
import { DevicesScreen } from './DevicesScreen';
import { InterruptionTypeFormScreen } from './InterruptionTypeFormScreen';
import { InterruptionTypesScreen } from './InterruptionTypesScreen';
import { JobFormScreen } from './JobFormScreen';
import { JobsScreen } from './JobsScreen';

export const adminRoutes: Route[] = [
  { name: 'AdminHome', component: AdminHomeScreen, audiences: ['admin'] },
  { name: 'Centres', component: CentresScreen, audiences: ['admin'] },
  { name: 'CentreForm', component: CentreFormScreen, audiences: ['admin'] },
  { name: 'Jobs', component: JobsScreen, audiences: ['admin'] },
  { name: 'JobForm', component: JobFormScreen, audiences: ['admin'] },
  { name: 'InterruptionTypes', component: InterruptionTypesScreen, audiences: ['admin'] },
  { name: 'InterruptionTypeForm', component: InterruptionTypeFormScreen, audiences: ['admin'] },
  { name: 'Devices', component: DevicesScreen, audiences: ['admin'] },
  { name: 'DeviceForm', component: DeviceFormScreen, audiences: ['admin'] },
  { name: 'Calendar', component: CalendarScreen, audiences: ['admin'] },
  { name: 'Company', component: CompanyScreen, audiences: ['admin'] },
];
