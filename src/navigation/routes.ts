import { adminRoutes } from '../screens/admin/routes';
import { attendanceRoutes } from '../screens/attendance/routes';
import { authRoutes } from '../screens/auth/routes';
import { clockRoutes } from '../screens/clock/routes';
import { importRoutes } from '../screens/import/routes';
import { payrollRoutes } from '../screens/payroll/routes';
import { peopleRoutes } from '../screens/people/routes';
import { settingsRoutes } from '../screens/settings/routes';
import { supervisionRoutes } from '../screens/supervision/routes';
import { syncRoutes } from '../screens/sync/routes';
import { terminalRoutes } from '../screens/terminal/routes';
import type { Route } from './route';

export const routes: Route[] = [
  ...adminRoutes,
  ...attendanceRoutes,
  ...authRoutes,
  ...clockRoutes,
  ...importRoutes,
  ...payrollRoutes,
  ...peopleRoutes,
  ...settingsRoutes,
  ...supervisionRoutes,
  ...syncRoutes,
  ...terminalRoutes,
];
