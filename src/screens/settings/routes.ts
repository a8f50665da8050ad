import type { Route } from '../../navigation/route';
import { ChangePasswordScreen } from './ChangePasswordScreen';
import { SettingsScreen } from './SettingsScreen';

export const settingsRoutes: Route[] = [
  { name: 'Settings', component: SettingsScreen, audiences: ['user'] },
  {
    name: 'ChangePassword',
    component: ChangePasswordScreen,
    audiences: ['user', 'temporaryPassword'],
  },
];
