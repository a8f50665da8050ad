import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import type { AdminRouteParams } from '../screens/admin/route-params';
import type { AttendanceRouteParams } from '../screens/attendance/route-params';
import type { AuthRouteParams } from '../screens/auth/route-params';
import type { ClockRouteParams } from '../screens/clock/route-params';
import type { ImportRouteParams } from '../screens/import/route-params';
import type { PayrollRouteParams } from '../screens/payroll/route-params';
import type { PeopleRouteParams } from '../screens/people/route-params';
import type { SettingsRouteParams } from '../screens/settings/route-params';
import type { SupervisionRouteParams } from '../screens/supervision/route-params';
import type { SyncRouteParams } from '../screens/sync/route-params';
import type { TerminalRouteParams } from '../screens/terminal/route-params';

export type RouteParams = AdminRouteParams &
  AttendanceRouteParams &
  AuthRouteParams &
  ClockRouteParams &
  ImportRouteParams &
  PayrollRouteParams &
  PeopleRouteParams &
  SettingsRouteParams &
  SupervisionRouteParams &
  SyncRouteParams &
  TerminalRouteParams;

export type RouteName = keyof RouteParams;

export type ScreenProps<Name extends RouteName> = NativeStackScreenProps<RouteParams, Name>;
