import type { Caller } from '@tapsheet/core/model/session';
import type { ComponentType } from 'react';
import type { RouteName, ScreenProps } from './route-params';

/**
 * Who may open a screen. `user` is anyone signed in with a password of their own, `employee` is
 * a user of any role who is linked to an employee, and `manager` is a supervisor or administrator.
 */
export type Audience =
  'signedOut' | 'terminal' | 'temporaryPassword' | 'user' | 'employee' | 'manager' | 'admin';

export type Route = {
  [Name in RouteName]: {
    name: Name;
    component: ComponentType<ScreenProps<Name>>;
    audiences: Audience[];
  };
}[RouteName];

const AUDIENCES_BY_ROLE = {
  admin: ['user', 'manager', 'admin'],
  supervisor: ['user', 'manager'],
  employee: ['user'],
} as const;

const HOME_ROUTE_BY_ROLE = {
  admin: 'AdminHome',
  supervisor: 'AttendanceOverview',
  employee: 'MobileClock',
} as const;

export function listAudiences(caller: Caller | undefined): readonly Audience[] {
  if (!caller) {
    return ['signedOut'];
  }
  if (caller.kind === 'terminal') {
    return ['terminal'];
  }
  const { role, employeeId, mustChangePassword } = caller.user;
  if (mustChangePassword) {
    return ['temporaryPassword'];
  }
  return employeeId ? [...AUDIENCES_BY_ROLE[role], 'employee'] : AUDIENCES_BY_ROLE[role];
}

export function getHomeRouteName(caller: Caller | undefined): RouteName {
  if (!caller) {
    return 'Welcome';
  }
  if (caller.kind === 'terminal') {
    return 'Kiosk';
  }
  return caller.user.mustChangePassword ? 'PasswordChange' : HOME_ROUTE_BY_ROLE[caller.user.role];
}
