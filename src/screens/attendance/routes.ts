import type { Route } from '../../navigation/route';
import { AttendanceOverviewScreen } from './AttendanceOverviewScreen';
import { EmployeeMonthScreen } from './EmployeeMonthScreen';
import { MyMonthScreen } from './MyMonthScreen';

export const attendanceRoutes: Route[] = [
  { name: 'AttendanceOverview', component: AttendanceOverviewScreen, audiences: ['manager'] },
  { name: 'EmployeeMonth', component: EmployeeMonthScreen, audiences: ['manager'] },
  { name: 'MyMonth', component: MyMonthScreen, audiences: ['employee'] },
];
